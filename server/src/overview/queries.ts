import {
  type DateRange,
  RECENT_DAY_COUNT,
  type SiteOverview,
} from '@trivet/domain';
import { type RawBuilder, sql } from 'kysely';
import { IS_ALERT_OPEN } from '../alerts/queries';
import type { Database } from '../database/connection';
import {
  buildCategoryExpression,
  COUNTS_EXPRESSION,
  type Counts,
} from './totals';

type SiteRange = DateRange & { id: string; today: string };

export type OverviewRow = Pick<
  SiteOverview,
  | 'siteId'
  | 'isClosedToday'
  | 'openAlertCount'
  | 'openFailCount'
  | 'lastDeviceContactAt'
> & {
  today: string;
  counts: Counts;
  /** The recent dates that have instances. Null when there is none. */
  countsByDate: Record<string, Counts> | null;
  /** The latest deadline, among the recent dates, that passed with no reading. */
  lastMissedAt: string | null;
};

/** `siteRanges` come from a scoped query. Rows are in their order. */
export async function listOverviewRows(
  database: Database,
  siteRanges: SiteRange[],
  now: string,
): Promise<OverviewRow[]> {
  // `offset 0` keeps the planner from inlining the category, which each count would then evaluate again.
  const selectInstances = (
    from: RawBuilder<unknown>,
    to: RawBuilder<unknown>,
  ) => sql`(
    select local_date, missed_after, outcome, cancelled_at,
      ${buildCategoryExpression(now)} as category
    from instances
    where site_id = site.id and local_date between ${from} and ${to}
    offset 0
  ) as instances`;
  const rangeInstances = selectInstances(sql`site."from"`, sql`site."to"`);
  const recentInstances = selectInstances(
    sql`site.today - ${sql.lit(RECENT_DAY_COUNT - 1)}`,
    sql`site.today`,
  );

  const { rows } = await sql<OverviewRow>`
    select
      site.id as site_id, site.today, recent.*, open_alerts.*,
      (select ${COUNTS_EXPRESSION} from ${rangeInstances}) as counts,
      exists (select from site_closures
        where site_id = site.id and deleted_at is null
          and site.today between start_date and end_date
      ) as is_closed_today,
      (select max(last_contact_at) from device_contacts where site_id = site.id
      ) as last_device_contact_at
    from rows from (
      json_to_recordset(${JSON.stringify(siteRanges)})
        as (id uuid, today date, "from" date, "to" date)
    ) with ordinality as site
    cross join lateral (
      select json_object_agg(local_date, counts) as counts_by_date,
        max(last_missed_at) as last_missed_at
      from (
        select local_date, ${COUNTS_EXPRESSION} as counts,
          max(missed_after) filter (where category = 'missed') as last_missed_at
        from ${recentInstances} group by local_date
      ) as recent_days
    ) as recent
    cross join lateral (
      select count(*) as open_alert_count,
        count(*) filter (where kind = 'fail') as open_fail_count
      from alerts
      where site_id = site.id and ${IS_ALERT_OPEN}
    ) as open_alerts
    order by site.ordinality
  `.execute(database);
  return rows;
}
