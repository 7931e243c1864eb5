import { addMinutes, type Instant, isAfter } from '../time/instants';
import type { CheckInstance } from './instance';

export const DEFAULT_REMINDER_LEAD_MINS = 10;

export type InstanceStatus =
  'upcoming' | 'due' | 'overdue' | 'completed' | 'missed';

/** An instance as the API returns it, with its status at the time of the response. */
export type InstanceWithStatus = CheckInstance & { status: InstanceStatus };

export function getInstanceStatus(
  instance: CheckInstance,
  now: Instant,
  reminderLeadMins = DEFAULT_REMINDER_LEAD_MINS,
): InstanceStatus {
  if (instance.outcome !== null) {
    return instance.outcome === 'skipped' && instance.isLate
      ? 'missed'
      : 'completed';
  }
  if (isAfter(now, instance.missedAfter)) {
    return 'missed';
  }
  if (instance.startedAt !== null) {
    return 'due';
  }
  if (isAfter(now, instance.dueAt)) {
    return 'overdue';
  }
  return isAfter(addMinutes(instance.dueAt, -reminderLeadMins), now)
    ? 'upcoming'
    : 'due';
}
