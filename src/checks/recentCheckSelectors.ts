import { createSelector } from '@reduxjs/toolkit';
import { addDays, type CheckInstance } from '@trivet/domain';
import {
  selectSiteId,
  selectTemplateVersions,
  selectToday,
} from '../sync/cache/cacheSelectors';
import {
  selectInstanceSources,
  selectRecordSources,
} from '../sync/localDataSelectors';
import {
  applyLocalRecords,
  groupInstanceRecords,
  mergeInstances,
} from '../sync/mergeLocalData';
import { buildCheck, type Check } from './Check';

/** Grace, a cooling period and grace again last up to a day each, so an older check's deadline is before today. */
const PAST_DAY_COUNT = 4;

/**
 * The site's checks from a few days ago to tomorrow, cancelled ones included.
 * This runs after every save, so it skips the rest of the cache and the queue.
 */
export const selectRecentChecks = createSelector(
  [
    selectInstanceSources,
    selectRecordSources,
    selectTemplateVersions,
    selectSiteId,
    selectToday,
  ],
  (instanceSources, recordSources, versions, siteId, today): Check[] => {
    const firstDate = addDays(today, -PAST_DAY_COUNT);
    const isRecent = (instance: CheckInstance) =>
      instance.localDate >= firstDate && instance.siteId === siteId;
    const instances = mergeInstances(instanceSources, isRecent);
    const recordsByInstanceId = groupInstanceRecords(
      instances.map(({ id }) => id),
      recordSources,
    );

    return instances.map(instance => {
      const records = recordsByInstanceId.get(instance.id);
      return buildCheck(
        applyLocalRecords(instance, records),
        versions,
        records,
      );
    });
  },
);
