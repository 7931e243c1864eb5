import {
  getRecheckInstanceId,
  getScheduledInstanceId,
  type InstanceUpload,
} from '@trivet/domain';

/** The server derives the id of an instance that it creates, so that one occurrence is never stored twice. */
export function getCanonicalId(upload: InstanceUpload): string {
  const { id, scheduleId, localDate, localTime, recheckOfRecordId } = upload;
  if (scheduleId && localDate && localTime) {
    return getScheduledInstanceId(scheduleId, localDate, localTime);
  }
  return recheckOfRecordId ? getRecheckInstanceId(recheckOfRecordId) : id;
}
