import { getDeadline } from '../instances/deadlines';
import {
  generateInstances,
  type GenerationSource,
  isGenerating,
} from '../instances/generation';
import type { CheckInstance } from '../instances/instance';
import { findClosure } from '../sites/siteClosure';
import { addDays, type DateRange } from '../time/dates';
import { isAfter } from '../time/instants';
import { getLocalDate, toInstant } from '../time/timezones';
import {
  getEffectiveFrom,
  isRecordedOrStarted,
  type ScheduleChange,
} from './effectiveFrom';
import { getScheduleTimes, isScheduledOn } from './occurrences';

/** Decides which later change restores a cancelled instance. */
export type CancelReason = 'unscheduled' | 'inactive' | 'closure';

export type StoredInstance = CheckInstance & {
  cancelReason: CancelReason | null;
};

export type Reconciliation = {
  effectiveFrom: string;
  /** The last local date that `createdInstances` covers. */
  generatedThrough: string;
  createdInstances: StoredInstance[];
  updatedInstances: StoredInstance[];
};

const RECONCILED_FIELDS = [
  'templateVersion',
  'unitLabel',
  'dueAt',
  'graceMins',
  'cancelReason',
] as const;

export function generateStoredInstances(
  source: GenerationSource,
  range: DateRange,
): StoredInstance[] {
  return generateInstances(source, range).map(instance => ({
    ...instance,
    cancelReason: instance.cancelledAt === null ? null : 'closure',
  }));
}

function isClosedOn(source: GenerationSource, localDate: string): boolean {
  return findClosure(source.closures, source.site.id, localDate) !== undefined;
}

function setCancelReason(
  instance: StoredInstance,
  cancelReason: CancelReason | null,
  now: string,
): StoredInstance {
  const cancelledAt = cancelReason && (instance.cancelledAt ?? now);
  return { ...instance, cancelReason, cancelledAt };
}

function findCancelReason(
  { localDate, localTime, cancelReason }: StoredInstance,
  source: GenerationSource,
): CancelReason | null {
  const { schedule, site } = source;
  // Until deferred times start, the stored instances represent the previous times.
  const isScheduledTime =
    localDate < getLocalDate(schedule.effectiveFrom, site.timezone)
      ? cancelReason !== 'unscheduled'
      : getScheduleTimes(schedule, site).includes(localTime);

  if (!isScheduledTime || !isScheduledOn(schedule, localDate)) {
    return 'unscheduled';
  }
  if (!isGenerating(source)) {
    return 'inactive';
  }
  return !schedule.runsWhenClosed && isClosedOn(source, localDate)
    ? 'closure'
    : null;
}

function reconcileFutureInstance(
  instance: StoredInstance,
  { source, now }: ScheduleChange,
): StoredInstance {
  const { site, template } = source;
  const { unitLabel, graceMins } = source.schedule;
  const { localDate, localTime } = instance;
  const zonedDueAt = toInstant(localDate, localTime, site.timezone);
  // A timezone change must not move a check into the past, where it would be missed.
  const dueAt = isAfter(now, zonedDueAt) ? instance.dueAt : zonedDueAt;
  const isAfterToday = localDate > getLocalDate(now, site.timezone);
  return {
    ...setCancelReason(instance, findCancelReason(instance, source), now),
    templateVersion: isAfterToday ? template.version : instance.templateVersion,
    unitLabel,
    dueAt,
    graceMins,
    missedAfter: getDeadline({ dueAt, graceMins }),
  };
}

/** Only adding or removing a closure changes an instance past `dueAt`. */
function reconcilePastInstance(
  instance: StoredInstance,
  { previousSource, source, now }: ScheduleChange,
): StoredInstance {
  const { localDate, cancelReason } = instance;
  const isClosed = isClosedOn(source, localDate);
  if (cancelReason === 'closure' && !isClosed) {
    return setCancelReason(instance, null, now);
  }
  const isNewlyClosed = isClosed && !isClosedOn(previousSource, localDate);
  return isNewlyClosed &&
    cancelReason === null &&
    !source.schedule.runsWhenClosed
    ? setCancelReason(instance, 'closure', now)
    : instance;
}

function listUpdatedInstances(
  change: ScheduleChange<StoredInstance>,
): StoredInstance[] {
  return change.instances
    .filter(instance => !isRecordedOrStarted(instance))
    .flatMap(instance => {
      const result = isAfter(change.now, instance.dueAt)
        ? reconcilePastInstance(instance, change)
        : reconcileFutureInstance(instance, change);
      const hasChanged = RECONCILED_FIELDS.some(
        field => result[field] !== instance[field],
      );
      return hasChanged ? [result] : [];
    });
}

/** Decides what `change` does to the schedule's instances, whatever its cause. */
export function reconcileSchedule(
  change: ScheduleChange<StoredInstance>,
): Reconciliation {
  const effectiveFrom = getEffectiveFrom(change);
  const source = {
    ...change.source,
    schedule: { ...change.source.schedule, effectiveFrom },
  };
  const today = getLocalDate(change.now, source.site.timezone);
  const range = { from: today, to: addDays(today, 1) };
  const storedIds = new Set(change.instances.map(({ id }) => id));
  return {
    effectiveFrom,
    generatedThrough: range.to,
    createdInstances: generateStoredInstances(source, range).filter(
      ({ id }) => !storedIds.has(id),
    ),
    updatedInstances: listUpdatedInstances({ ...change, source }),
  };
}
