import type { CompiledQuery, RawBuilder } from 'kysely';
import type { Database } from './connection';

/** Marks a statement parameter whose value each execution supplies. */
export class Placeholder {
  constructor(readonly name: string) {}
}

/**
 * Compiles a statement once. For the queries of every request or upload,
 * building the SQL takes more CPU than running it. A string parameter is sent
 * as it is, and any other as JSON.
 */
export function defineStatement<
  Values extends Record<string, string | object>,
  Row = unknown,
>(
  buildQuery: (
    bindValue: (name: keyof Values & string) => Placeholder,
  ) => RawBuilder<Row>,
) {
  const query = buildQuery(name => new Placeholder(name));
  let compiledQuery: CompiledQuery<Row> | undefined;

  return async (database: Database, values: Values): Promise<Row[]> => {
    compiledQuery ??= query.compile(database);
    const parameters = compiledQuery.parameters
      .map(value => (value instanceof Placeholder ? values[value.name] : value))
      .map(value =>
        typeof value === 'string' ? value : JSON.stringify(value),
      );
    const { rows } = await database.executeQuery<Row>({
      ...compiledQuery,
      parameters,
    });
    return rows;
  };
}
