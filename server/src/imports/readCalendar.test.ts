import { buildCalendar } from '../../../__tests__/support/buildCalendar';
import { readCalendar } from './readCalendar';

const TIMEZONE = 'Europe/London';
const START = 'DTSTART;VALUE=DATE:20270531';

function readEvent(...properties: string[]) {
  return readCalendar(
    buildCalendar(['SUMMARY:Half term', ...properties]),
    TIMEZONE,
  );
}

it.each([
  [
    'an exclusive end date',
    [START, 'DTEND;VALUE=DATE:20270605'],
    '2027-06-04',
    true,
  ],
  [
    'dates without VALUE=DATE',
    ['DTSTART:20270531', 'DTEND:20270605'],
    '2027-06-04',
    true,
  ],
  ['no end', [START], '2027-05-31', true],
  [
    'an end equal to its start',
    [START, 'DTEND;VALUE=DATE:20270531'],
    '2027-05-31',
    true,
  ],
  ['a duration', [START, 'DURATION:P5D'], '2027-06-04', true],
  [
    'local midnights in UTC',
    ['DTSTART:20270530T230000Z', 'DTEND:20270604T230000Z'],
    '2027-06-04',
    true,
  ],
  [
    'part of a day',
    [
      'DTSTART;TZID=Europe/London:20270531T170000',
      'DTEND;TZID=Europe/London:20270531T190000',
    ],
    '2027-05-31',
    false,
  ],
])('reads an event with %s', (_case, properties, endDate, isAllDay) => {
  expect(readEvent(...properties).items).toEqual([
    { name: 'Half term', startDate: '2027-05-31', endDate, isAllDay },
  ]);
});

it.each([
  [[START, 'RRULE:FREQ=YEARLY'], 'recurring'],
  [[START, 'DTEND;VALUE=DATE:20270501'], 'invalid'],
  [['DTSTART:soon'], 'invalid'],
  [[], 'invalid'],
])('reports an event with %j as %s', (properties, reason) => {
  expect(readEvent(...properties)).toEqual({
    items: [],
    omittedEvents: [{ name: 'Half term', reason }],
  });
});

it('ignores a cancelled event', () => {
  expect(readEvent(START, 'STATUS:CANCELLED')).toEqual({
    items: [],
    omittedEvents: [],
  });
});

it('lists a repeated event once', () => {
  const event = ['SUMMARY:Half term', START];

  expect(
    readCalendar(buildCalendar(event, event), TIMEZONE).items,
  ).toHaveLength(1);
});

it.each([
  'name,start\nHalf term,2027-05-31',
  'BEGIN:VCALENDAR\nBEGIN:VEVENT',
  'BEGIN:VCARD\nEND:VCARD',
  '\n',
])('refuses %j', text => {
  expect(() => readCalendar(Buffer.from(text), TIMEZONE)).toThrow(
    'not one complete iCalendar',
  );
});

it('refuses more than 5,000 events', () => {
  const file = buildCalendar(...Array(5001).fill([START]));

  expect(() => readCalendar(file, TIMEZONE)).toThrow('limit of 5000 events');
});
