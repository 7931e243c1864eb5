import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Tables } from './tables';

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/**
 * Returns a builder of inserts whose rows travel as one JSON parameter, so the
 * statement is the same for any number of rows, including none. Properties
 * outside `columns` are ignored, and JSON columns take their parsed value.
 */
export function defineBulkInsert<
  Table extends keyof Tables,
  Column extends keyof Selectable<Tables[Table]> & string,
>(table: Table, columns: readonly Column[]) {
  const tableName = toSnakeCase(table);
  const columnNames = columns.map(toSnakeCase).join(', ');
  const keyPairs = columns.map(
    column => [toSnakeCase(column), column] as const,
  );

  return (
    rows: Pick<Selectable<Tables[Table]>, Column>[],
  ): RawBuilder<unknown> => {
    const json = JSON.stringify(
      rows.map(row =>
        Object.fromEntries(
          keyPairs.map(([name, column]) => [name, row[column]]),
        ),
      ),
    );
    return sql`
      insert into ${sql.raw(tableName)} (${sql.raw(columnNames)})
      select ${sql.raw(columnNames)}
      from json_populate_recordset(null::${sql.raw(tableName)}, ${json})
    `;
  };
}
