import { buildInstance } from '../../../__tests__/support/builders';
import { startInstance } from './deadlines';
import { getInstanceStatus } from './status';

const toTime = time => `2027-01-11T${time}Z`;

describe('getInstanceStatus, due at 10:00 with 30 minutes of grace', () => {
  it.each([
    ['09:49:59', 'upcoming'],
    ['09:50:00', 'due'],
    ['10:00:00', 'due'],
    ['10:00:01', 'overdue'],
    ['10:30:00', 'overdue'],
    ['10:30:01', 'missed'],
  ])('at %s with no record returns %s', (time, expected) => {
    expect(getInstanceStatus(buildInstance(), toTime(time))).toBe(expected);
  });

  it('returns due earlier for a longer reminderLeadMins', () => {
    expect(getInstanceStatus(buildInstance(), toTime('09:30:00'), 30)).toBe(
      'due',
    );
  });

  it.each([
    [{ outcome: 'fail', isLate: false }, 'completed'],
    [{ outcome: 'pass', isLate: true }, 'completed'],
    [{ outcome: 'skipped', isLate: false }, 'completed'],
    [{ outcome: 'skipped', isLate: true }, 'missed'],
  ])('given %j returns %s', (result, expected) => {
    expect(getInstanceStatus(buildInstance(result), toTime('12:00:00'))).toBe(
      expected,
    );
  });

  it.each([
    ['10:10:00', '14:40:00', 'due'],
    ['10:10:00', '14:40:01', 'missed'],
    ['05:00:00', '10:30:00', 'due'],
    ['10:31:00', '10:32:00', 'missed'],
  ])(
    'for 240 minutes of cooling from %s, at %s returns %s',
    (startTime, time, expected) => {
      const instance = startInstance(buildInstance(), toTime(startTime), 240);

      expect(getInstanceStatus(instance, toTime(time))).toBe(expected);
    },
  );
});
