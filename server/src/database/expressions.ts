import { type RawBuilder, sql } from 'kysely';

/**
 * For `where(column, '=', matchAny(values))`. Unlike `in`, it binds at most one
 * parameter however many values there are, and accepts an empty list.
 */
export function matchAny<Value>(values: readonly Value[]): RawBuilder<Value> {
  // PostgreSQL plans again for each array parameter, so the common cases avoid one.
  if (values.length === 0) {
    return sql`any('{}')`;
  }
  return values.length === 1 ? sql`${values[0]}` : sql`any(${values})`;
}
