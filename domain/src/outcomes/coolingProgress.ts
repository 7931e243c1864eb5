import { MAX_COOLING_READINGS } from '../limits';
import { addMinutes, countWholeMinutes, type Instant } from '../time/instants';
import type { FieldErrorCode } from '../validation/fieldErrors';
import {
  type CoolingLimits,
  type CoolingReading,
  type CoolingState,
  findCoolingReadingsError,
  getCoolingState,
} from './cooling';

/** The food must be at or below `limitC` within `durationMins` of the start. */
export type CoolingStage = { limitC: number; durationMins: number };

export type StageProgress = CoolingStage & {
  deadline: string;
  /** The reading that met the stage. */
  metBy: CoolingReading | undefined;
};

export type CoolingProgress = {
  /** An `overdue` batch can pass only with a reading that was taken by its deadline. */
  status: 'cooling' | 'overdue' | 'passed' | 'failed';
  stages: StageProgress[];
  /** The first unmet stage, or the last stage of a passed batch. */
  currentStage: StageProgress;
  /** 0 during the minute of the current stage's deadline, and negative after it. */
  remainingMins: number;
};

const STATUS_BY_STATE: Record<CoolingState, CoolingProgress['status']> = {
  awaiting_stage: 'cooling',
  awaiting_target: 'cooling',
  passed: 'passed',
  stage_not_met: 'failed',
  rewarmed: 'failed',
  target_not_met: 'failed',
};

function getFinalStage(limits: CoolingLimits): CoolingStage {
  return { limitC: limits.coolingTargetC, durationMins: limits.coolingMaxMins };
}

/** Omits a first stage that ends with the final one, since meeting that meets both. */
export function listCoolingStages(limits: CoolingLimits): CoolingStage[] {
  const { coolingStageC: limitC, coolingStageMins: durationMins } = limits;
  return durationMins < limits.coolingMaxMins
    ? [{ limitC, durationMins }, getFinalStage(limits)]
    : [getFinalStage(limits)];
}

export function getCoolingProgress(
  readings: [CoolingReading, ...CoolingReading[]],
  limits: CoolingLimits,
  now: Instant,
): CoolingProgress {
  const [start, ...laterReadings] = readings;
  const status = STATUS_BY_STATE[getCoolingState(readings, limits)];

  const earlierStages = listCoolingStages(limits)
    .slice(0, -1)
    .map(stage => ({
      ...stage,
      deadline: addMinutes(start.at, stage.durationMins),
      metBy: laterReadings.find(
        ({ at, valueC }) =>
          valueC <= stage.limitC &&
          countWholeMinutes(start.at, at) <= stage.durationMins,
      ),
    }));
  const finalStage = {
    ...getFinalStage(limits),
    deadline: addMinutes(start.at, limits.coolingMaxMins),
    metBy: status === 'passed' ? laterReadings.at(-1) : undefined,
  };
  const currentStage = earlierStages.find(({ metBy }) => !metBy) ?? finalStage;
  const remainingMins = countWholeMinutes(now, currentStage.deadline);

  return {
    status: status === 'cooling' && remainingMins < 0 ? 'overdue' : status,
    stages: [...earlierStages, finalStage],
    currentStage,
    remainingMins,
  };
}

/** Returns why `reading` cannot follow `previousReadings`, or null when it can. */
export function findNextReadingError(
  previousReadings: CoolingReading[],
  reading: CoolingReading,
  now: Instant,
): FieldErrorCode | null {
  if (previousReadings.length >= MAX_COOLING_READINGS) {
    return 'too_many';
  }
  return countWholeMinutes(now, reading.at) > 0
    ? 'time_in_future'
    : findCoolingReadingsError([...previousReadings, reading]);
}
