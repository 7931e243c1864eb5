import { type RawBuilder, sql } from 'kysely';

/**
 * The condition for rows of `table` whose writer had not committed at
 * `snapshot`, however early it began. A null `snapshot` matches every row.
 */
export function isChangedSince(
  table: string,
  snapshot: string | null,
): RawBuilder<boolean> {
  if (snapshot === null) {
    return sql`true`;
  }
  const changeXid = sql.ref(`${table}.changeXid`);
  // The upper bound excludes ids that a restored backup brought from another cluster.
  return sql`(
    ${changeXid} >= pg_snapshot_xmin(${snapshot})
    and ${changeXid} < pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot(${changeXid}, ${snapshot})
  )`;
}
