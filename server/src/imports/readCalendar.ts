import {
  addDays,
  type CalendarEvent,
  type CalendarImport,
  closurePeriodSchema,
  getLocalDate,
  getLocalTime,
  getPeriodKey,
  MAX_IMPORT_ROWS,
} from '@trivet/domain';
import ICAL from 'ical.js';
import { HttpError } from '../http/errors';
import { decodeText } from './decodeText';
import { splitLines } from './splitLines';
import { cleanText } from './text';

const MIDNIGHT = '00:00';
const LINE_FOLD = /\r?\n[ \t]/g;

// Accepts a date that lacks VALUE=DATE, as some calendar programs write it.
ICAL.design.strict = false;

function parseEvents(text: string): ICAL.Event[] {
  try {
    const calendar = ICAL.Component.fromString(text);
    if (calendar.name !== 'vcalendar') {
      throw new TypeError('The root component must be one VCALENDAR');
    }
    return (
      calendar
        .getAllSubcomponents('vevent')
        .filter(
          component =>
            String(component.getFirstPropertyValue('status')).toUpperCase() !==
            'CANCELLED',
        )
        // Without `exceptions`, each Event scans the whole calendar for its own.
        .map(component => new ICAL.Event(component, { exceptions: [] }))
    );
  } catch {
    throw new HttpError(
      422,
      'invalid_calendar',
      'The file is not one complete iCalendar (.ics) calendar',
    );
  }
}

/** Converts a UTC time to `timezone`. Any other time is already local. */
function toLocalTime(
  time: ICAL.Time,
  timezone: string,
): { date: string; time: string } {
  const text = time.toString();
  return text.endsWith('Z')
    ? { date: getLocalDate(text, timezone), time: getLocalTime(text, timezone) }
    : { date: text.slice(0, 10), time: text.slice(11, 16) || MIDNIGHT };
}

/** Returns null when the event has no name, or its dates are missing, malformed or out of order. */
function toCalendarEvent(
  event: ICAL.Event,
  name: string,
  timezone: string,
): CalendarEvent | null {
  try {
    const start = toLocalTime(event.startDate, timezone);
    const end = toLocalTime(event.endDate, timezone);
    // An iCalendar end is exclusive.
    const endDate =
      end.time === MIDNIGHT && end.date > start.date
        ? addDays(end.date, -1)
        : end.date;
    return {
      ...closurePeriodSchema.parse({ name, startDate: start.date, endDate }),
      isAllDay:
        start.time === MIDNIGHT && [MIDNIGHT, '23:59'].includes(end.time),
    };
  } catch {
    return null;
  }
}

/** Lists a calendar's distinct events by start date, with inclusive dates in `timezone`. */
export function readCalendar(bytes: Buffer, timezone: string): CalendarImport {
  const lines = splitLines(decodeText(bytes).replace(LINE_FOLD, ''));
  const events = parseEvents(lines.join('\n'));
  if (events.length > MAX_IMPORT_ROWS) {
    throw new HttpError(
      422,
      'too_many_rows',
      `The file exceeds the limit of ${MAX_IMPORT_ROWS} events`,
    );
  }

  const itemsByKey = new Map<string, CalendarEvent>();
  const omittedEvents: CalendarImport['omittedEvents'] = [];
  for (const event of events) {
    const name = cleanText(String(event.summary ?? ''));
    const item = toCalendarEvent(event, name, timezone);
    if (item && !event.isRecurring()) {
      itemsByKey.set(getPeriodKey(item), item);
    } else {
      omittedEvents.push({ name, reason: item ? 'recurring' : 'invalid' });
    }
  }
  const items = [...itemsByKey.values()].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  return { items, omittedEvents };
}
