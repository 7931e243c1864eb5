import {
  type Clock,
  compareInstants,
  exceedsClockTolerance,
  type Instant,
} from '@trivet/domain';
import type { AppThunk } from '../store/types';

/**
 * Returns the offset nearest to `previousOffsetMs` that puts `serverTime` between
 * the request and its response, or 0 within the tolerance. A response that is
 * handled late, because the app was suspended, therefore changes nothing.
 */
export function measureClockOffsetMs(
  previousOffsetMs: number,
  times: { requestTime: Instant; serverTime: Instant; responseTime: Instant },
): number {
  const minOffsetMs = compareInstants(times.serverTime, times.responseTime);
  const maxOffsetMs = compareInstants(times.serverTime, times.requestTime);
  const offsetMs = Math.max(
    minOffsetMs,
    Math.min(previousOffsetMs, maxOffsetMs),
  );
  return exceedsClockTolerance(offsetMs) ? offsetMs : 0;
}

export function getCorrectedTime(clock: Clock, clockOffsetMs: number): Date {
  return new Date(clock.getCurrentTime().getTime() + clockOffsetMs);
}

/** Returns the current time as the app records it: the device's, corrected by the measured offset. */
export function getAppTime(): AppThunk<string> {
  return (_dispatch, getState, { services }) =>
    getCorrectedTime(
      services.clock,
      getState().preferences.clockOffsetMs,
    ).toISOString();
}
