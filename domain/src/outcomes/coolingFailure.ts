import { countWholeMinutes } from '../time/instants';
import {
  type CoolingLimits,
  type CoolingReading,
  getCoolingState,
} from './cooling';
import { type CoolingStage, getCoolingProgress } from './coolingProgress';

/** The stage that a batch did not meet, or warmed up above again. */
export type CoolingFailure = CoolingStage & {
  hasRewarmed: boolean;
  /** The reading that shows the failure; undefined when only the start was read. */
  reading: { valueC: number; elapsedMins: number } | undefined;
};

/** Returns null for a pass, and for no readings. */
export function findCoolingFailure(
  readings: CoolingReading[],
  limits: CoolingLimits,
): CoolingFailure | null {
  const [start, ...laterReadings] = readings;
  const state = getCoolingState(readings, limits);
  if (!start || state === 'passed') {
    return null;
  }
  const timedReadings = laterReadings.map(({ at, valueC }) => ({
    valueC,
    elapsedMins: countWholeMinutes(start.at, at),
  }));

  if (state === 'rewarmed') {
    const { coolingStageC: limitC, coolingStageMins: durationMins } = limits;
    const stageIndex = timedReadings.findIndex(
      ({ valueC }) => valueC <= limitC,
    );
    const reading = timedReadings
      .slice(stageIndex)
      .find(({ valueC }) => valueC > limitC);
    return { limitC, durationMins, hasRewarmed: true, reading };
  }

  const { limitC, durationMins } = getCoolingProgress(
    [start, ...laterReadings],
    limits,
    start.at,
  ).currentStage;
  const reading =
    timedReadings.find(({ elapsedMins }) => elapsedMins >= durationMins) ??
    timedReadings.at(-1);
  return { limitC, durationMins, hasRewarmed: false, reading };
}
