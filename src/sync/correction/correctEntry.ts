import type { AppThunk } from '../../store/types';
import { selectTemplateVersions } from '../cache/cacheSelectors';
import { buildEntryCheck } from '../describeRecord';
import type { QueueEntry } from '../queue/queueEntry';
import { deletePhoto, removeEntries, storeEntries } from '../queue/queueThunks';
import { applyCorrection } from './applyCorrection';
import type { Correction } from './correctionForm';

/** Queues the corrected form of a rejected `entry`, and resolves once it is durable. */
export function correctEntry(
  entry: QueueEntry,
  correction: Correction,
): AppThunk {
  return async (dispatch, getState, { syncScheduler }) => {
    const { user } = getState().session;
    if (!user) {
      throw new Error('correctEntry requires a signed-in user');
    }
    const check = buildEntryCheck(entry, selectTemplateVersions(getState()));
    const correctedEntry = applyCorrection(
      { entry, check, userId: user.id },
      correction,
    );

    await dispatch(storeEntries([correctedEntry]));
    if (correctedEntry.upload.id !== entry.upload.id) {
      await dispatch(removeEntries([entry]));
    }
    syncScheduler.requestSync();
    if (
      entry.photoName !== null &&
      entry.photoName !== correctedEntry.photoName
    ) {
      await dispatch(deletePhoto(entry.photoName));
    }
  };
}
