import {
  formatWeekday,
  ISO_WEEKDAYS,
  MINUTES_PER_HOUR,
  type Schedule,
} from '@trivet/domain';
import { t } from 'i18next';
import { joinDetails } from '../i18n/formatters';

type Timing = Pick<
  Schedule,
  'frequency' | 'weekdays' | 'intervalWeeks' | 'times'
>;

/** Returns "Mon to Fri", "Mon, Thu" or "Friday every 4 weeks". */
export function describeDays({
  frequency,
  weekdays,
  intervalWeeks,
}: Timing): string {
  const first = Math.min(...weekdays);
  const last = Math.max(...weekdays);
  if (frequency === 'daily' || weekdays.length === ISO_WEEKDAYS.length) {
    return t('schedules.everyDay');
  }
  if (frequency === 'weekly') {
    return t('schedules.weekly', {
      count: intervalWeeks,
      weekday: formatWeekday(first, 'long'),
    });
  }
  const isRange = weekdays.length > 2 && weekdays.length === last - first + 1;
  return isRange
    ? t('schedules.weekdayRange', {
        first: formatWeekday(first, 'short'),
        last: formatWeekday(last, 'short'),
      })
    : weekdays.map(weekday => formatWeekday(weekday, 'short')).join(', ');
}

/** Returns "07:30, 14:30 · Mon to Fri". */
export function describeTiming(timing: Timing): string {
  return joinDetails(
    timing.frequency === 'per_service'
      ? t('schedules.eachService')
      : timing.times.join(', '),
    describeDays(timing),
  );
}

export function describeGracePeriod(graceMins: number): string {
  return graceMins > 0 && graceMins % MINUTES_PER_HOUR === 0
    ? t('schedules.editor.hours', { count: graceMins / MINUTES_PER_HOUR })
    : t('schedules.editor.minutes', { count: graceMins });
}
