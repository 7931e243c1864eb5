import { addDays } from '../time/dates';
import { type ClosurePeriod, countClosureDays } from './siteClosure';

/** Eight weeks. A longer period is more likely a term, or a mistake, than a holiday. */
const MAX_HOLIDAY_DAYS = 56;

type ClosureWarning = 'too_long' | 'closes_past_days' | 'reopens_past_days';

export function exceedsHolidayLength(period: ClosurePeriod): boolean {
  return countClosureDays(period) > MAX_HOLIDAY_DAYS;
}

/** True when `period` has a date before `today` that `otherPeriod` lacks. */
function hasUncoveredPastDate(
  { startDate, endDate }: ClosurePeriod,
  otherPeriod: ClosurePeriod | undefined,
  today: string,
): boolean {
  const isStartCovered =
    otherPeriod &&
    otherPeriod.startDate <= startDate &&
    startDate <= otherPeriod.endDate;
  const firstUncoveredDate = isStartCovered
    ? addDays(otherPeriod.endDate, 1)
    : startDate;
  return firstUncoveredDate <= endDate && firstUncoveredDate < today;
}

/** Lists the risks of saving `period` in place of `storedPeriod`, which is undefined for a new closure. */
export function listClosureWarnings(
  period: ClosurePeriod,
  storedPeriod: ClosurePeriod | undefined,
  today: string,
): ClosureWarning[] {
  const warnings: ClosureWarning[] = [];
  if (exceedsHolidayLength(period)) {
    warnings.push('too_long');
  }
  if (hasUncoveredPastDate(period, storedPeriod, today)) {
    warnings.push('closes_past_days');
  }
  if (storedPeriod && hasUncoveredPastDate(storedPeriod, period, today)) {
    warnings.push('reopens_past_days');
  }
  return warnings;
}
