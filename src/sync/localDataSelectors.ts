// What the device knows: the cache with the queue applied on top. Screens read these, not the cache.

import { createSelector } from '@reduxjs/toolkit';
import {
  addDays,
  type Alert,
  applyRecords,
  CACHED_DAY_COUNT,
  type CheckInstance,
  type CheckRecord,
  generateInstances,
  getLocalDate,
} from '@trivet/domain';
import { selectOpenDrafts } from '../cooling/coolingSelectors';
import type { RootState } from '../store/types';
import {
  selectGenerationSources,
  selectSiteId,
  selectToday,
} from './cache/cacheSelectors';
import { getEntryRows, isReadingStored } from './queue/queueEntry';
import { selectQueueEntries } from './queue/queueSelectors';

/** Keeps the last row for each id. */
export function mergeById<Row extends { id: string }>(rows: Row[]): Row[] {
  return [...new Map(rows.map(row => [row.id, row])).values()];
}

const selectQueuedRows = createSelector([selectQueueEntries], entries =>
  entries.map(entry => getEntryRows(entry)),
);

/**
 * A queued record takes precedence over the server's copy until its readings
 * are stored. From then on a manager can edit or void it, while its photo waits.
 */
export const selectRecords = createSelector(
  [(state: RootState) => state.cache.records, selectQueueEntries],
  (cachedRecords, entries): CheckRecord[] =>
    mergeById([
      ...Object.values(cachedRecords),
      ...entries.map((entry): CheckRecord => {
        const cachedRecord = cachedRecords[entry.upload.id];
        return cachedRecord && isReadingStored(entry)
          ? { ...cachedRecord, syncState: 'pending' }
          : getEntryRows(entry).record;
      }),
    ]),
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

export const selectAlerts = createSelector(
  [(state: RootState) => state.cache.alerts, selectQueuedRows],
  (cachedAlerts, queuedRows): Alert[] =>
    mergeById([
      ...queuedRows.flatMap(rows => rows.alerts),
      ...Object.values(cachedAlerts),
    ]),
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

/** All of a site's instances up to tomorrow, cancelled ones included. `today` is the site's current date. */
export const selectSiteInstances = createSelector(
  [
    selectGeneratedInstances,
    selectQueuedRows,
    (state: RootState) => state.cache.instances,
    selectOpenDrafts,
    selectRecordsByInstanceId,
    selectSiteId,
  ],
  (
    generatedInstances,
    queuedRows,
    cachedInstances,
    coolingDrafts,
    recordsByInstanceId,
    siteId,
  ): CheckInstance[] => {
    const instances = [
      ...generatedInstances,
      ...queuedRows.flatMap(rows => rows.instances),
      ...Object.values(cachedInstances),
      ...coolingDrafts.map(draft => draft.instance),
    ];

    return mergeById(
      instances.filter(instance => instance.siteId === siteId),
    ).map(instance => {
      const records = recordsByInstanceId[instance.id];
      return records ? applyRecords(instance, records) : instance;
    });
  },
);
