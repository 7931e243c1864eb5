import moment from 'moment-timezone';
import { type Instant, MS_PER_MINUTE, toEpochMs } from './instants';

export const DEFAULT_TIMEZONE = 'Europe/London';

/** Requires the exact IANA spelling, because native date pickers are case-sensitive. */
export function isKnownTimezone(timezone: string): boolean {
  return moment.tz.zone(timezone)?.name === timezone;
}

export function listTimezones(): string[] {
  return moment.tz.names();
}

/** Returns "YYYY-MM-DD HH:mm:ss". */
export function getLocalDateTime(instant: Instant, timezone: string): string {
  const zone = moment.tz.zone(timezone);
  if (!zone) {
    throw new RangeError(`timezone must be an IANA name, received ${timezone}`);
  }
  // A report converts thousands of instants, and constructing a moment for each is slow.
  const epochMs = toEpochMs(instant);
  return new Date(epochMs - zone.utcOffset(epochMs) * MS_PER_MINUTE)
    .toISOString()
    .slice(0, 19)
    .replace('T', ' ');
}

export function getLocalDate(instant: Instant, timezone: string): string {
  return getLocalDateTime(instant, timezone).slice(0, 10);
}

export function getLocalTime(instant: Instant, timezone: string): string {
  return getLocalDateTime(instant, timezone).slice(11, 16);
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
