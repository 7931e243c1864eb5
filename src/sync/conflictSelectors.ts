import { createSelector } from '@reduxjs/toolkit';
import { compareInstants, isAlertOpen } from '@trivet/domain';
import { buildCheck, type Check } from '../checks/Check';
import { selectCurrentSite } from '../sites/siteSelectors';
import type { RootState } from '../store/types';
import { selectTemplateVersions } from './cache/cacheSelectors';
import { selectAlertRecords, selectAlerts } from './localDataSelectors';

export type Conflict = { check: Check; timezone: string; raisedAt: string };

/** The current site's checks that were recorded twice and that no manager has acknowledged. */
export const selectConflicts = createSelector(
  [
    selectCurrentSite,
    selectAlerts,
    (state: RootState) => state.cache.instances,
    selectTemplateVersions,
    selectAlertRecords,
  ],
  (site, alerts, instances, versions, recordsByInstanceId): Conflict[] =>
    alerts
      .filter(alert => alert.kind === 'conflict' && isAlertOpen(alert))
      .sort((first, second) =>
        compareInstants(second.createdAt, first.createdAt),
      )
      .flatMap(({ instanceId, createdAt }) => {
        const instance = instances[instanceId];
        const records = (recordsByInstanceId.get(instanceId) ?? []).filter(
          record => record.voidedAt === null,
        );
        if (!site || instance?.siteId !== site.id || records.length < 2) {
          return [];
        }
        const check = buildCheck(instance, versions, records);
        return [{ check, timezone: site.timezone, raisedAt: createdAt }];
      }),
);
