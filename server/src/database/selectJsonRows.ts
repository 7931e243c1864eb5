import { sql } from 'kysely';
import { toSnakeCase } from './columns';
import type { Placeholder } from './defineStatement';
import type { Tables } from './tables';

/** The names of timestamptz columns. */
const INSTANT_COLUMN = /At$|^(missedAfter|deviceTime|serverTime)$/;

/** JSON bypasses the pool's type parsers, so an instant is formatted here as `toISOString` does. */
function buildSelection(column: string): string {
  const name = toSnakeCase(column);
  const value = INSTANT_COLUMN.test(column)
    ? `to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : name;
  return `${value} as "${column}"`;
}

/**
 * A JSON array of the rows whose `keyColumn` is among `ids`, so that one
 * statement can read several tables. `offset 0` keeps the plan at one index
 * lookup for each id, even if it was prepared while `table` was small.
 */
export function selectJsonRows<
  Table extends keyof Tables,
  Column extends keyof Tables[Table] & string,
>(
  table: Table,
  columns: readonly Column[],
  keyColumn: Column,
  ids: Placeholder,
) {
  return sql`(
    select coalesce(json_agg(matches), '[]')
    from json_array_elements_text(${ids}) as key, lateral (
      select ${sql.raw(columns.map(buildSelection).join(', '))}
      from ${sql.table(table)} where ${sql.ref(keyColumn)} = key::uuid offset 0
    ) as matches
  )`;
}
