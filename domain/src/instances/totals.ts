import type { Instant } from '../time/instants';
import { type CheckInstance, isScheduled } from './instance';
import { getInstanceStatus } from './status';

export type Totals = {
  completedCount: number;
  /** Includes `lateCount`. */
  missedCount: number;
  lateCount: number;
  overdueCount: number;
  openCount: number;
  skippedCount: number;
  adhocCount: number;
  failedCount: number;
  completionPercent: number | null;
};

export type InstanceCategory =
  'completed' | 'late' | 'missed' | 'overdue' | 'open' | 'skipped' | 'adhoc';

/** Returns null for an instance that no total counts: cancelled, or ad-hoc with only voided records. */
export function getInstanceCategory(
  instance: CheckInstance,
  now: Instant,
): InstanceCategory | null {
  if (instance.cancelledAt !== null) {
    return null;
  }
  if (!isScheduled(instance)) {
    return instance.outcome === null ? null : 'adhoc';
  }
  const status = getInstanceStatus(instance, now);
  switch (status) {
    case 'upcoming':
    case 'due':
      return 'open';
    case 'overdue':
    case 'missed':
      return status;
    case 'completed':
      if (instance.isLate) {
        return 'late';
      }
      return instance.outcome === 'skipped' ? 'skipped' : 'completed';
  }
}

/** Rounds down, so that 100 means nothing was missed. */
export function calculateCompletionPercent({
  completedCount,
  missedCount,
}: Pick<Totals, 'completedCount' | 'missedCount'>): number | null {
  const dueCount = completedCount + missedCount;
  return dueCount === 0 ? null : Math.floor((completedCount * 100) / dueCount);
}

export function calculateTotals(
  instances: CheckInstance[],
  now: Instant,
): Totals {
  const categories = instances.map(instance =>
    getInstanceCategory(instance, now),
  );
  const countCategory = (expected: InstanceCategory) =>
    categories.filter(category => category === expected).length;

  const counts = {
    completedCount: countCategory('completed'),
    missedCount: countCategory('missed') + countCategory('late'),
    lateCount: countCategory('late'),
    overdueCount: countCategory('overdue'),
    openCount: countCategory('open'),
    skippedCount: countCategory('skipped'),
    adhocCount: countCategory('adhoc'),
    failedCount: instances.filter(
      ({ outcome, cancelledAt }) => outcome === 'fail' && cancelledAt === null,
    ).length,
  };
  return { ...counts, completionPercent: calculateCompletionPercent(counts) };
}
