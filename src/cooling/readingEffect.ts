import {
  type CoolingLimits,
  type CoolingReading,
  getCoolingState,
} from '@trivet/domain';

export type ReadingEffect =
  'start' | 'coldStart' | 'stillCooling' | 'stageMet' | 'passed' | 'failed';

/** Returns what saving `reading` after `previousReadings` would do to the batch. */
export function getReadingEffect(
  previousReadings: CoolingReading[],
  reading: CoolingReading,
  limits: CoolingLimits,
): ReadingEffect {
  if (previousReadings.length === 0) {
    return reading.valueC <= limits.coolingStageC ? 'coldStart' : 'start';
  }
  const state = getCoolingState([...previousReadings, reading], limits);
  switch (state) {
    case 'passed':
      return 'passed';
    case 'awaiting_stage':
    case 'awaiting_target':
      return state === getCoolingState(previousReadings, limits)
        ? 'stillCooling'
        : 'stageMet';
    default:
      return 'failed';
  }
}
