import {
  type CoolingLimits,
  type CoolingReading,
  countWholeMinutes,
  formatLimit,
  formatTemperature,
  getCoolingProgress,
  getCoolingState,
  isAfter,
  MINUTES_PER_HOUR,
} from '@trivet/domain';
import { t } from 'i18next';
import type { FailSummary } from '../recording/describeFailedReadings';

/** Returns "90 minutes", or "4 hours" for a whole number of hours. */
export function describeDuration(durationMins: number): string {
  return durationMins % MINUTES_PER_HOUR === 0
    ? t('cooling.hours', { count: durationMins / MINUTES_PER_HOUR })
    : t('cooling.minutes', { count: durationMins });
}

/** Names the limit that `readings` did not meet, and the reading that shows it. Null for a pass or no readings. */
export function describeCoolingFailure(
  readings: CoolingReading[],
  limits: CoolingLimits,
): FailSummary | null {
  const [start, ...laterReadings] = readings;
  const state = getCoolingState(readings, limits);
  if (!start || state === 'passed') {
    return null;
  }
  const describeReading = (reading = laterReadings.at(-1)) =>
    reading
      ? t('cooling.failure.reading', {
          temperature: formatTemperature(reading.valueC),
          duration: describeDuration(countWholeMinutes(start.at, reading.at)),
        })
      : t('cooling.failure.noReading');

  if (state === 'rewarmed') {
    const limitC = limits.coolingStageC;
    const coldReading =
      laterReadings.find(({ valueC }) => valueC <= limitC) ?? start;
    return {
      title: t('cooling.failure.rewarmed', { limit: formatLimit(limitC) }),
      message: describeReading(
        laterReadings.find(
          ({ at, valueC }) => valueC > limitC && isAfter(at, coldReading.at),
        ),
      ),
    };
  }

  const { limitC, durationMins, deadline } = getCoolingProgress(
    [start, ...laterReadings],
    limits,
    start.at,
  ).currentStage;
  return {
    title: t('cooling.failure.limitNotMet', {
      limit: formatLimit(limitC),
      duration: describeDuration(durationMins),
    }),
    message: describeReading(
      laterReadings.find(({ at }) => countWholeMinutes(deadline, at) >= 0),
    ),
  };
}
