import { getEventWarning } from './calendarEvents';

it.each([
  ['2027-02-25', true, null],
  ['2027-02-26', true, 'too_long'],
  ['2027-01-01', false, 'part_day'],
])(
  'for an event from 2027-01-01 to %s with isAllDay %s returns %s',
  (endDate, isAllDay, expectedWarning) => {
    expect(
      getEventWarning({
        name: 'Holiday',
        startDate: '2027-01-01',
        endDate,
        isAllDay,
      }),
    ).toBe(expectedWarning);
  },
);

it.each([
  ['Spring term 1', 'term_time'],
  ['Term starts', 'term_time'],
  ['School reopens', 'term_time'],
  ['February half-term', null],
  ['Mid-term break', null],
  ['Term 3 INSET day', null],
])('for a short event named "%s" returns %s', (name, expectedWarning) => {
  expect(
    getEventWarning({
      name,
      startDate: '2027-01-04',
      endDate: '2027-01-08',
      isAllDay: true,
    }),
  ).toBe(expectedWarning);
});
