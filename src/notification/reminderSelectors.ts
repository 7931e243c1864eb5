import { createSelector } from '@reduxjs/toolkit';
import {
  addDays,
  type CheckInstance,
  generateInstances,
  listDates,
} from '@trivet/domain';
import { buildCheck, type Check } from '../checks/Check';
import { selectRecentChecks } from '../checks/recentCheckSelectors';
import { compareNames } from '../i18n/formatters';
import { MAX_REMINDER_COUNT } from '../services/Notifications';
import {
  selectGenerationSources,
  selectTemplateVersions,
  selectToday,
} from '../sync/cache/cacheSelectors';

/** Longer than a summer holiday, so that the first day of term has its reminders. */
const MAX_LOOKAHEAD_DAYS = 70;

function countDueTimes(instances: CheckInstance[]): number {
  return new Set(instances.map(({ dueAt }) => dueAt)).size;
}

/** The instances after tomorrow, for as many dates as it takes to reach the reminder cap. */
const selectLaterInstances = createSelector(
  [selectGenerationSources, selectToday],
  (sources, today) => {
    const dates = listDates({
      from: addDays(today, 2),
      to: addDays(today, MAX_LOOKAHEAD_DAYS),
    });

    const instances: CheckInstance[] = [];
    for (const date of dates) {
      instances.push(
        ...sources
          .flatMap(source =>
            generateInstances(source, { from: date, to: date }),
          )
          .filter(({ cancelledAt }) => cancelledAt === null),
      );
      if (countDueTimes(instances) >= MAX_REMINDER_COUNT) {
        break;
      }
    }
    return instances;
  },
);

/** The site's checks from yesterday onwards, by name. `today` is the site's current date. */
export const selectReminderChecks = createSelector(
  [
    selectRecentChecks,
    selectLaterInstances,
    selectTemplateVersions,
    selectToday,
  ],
  (recentChecks, laterInstances, versions, today): Check[] => {
    const yesterday = addDays(today, -1);
    return recentChecks
      .filter(({ instance }) => instance.localDate >= yesterday)
      .concat(laterInstances.map(instance => buildCheck(instance, versions)))
      .sort((first, second) => compareNames(first.name, second.name));
  },
);
