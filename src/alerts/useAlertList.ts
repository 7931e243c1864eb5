import {
  type AlertDetail,
  type AlertFilter,
  isAlertOpen,
} from '@trivet/domain';
import { shallowEqual } from 'react-redux';
import { useListAlertsInfiniteQuery } from '../api/alertsApi';
import { baseApi } from '../api/baseApi';
import { useLiveQueryOptions } from '../api/liveQueryOptions';
import { useRetainedData } from '../api/useRetainedData';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { mergeById } from '../sync/mergeLocalData';
import { selectIsOffline } from '../sync/syncSlice';
import { requestSync } from '../sync/syncTriggers';
import {
  selectCachedSiteIds,
  selectDeviceAlerts,
  selectUnsyncedAlerts,
} from './alertSelectors';

function matchesFilter(alert: AlertDetail, { siteId, status }: AlertFilter) {
  return (
    (siteId === undefined || alert.siteId === siteId) &&
    isAlertOpen(alert) === (status === 'open')
  );
}

/**
 * Returns the server's alerts plus unsynced fails. Without the server, cached
 * sites use the device's alerts and the others keep those last fetched.
 */
export function useAlertList(filter: AlertFilter) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const cachedSiteIds = useAppSelector(selectCachedSiteIds, shallowEqual);
  const deviceAlerts = useAppSelector(selectDeviceAlerts);
  const unsyncedAlerts = useAppSelector(selectUnsyncedAlerts);
  const query = useListAlertsInfiniteQuery(filter, useLiveQueryOptions());
  const pages = useRetainedData(query.currentData, filter)?.pages;

  const isFromDevice = isOffline || query.error !== undefined;
  const serverAlerts = pages?.flatMap(page => page.items) ?? [];
  const uncachedAlerts = serverAlerts.filter(
    ({ siteId }) => !cachedSiteIds.includes(siteId),
  );
  const alerts = mergeById(
    isFromDevice
      ? [...uncachedAlerts, ...deviceAlerts]
      : [...unsyncedAlerts, ...serverAlerts],
  );

  return {
    alerts: alerts.filter(alert => matchesFilter(alert, filter)),
    isFromDevice,
    isLoading: !isFromDevice && (!pages || query.isFetchingNextPage),
    error: query.error,
    loadNextPage() {
      if (!isFromDevice && query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
    refreshList() {
      dispatch(baseApi.util.invalidateTags(['Activity']));
      return dispatch(requestSync());
    },
  };
}
