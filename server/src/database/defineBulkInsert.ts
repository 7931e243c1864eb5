import { type Selectable, sql } from 'kysely';
import { toSnakeCase } from './columns';
import { Placeholder } from './defineStatement';
import type { Tables } from './tables';

/**
 * Defines an insert whose rows are sent as one JSON parameter, so the statement
 * is the same for any number of rows, including none. Properties outside
 * `columns` are ignored, and JSON columns take their parsed value.
 */
export function defineBulkInsert<
  Table extends keyof Tables,
  Column extends keyof Selectable<Tables[Table]> & string,
>(table: Table, columns: readonly Column[]) {
  type Row = Pick<Selectable<Tables[Table]>, Column>;
  const tableName = sql.raw(toSnakeCase(table));
  const columnNames = sql.raw(columns.map(toSnakeCase).join(', '));
  const keyPairs = columns.map(column => ({
    column,
    name: toSnakeCase(column),
  }));

  function renameKeys(row: Row): Record<string, unknown> {
    const valuesByName: Record<string, unknown> = {};
    for (const { column, name } of keyPairs) {
      valuesByName[name] = row[column];
    }
    return valuesByName;
  }

  function serialiseRows(rows: Row[]): string {
    return JSON.stringify(rows.map(renameKeys));
  }

  /** The value of a placeholder comes from `serialiseRows`. */
  function buildQuery(rows: Row[] | Placeholder) {
    const json = rows instanceof Placeholder ? rows : serialiseRows(rows);
    return sql`
      insert into ${tableName} (${columnNames})
      select ${columnNames} from json_populate_recordset(null::${tableName}, ${json})
    `;
  }

  return { buildQuery, serialiseRows };
}
