import { createSelector } from '@reduxjs/toolkit';
import {
  type AlertDetail,
  buildAlertDetail,
  isAlertOpen,
} from '@trivet/domain';
import type { RootState } from '../store/types';
import { selectIsSiteCached } from '../sync/cache/cacheSelectors';
import { selectAlertRecords, selectAlerts } from '../sync/localDataSelectors';
import { isReadingStored } from '../sync/queue/queueEntry';
import { selectFailedEntries } from '../sync/queue/queueSelectors';

const selectEntriesById = createSelector(
  [selectFailedEntries],
  entries => new Map(entries.map(entry => [entry.upload.id, entry])),
);

/** The alerts of the cached sites and of the queue, as `GET /alerts` would give them. */
export const selectDeviceAlerts = createSelector(
  [
    selectAlerts,
    (state: RootState) => state.cache.instances,
    selectEntriesById,
    selectAlertRecords,
  ],
  (alerts, instances, entriesById, recordsByInstanceId): AlertDetail[] =>
    alerts.flatMap(alert => {
      const instance =
        instances[alert.instanceId] ??
        entriesById.get(alert.refId)?.upload.instance;
      return instance
        ? buildAlertDetail(
            alert,
            instance,
            recordsByInstanceId.get(instance.id),
          )
        : [];
    }),
);

export const selectOpenDeviceAlerts = createSelector(
  [selectDeviceAlerts],
  alerts => alerts.filter(isAlertOpen),
);

/** The alerts of fails that the server has not stored yet. */
export const selectUnsyncedAlerts = createSelector(
  [
    selectOpenDeviceAlerts,
    selectEntriesById,
    (state: RootState) => state.cache.alerts,
  ],
  (alerts, entriesById, cachedAlerts) =>
    alerts.filter(({ id, refId }) => {
      const entry = entriesById.get(refId);
      return entry && !isReadingStored(entry) && !(id in cachedAlerts);
    }),
);

/** Returns a new array each time, so select it with `shallowEqual`. */
export function selectCachedSiteIds(state: RootState): string[] {
  const siteIds = state.cache.metadata?.siteIds ?? [];
  return siteIds.filter(siteId => selectIsSiteCached(state, siteId));
}
