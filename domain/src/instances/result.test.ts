import fc from 'fast-check';
import {
  buildCheckRecord,
  buildInstance,
} from '../../../__tests__/support/builders';
import { applyRecords, deriveInstanceResult } from './result';

const DEADLINE = '2027-01-11T10:30:00.000Z';
const AFTER_DEADLINE = '2027-01-11T10:30:01.000Z';

const pass = buildCheckRecord({ deviceTime: DEADLINE });
const skip = buildCheckRecord({ outcome: 'skipped' });
const latePass = buildCheckRecord({ deviceTime: AFTER_DEADLINE });
const lateFail = buildCheckRecord({
  outcome: 'fail',
  deviceTime: AFTER_DEADLINE,
});
const voidedFail = buildCheckRecord({ outcome: 'fail', voidedAt: DEADLINE });
const voidedSkip = buildCheckRecord({ outcome: 'skipped', voidedAt: DEADLINE });

describe('deriveInstanceResult', () => {
  it.each([
    ['a pass at the deadline', [pass], 'pass', false],
    ['a pass after the deadline', [latePass], 'pass', true],
    ['a pass and a late fail', [pass, lateFail], 'fail', false],
    ['a skip', [skip], 'skipped', false],
    ['a skip and a late pass', [skip, latePass], 'pass', true],
    ['a voided fail', [voidedFail], null, false],
    ['a voided fail and a late pass', [voidedFail, latePass], 'pass', false],
    ['a voided skip and a late pass', [voidedSkip, latePass], 'pass', true],
  ])(
    'derives the outcome and lateness of %s',
    (_, records, outcome, isLate) => {
      expect(deriveInstanceResult(buildInstance(), records)).toMatchObject({
        outcome,
        isLate,
      });
    },
  );

  it('never marks an ad-hoc instance late', () => {
    const instance = buildInstance({ scheduleId: null });

    expect(deriveInstanceResult(instance, [latePass]).isLate).toBe(false);
  });

  it('returns the same result for any order of records', () => {
    const records = [pass, skip, latePass, lateFail, voidedFail, voidedSkip];
    fc.assert(
      fc.property(fc.shuffledSubarray(records), subset => {
        expect(deriveInstanceResult(buildInstance(), subset)).toEqual(
          deriveInstanceResult(buildInstance(), [...subset].reverse()),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('applyRecords', () => {
  it.each([
    ['reinstates a cancelled instance that has a record', pass, null],
    [
      'keeps an instance cancelled when its record is voided',
      voidedFail,
      DEADLINE,
    ],
  ])('%s', (_, record, expected) => {
    const instance = buildInstance({ cancelledAt: DEADLINE });

    expect(applyRecords(instance, [record]).cancelledAt).toBe(expected);
  });
});
