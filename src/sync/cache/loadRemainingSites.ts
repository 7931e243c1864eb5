import type { AppThunk } from '../../store/types';
import { cacheRestored } from './cacheSlice';
import { readPartitions } from './cacheStorage';

/** Loads the cached sites that start-up skipped. It precedes the first pull, whose rows are newer. */
export function loadRemainingSites(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { metadata, unloadedSiteIds } = getState().cache;
    if (metadata === null || unloadedSiteIds.length === 0) {
      return;
    }
    try {
      const cache = await readPartitions(
        services.storage,
        metadata,
        unloadedSiteIds,
      );
      dispatch(cacheRestored({ ...cache, unloadedSiteIds: [] }));
    } catch (error) {
      services.crashReporter.recordError(error);
      // Without a cursor, the pull is a snapshot that replaces the unread rows.
      dispatch(
        cacheRestored({
          metadata: { ...metadata, cursor: null },
          rows: {},
          unloadedSiteIds,
        }),
      );
    }
  };
}
