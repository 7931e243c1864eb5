// Calendar arithmetic on YYYY-MM-DD strings, which Date parses as UTC midnight.

import moment from 'moment-timezone';

const MS_PER_DAY = 86_400_000;

/** Both ends are inclusive. */
export type DateRange = { from: string; to: string };

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addMonths(date: string, monthCount: number): string {
  return moment.utc(date).add(monthCount, 'months').format('YYYY-MM-DD');
}

export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

export function listDates({ from, to }: DateRange): string[] {
  const length = Math.max(countDaysBetween(from, to) + 1, 0);
  return Array.from({ length }, (_, index) => addDays(from, index));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, 1 - getIsoWeekday(date));
}

/** Returns the Monday to Sunday before the week of `date`. */
export function getPreviousWeek(date: string): DateRange {
  const weekStart = getWeekStart(date);
  return { from: addDays(weekStart, -7), to: addDays(weekStart, -1) };
}

/** Returns the `dayCount` dates that end with `lastDate`. */
export function getTrailingRange(
  lastDate: string,
  dayCount: number,
): DateRange {
  return { from: addDays(lastDate, 1 - dayCount), to: lastDate };
}
