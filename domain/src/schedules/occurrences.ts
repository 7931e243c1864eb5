import { removeDuplicates } from '../collections';
import type { Site } from '../sites/site';
import {
  countDaysBetween,
  type DateRange,
  getIsoWeekday,
  listDates,
} from '../time/dates';
import { addMinutes, isAfter } from '../time/instants';
import { getLocalDate, toInstant } from '../time/timezones';
import type { Schedule } from './schedule';

export type Recurrence = Pick<
  Schedule,
  | 'frequency'
  | 'times'
  | 'weekdays'
  | 'intervalWeeks'
  | 'startDate'
  | 'graceMins'
  | 'effectiveFrom'
>;
type SiteTimes = Pick<Site, 'timezone' | 'mealServices'>;

export type Occurrence = {
  localDate: string;
  localTime: string;
  dueAt: string;
};

export function getScheduleTimes(
  schedule: Pick<Schedule, 'frequency' | 'times'>,
  site: SiteTimes,
): string[] {
  return schedule.frequency === 'per_service'
    ? removeDuplicates(site.mealServices.map(({ time }) => time)).sort()
    : schedule.times;
}

export function isScheduledOn(
  recurrence: Recurrence,
  localDate: string,
): boolean {
  const dayIndex = countDaysBetween(recurrence.startDate, localDate);
  if (dayIndex < 0) {
    return false;
  }
  const isSelectedWeekday = recurrence.weekdays.includes(
    getIsoWeekday(localDate),
  );
  switch (recurrence.frequency) {
    case 'daily':
      return true;
    case 'weekdays':
    case 'per_service':
      return isSelectedWeekday;
    case 'weekly':
      return (
        isSelectedWeekday &&
        Math.floor(dayIndex / 7) % recurrence.intervalWeeks === 0
      );
  }
}

/** Lists the due times within `range` in ascending order. */
export function listOccurrences(
  recurrence: Recurrence,
  site: SiteTimes,
  range: DateRange,
): Occurrence[] {
  const { effectiveFrom, graceMins } = recurrence;
  const effectiveDate = getLocalDate(effectiveFrom, site.timezone);
  const times = getScheduleTimes(recurrence, site);

  return listDates(range)
    .filter(
      localDate =>
        localDate >= effectiveDate && isScheduledOn(recurrence, localDate),
    )
    .flatMap(localDate =>
      times.map(localTime => ({
        localDate,
        localTime,
        dueAt: toInstant(localDate, localTime, site.timezone),
      })),
    )
    .filter(
      ({ dueAt }) => !isAfter(effectiveFrom, addMinutes(dueAt, graceMins)),
    );
}
