import {
  type DateRange,
  formatDate,
  getLocalDate,
  getLocalTime,
} from '@trivet/domain';
import type { ReportPeriod } from './loadReport';

/** Returns "Monday 4 to Sunday 10 January 2027". */
export function formatLongRange({ from, to }: DateRange): string {
  const end = formatDate(to, 'longWithYear');
  if (from === to) {
    return end;
  }
  if (from.slice(0, 7) === to.slice(0, 7)) {
    return `${formatDate(from, 'longWeekdayAndDay')} to ${end}`;
  }
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, isSameYear ? 'long' : 'longWithYear')} to ${end}`;
}

/** Returns "4 Jan 2027 to 10 Jan 2027". */
export function formatShortRange({ from, to }: DateRange): string {
  const end = formatDate(to, 'shortWithYear');
  return from === to ? end : `${formatDate(from, 'shortWithYear')} to ${end}`;
}

/** Returns "Wed 6 Jan", or "6 Jan 2027" where `range` does not imply the year. */
export function formatDay(date: string, { from, to }: DateRange): string {
  const year = date.slice(0, 4);
  const isYearImplied = from.startsWith(year) && to.startsWith(year);
  return formatDate(date, isYearImplied ? 'shortWithWeekday' : 'shortWithYear');
}

/** Returns "Wed 6 Jan, 14:12", or "14:12" for an instant on `impliedDate`. */
export function formatInstant(
  instant: string,
  period: ReportPeriod,
  impliedDate?: string,
): string {
  const date = getLocalDate(instant, period.timezone);
  const time = getLocalTime(instant, period.timezone);
  return date === impliedDate ? time : `${formatDay(date, period)}, ${time}`;
}
