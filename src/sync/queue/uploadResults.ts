import {
  applyRecords,
  type CheckRecord,
  type UploadResult,
} from '@trivet/domain';
import type { AppThunk, RootState } from '../../store/types';
import { selectIsSiteCached } from '../cache/cacheSelectors';
import { rowsCached } from '../cache/cacheSlice';
import { writeRows } from '../cache/cacheStorage';
import type { CacheRows } from '../cache/cacheTables';
import { selectRecordsByInstanceId } from '../localDataSelectors';
import { getEntryRows, type QueueEntry } from './queueEntry';
import { deletePhoto, removeEntries, storeEntries } from './queueThunks';

/** Returns the device's version of the rows that the next pull will bring for `entries`. */
function buildProvisionalRows(
  state: RootState,
  entries: QueueEntry[],
): CacheRows {
  const { cache } = state;
  const recordsByInstanceId = selectRecordsByInstanceId(state);
  const entryRows = entries
    .map(entry => getEntryRows(entry))
    .filter(
      ({ record }) =>
        selectIsSiteCached(state, record.siteId) &&
        !(record.id in cache.records),
    );

  return {
    instances: entryRows
      .flatMap(rows => rows.instances)
      .map(instance =>
        applyRecords(
          cache.instances[instance.id] ?? instance,
          recordsByInstanceId[instance.id] ?? [],
        ),
      ),
    records: entryRows.map(({ record }): CheckRecord => ({
      ...record,
      syncState: 'synced',
    })),
    alerts: entryRows
      .flatMap(rows => rows.alerts)
      .filter(({ id }) => !(id in cache.alerts)),
  };
}

/** Moves entries that the server has stored into the cache, so that they stay done even if the pull fails. */
export function completeEntries(entries: QueueEntry[]): AppThunk {
  return async (dispatch, getState, { services }) => {
    const rows = buildProvisionalRows(getState(), entries);
    await writeRows(services.storage, rows);
    dispatch(rowsCached(rows));

    // Photos go first: after an interruption the entry completes again, whereas a file would stay for ever.
    for (const { photoName } of entries) {
      if (photoName !== null) {
        await dispatch(deletePhoto(photoName));
      }
    }
    await dispatch(removeEntries(entries));
  };
}

/** The record is valid, but the user has lost its site. It waits for a user who has access. */
function isSiteRefused({ fieldErrors }: UploadResult): boolean {
  return fieldErrors?.['instance.siteId'] === 'not_found';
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
      if (!result || isSiteRefused(result)) {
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
