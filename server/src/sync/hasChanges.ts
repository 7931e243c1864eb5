import { sql } from 'kysely';
import type { UserContext } from '../context';
import { matchAny } from '../database/expressions';
import { isInScope } from '../database/scope';
import { isChangedSince } from './isChangedSince';

/** The `site_id` and `change_xid` of every synced row that belongs to a site. */
export const SITE_ROW_STAMPS = sql`
  select site_id, change_xid from schedules
  union all select site_id, change_xid from site_closures
  union all select site_id, change_xid from team_members
  union all select site_id, change_xid from instances
  union all select site_id, change_xid from records
  union all select site_id, change_xid from alerts
`;

/**
 * Most pulls find nothing, so this checks every synced table in one query.
 * A new template version always comes with a change to its template.
 */
export async function hasChanges(
  { database, user }: UserContext,
  siteIds: string[],
  since: string,
): Promise<boolean> {
  const { rows } = await sql<{ changeCount: number }>`
    select count(*) as change_count from (
      select change_xid from sites where ${isInScope(user, 'sites')}
      union all select change_xid from templates where ${isInScope(user, 'templates')}
      union all select change_xid from (${SITE_ROW_STAMPS})
        as site_rows where site_id = ${matchAny(siteIds)}
    ) as synced_rows
    where ${isChangedSince('syncedRows', since)}
  `.execute(database);
  return rows.some(({ changeCount }) => changeCount > 0);
}
