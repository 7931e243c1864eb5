import type { AppThunk } from '../../store/types';
import { cacheRestored } from './cacheSlice';
import { readPartitions } from './cacheStorage';

/** Loads the cached sites that start-up skipped. It precedes the first pull, whose rows are newer. */
export function loadRemainingSites(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { metadata, unloadedSiteIds } = getState().cache;
    if (unloadedSiteIds.length > 0) {
      const rows = await readPartitions(services.storage, unloadedSiteIds);
      dispatch(cacheRestored({ metadata, rows, unloadedSiteIds: [] }));
    }
  };
}
