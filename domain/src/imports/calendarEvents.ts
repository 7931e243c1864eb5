import { type ClosurePeriod, countClosureDays } from '../sites/siteClosure';

/** Eight weeks. An event that is longer is more likely a term, or a mistake, than a holiday. */
const MAX_HOLIDAY_DAYS = 56;

export type CalendarEvent = ClosurePeriod & { isAllDay: boolean };

export type CalendarImport = {
  items: CalendarEvent[];
  omittedEvents: { name: string; reason: 'recurring' | 'invalid' }[];
};

/** Returns why `event` should not become a closure unless the user selects it. */
export function getEventWarning(
  event: CalendarEvent,
): 'too_long' | 'part_day' | null {
  if (countClosureDays(event) > MAX_HOLIDAY_DAYS) {
    return 'too_long';
  }
  return event.isAllDay ? null : 'part_day';
}
