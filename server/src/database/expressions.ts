import { type RawBuilder, sql } from 'kysely';
import { Placeholder } from './defineStatement';

/**
 * For `where(column, '=', matchAny(values))`. Unlike `in`, it binds at most one
 * parameter however many values there are, and accepts an empty list. The value
 * of a placeholder is a list of ids.
 */
export function matchAny<Value>(
  values: readonly Value[] | Placeholder,
): RawBuilder<Value> {
  // PostgreSQL plans again for each array parameter, so the common cases avoid one.
  if (values instanceof Placeholder) {
    return sql`any(array(select json_array_elements_text(${values})::uuid))`;
  }
  if (values.length === 0) {
    return sql`any('{}')`;
  }
  return values.length === 1 ? sql`${values[0]}` : sql`any(${values})`;
}
