import { addMinutes, type Instant, isAfter } from '../time/instants';
import { type CheckInstance, isScheduled } from './instance';

export function getDeadline(
  instance: Pick<CheckInstance, 'dueAt' | 'graceMins'>,
): string {
  return addMinutes(instance.dueAt, instance.graceMins);
}

/** An ad-hoc instance has no deadline. */
export function isPastDeadline(
  instance: CheckInstance,
  time: Instant,
): boolean {
  return isScheduled(instance) && isAfter(time, getDeadline(instance));
}

/**
 * Marks a cooling check as started. A start by the deadline allows
 * `coolingMaxMins` plus grace for the record; a later start stays missed.
 * Like a record, a start reinstates a cancelled instance.
 */
export function startInstance(
  instance: CheckInstance,
  startedAt: string,
  coolingMaxMins: number,
): CheckInstance {
  const deadline = getDeadline(instance);
  const coolingDeadline = addMinutes(
    startedAt,
    coolingMaxMins + instance.graceMins,
  );
  const isExtended =
    !isAfter(startedAt, deadline) && isAfter(coolingDeadline, deadline);
  return {
    ...instance,
    startedAt,
    cancelledAt: null,
    missedAfter: isExtended ? coolingDeadline : deadline,
  };
}
