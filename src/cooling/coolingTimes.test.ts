import { resolveReadingTime } from './coolingTimes';

it.each([
  ['a past time', '10:05', '12T10:20', undefined, '12T10:05'],
  ['a future time', '10:30', '12T10:20', undefined, '12T10:30'],
  ['a start before midnight', '23:50', '12T00:10', undefined, '11T23:50'],
  ['an overnight batch', '15:00', '12T07:00', '11T14:00', '11T15:00'],
])('resolves %s', (_description, localTime, now, previousAt, expectedAt) => {
  const toInstant = (dayAndTime: string) => `2027-01-${dayAndTime}:00.000Z`;

  expect(
    resolveReadingTime(
      localTime,
      toInstant(now),
      'Europe/London',
      previousAt && toInstant(previousAt),
    ),
  ).toBe(toInstant(expectedAt));
});
