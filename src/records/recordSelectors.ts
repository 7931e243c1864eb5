import { createSelector } from '@reduxjs/toolkit';
import {
  type CheckInstance,
  type CheckRecord,
  findNewerVersion,
  findTemplateVersion,
  getLocalDate,
  isOutsideLimits,
  type RecordLinks,
  type TemplateVersion,
} from '@trivet/domain';
import type { RootState } from '../store/types';
import { selectTemplateVersions } from '../sync/cache/cacheSelectors';
import {
  selectRecords,
  selectRecordsByInstanceId,
  selectSiteInstances,
} from '../sync/localDataSelectors';

export type LinkedRecord = CheckRecord & RecordLinks;

const selectLocalRecord = createSelector(
  [selectRecords, (_state: RootState, recordId: string) => recordId],
  (records, recordId) => records.find(({ id }) => id === recordId),
);

function selectInstancesAtRecordSite(
  state: RootState,
  recordId: string,
  now: string,
) {
  const record = selectLocalRecord(state, recordId);
  const site = record && state.cache.sites[record.siteId];
  return (
    site &&
    selectSiteInstances(state, site.id, getLocalDate(now, site.timezone))
  );
}

/** The device's copy of a record, from the cache or the queue. */
export const selectLinkedRecord = createSelector(
  [selectLocalRecord, selectInstancesAtRecordSite, selectRecordsByInstanceId],
  (record, instances = [], recordsByInstanceId): LinkedRecord | undefined => {
    const instance = instances.find(({ id }) => id === record?.instanceId);
    if (!record || !instance) {
      return undefined;
    }
    const recheck = instances.find(
      other => other.recheckOfRecordId === record.id,
    );
    return {
      ...record,
      instance,
      otherRecords: (recordsByInstanceId[instance.id] ?? []).filter(
        ({ id }) => id !== record.id,
      ),
      recheck: recheck
        ? { instance: recheck, records: recordsByInstanceId[recheck.id] ?? [] }
        : null,
    };
  },
);

/** The version that the recorder saw. A custom check has none. */
export function selectRecordTemplate(
  state: RootState,
  record: CheckRecord,
): TemplateVersion | undefined {
  return findTemplateVersion(selectTemplateVersions(state), record);
}

/** The newer version in force on the instance's date, if the record's temperature is outside its limits. */
export function selectBreachedNewerVersion(
  state: RootState,
  record: CheckRecord,
  instance: CheckInstance,
): TemplateVersion | undefined {
  const site = state.cache.sites[record.siteId];
  if (!site || !record.flags.includes('limits_changed')) {
    return undefined;
  }
  const version = findNewerVersion(
    selectTemplateVersions(state),
    selectRecordTemplate(state, record),
    instance,
    site.timezone,
  );
  return isOutsideLimits(record.valueC, version) ? version : undefined;
}

/** The version whose limits apply to the record's re-checks and trend. */
export function selectEffectiveTemplate(
  state: RootState,
  record: LinkedRecord,
): TemplateVersion | undefined {
  return (
    selectBreachedNewerVersion(state, record, record.instance) ??
    selectRecordTemplate(state, record)
  );
}
