import { validateInput } from '../validation/validate';
import {
  evaluateTemperature,
  getLimitBreach,
  isMinusSignLikelyMissing,
  temperatureSchema,
  temperatureTextSchema,
} from './temperature';

const FRIDGE_LIMITS = { minC: 0, maxC: 5 };
const FREEZER_LIMITS = { minC: null, maxC: -18 };

describe('evaluateTemperature', () => {
  it.each([
    [0, FRIDGE_LIMITS, 'pass'],
    [5, FRIDGE_LIMITS, 'pass'],
    [-0.1, FRIDGE_LIMITS, 'fail'],
    [5.1, FRIDGE_LIMITS, 'fail'],
    [150, FRIDGE_LIMITS, 'fail'],
    [-18, FREEZER_LIMITS, 'pass'],
    [-17.9, FREEZER_LIMITS, 'fail'],
    [18, FREEZER_LIMITS, 'fail'],
    [0.1, { minC: null, maxC: 0 }, 'fail'],
    [150, { minC: 63, maxC: null }, 'pass'],
  ])('evaluates %d against %j as %s', (valueC, limits, expected) => {
    expect(evaluateTemperature(valueC, limits)).toBe(expected);
  });
});

describe('getLimitBreach', () => {
  it.each([
    [7.2, { direction: 'above', differenceC: 2.2 }],
    [-1.3, { direction: 'below', differenceC: 1.3 }],
  ])('describes %d as %j', (valueC, expected) => {
    expect(getLimitBreach(valueC, FRIDGE_LIMITS)).toEqual(expected);
  });
});

describe('temperatureTextSchema', () => {
  it.each([
    ['3,5', 3.5],
    ['−18.0', -18],
    [' 4 ', 4],
    ['-0', 0],
  ])('parses %j as %d', (text, expected) => {
    expect(temperatureTextSchema.parse(text)).toBe(expected);
  });

  it('parses every tenth of a degree from -40 to 150 exactly', () => {
    const values = Array.from(
      { length: 1901 },
      (_, index) => (index - 400) / 10,
    );

    expect(
      values.map(value => temperatureTextSchema.parse(value.toFixed(1))),
    ).toEqual(values);
  });

  it.each([
    ['150.1', 'temperature_out_of_range'],
    ['-40.1', 'temperature_out_of_range'],
    ['5.04', 'too_many_decimals'],
    ['', 'required'],
    [' ', 'required'],
    ['1e0', 'invalid_number'],
    ['-', 'invalid_number'],
  ])('rejects %j with %s', (text, code) => {
    expect(validateInput(temperatureTextSchema, text)).toMatchObject({
      fieldErrors: { '': code },
    });
  });
});

describe('temperatureSchema', () => {
  it.each([5.04, 150.1, NaN, Infinity, '3', null])('rejects %p', value => {
    expect(temperatureSchema.safeParse(value).success).toBe(false);
  });
});

describe('isMinusSignLikelyMissing', () => {
  it.each([
    [18, FREEZER_LIMITS, true],
    [-10, FREEZER_LIMITS, false],
    [75, FREEZER_LIMITS, false],
    [18, FRIDGE_LIMITS, false],
  ])('given %d against %j returns %s', (valueC, limits, expected) => {
    expect(isMinusSignLikelyMissing(valueC, limits)).toBe(expected);
  });
});
