import {
  getLocalDate,
  type OverviewQuery,
  type Page,
  type SiteOverview,
} from '@trivet/domain';
import { sql } from 'kysely';
import type { UserContext } from '../context';
import { selectInScope } from '../database/scope';
import { buildCountsExpression, buildTotals, type Counts } from './totals';

type OverviewRow = Omit<SiteOverview, 'totals'> & { counts: Counts };

export async function getOverview(
  { database, clock, user }: UserContext,
  { from, to }: OverviewQuery,
): Promise<Page<SiteOverview>> {
  const now = clock.getCurrentTime().toISOString();
  const sites = await selectInScope(database, user, 'sites')
    .select(['id', 'name', 'timezone'])
    .execute();
  const siteRanges = sites.map(({ id, name, timezone }) => {
    const today = getLocalDate(now, timezone);
    return { id, name, from: from ?? today, to: to ?? today };
  });

  const { rows } = await sql<OverviewRow>`
    select
      site.id as site_id,
      (select ${buildCountsExpression(now)} from instances
        where site_id = site.id and local_date between site."from" and site."to"
      ) as counts,
      (select count(*) from alerts
        where site_id = site.id and ack_at is null and resolved_at is null
      ) as open_alert_count,
      (select max(last_contact_at) from device_contacts where site_id = site.id
      ) as last_device_contact_at
    from json_to_recordset(${JSON.stringify(siteRanges)})
      as site (id uuid, name text, "from" date, "to" date)
    order by lower(site.name), site.id
  `.execute(database);

  return {
    items: rows.map(({ counts, ...row }) => ({
      ...row,
      totals: buildTotals(counts),
    })),
    nextCursor: null,
  };
}
