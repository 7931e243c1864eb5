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
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { preferencesChanged } from '../settings/preferencesSlice';
import { readPreferences } from '../settings/preferencesStorage';
import { cacheRestored } from '../sync/cache/cacheSlice';
import { readCache } from '../sync/cache/cacheStorage';
import { restoreQueue } from '../sync/queue/queueThunks';
import { prepareStorageFormat } from './storageFormat';
import type { AppThunk } from './types';

/** Ten cached sites have thousands of keys, so start-up lists them once for all of its reads. */
async function cacheKeyList(
  storage: KeyValueStorage,
): Promise<KeyValueStorage> {
  const keys = await storage.getAllKeys();
  return { ...storage, getAllKeys: async () => keys };
}

/** Loads what Today needs from the device's storage, then starts syncing without waiting for it. */
export function restoreState(): AppThunk {
  return async (dispatch, _getState, { services, syncScheduler }) => {
    await prepareStorageFormat(services.storage);
    const storage = await cacheKeyList(services.storage);
    const [preferences, user] = await Promise.all([
      readPreferences(storage),
      readSessionUser(storage),
    ]);
    dispatch(preferencesChanged(preferences));
    await dispatch(restoreQueue(storage));
    await dispatch(restoreFormDrafts(storage));
    await dispatch(restoreBatchClock());
    dispatch(coolingDraftsStored(await readCoolingDrafts(storage)));
    dispatch(sampleDeviceClock());
    dispatch(deleteOrphanedPhotos());

    if (user) {
      dispatch(
        cacheRestored(await readCache(storage, preferences.recentSiteIds?.[0])),
      );
      dispatch(sessionStarted(user));
      services.crashReporter.setUserId(user.id);
      syncScheduler.start();
    }
  };
}
