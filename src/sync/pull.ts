import type { SyncResponse } from '@trivet/domain';
import { baseApi } from '../api/baseApi';
import { getSyncPage } from '../api/syncApi';
import { userChanged } from '../auth/sessionSlice';
import { writeSessionUser } from '../auth/sessionStorage';
import { clockConfirmed } from '../cooling/clock/batchClockSlice';
import { sampleDeviceClock } from '../cooling/clock/batchClockThunks';
import { preferencesChanged } from '../settings/preferencesSlice';
import { selectCurrentSite, selectSyncSiteIds } from '../sites/siteSelectors';
import type { AppThunk } from '../store/types';
import { type Pull, pullCompleted } from './cache/cacheSlice';
import { writePull } from './cache/cacheStorage';
import { evictExpiredChecks } from './cache/eviction';
import { measureClockOffsetMs } from './correctedTime';

function hasActivity({ instances, records, alerts }: SyncResponse): boolean {
  return instances.length + records.length + alerts.length > 0;
}

/** Fetches every page of changes, then applies them together, so that the cache is never half a snapshot. */
export function pullChanges(signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { services, apiClient }) => {
    const query = {
      deviceId: await services.getDeviceId(),
      siteIds: selectSyncSiteIds(getState()),
      activeSiteId: selectCurrentSite(getState())?.id,
    };

    const requestTime = services.clock.getCurrentTime();
    let page = await getSyncPage(
      apiClient,
      { ...query, since: getState().cache.metadata?.cursor ?? null },
      signal,
    );
    let pages = [page];
    while (page.hasMore) {
      page = await getSyncPage(
        apiClient,
        { ...query, since: page.cursor },
        signal,
      );
      pages = page.isFullSnapshot ? [page] : [...pages, page];
    }
    const { cursor, organisation, user, serverTime } = page;
    const previousOffsetMs = getState().preferences.clockOffsetMs;
    const clockOffsetMs = measureClockOffsetMs(previousOffsetMs, {
      requestTime,
      serverTime,
      responseTime: services.clock.getCurrentTime(),
    });

    const pull: Pull = {
      pages,
      metadata: { cursor, organisation, siteIds: query.siteIds },
      isFullSnapshot: pages.some(({ isFullSnapshot }) => isFullSnapshot),
    };
    await writePull(services.storage, pull);
    dispatch(pullCompleted(pull));
    dispatch(preferencesChanged({ lastSyncAt: serverTime, clockOffsetMs }));
    dispatch(sampleDeviceClock());
    dispatch(clockConfirmed(clockOffsetMs - previousOffsetMs));

    if (JSON.stringify(user) !== JSON.stringify(getState().session.user)) {
      await writeSessionUser(services.storage, user);
      dispatch(userChanged(user));
    }
    if (pages.some(hasActivity)) {
      dispatch(baseApi.util.invalidateTags(['Activity']));
    }
    await dispatch(evictExpiredChecks(serverTime));
    await services.files
      .deleteReportsExcept(Object.keys(getState().cache.sites))
      .catch(error => services.crashReporter.recordError(error));
  };
}
