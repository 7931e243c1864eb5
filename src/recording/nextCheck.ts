import {
  addMinutes,
  compareInstants,
  groupBy,
  type Instant,
  isAfter,
  isEarly,
} from '@trivet/domain';
import type { Check } from '../checks/Check';

/** A unit that was read this recently counts as read in the current round. */
const ROUND_DURATION_MINS = 15;

function getUnitKey({ instance }: Check): string {
  return `${instance.templateId}/${instance.unitLabel}`;
}

/**
 * Returns the check that "Save and next" opens: the next unread unit's check in
 * the same round, and of the same type, so that the user stays on the keypad. A
 * unit's check in the round is the one due nearest to `currentCheck`. The search
 * starts after `currentCheck` in `checks`, then wraps round.
 */
export function findNextCheck(
  checks: Check[],
  currentCheck: Check,
  now: Instant,
): Check | undefined {
  const currentIndex = checks.findIndex(
    check => check.instance.id === currentCheck.instance.id,
  );
  if (currentIndex === -1) {
    return undefined;
  }
  const checksByUnit = groupBy(checks, getUnitKey);
  const roundStart = addMinutes(now, -ROUND_DURATION_MINS);
  const getDistanceMs = ({ instance }: Check) =>
    Math.abs(compareInstants(instance.dueAt, currentCheck.instance.dueAt));

  const isPendingInRound = (check: Check) => {
    const unitChecks = checksByUnit.get(getUnitKey(check)) ?? [];
    const isUnitRead = unitChecks
      .flatMap(({ records }) => records)
      .some(({ deviceTime }) => isAfter(deviceTime, roundStart));
    const isNearest = unitChecks
      .filter(({ instance }) => instance.scheduleId !== null)
      .every(other => getDistanceMs(check) <= getDistanceMs(other));
    return isNearest && !isUnitRead;
  };

  return [
    ...checks.slice(currentIndex + 1),
    ...checks.slice(0, currentIndex),
  ].find(
    check =>
      check.instance.outcome === null &&
      check.instance.scheduleId !== null &&
      check.template?.type === currentCheck.template?.type &&
      getUnitKey(check) !== getUnitKey(currentCheck) &&
      !isEarly(check.instance, now, undefined) &&
      isPendingInRound(check),
  );
}
