import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool } from 'pg';

// Both limits bound the memory that each connection keeps for its statements.
const MAX_STATEMENT_COUNT = 200;
const MAX_PARAMETER_COUNT = 50;

/**
 * Adapts `pool` for Kysely so that each query runs as a named prepared
 * statement. Most queries here take longer to parse and plan than to execute.
 */
export function createPreparingPool(pool: Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(
    text: string,
    parameterCount: number,
  ): string | undefined {
    // Text without parameters can hold several statements, which cannot be prepared.
    const isPreparable =
      parameterCount > 0 && parameterCount <= MAX_PARAMETER_COUNT;
    if (
      isPreparable &&
      !namesByText.has(text) &&
      namesByText.size < MAX_STATEMENT_COUNT
    ) {
      namesByText.set(text, `statement_${namesByText.size}`);
    }
    return namesByText.get(text);
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({
          name: getStatementName(text, values.length),
          text,
          values,
        });
      // The cast omits the overload for cursors, which this dialect is not given.
      return {
        query,
        release: client.release,
      } as unknown as PostgresPoolClient;
    },
  };
}
