import {
  type CheckInstance,
  type Instant,
  isBackdated,
  isEarly,
  isRecordLate,
  RECORD_FLAGS,
  type RecordFlag,
} from '@trivet/domain';
import type { RootState } from '../store/types';
import { selectInstanceRecords } from '../sync/localDataSelectors';
import type { QueueEntry } from '../sync/queue/queueEntry';

export function selectIsEarly(
  state: RootState,
  instance: CheckInstance,
  time: Instant,
): boolean {
  const { scheduleId } = instance;
  const schedule = scheduleId ? state.cache.schedules[scheduleId] : undefined;
  return isEarly(instance, time, schedule?.frequency);
}

export function selectIsLate(
  state: RootState,
  instance: CheckInstance,
  time: string,
): boolean {
  return isRecordLate(
    instance,
    time,
    selectInstanceRecords(state, instance.id),
  );
}

/** The flags that the device can determine. The server's replace them after the upload. */
export function selectDeviceFlags(
  state: RootState,
  { instance, deviceTime, coolingReadings }: QueueEntry['upload'],
): RecordFlag[] {
  const hasFlag: Partial<Record<RecordFlag, boolean>> = {
    late: selectIsLate(state, instance, deviceTime),
    early: selectIsEarly(state, instance, deviceTime),
    backdated: coolingReadings.some(isBackdated),
  };
  return RECORD_FLAGS.filter(flag => hasFlag[flag]);
}
