import { MAX_RANGE_DAYS } from '../limits';
import { countDaysBetween, type DateRange } from '../time/dates';
import type { FieldErrors } from './fieldErrors';

export function findDateRangeErrors({ from, to }: DateRange): FieldErrors {
  if (to < from) {
    return { to: 'end_before_start' };
  }
  return countDaysBetween(from, to) >= MAX_RANGE_DAYS
    ? { to: 'range_too_long' }
    : {};
}
