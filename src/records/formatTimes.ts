import { formatDate, getLocalDate, getLocalTime } from '@trivet/domain';

/** Returns "11 Jan 2027, 14:12". */
export function formatDateAndTime(instant: string, timezone: string): string {
  const date = formatDate(getLocalDate(instant, timezone), 'shortWithYear');
  return `${date}, ${getLocalTime(instant, timezone)}`;
}

/** Returns "14:12" for an instant on `localDate`, and includes the date of any other. */
export function formatTimeOnDate(
  instant: string,
  localDate: string,
  timezone: string,
): string {
  return getLocalDate(instant, timezone) === localDate
    ? getLocalTime(instant, timezone)
    : formatDateAndTime(instant, timezone);
}

/** Returns "Monday 11 January", with the year unless it is that of `today`. */
export function formatDay(localDate: string, today: string): string {
  const isCurrentYear = localDate.startsWith(today.slice(0, 4));
  return formatDate(localDate, isCurrentYear ? 'long' : 'longWithYear');
}
