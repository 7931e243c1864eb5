import {
  calculateTotals,
  getLocalDate,
  getTrailingRange,
  isDeviceSilent,
  listDates,
  type OverviewQuery,
  type Page,
  RECENT_DAY_COUNT,
  type SiteOverview,
  splitIntoBatches,
} from '@trivet/domain';
import type { UserContext } from '../context';
import { selectInScope } from '../database/scope';
import { listOverviewRows, type OverviewRow } from './queries';
import { buildTotals } from './totals';

/** PostgreSQL counts each query on one core, so a large caterer's sites are split between a few. */
const MAX_QUERY_COUNT = 3;
const MIN_SITES_PER_QUERY = 50;

function buildSiteOverview(row: OverviewRow, now: string): SiteOverview {
  const { counts, countsByDate, today, lastMissedAt, ...columns } = row;
  const emptyCounts = calculateTotals([], now);
  const getCounts = (date: string) => countsByDate?.[date] ?? emptyCounts;

  return {
    ...columns,
    totals: buildTotals(counts),
    todayTotals: buildTotals(getCounts(today)),
    recentDays: listDates(getTrailingRange(today, RECENT_DAY_COUNT)).map(
      date => {
        const { completedCount, missedCount, failedCount } = getCounts(date);
        return { date, completedCount, missedCount, failedCount };
      },
    ),
    isDeviceSilent: isDeviceSilent(row.lastDeviceContactAt, lastMissedAt, now),
  };
}

export async function getOverview(
  { database, clock, user }: UserContext,
  { from, to, dayCount }: OverviewQuery,
): Promise<Page<SiteOverview>> {
  const now = clock.getCurrentTime().toISOString();
  const sites = await selectInScope(database, user, 'sites')
    .select(['id', 'timezone'])
    .orderBy(({ fn }) => fn('lower', ['name']))
    .orderBy('id')
    .execute();
  const siteRanges = sites.map(({ id, timezone }) => {
    const today = getLocalDate(now, timezone);
    const defaultFrom = getTrailingRange(today, dayCount).from;
    return { id, today, from: from ?? defaultFrom, to: to ?? today };
  });

  const batchSize = Math.max(
    Math.ceil(sites.length / MAX_QUERY_COUNT),
    MIN_SITES_PER_QUERY,
  );
  const rowBatches = await Promise.all(
    splitIntoBatches(siteRanges, batchSize).map(batch =>
      listOverviewRows(database, batch, now),
    ),
  );
  return {
    items: rowBatches.flat().map(row => buildSiteOverview(row, now)),
    nextCursor: null,
  };
}
