import {
  addDays,
  type DateRange,
  getPreviousWeek,
  getWeekStart,
} from '../time/dates';
import { type Instant, isAfter } from '../time/instants';
import { getLocalDate, toInstant } from '../time/timezones';
import type { ReportFrequency } from './reportSubscription';

/** In site time. The weekly email is sent on Monday. */
export const REPORT_EMAIL_TIMES = { daily: '17:00', weekly: '07:00' };

/** The dates that an email covers, and the instant at which it takes each check's status. */
export type EmailPeriod = DateRange & { dueAt: string };

/** Returns the dates covered by an email that is sent on `localDate`. */
export function getEmailRange(
  frequency: ReportFrequency,
  localDate: string,
): DateRange {
  return frequency === 'daily'
    ? { from: localDate, to: localDate }
    : getPreviousWeek(localDate);
}

/** Returns the period of the most recent scheduled email that is due at `now`. */
export function getLatestEmailPeriod(
  frequency: ReportFrequency,
  now: Instant,
  timezone: string,
): EmailPeriod {
  const isDaily = frequency === 'daily';
  const buildPeriod = (sendDate: string) => ({
    ...getEmailRange(frequency, sendDate),
    dueAt: toInstant(sendDate, REPORT_EMAIL_TIMES[frequency], timezone),
  });

  const today = getLocalDate(now, timezone);
  const sendDate = isDaily ? today : getWeekStart(today);
  const period = buildPeriod(sendDate);
  return isAfter(period.dueAt, now)
    ? buildPeriod(addDays(sendDate, isDaily ? -1 : -7))
    : period;
}
