import { type RawBuilder, sql } from 'kysely';

/**
 * For `where(column, '=', matchAny(values))`. Unlike `in`, it binds one
 * parameter however many values there are, and accepts an empty list.
 */
export function matchAny<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql`any(${values})`;
}
