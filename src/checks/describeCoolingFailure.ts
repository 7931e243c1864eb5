import {
  type CoolingLimits,
  type CoolingReading,
  findCoolingFailure,
  formatLimit,
  formatTemperature,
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
  const failure = findCoolingFailure(readings, limits);
  if (!failure) {
    return null;
  }
  const { limitC, durationMins, hasRewarmed, reading } = failure;
  const limit = formatLimit(limitC);
  const duration = describeDuration(durationMins);
  return {
    title: hasRewarmed
      ? t('cooling.failure.rewarmed', { limit })
      : t('cooling.failure.limitNotMet', { limit, duration }),
    message: reading
      ? t('cooling.failure.reading', {
          temperature: formatTemperature(reading.valueC),
          duration: describeDuration(reading.elapsedMins),
        })
      : t('cooling.failure.noReading'),
  };
}
