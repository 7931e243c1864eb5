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
