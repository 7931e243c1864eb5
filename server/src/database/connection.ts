import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import { ColumnNamePlugin } from './ColumnNamePlugin';
import { parseInstant } from './parseInstant';
import { createPreparingPool } from './preparedStatements';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Keeps an insert of up to 65 columns within PostgreSQL's 65,535 parameters. */
export const MAX_ROWS_PER_WRITE = 1000;

/** The connection pool or an open transaction. */
export type Database = Kysely<Tables>;

/** Parses columns into the domain's types: ISO 8601 instants, YYYY-MM-DD dates and numbers. */
function createTypeOverrides(): TypeOverrides {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = types.builtins;
  const overrides = new TypeOverrides();
  overrides.setTypeParser(TIMESTAMPTZ, parseInstant);
  overrides.setTypeParser(DATE, String);
  overrides.setTypeParser(INT8, Number);
  overrides.setTypeParser(NUMERIC, Number);
  return overrides;
}

/** The pool replaces a dropped connection after reporting it to `onConnectionError`. */
export function createPool(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeOverrides(),
    // JIT takes longer than any query here runs, and UTC is the quickest for `parseInstant`.
    options: '-c jit=off -c timezone=UTC',
  });
  // An unhandled 'error' event ends the process. The pool emits it for an idle
  // client, and a checked-out client emits its own.
  pool.on('error', onConnectionError);
  pool.on('acquire', client => client.on('error', onConnectionError));
  pool.on('release', (_, client) => client.off('error', onConnectionError));
  return pool;
}

/** `destroy()` on the result ends `pool`. */
export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [new ColumnNamePlugin()],
  });
}
