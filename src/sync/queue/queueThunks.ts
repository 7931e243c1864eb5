import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type { AppThunk } from '../../store/types';
import type { QueueEntry } from './queueEntry';
import { selectEntriesByStatus } from './queueSelectors';
import {
  entriesRemoved,
  entriesStored,
  unreadableKeysChanged,
} from './queueSlice';
import {
  addDismissedKeys,
  readQueue,
  removeQueueEntries,
  writeQueueEntries,
} from './queueStorage';

export function restoreQueue(storage: KeyValueStorage): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const { entries, unreadableKeys } = await readQueue(storage);
    dispatch(entriesStored(entries));
    dispatch(unreadableKeysChanged(unreadableKeys));
    if (unreadableKeys.length > 0) {
      services.crashReporter.recordError(
        new Error(`Cannot parse the values of ${unreadableKeys.join(', ')}`),
      );
    }
  };
}

/** Hides the notice about unreadable entries. Their stored values stay. */
export function dismissUnreadableEntries(): AppThunk {
  return async (dispatch, getState, { services }) => {
    await addDismissedKeys(services.storage, getState().queue.unreadableKeys);
    dispatch(unreadableKeysChanged([]));
  };
}

/** Resolves once `entries` are durable. If the write fails it rejects and the state is unchanged. */
export function storeEntries(entries: QueueEntry[]): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await writeQueueEntries(services.storage, entries);
    dispatch(entriesStored(entries));
  };
}

export function removeEntries(entries: QueueEntry[]): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await removeQueueEntries(services.storage, entries);
    dispatch(entriesRemoved(entries));
  };
}

/** Never rejects, because a leftover file must not block its entry. */
export function deletePhoto(photoName: string): AppThunk {
  return (_dispatch, _getState, { services }) =>
    services.photos
      .deletePhoto(photoName)
      .catch(error => services.crashReporter.recordError(error));
}

/** Queues the rejected entries again, unchanged, and resolves after the next sync. */
export function retryEntries(): AppThunk {
  return async (dispatch, getState, { syncScheduler }) => {
    const entries = selectEntriesByStatus(getState(), 'rejected');
    await dispatch(
      storeEntries(
        entries.map(entry => ({
          ...entry,
          status: 'pending',
          fieldErrors: {},
        })),
      ),
    );
    await syncScheduler.requestSync();
  };
}
