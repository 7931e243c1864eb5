import { sessionStarted } from '../auth/sessionSlice';
import { readSessionUser } from '../auth/sessionStorage';
import {
  restoreBatchClock,
  sampleDeviceClock,
} from '../cooling/clock/batchClockThunks';
import { coolingDraftsStored } from '../cooling/coolingSlice';
import { readCoolingDrafts } from '../cooling/coolingStorage';
import { deleteOrphanedPhotos } from '../recording/details/deleteOrphanedPhotos';
import { restoreFormDrafts } from '../recording/drafts/formDraftThunks';
import { preferencesChanged } from '../settings/preferencesSlice';
import { readPreferences } from '../settings/preferencesStorage';
import { cacheRestored } from '../sync/cache/cacheSlice';
import { readCache } from '../sync/cache/cacheStorage';
import { restoreQueue } from '../sync/queue/queueThunks';
import { prepareStorageFormat } from './storageFormat';
import type { AppThunk } from './types';

/** Loads what Today needs from the device's storage, then starts syncing without waiting for it. */
export function restoreState(): AppThunk {
  return async (dispatch, _getState, { services, syncScheduler }) => {
    const { storage, crashReporter } = services;
    await prepareStorageFormat(storage);
    const [preferences, user] = await Promise.all([
      readPreferences(storage),
      readSessionUser(storage),
    ]);
    dispatch(preferencesChanged(preferences));
    await dispatch(restoreQueue());
    await dispatch(restoreFormDrafts());
    await dispatch(restoreBatchClock());
    dispatch(coolingDraftsStored(await readCoolingDrafts(storage)));
    dispatch(sampleDeviceClock());
    dispatch(deleteOrphanedPhotos());

    if (user) {
      dispatch(
        cacheRestored(await readCache(storage, preferences.recentSiteIds?.[0])),
      );
      dispatch(sessionStarted(user));
      crashReporter.setUserId(user.id);
      syncScheduler.start();
    }
  };
}
