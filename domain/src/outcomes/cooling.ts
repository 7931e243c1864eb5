import { z } from 'zod';
import { countWholeMinutes } from '../time/instants';
import type { FieldErrorCode } from '../validation/fieldErrors';
import { allowOmitted, instantSchema } from '../validation/fields';
import { temperatureSchema } from './temperature';

export type CoolingLimits = {
  coolingStageC: number;
  coolingStageMins: number;
  coolingTargetC: number;
  coolingMaxMins: number;
};

export const coolingReadingSchema = z.object({
  at: instantSchema,
  valueC: temperatureSchema,
  enteredAt: allowOmitted(instantSchema),
});
export type CoolingReading = z.output<typeof coolingReadingSchema>;

/** An `awaiting` state can still become `passed` with a further reading. */
export type CoolingState =
  | 'passed'
  | 'awaiting_stage'
  | 'awaiting_target'
  | 'stage_not_met'
  | 'rewarmed'
  | 'target_not_met';

/** Fills each unset limit with its default. */
export function getCoolingLimits(
  template: Partial<Record<keyof CoolingLimits, number | null>>,
): CoolingLimits {
  return {
    coolingStageC: template.coolingStageC ?? 21,
    coolingStageMins: template.coolingStageMins ?? 90,
    coolingTargetC: template.coolingTargetC ?? 5,
    coolingMaxMins: template.coolingMaxMins ?? 240,
  };
}

export function findCoolingReadingsError(
  readings: CoolingReading[],
): FieldErrorCode | null {
  if (readings.length === 0) {
    return 'required';
  }
  const isOrdered = readings.every((reading, index) => {
    const previousReading = readings[index - 1];
    return (
      !previousReading || countWholeMinutes(previousReading.at, reading.at) > 0
    );
  });
  return isOrdered ? null : 'readings_out_of_order';
}

/** `readings` are in time order, and the first is the start. */
export function getCoolingState(
  readings: CoolingReading[],
  limits: CoolingLimits,
): CoolingState {
  const [start, ...laterReadings] = readings;
  const finalReading = laterReadings.at(-1);
  if (!start || !finalReading) {
    return 'awaiting_stage';
  }
  const elapsedMins = countWholeMinutes(start.at, finalReading.at);

  const stageIndex = laterReadings.findIndex(
    ({ at, valueC }) =>
      valueC <= limits.coolingStageC &&
      countWholeMinutes(start.at, at) <= limits.coolingStageMins,
  );
  if (stageIndex === -1) {
    return elapsedMins < limits.coolingStageMins
      ? 'awaiting_stage'
      : 'stage_not_met';
  }
  if (
    laterReadings
      .slice(stageIndex)
      .some(({ valueC }) => valueC > limits.coolingStageC)
  ) {
    return 'rewarmed';
  }
  if (
    finalReading.valueC <= limits.coolingTargetC &&
    elapsedMins <= limits.coolingMaxMins
  ) {
    return 'passed';
  }
  return elapsedMins < limits.coolingMaxMins
    ? 'awaiting_target'
    : 'target_not_met';
}

/** A batch that ends while still awaiting a limit is a fail. */
export function evaluateCooling(
  readings: CoolingReading[],
  limits: CoolingLimits,
): 'pass' | 'fail' {
  return getCoolingState(readings, limits) === 'passed' ? 'pass' : 'fail';
}
