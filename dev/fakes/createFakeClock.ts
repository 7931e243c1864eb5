import { systemClock, type Clock } from '@trivet/domain';

export interface FakeClock extends Clock {
  setTime(time: Date | string): void;
  advanceMinutes(minuteCount: number): void;
}

/** Follows the system clock until a time is set, and is then frozen at it. */
export function createFakeClock(initialTime?: Date | string): FakeClock {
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
      frozenTime = new Date(getCurrentTime().getTime() + minuteCount * 60_000);
    },
  };
}
