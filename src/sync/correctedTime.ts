import {
  type Clock,
  compareInstants,
  exceedsClockTolerance,
  type Instant,
} from '@trivet/domain';
import type { AppThunk } from '../store/types';

/**
 * Returns how far `serverTime` lies outside the request's interval on the
 * device's clock, or 0 within the tolerance. A response that is handled late,
 * because the app was suspended, therefore measures no offset.
 */
export function measureClockOffsetMs(times: {
  requestTime: Instant;
  serverTime: Instant;
  responseTime: Instant;
}): number {
  const deviceBehindMs = Math.max(
    compareInstants(times.serverTime, times.responseTime),
    0,
  );
  const deviceAheadMs = Math.max(
    compareInstants(times.requestTime, times.serverTime),
    0,
  );
  const offsetMs = deviceBehindMs - deviceAheadMs;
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
