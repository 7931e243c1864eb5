import type { Site } from '../sites/site';
import { findClosure, type SiteClosure } from '../sites/siteClosure';
import { addDays } from '../time/dates';
import { addMinutes, isAfter } from '../time/instants';
import { getLocalDate } from '../time/timezones';
import {
  isScheduledOn,
  listOccurrences,
  type Occurrence,
  type Recurrence,
} from './occurrences';

/** Exceeds the longest interval, which is 52 weeks. */
const SEARCH_DAY_COUNT = 400;

/** Returns up to `count` due times whose deadline has not passed, leaving out closed days. */
export function listNextOccurrences(
  schedule: Recurrence & { runsWhenClosed: boolean },
  { site, closures, now }: { site: Site; closures: SiteClosure[]; now: string },
  count: number,
): Occurrence[] {
  const today = getLocalDate(now, site.timezone);
  const firstDate = schedule.startDate > today ? schedule.startDate : today;
  const occurrences: Occurrence[] = [];

  for (
    let dayIndex = 0;
    dayIndex < SEARCH_DAY_COUNT && occurrences.length < count;
    dayIndex++
  ) {
    const date = addDays(firstDate, dayIndex);
    const isOpen =
      schedule.runsWhenClosed || !findClosure(closures, site.id, date);
    if (isOpen && isScheduledOn(schedule, date)) {
      occurrences.push(
        ...listOccurrences(schedule, site, { from: date, to: date }).filter(
          ({ dueAt }) => !isAfter(now, addMinutes(dueAt, schedule.graceMins)),
        ),
      );
    }
  }
  return occurrences.slice(0, count);
}
