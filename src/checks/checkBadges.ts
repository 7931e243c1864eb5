import {
  type CheckInstance,
  getInstanceCategory,
  getInstanceStatus,
  type Instant,
  isScheduled,
} from '@trivet/domain';
import { t } from 'i18next';
import type { BadgeProps } from '../components/Badge';
import type { Check } from './Check';

const BADGE_STYLES = {
  upcoming: { tone: 'neutral' },
  due: { tone: 'info', icon: 'time' },
  inProgress: { tone: 'info', icon: 'timer' },
  overdue: { tone: 'warning', icon: 'alert-circle' },
  missed: { tone: 'fail', icon: 'close-circle' },
  pass: { tone: 'pass', icon: 'checkmark-circle' },
  fail: { tone: 'fail', icon: 'warning' },
  skipped: { tone: 'neutral', icon: 'remove-circle' },
  late: { tone: 'warning', icon: 'time' },
  early: { tone: 'warning', icon: 'time' },
  adhoc: { tone: 'info', icon: 'add-circle' },
  conflict: { tone: 'warning', icon: 'copy' },
  unsynced: { tone: 'neutral', icon: 'cloud-upload' },
  needsAttention: { tone: 'fail', icon: 'alert-circle' },
  voided: { tone: 'neutral', icon: 'ban' },
  review: { tone: 'fail', icon: 'eye' },
  failsNewerLimits: { tone: 'fail', icon: 'warning' },
} as const satisfies Record<string, Omit<BadgeProps, 'label'>>;

type BadgeName = keyof typeof BADGE_STYLES;

export function getBadge(name: BadgeName): BadgeProps {
  return { ...BADGE_STYLES[name], label: t(`checks.badges.${name}`) };
}

/** Shows a completed check's outcome, and any other check's status. */
export function getStatusBadge(
  instance: CheckInstance,
  now: Instant,
  reminderLeadMins: number,
): BadgeProps {
  const status = getInstanceStatus(instance, now, reminderLeadMins);
  if (status === 'due' && instance.startedAt !== null) {
    return getBadge('inProgress');
  }
  return getBadge(
    status === 'completed' ? (instance.outcome ?? 'missed') : status,
  );
}

function listCheckTags({ instance, records }: Check): BadgeProps[] {
  const validRecords = records.filter(record => record.voidedAt === null);
  const conditions: [BadgeName, boolean][] = [
    ['adhoc', !isScheduled(instance)],
    [instance.outcome === 'skipped' ? 'skipped' : 'late', instance.isLate],
    ['early', validRecords.some(record => record.flags.includes('early'))],
    ['conflict', validRecords.length > 1],
    ['voided', validRecords.length < records.length],
  ];
  return conditions
    .filter(([, isMet]) => isMet)
    .map(([name]) => getBadge(name));
}

/** A pass that newer limits would fail is never shown as a pass. */
export function getRowBadges(
  check: Check,
  context: {
    now: Instant;
    reminderLeadMins: number;
    failsNewerLimits: boolean;
  },
): { badge: BadgeProps; tags: BadgeProps[] } {
  const { instance, records } = check;
  const { now, reminderLeadMins, failsNewerLimits } = context;
  const tags = listCheckTags(check);
  if (failsNewerLimits && instance.outcome === 'pass') {
    return {
      badge: getBadge('review'),
      tags: [getBadge('failsNewerLimits'), ...tags],
    };
  }
  // No total counts an ad-hoc or cancelled check once its records are voided, so it has no status to show.
  if (records.length > 0 && getInstanceCategory(instance, now) === null) {
    const badge = getBadge('voided');
    return { badge, tags: tags.filter(({ label }) => label !== badge.label) };
  }
  return { badge: getStatusBadge(instance, now, reminderLeadMins), tags };
}
