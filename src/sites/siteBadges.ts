import type { Totals } from '@trivet/domain';
import { t } from 'i18next';
import type { BadgeProps } from '../components/Badge';

const PROBLEM_BADGES = [
  { name: 'overdue', tone: 'warning', icon: 'alert-circle' },
  { name: 'missed', tone: 'fail', icon: 'close-circle' },
  { name: 'failed', tone: 'fail', icon: 'warning' },
] as const;

function getPlaceholderBadge(isLoading: boolean): BadgeProps {
  return isLoading
    ? { tone: 'neutral', label: t('common.loading') }
    : {
        tone: 'neutral',
        icon: 'cloud-offline-outline',
        label: t('sites.picker.needsConnection'),
      };
}

function getNoProblemBadge({
  completedCount,
  openCount,
  skippedCount,
  adhocCount,
}: Totals): BadgeProps {
  return completedCount + openCount + skippedCount + adhocCount > 0
    ? {
        tone: 'pass',
        icon: 'checkmark-circle',
        label: t('sites.picker.onTrack'),
      }
    : { tone: 'neutral', label: t('sites.picker.nothingDue') };
}

/** Summarises a site's `totals` for today, which are undefined while unknown. */
export function listSiteBadges(
  totals: Totals | undefined,
  isLoading: boolean,
): BadgeProps[] {
  if (!totals) {
    return [getPlaceholderBadge(isLoading)];
  }
  const badges = PROBLEM_BADGES.flatMap(({ name, ...style }) => {
    const count = totals[`${name}Count`];
    return count > 0
      ? { ...style, label: t(`sites.picker.${name}`, { count }) }
      : [];
  });
  return badges.length > 0 ? badges : [getNoProblemBadge(totals)];
}
