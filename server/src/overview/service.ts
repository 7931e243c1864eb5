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
} from '@trivet/domain';
import type { UserContext } from '../context';
import { selectInScope } from '../database/scope';
import { listOverviewRows, type OverviewRow } from './queries';
import { buildTotals } from './totals';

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
    .select(['id', 'name', 'timezone'])
    .execute();
  const siteRanges = sites.map(({ id, name, timezone }) => {
    const today = getLocalDate(now, timezone);
    const defaultFrom = getTrailingRange(today, dayCount).from;
    return { id, name, today, from: from ?? defaultFrom, to: to ?? today };
  });

  const rows = await listOverviewRows(database, siteRanges, now);
  return {
    items: rows.map(row => buildSiteOverview(row, now)),
    nextCursor: null,
  };
}
