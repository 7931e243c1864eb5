import {
  buildInstance,
  DEFAULT_DUE_AT,
} from '../../../__tests__/support/builders';
import { addMinutes } from '../time/instants';
import { hasClockMismatch, isBackdated, isEarly } from './flags';

const getTimeAfter = minutes => addMinutes(DEFAULT_DUE_AT, minutes);

describe('isEarly', () => {
  it.each([
    ['daily', 60, false],
    ['daily', 61, true],
    ['weekly', 180, false],
  ])(
    'for a %s check %d minutes before dueAt returns %s',
    (frequency, minutes, expected) => {
      expect(isEarly(buildInstance(), getTimeAfter(-minutes), frequency)).toBe(
        expected,
      );
    },
  );

  it('returns false for an instance with no schedule', () => {
    const instance = buildInstance({ scheduleId: null });

    expect(isEarly(instance, getTimeAfter(-180), undefined)).toBe(false);
  });
});

describe('isBackdated', () => {
  it.each([
    [10, false],
    [11, true],
  ])(
    'for a reading entered %d minutes later returns %s',
    (minutes, expected) => {
      const reading = {
        at: DEFAULT_DUE_AT,
        valueC: 20,
        enteredAt: getTimeAfter(minutes),
      };

      expect(isBackdated(reading)).toBe(expected);
    },
  );
});

describe('hasClockMismatch', () => {
  it.each([
    ['sentAt', 5, false],
    ['sentAt', 6, true],
    ['sentAt', -6, true],
    ['deviceTime', 5, false],
    ['deviceTime', 6, true],
    ['deviceTime', -10_000, false],
    ['finalReadingAt', 5, false],
    ['finalReadingAt', 6, true],
    ['lastServerTime', 5, false],
    ['lastServerTime', 6, true],
  ])(
    'with %s at %d minutes from the other times returns %s',
    (field, minutes, expected) => {
      const times = {
        serverTime: DEFAULT_DUE_AT,
        sentAt: DEFAULT_DUE_AT,
        deviceTime: DEFAULT_DUE_AT,
        lastServerTime: null,
        [field]: getTimeAfter(minutes),
      };

      expect(hasClockMismatch(times)).toBe(expected);
    },
  );
});
