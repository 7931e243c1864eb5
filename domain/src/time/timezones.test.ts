import fc from 'fast-check';
import { addDays } from './dates';
import {
  getLocalDate,
  getLocalTime,
  isKnownTimezone,
  toInstant,
} from './timezones';

describe('toInstant', () => {
  it.each([
    ['in winter', '2027-03-26', '10:00', '10:00'],
    ['in summer', '2027-03-29', '10:00', '09:00'],
    ['that does not exist', '2027-03-28', '01:30', '01:30'],
    ['that occurs twice', '2027-10-31', '01:30', '00:30'],
  ])('converts a London time %s', (_, date, localTime, utcTime) => {
    expect(toInstant(date, localTime, 'Europe/London')).toBe(
      `${date}T${utcTime}:00.000Z`,
    );
  });

  it('is reversed by getLocalDate and getLocalTime', () => {
    fc.assert(
      fc.property(
        fc.nat(1000).map(dayCount => addDays('2027-01-01', dayCount)),
        fc.constantFrom('00:00', '07:45', '23:59'),
        fc.constantFrom(
          'Europe/London',
          'Pacific/Auckland',
          'America/St_Johns',
        ),
        (date, time, timezone) => {
          const instant = toInstant(date, time, timezone);

          expect(getLocalDate(instant, timezone)).toBe(date);
          expect(getLocalTime(instant, timezone)).toBe(time);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('isKnownTimezone', () => {
  it.each([
    ['Europe/London', true],
    ['europe/london', false],
    ['Europe/Leeds', false],
    ['constructor', false],
  ])('given %s returns %s', (timezone, expected) => {
    expect(isKnownTimezone(timezone)).toBe(expected);
  });
});
