import { isEarly, type Instant } from '@trivet/domain';
import type { Check } from '../checks/Check';

/**
 * Returns the check that "Save and next" opens: an unrecorded one of the same
 * type that is not early, so that a fridge round stays on the keypad. It takes
 * the first after `currentCheck` in `checks`, then wraps round.
 */
export function findNextCheck(
  checks: Check[],
  currentCheck: Check,
  now: Instant,
): Check | undefined {
  const currentIndex = checks.findIndex(
    check => check.instance.id === currentCheck.instance.id,
  );
  const otherChecks = [
    ...checks.slice(currentIndex + 1),
    ...checks.slice(0, Math.max(currentIndex, 0)),
  ];

  return otherChecks.find(
    ({ instance, template }) =>
      instance.outcome === null &&
      instance.recheckOfRecordId === null &&
      template?.type === currentCheck.template?.type &&
      !isEarly(instance, now, undefined),
  );
}
