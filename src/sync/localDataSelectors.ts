// What the device knows: the cache with the queue applied on top. Screens read these, not the cache.

import { createSelector } from '@reduxjs/toolkit';
import {
  addDays,
  type Alert,
  CACHED_DAY_COUNT,
  type CheckInstance,
  type CheckRecord,
  generateInstances,
  getLocalDate,
} from '@trivet/domain';
import { selectOpenDrafts } from '../cooling/coolingSelectors';
import type { RootState } from '../store/types';
import {
  selectCachedInstances,
  selectCachedRecords,
  selectGenerationSources,
  selectSiteId,
  selectToday,
} from './cache/cacheSelectors';
import {
  applyLocalRecords,
  groupInstanceRecords,
  mergeById,
  mergeInstances,
  mergeRecords,
} from './mergeLocalData';
import { getEntryRows } from './queue/queueEntry';
import {
  selectFailedEntries,
  selectQueueEntries,
} from './queue/queueSelectors';

export const selectRecordSources = createSelector(
  [selectCachedRecords, selectQueueEntries],
  (cachedRecords, entries) => ({ cachedRecords, entries }),
);

export const selectRecords = createSelector(
  [selectRecordSources],
  mergeRecords,
);

export const selectRecordsByInstanceId = createSelector(
  [selectRecords],
  records => {
    const recordsByInstanceId: Record<string, CheckRecord[]> = {};
    for (const record of records) {
      (recordsByInstanceId[record.instanceId] ??= []).push(record);
    }
    return recordsByInstanceId;
  },
);

/** Unlike `selectRecordsByInstanceId`, it merges no other instance's records. */
export function selectInstanceRecords(
  state: RootState,
  instanceId: string,
): CheckRecord[] {
  const groups = groupInstanceRecords([instanceId], selectRecordSources(state));
  return groups.get(instanceId) ?? [];
}

export const selectAlerts = createSelector(
  [(state: RootState) => state.cache.alerts, selectFailedEntries],
  (cachedAlerts, entries): Alert[] =>
    mergeById([
      ...entries.flatMap(entry => getEntryRows(entry).alerts),
      ...Object.values(cachedAlerts),
    ]),
);

/** The records of each instance that has an alert. */
export const selectAlertRecords = createSelector(
  [selectAlerts, selectRecordSources],
  (alerts, sources) =>
    groupInstanceRecords(
      alerts.map(alert => alert.instanceId),
      sources,
    ),
);

function selectLastSyncDate(state: RootState, siteId: string): string | null {
  const site = state.cache.sites[siteId];
  const { lastSyncAt } = state.preferences;
  return site && lastSyncAt ? getLocalDate(lastSyncAt, site.timezone) : null;
}

/** Covers the last sync's date to tomorrow. The server's rows are complete before that. */
const selectGeneratedInstances = createSelector(
  [selectGenerationSources, selectLastSyncDate, selectToday],
  (sources, lastSyncDate, today) => {
    const oldestCachedDate = addDays(today, 1 - CACHED_DAY_COUNT);
    const firstDate =
      lastSyncDate !== null && lastSyncDate < today ? lastSyncDate : today;
    const range = {
      from: firstDate < oldestCachedDate ? oldestCachedDate : firstDate,
      to: addDays(today, 1),
    };
    return sources.flatMap(source => generateInstances(source, range));
  },
);

export const selectInstanceSources = createSelector(
  [
    selectGeneratedInstances,
    selectQueueEntries,
    selectCachedInstances,
    selectOpenDrafts,
  ],
  (generatedInstances, entries, cachedInstances, coolingDrafts) => ({
    generatedInstances,
    entries,
    cachedInstances,
    coolingDrafts,
  }),
);

/** All of a site's instances up to tomorrow, cancelled ones included. `today` is the site's current date. */
export const selectSiteInstances = createSelector(
  [selectInstanceSources, selectRecordsByInstanceId, selectSiteId],
  (sources, recordsByInstanceId, siteId): CheckInstance[] =>
    mergeInstances(sources, instance => instance.siteId === siteId).map(
      instance => applyLocalRecords(instance, recordsByInstanceId[instance.id]),
    ),
);
