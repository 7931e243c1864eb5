import fc from 'fast-check';
import { buildCoolingReadings } from '../../../__tests__/support/builders';
import {
  evaluateCooling,
  findCoolingReadingsError,
  getCoolingLimits,
  getCoolingState,
} from './cooling';

const LIMITS = getCoolingLimits({});

describe('evaluateCooling', () => {
  it.each([
    [{ 90: 21, 240: 5 }, 'pass'],
    [{ 80: 20, 180: 4 }, 'pass'],
    [{ 70: 4 }, 'pass'],
    [{ 30: 50, 85: 19, 200: 4 }, 'pass'],
    [{ 90: 24 }, 'fail'],
    [{ 91: 20, 180: 4 }, 'fail'],
    [{ 90: 21, 241: 5 }, 'fail'],
    [{ 60: 20, 90: 24, 180: 4 }, 'fail'],
    [{ 80: 20 }, 'fail'],
    [{}, 'fail'],
  ])('evaluates %j from 75 °C as %s', (valuesByMinute, expected) => {
    const readings = buildCoolingReadings({ 0: 75, ...valuesByMinute });

    expect(evaluateCooling(readings, LIMITS)).toBe(expected);
  });

  it('does not pass on a cold start reading alone', () => {
    expect(evaluateCooling(buildCoolingReadings({ 0: 4 }), LIMITS)).toBe(
      'fail',
    );
  });

  it('never passes when the final reading exceeds coolingTargetC', () => {
    const readingArbitrary = fc.tuple(
      fc.integer({ min: 1, max: 199 }),
      fc.nat(30),
    );
    fc.assert(
      fc.property(fc.array(readingArbitrary), entries => {
        const readings = buildCoolingReadings({
          0: 75,
          ...Object.fromEntries(entries),
          200: 5.1,
        });

        expect(evaluateCooling(readings, LIMITS)).toBe('fail');
      }),
      { seed: 1 },
    );
  });
});

describe('getCoolingState', () => {
  it.each([
    [{}, 'awaiting_stage'],
    [{ 89: 30 }, 'awaiting_stage'],
    [{ 90: 24 }, 'stage_not_met'],
    [{ 80: 20, 239: 8 }, 'awaiting_target'],
    [{ 80: 20, 240: 8 }, 'target_not_met'],
    [{ 60: 20, 80: 24 }, 'rewarmed'],
  ])('given %j from 75 °C returns %s', (valuesByMinute, expected) => {
    const readings = buildCoolingReadings({ 0: 75, ...valuesByMinute });

    expect(getCoolingState(readings, LIMITS)).toBe(expected);
  });
});

describe('getCoolingLimits', () => {
  it('keeps a limit of 0 and fills the unset ones', () => {
    expect(
      getCoolingLimits({ coolingTargetC: 0, coolingStageC: null }),
    ).toEqual({
      coolingStageC: 21,
      coolingStageMins: 90,
      coolingTargetC: 0,
      coolingMaxMins: 240,
    });
  });
});

describe('findCoolingReadingsError', () => {
  it('requires a start reading', () => {
    expect(findCoolingReadingsError([])).toBe('required');
  });

  it.each([
    ['in reverse order', buildCoolingReadings({ 0: 75, 60: 20 }).reverse()],
    ['in the same minute', buildCoolingReadings({ 0: 75, 0.5: 20 })],
  ])('rejects readings %s', (_, readings) => {
    expect(findCoolingReadingsError(readings)).toBe('readings_out_of_order');
  });
});
