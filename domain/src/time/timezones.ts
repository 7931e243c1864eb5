import moment from 'moment-timezone';
import { type Instant, toEpochMs } from './instants';

export const DEFAULT_TIMEZONE = 'Europe/London';

/** Requires the exact IANA spelling, because native date pickers are case-sensitive. */
export function isKnownTimezone(timezone: string): boolean {
  return moment.tz.zone(timezone)?.name === timezone;
}

export function listTimezones(): string[] {
  return moment.tz.names();
}

export function getLocalDate(instant: Instant, timezone: string): string {
  return moment.tz(toEpochMs(instant), timezone).format('YYYY-MM-DD');
}

export function getLocalTime(instant: Instant, timezone: string): string {
  return moment.tz(toEpochMs(instant), timezone).format('HH:mm');
}

/** A local time in a clock-change gap moves forward; a repeated one takes its first occurrence. */
export function toInstant(
  localDate: string,
  localTime: string,
  timezone: string,
): string {
  return moment
    .tz(`${localDate} ${localTime}`, 'YYYY-MM-DD HH:mm', timezone)
    .toISOString();
}
