import {
  addDays,
  buildHistoryItem,
  type DateRange,
  getLocalDate,
  groupBy,
  type HistoryPage,
  type HistoryQuery,
  type Site,
  sumTotals,
} from '@trivet/domain';
import type { UserContext } from '../context';
import { createValidationError } from '../http/errors';
import { listInstanceRecords } from '../records/queries';
import { getSite, selectSites } from '../sites/queries';
import { type HistoryCursor, listDailyTotals, listInstances } from './queries';

const DEFAULT_DAY_COUNT = 7;

/** `to` defaults to the latest current date among `sites`. Throws a 422 for an invalid range. */
function resolveRange(
  query: HistoryQuery,
  sites: Site[],
  now: string,
): DateRange {
  const currentDates = sites.map(site => getLocalDate(now, site.timezone));
  const to = query.to ?? currentDates.sort().at(-1) ?? getLocalDate(now, 'UTC');
  const range = { from: query.from ?? addDays(to, 1 - DEFAULT_DAY_COUNT), to };

  if (to < range.from) {
    throw createValidationError(
      { to: 'end_before_start' },
      `to must not be before from, received ${range.from} to ${to}`,
    );
  }
  return range;
}

export async function getHistory(
  context: UserContext,
  query: HistoryQuery,
  cursor: HistoryCursor,
): Promise<HistoryPage> {
  const now = context.clock.getCurrentTime().toISOString();
  const sites = query.siteId
    ? [await getSite(context, query.siteId)]
    : await selectSites(context).execute();
  const filter = {
    ...query,
    ...resolveRange(query, sites, now),
    siteIds: sites.map(({ id }) => id),
    now,
  };

  // One snapshot, so that the totals, the instances and their records agree.
  return context.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction => {
      const dailyTotals = await listDailyTotals(transaction, filter);
      const page = await listInstances(transaction, filter, cursor);
      const recordsByInstanceId = groupBy(
        await listInstanceRecords(
          transaction,
          page.items.map(({ id }) => id),
        ),
        ({ instanceId }) => instanceId,
      );
      return {
        totals: sumTotals(dailyTotals),
        dailyTotals,
        items: page.items.map(instance =>
          buildHistoryItem(
            instance,
            recordsByInstanceId.get(instance.id) ?? [],
            now,
          ),
        ),
        nextCursor: page.nextCursor,
      };
    });
}
