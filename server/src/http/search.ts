import { optionalNameSchema } from '@trivet/domain';
import { type Expression, sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import { nameCursorSchema } from './pagination';

export const searchQuerySchema = z.object({
  search: optionalNameSchema,
  cursor: nameCursorSchema,
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

/** Phone keyboards type a curly apostrophe, and imported names have a straight one. */
function normaliseText(text: Expression<unknown>) {
  return sql`replace(lower(${text}), '’', '''')`;
}

/** True when one of `columns` contains `search`, ignoring case, or when `search` is null. */
export function matchSearch(
  columns: string[],
  search: string | null,
): Expression<SqlBool> {
  const text = sql`concat_ws(chr(10), ${sql.join(columns.map(column => sql.ref(column)))})`;
  return sql`strpos(${normaliseText(text)}, ${normaliseText(sql.val(search ?? ''))}) > 0`;
}
