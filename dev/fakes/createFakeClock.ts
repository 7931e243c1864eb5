import {
  addMinutes,
  systemClock,
  type Clock,
  type Instant,
} from '@trivet/domain';

export interface FakeClock extends Clock {
  setTime(time: Instant): void;
  advanceMinutes(minuteCount: number): void;
}

/** Follows the system clock until a time is set, and is then frozen at it. */
export function createFakeClock(initialTime?: Instant): FakeClock {
  let frozenTime = initialTime;

  function getCurrentTime(): Date {
    return frozenTime ? new Date(frozenTime) : systemClock.getCurrentTime();
  }

  return {
    getCurrentTime,
    setTime(time) {
      frozenTime = time;
    },
    advanceMinutes(minuteCount) {
      frozenTime = addMinutes(getCurrentTime(), minuteCount);
    },
  };
}
