import { exceedsHolidayLength } from '../sites/closureWarnings';
import type { ClosurePeriod } from '../sites/siteClosure';

const TERM_PATTERN = /\b(term|reopens?|back to school)\b/i;
const HOLIDAY_PATTERN = /half.?term|holiday|break|clos(ed|ure)|inset|training/i;

export type CalendarEvent = ClosurePeriod & { isAllDay: boolean };

export type CalendarImport = {
  items: CalendarEvent[];
  omittedEvents: { name: string; reason: 'recurring' | 'invalid' }[];
};

/** Returns why `event` should not become a closure unless the user selects it. */
export function getEventWarning(
  event: CalendarEvent,
): 'too_long' | 'term_time' | 'part_day' | null {
  if (exceedsHolidayLength(event)) {
    return 'too_long';
  }
  if (TERM_PATTERN.test(event.name) && !HOLIDAY_PATTERN.test(event.name)) {
    return 'term_time';
  }
  return event.isAllDay ? null : 'part_day';
}
