import { z } from 'zod';
import { reportCode } from '../validation/fieldErrors';

const MIN_TEMPERATURE_C = -40;
const MAX_TEMPERATURE_C = 150;

/** Inclusive. A null limit is unset. */
export type TemperatureLimits = { minC: number | null; maxC: number | null };

export type LimitBreach = { direction: 'above' | 'below'; differenceC: number };

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export const temperatureSchema = z
  .number()
  .min(MIN_TEMPERATURE_C, reportCode('temperature_out_of_range'))
  .max(MAX_TEMPERATURE_C, reportCode('temperature_out_of_range'))
  .refine(
    valueC => valueC === roundToTenth(valueC),
    reportCode('too_many_decimals'),
  )
  // Adding 0 converts -0 to 0.
  .transform(valueC => valueC + 0);

/** Parses typed text. Accepts a decimal comma and the Unicode minus sign. */
export const temperatureTextSchema = z
  .string()
  .trim()
  .overwrite(text => text.replace(',', '.').replace('−', '-'))
  .min(1, reportCode('required'))
  .regex(/^-?(\d+(\.\d+)?|\.\d+)$/, reportCode('invalid_number'))
  .refine(text => !/\.\d\d/.test(text), reportCode('too_many_decimals'))
  .transform(Number)
  .pipe(temperatureSchema);

export function getLimitBreach(
  valueC: number,
  { minC, maxC }: TemperatureLimits,
): LimitBreach | null {
  if (maxC !== null && valueC > maxC) {
    return { direction: 'above', differenceC: roundToTenth(valueC - maxC) };
  }
  if (minC !== null && valueC < minC) {
    return { direction: 'below', differenceC: roundToTenth(minC - valueC) };
  }
  return null;
}

export function evaluateTemperature(
  valueC: number,
  limits: TemperatureLimits,
): 'pass' | 'fail' {
  return getLimitBreach(valueC, limits) ? 'fail' : 'pass';
}

/** False when a record has no temperature, or there are no `limits` to compare it with. */
export function isOutsideLimits(
  valueC: number | null,
  limits: TemperatureLimits | undefined,
): boolean {
  return (
    valueC !== null &&
    limits !== undefined &&
    evaluateTemperature(valueC, limits) === 'fail'
  );
}

/** True for a positive reading against a below-zero maximum, such as 18.0 for a freezer. */
export function isMinusSignLikelyMissing(
  valueC: number,
  { maxC }: TemperatureLimits,
): boolean {
  return (
    maxC !== null && maxC < 0 && valueC > 0 && -valueC >= MIN_TEMPERATURE_C
  );
}
