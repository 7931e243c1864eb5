import { idSchema, nameSchema, type Page } from '@trivet/domain';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';

export const PAGE_SIZE = 100;

function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return undefined;
  }
}

/** Builds the schema of an optional `cursor` parameter, which decodes to the sort key of the previous page's last row. */
export function buildCursorSchema<Key>(keySchema: z.ZodType<Key>) {
  return z
    .string()
    .optional()
    .transform((cursor, context) => {
      if (!cursor) {
        return undefined;
      }
      const result = keySchema.safeParse(decodeCursor(cursor));
      if (!result.success) {
        context.addIssue('invalid');
      }
      return result.data;
    });
}

/** `rows` come from a query limited to `PAGE_SIZE + 1`; the extra row shows that a next page exists. */
export function buildPage<Row>(
  rows: Row[],
  getCursorKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  if (rows.length <= PAGE_SIZE || lastItem === undefined) {
    return { items, nextCursor: null };
  }
  const key = JSON.stringify(getCursorKey(lastItem));
  return { items, nextCursor: Buffer.from(key).toString('base64url') };
}

export const nameCursorSchema = buildCursorSchema(
  z.tuple([nameSchema, idSchema]),
);
export type NameCursor = z.output<typeof nameCursorSchema>;

/** Selects the page after `cursor`, ordered case-insensitively by `nameColumn` and then by id. */
export function paginateByName<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  nameColumn: (keyof Row & string) | Expression<string>,
  cursor: NameCursor,
) {
  const nameExpression =
    typeof nameColumn === 'string' ? sql.ref(nameColumn) : nameColumn;
  const sortKey = sql`lower(${nameExpression}), id`;
  const pageQuery = query.orderBy(sortKey).limit(PAGE_SIZE + 1);
  if (!cursor) {
    return pageQuery;
  }
  const [name, id] = cursor;
  return pageQuery.where(sql<boolean>`(${sortKey}) > (lower(${name}), ${id})`);
}
