import {
  addDays,
  addMinutes,
  formatLimit,
  getLocalDate,
  getLocalTime,
  type Instant,
  isAfter,
  MINUTES_PER_HOUR,
  type StageProgress,
  toInstant,
} from '@trivet/domain';
import { t } from 'i18next';
import { formatRecentTime } from '../i18n/formatters';

/** Up to this, a duration is shown in minutes alone. */
const MAX_PLAIN_MINUTES = 99;
/** A start any earlier than this is taken to be a mistyped time of today. */
const MAX_START_AGE_MINS = 12 * MINUTES_PER_HOUR;

/**
 * Returns the instant that a picked HH:mm means: today's, unless that is in the
 * future and yesterday's follows `previousReadingAt`, as it can after midnight.
 */
export function resolveReadingTime(
  localTime: string,
  now: Instant,
  timezone: string,
  previousReadingAt = addMinutes(now, -MAX_START_AGE_MINS),
): string {
  const today = getLocalDate(now, timezone);
  const todayInstant = toInstant(today, localTime, timezone);
  const yesterdayInstant = toInstant(addDays(today, -1), localTime, timezone);
  return isAfter(todayInstant, now) &&
    isAfter(yesterdayInstant, previousReadingAt)
    ? yesterdayInstant
    : todayInstant;
}

/** Returns "10:20", with the day for an instant before today: "yesterday 23:40". */
export function formatBatchTime(
  instant: Instant,
  now: Instant,
  timezone: string,
): string {
  return getLocalDate(instant, timezone) < getLocalDate(now, timezone)
    ? formatRecentTime(instant, now, timezone)
    : getLocalTime(instant, timezone);
}

/** Returns "90 min", "3 h" or "2 h 30 min". */
export function formatShortDuration(durationMins: number): string {
  if (durationMins <= MAX_PLAIN_MINUTES) {
    return t('cooling.shortMinutes', { minutes: durationMins });
  }
  const hours = Math.floor(durationMins / MINUTES_PER_HOUR);
  const minutes = durationMins % MINUTES_PER_HOUR;
  const hoursText = t('cooling.shortHours', { hours });
  return minutes === 0
    ? hoursText
    : `${hoursText} ${formatShortDuration(minutes)}`;
}

/** Returns "21 °C by 10:20". Given `now`, it names the day of a deadline before today. */
export function describeDeadline(
  { limitC, deadline }: StageProgress,
  timezone: string,
  now = deadline,
): string {
  return t('cooling.limitBy', {
    limit: formatLimit(limitC),
    time: formatBatchTime(deadline, now, timezone),
  });
}
