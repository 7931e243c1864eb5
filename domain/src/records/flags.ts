import type { CheckInstance } from '../instances/instance';
import type { CoolingReading } from '../outcomes/cooling';
import type { Frequency } from '../schedules/schedule';
import { compareInstants, type Instant, MS_PER_MINUTE } from '../time/instants';

const EARLY_THRESHOLD_MINS = 60;
const BACKDATED_THRESHOLD_MINS = 10;
const CLOCK_TOLERANCE_MINS = 5;

function exceedsMinutes(
  start: Instant,
  end: Instant,
  minutes: number,
): boolean {
  return compareInstants(end, start) > minutes * MS_PER_MINUTE;
}

/** `frequency` is that of the instance's schedule. A weekly check can be done at any time of its day. */
export function isEarly(
  instance: CheckInstance,
  time: Instant,
  frequency: Frequency | undefined,
): boolean {
  return (
    instance.scheduleId !== null &&
    frequency !== 'weekly' &&
    exceedsMinutes(time, instance.dueAt, EARLY_THRESHOLD_MINS)
  );
}

export function isBackdated({
  at,
  enteredAt,
}: Omit<CoolingReading, 'valueC'>): boolean {
  return (
    enteredAt !== null &&
    exceedsMinutes(at, enteredAt, BACKDATED_THRESHOLD_MINS)
  );
}

export function exceedsClockTolerance(offsetMs: number): boolean {
  return Math.abs(offsetMs) > CLOCK_TOLERANCE_MINS * MS_PER_MINUTE;
}

export function hasClockMismatch(times: {
  serverTime: Instant;
  sentAt: Instant;
  deviceTime: Instant;
  lastServerTime: Instant | null;
  /** A cooling record's `deviceTime` is only its start. */
  finalReadingAt?: Instant;
}): boolean {
  const { serverTime, sentAt, deviceTime, lastServerTime } = times;
  const { finalReadingAt = deviceTime } = times;
  return (
    exceedsClockTolerance(compareInstants(serverTime, sentAt)) ||
    exceedsMinutes(serverTime, deviceTime, CLOCK_TOLERANCE_MINS) ||
    exceedsMinutes(serverTime, finalReadingAt, CLOCK_TOLERANCE_MINS) ||
    (lastServerTime !== null &&
      exceedsMinutes(deviceTime, lastServerTime, CLOCK_TOLERANCE_MINS))
  );
}
