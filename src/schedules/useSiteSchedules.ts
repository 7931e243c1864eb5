import { useListSchedulesQuery } from '../api/schedulesApi';
import { useAppSelector } from '../store/hooks';
import {
  selectIsSiteCached,
  selectSchedules,
} from '../sync/cache/cacheSelectors';
import { buildScheduleEntries } from './scheduleEntries';

/** Reads a site's schedules from the server, and from the device's cache until they arrive. */
export function useSiteSchedules(siteId: string) {
  const isCached = useAppSelector(state => selectIsSiteCached(state, siteId));
  const cachedSchedules = useAppSelector(selectSchedules);
  const templatesById = useAppSelector(state => state.cache.templates);
  const { currentData, error, refetch } = useListSchedulesQuery(siteId);

  const schedules =
    currentData ??
    (isCached
      ? cachedSchedules.filter(schedule => schedule.siteId === siteId)
      : undefined);

  return {
    /** Undefined until either source has the site's schedules. */
    entries: schedules && buildScheduleEntries(schedules, templatesById),
    error,
    refetch,
  };
}
