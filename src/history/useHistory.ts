import { useIsFocused } from '@react-navigation/native';
import {
  buildHistory,
  buildHistoryItem,
  type HistoryFilter,
  type HistoryResult,
  updateHistory,
} from '@trivet/domain';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useGetHistoryInfiniteQuery } from '../api/historyApi';
import { POLLING_OPTIONS } from '../api/liveQueryOptions';
import { useAppSelector } from '../store/hooks';
import { selectRecordsByInstanceId } from '../sync/localDataSelectors';
import { selectIsOffline } from '../sync/syncSlice';
import { selectCacheGap, selectInstanceLists } from './historySelectors';
import { listDeviceUpdates } from './listDeviceUpdates';

export type HistoryState = ReturnType<typeof useHistory>;

/**
 * Returns the server's History with the device's unsynced records applied.
 * Without the server it uses the cache, if that covers the memoised `filter`.
 */
export function useHistory(filter: HistoryFilter, now: string) {
  const isOffline = useAppSelector(selectIsOffline);
  const cacheGap = useAppSelector(state => selectCacheGap(state, filter, now));
  const shouldPoll = useIsFocused() && cacheGap === 'site';
  const query = useGetHistoryInfiniteQuery(
    filter,
    shouldPoll ? POLLING_OPTIONS : undefined,
  );
  const cachedInstances = useAppSelector(state => state.cache.instances);
  const recordsByInstanceId = useAppSelector(selectRecordsByInstanceId);
  const instanceLists = useAppSelector(
    state => selectInstanceLists(state, filter.siteId, now),
    shallowEqual,
  );

  const isServerUnavailable = isOffline || query.isError;
  const pages =
    isServerUnavailable && cacheGap === null
      ? undefined
      : query.currentData?.pages;

  const result = useMemo((): HistoryResult | undefined => {
    const instances = instanceLists.flat();
    if (pages?.[0]) {
      const items = pages.flatMap(page => page.items);
      const device = { instances, cachedInstances, recordsByInstanceId };
      const updates = listDeviceUpdates(items, device, now);
      return updateHistory({ ...pages[0], items }, updates, filter, now);
    }
    if (cacheGap !== null) {
      return undefined;
    }
    const items = instances.map(instance =>
      buildHistoryItem(instance, recordsByInstanceId[instance.id] ?? [], now),
    );
    return buildHistory(items, filter, now);
  }, [
    pages,
    cacheGap,
    instanceLists,
    cachedInstances,
    recordsByInstanceId,
    filter,
    now,
  ]);

  const hasNextPage = pages !== undefined && query.hasNextPage;

  return {
    result,
    cacheGap,
    isServerUnavailable,
    error: query.isFetching ? undefined : query.error,
    isFetching: query.isFetching,
    hasNextPage,
    refetch: query.refetch,
    loadNextPage() {
      if (hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
}
