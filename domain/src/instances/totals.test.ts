import { buildInstance, createId } from '../../../__tests__/support/builders';
import {
  calculateCompletionPercent,
  calculateTotals,
  getInstanceCategory,
} from './totals';

const NOW = '2027-01-11T12:00:00.000Z';

describe('calculateTotals', () => {
  it('counts a day with every kind of instance', () => {
    const instances = [
      ...Array(6).fill({ outcome: 'pass' }),
      { outcome: 'fail' },
      { outcome: 'pass', isLate: true },
      { localTime: '10:00' },
      { localTime: '11:45' },
      { localTime: '15:00' },
      { cancelledAt: NOW },
      ...Array(2).fill({ scheduleId: null, outcome: 'pass' }),
    ].map(buildInstance);

    expect(calculateTotals(instances, NOW)).toEqual({
      completedCount: 7,
      missedCount: 2,
      lateCount: 1,
      overdueCount: 1,
      openCount: 1,
      skippedCount: 0,
      adhocCount: 2,
      failedCount: 1,
      completionPercent: 77,
    });
  });
});

describe('getInstanceCategory', () => {
  it.each([
    ['an on-time skip', 'skipped', { outcome: 'skipped' }],
    ['a late skip', 'missed', { outcome: 'skipped', isLate: true }],
    ['cooling in progress', 'open', { startedAt: NOW, missedAfter: NOW }],
    [
      'an unrecorded re-check',
      'missed',
      { scheduleId: null, recheckOfRecordId: createId() },
    ],
    ['a voided ad-hoc check', null, { scheduleId: null }],
  ])('categorises %s as %s', (_, expected, overrides) => {
    expect(getInstanceCategory(buildInstance(overrides), NOW)).toBe(expected);
  });
});

describe('calculateCompletionPercent', () => {
  it.each([
    [0, 0, null],
    [0, 1, 0],
    [999, 1, 99],
    [29, 71, 29],
  ])(
    'given %d completed and %d missed returns %s',
    (completedCount, missedCount, expected) => {
      expect(calculateCompletionPercent({ completedCount, missedCount })).toBe(
        expected,
      );
    },
  );
});
