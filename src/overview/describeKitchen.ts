import {
  countDaysBetween,
  countProblems,
  countWholeMinutes,
  formatDate,
  getLocalDate,
  MINUTES_PER_HOUR,
  type SiteOverview,
} from '@trivet/domain';
import { t } from 'i18next';
import type { BadgeProps } from '../components/Badge';
import { joinLabels } from '../i18n/formatters';
import type { Kitchen } from './rankKitchens';

const PROBLEM_TONES = {
  silent: 'warning',
  fails: 'fail',
  missed: 'fail',
  oftenMissed: 'fail',
  overdue: 'warning',
} as const;

function getDefaultBadge(overview: SiteOverview): BadgeProps {
  const { completedCount, openCount, skippedCount } = overview.todayTotals;
  if (overview.isClosedToday) {
    return { tone: 'neutral', label: t('overview.statuses.closed') };
  }
  return completedCount + openCount + skippedCount === 0
    ? { tone: 'neutral', label: t('overview.statuses.noChecks') }
    : { tone: 'pass', label: t('overview.statuses.onTrack') };
}

/** Returns a badge for each problem, or one that says why there is none. */
export function listStatusBadges(overview: SiteOverview): BadgeProps[] {
  const badges = countProblems(overview)
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => ({
      tone: PROBLEM_TONES[name],
      label: t(`overview.statuses.${name}`, { count }),
    }));
  return badges.length > 0 ? badges : [getDefaultBadge(overview)];
}

/** Returns "4 min ago", "Yesterday" or "2 days ago". */
export function describeLastContact(
  { lastDeviceContactAt, site }: Kitchen,
  now: string,
): string {
  if (lastDeviceContactAt === null) {
    return t('overview.contact.never');
  }
  const minuteCount = countWholeMinutes(lastDeviceContactAt, now);
  if (minuteCount < MINUTES_PER_HOUR) {
    return minuteCount > 0
      ? t('overview.contact.minutes', { count: minuteCount })
      : t('overview.contact.justNow');
  }
  const dayCount = countDaysBetween(
    getLocalDate(lastDeviceContactAt, site.timezone),
    getLocalDate(now, site.timezone),
  );
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  return dayCount > 0
    ? t('overview.contact.days', { count: dayCount })
    : t('overview.contact.hours', { count: hourCount });
}

export function describeCompletion(percent: number | null): string {
  return percent === null
    ? t('overview.nothingDue')
    : t('overview.completion', { percent });
}

/** The accessibility label of a kitchen's row. */
export function describeKitchen(kitchen: Kitchen, now: string): string {
  return joinLabels(
    kitchen.site.name,
    ...listStatusBadges(kitchen).map(({ label }) => label),
    describeCompletion(kitchen.totals.completionPercent),
    t('overview.alertCount', { count: kitchen.openAlertCount }),
    t('overview.lastSync', { time: describeLastContact(kitchen, now) }),
    ...kitchen.recentDays
      .filter(day => day.missedCount + day.failedCount > 0)
      .map(day =>
        t('overview.dayIncidents', {
          ...day,
          date: formatDate(day.date, 'longWeekdayAndDay'),
        }),
      ),
  );
}
