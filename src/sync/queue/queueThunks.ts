import type { UploadResult } from '@trivet/domain';
import type { AppThunk } from '../../store/types';
import { rowsCached } from '../cache/cacheSlice';
import { writeRows } from '../cache/cacheStorage';
import type { CacheRows } from '../cache/cacheTables';
import { getEntryRows, type QueueEntry } from './queueEntry';
import { entriesRemoved, entriesStored } from './queueSlice';
import { removeQueueEntries, writeQueueEntries } from './queueStorage';

/** Resolves once `entries` are durable. If the write fails it rejects and the state is unchanged. */
export function storeEntries(entries: QueueEntry[]): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await writeQueueEntries(services.storage, entries);
    dispatch(entriesStored(entries));
  };
}

/** Moves entries that the server has stored into the cache, so that they stay done even if the pull fails. */
export function completeEntries(entries: QueueEntry[]): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { cache } = getState();
    const entryRows = entries.map(entry => getEntryRows(entry));
    const missingRows: CacheRows = {
      instances: entryRows
        .flatMap(rows => rows.instances)
        .filter(({ id }) => !(id in cache.instances)),
      alerts: entryRows
        .flatMap(rows => rows.alerts)
        .filter(({ id }) => !(id in cache.alerts)),
      records: entryRows
        .filter(({ record }) => !(record.id in cache.records))
        .map(({ record }) => ({ ...record, syncState: 'synced' })),
    };
    await writeRows(services.storage, missingRows);
    dispatch(rowsCached(missingRows));

    await removeQueueEntries(services.storage, entries);
    dispatch(entriesRemoved(entries));

    for (const { photoName } of entries) {
      if (photoName !== null) {
        await services.photos.deletePhoto(photoName);
      }
    }
  };
}

/** An entry that `results` does not mention stays as it is. */
export function applyUploadResults(
  entries: QueueEntry[],
  results: UploadResult[],
): AppThunk {
  return async dispatch => {
    const changedEntries: QueueEntry[] = [];
    const completedEntries: QueueEntry[] = [];

    for (const entry of entries) {
      const result = results.find(({ id }) => id === entry.upload.id);
      if (!result) {
        continue;
      }
      if (result.status === 'rejected') {
        changedEntries.push({
          ...entry,
          status: 'rejected',
          fieldErrors: result.fieldErrors ?? {},
        });
      } else if (entry.status === 'pending' && entry.photoName !== null) {
        changedEntries.push({ ...entry, status: 'photo_pending' });
      } else {
        completedEntries.push(entry);
      }
    }
    await dispatch(storeEntries(changedEntries));
    await dispatch(completeEntries(completedEntries));
  };
}
