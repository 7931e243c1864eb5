import type { CheckInstance, Outcome } from '../instances/instance';
import { compareInstants } from '../time/instants';
import type { CheckRecord } from './record';

/** True when two instances at one site check the same fridge, freezer or counter. */
export function isSameUnit(
  first: CheckInstance,
  second: CheckInstance,
): boolean {
  return (
    first.templateId === second.templateId &&
    first.unitLabel === second.unitLabel &&
    first.location === second.location
  );
}

/** Returns the temperatures of the records that are not voided, in time order. */
export function listTemperatureReadings(
  records: CheckRecord[],
): { at: string; valueC: number; outcome: Outcome }[] {
  return records
    .flatMap(({ deviceTime, valueC, outcome, voidedAt }) =>
      valueC !== null && voidedAt === null
        ? [{ at: deviceTime, valueC, outcome }]
        : [],
    )
    .sort((first, second) => compareInstants(first.at, second.at));
}
