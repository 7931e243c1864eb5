// The device's counterpart of GET /history. A property test asserts that they are equal.
import { groupBy } from '../collections';
import type { CheckInstance } from '../instances/instance';
import { getInstanceStatus } from '../instances/status';
import { calculateTotals, getInstanceCategory } from '../instances/totals';
import type { CheckRecord } from '../records/record';
import { compareInstants, type Instant } from '../time/instants';
import {
  CATEGORIES_BY_STATUS,
  type DailyTotals,
  type HistoryFilter,
  type HistoryItem,
  type HistoryResult,
  type HistoryStatus,
} from './history';
import { sumTotals } from './sumTotals';

export function buildHistoryItem(
  instance: CheckInstance,
  records: CheckRecord[],
  now: Instant,
): HistoryItem {
  return { ...instance, status: getInstanceStatus(instance, now), records };
}

/** Applies every part of `filter` except `status`. */
function isCounted(instance: CheckInstance, filter: HistoryFilter): boolean {
  const { siteId, templateId, from, to } = filter;
  return (
    from <= instance.localDate &&
    instance.localDate <= to &&
    (siteId === undefined || instance.siteId === siteId) &&
    (templateId === undefined || instance.templateId === templateId)
  );
}

function matchesStatus(
  item: HistoryItem,
  status: HistoryStatus | undefined,
  now: Instant,
): boolean {
  const category = getInstanceCategory(item, now);
  // A voided record stays listed even when no total counts its instance.
  const isListed = category !== null || item.records.length > 0;
  switch (status) {
    case undefined:
      return isListed;
    case 'not_open':
      return isListed && category !== 'open';
    case 'failed':
      return category !== null && item.outcome === 'fail';
    case 'upcoming':
    case 'due':
      return category === 'open' && item.status === status;
    default:
      return CATEGORIES_BY_STATUS[status].some(name => name === category);
  }
}

function compareNewestFirst(first: HistoryItem, second: HistoryItem): number {
  return (
    compareInstants(second.localDate, first.localDate) ||
    compareInstants(second.dueAt, first.dueAt) ||
    (second.id < first.id ? -1 : 1)
  );
}

export function calculateDailyTotals(
  instances: CheckInstance[],
  now: Instant,
): DailyTotals[] {
  return [...groupBy(instances, ({ localDate }) => localDate)].map(
    ([localDate, group]) => ({ ...calculateTotals(group, now), localDate }),
  );
}

/** `previous` is the instance as the result has counted it, if it has. */
export type HistoryUpdate = { previous?: CheckInstance; current: HistoryItem };

/** Returns `result` with `updates` applied to its totals and items. */
export function updateHistory(
  result: HistoryResult,
  updates: HistoryUpdate[],
  filter: HistoryFilter,
  now: Instant,
): HistoryResult {
  const countedUpdates = updates.filter(({ current }) =>
    isCounted(current, filter),
  );
  const currentItems = countedUpdates.map(({ current }) => current);
  const updatedIds = new Set(currentItems.map(({ id }) => id));

  const addedByDate = groupBy(
    [...result.dailyTotals, ...calculateDailyTotals(currentItems, now)],
    ({ localDate }) => localDate,
  );
  const subtractedTotals = calculateDailyTotals(
    countedUpdates.flatMap(({ previous }) => previous ?? []),
    now,
  );
  const dailyTotals = [...addedByDate]
    .map(([localDate, addedTotals]) => ({
      ...sumTotals(
        addedTotals,
        subtractedTotals.filter(day => day.localDate === localDate),
      ),
      localDate,
    }))
    .sort((first, second) =>
      compareInstants(first.localDate, second.localDate),
    );

  return {
    totals: sumTotals(dailyTotals),
    dailyTotals,
    items: [
      ...result.items.filter(({ id }) => !updatedIds.has(id)),
      ...currentItems.filter(item => matchesStatus(item, filter.status, now)),
    ].sort(compareNewestFirst),
  };
}

export function buildHistory(
  items: HistoryItem[],
  filter: HistoryFilter,
  now: Instant,
): HistoryResult {
  return updateHistory(
    { totals: sumTotals([]), dailyTotals: [], items: [] },
    items.map(current => ({ current })),
    filter,
    now,
  );
}
