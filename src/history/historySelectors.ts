import { createSelector } from '@reduxjs/toolkit';
import {
  addDays,
  CACHED_DAY_COUNT,
  type CheckInstance,
  getLocalDate,
  type HistoryFilter,
  type Site,
} from '@trivet/domain';
import { selectSites } from '../sites/siteSelectors';
import type { RootState } from '../store/types';
import { selectIsSiteCached } from '../sync/cache/cacheSelectors';
import { selectSiteInstances } from '../sync/localDataSelectors';
import { selectQueueEntries } from '../sync/queue/queueSelectors';

/** What the cache lacks of a filter. */
export type CacheGap = 'site' | 'dates';

const selectFilterSites = createSelector(
  [selectSites, (_state: RootState, siteId: string | undefined) => siteId],
  (sites, siteId): Site[] =>
    sites.filter(site => siteId === undefined || site.id === siteId),
);

/** Returns null when the cache holds every instance that `filter` counts. */
export function selectCacheGap(
  state: RootState,
  filter: HistoryFilter,
  now: string,
): CacheGap | null {
  const sites = selectFilterSites(state, filter.siteId);
  if (
    sites.length === 0 ||
    sites.some(site => !selectIsSiteCached(state, site.id))
  ) {
    return 'site';
  }
  const isRangeCached = sites.every(
    site =>
      filter.from >
      addDays(getLocalDate(now, site.timezone), -CACHED_DAY_COUNT),
  );
  return isRangeCached ? null : 'dates';
}

/** Returns one memoised list for each site that is cached or has a queued record, so compare results with `shallowEqual`. */
export function selectInstanceLists(
  state: RootState,
  siteId: string | undefined,
  now: string,
): CheckInstance[][] {
  const queuedSiteIds = selectQueueEntries(state).map(
    ({ upload }) => upload.instance.siteId,
  );
  return selectFilterSites(state, siteId)
    .filter(
      ({ id }) => selectIsSiteCached(state, id) || queuedSiteIds.includes(id),
    )
    .map(site =>
      selectSiteInstances(state, site.id, getLocalDate(now, site.timezone)),
    );
}
