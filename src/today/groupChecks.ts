import {
  getInstanceStatus,
  type InstanceStatus,
  type Instant,
} from '@trivet/domain';
import type { Check } from '../checks/Check';

const GROUP_NAMES = ['cooling', 'overdue', 'due', 'upcoming', 'done'] as const;
export type GroupName = (typeof GROUP_NAMES)[number];

type CheckGroup = { key: GroupName; data: Check[] };

const GROUP_BY_STATUS: Record<InstanceStatus, GroupName> = {
  missed: 'overdue',
  overdue: 'overdue',
  due: 'due',
  upcoming: 'upcoming',
  completed: 'done',
};

/** A check skipped after its deadline has the status missed, but needs nothing more. */
function getGroupName(
  { instance, coolingDraft }: Check,
  now: Instant,
  reminderLeadMins: number,
): GroupName {
  if (coolingDraft) {
    return 'cooling';
  }
  return instance.outcome === null
    ? GROUP_BY_STATUS[getInstanceStatus(instance, now, reminderLeadMins)]
    : 'done';
}

/** Returns Today's non-empty sections in display order. */
export function groupChecks(
  checks: Check[],
  now: Instant,
  reminderLeadMins: number,
): CheckGroup[] {
  return GROUP_NAMES.map(key => ({
    key,
    data: checks.filter(
      check => getGroupName(check, now, reminderLeadMins) === key,
    ),
  })).filter(group => group.data.length > 0);
}
