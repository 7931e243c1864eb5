import { createSelector } from '@reduxjs/toolkit';
import {
  type CheckInstance,
  compareInstants,
  getLocalDate,
  isScheduled,
} from '@trivet/domain';
import { buildBatchCheck, type Check } from '../checks/Check';
import { selectRecentChecks } from '../checks/recentCheckSelectors';
import { selectOpenDrafts } from '../cooling/coolingSelectors';
import { compareNames } from '../i18n/formatters';
import {
  selectSite,
  selectSiteId,
  selectToday,
} from '../sync/cache/cacheSelectors';

/** An unrecorded check from an earlier date stays listed when its deadline runs past midnight. */
function isListedOn(
  today: string,
  instance: CheckInstance,
  timezone: string,
): boolean {
  const isUnrecorded = instance.outcome === null;
  if (
    instance.cancelledAt !== null ||
    (isUnrecorded && !isScheduled(instance))
  ) {
    return false;
  }
  if (instance.localDate < today) {
    return (
      isUnrecorded && getLocalDate(instance.missedAfter, timezone) >= today
    );
  }
  return instance.localDate === today;
}

/** The site's checks for `today`, by due time and then by name. */
const selectListedChecks = createSelector(
  [selectRecentChecks, selectSite, selectToday],
  (checks, site, today): Check[] =>
    checks
      .filter(
        ({ instance }) => site && isListedOn(today, instance, site.timezone),
      )
      .sort(
        (first, second) =>
          compareInstants(first.instance.dueAt, second.instance.dueAt) ||
          compareNames(first.name, second.name),
      ),
);

/** The site's checks for `today`, followed by its open cooling batches of any date. */
export const selectTodayChecks = createSelector(
  [selectListedChecks, selectOpenDrafts, selectSiteId],
  (checks, drafts, siteId): Check[] => [
    ...checks.filter(
      ({ instance }) =>
        !drafts.some(draft => draft.instance.id === instance.id),
    ),
    ...drafts
      .filter(draft => draft.instance.siteId === siteId)
      .map(buildBatchCheck),
  ],
);
