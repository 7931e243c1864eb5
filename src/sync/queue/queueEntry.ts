import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  type Alert,
  buildAlert,
  buildRecheckInstance,
  buildRecord,
  type CheckInstance,
  type CheckRecord,
  type FieldErrors,
  type RecordContext,
  type RecordUpload,
} from '@trivet/domain';

/** A record that the server has not yet acknowledged. It is self-contained, because it outlives the cache. */
export type QueueEntry = {
  /** Orders the uploads, whatever the device's clock does. */
  sequenceNumber: number;
  status: 'pending' | 'photo_pending' | 'rejected';
  /** Why the server rejected the record. */
  fieldErrors: FieldErrors;
  upload: RecordUpload & { instance: CheckInstance };
  photoName: string | null;
  /** The device's own evaluation, shown until the server's arrives. */
  context: RecordContext;
  timezone: string;
  /** The correction that `upload.deviceTime` includes. */
  clockOffsetMs: number;
};

/** True when the server has the readings and lacks only the photo. */
export function isReadingStored({ status, fieldErrors }: QueueEntry): boolean {
  return status === 'photo_pending' || 'photoBase64' in fieldErrors;
}

export function isFailedEntry({ context }: QueueEntry): boolean {
  return context.outcome === 'fail';
}

type EntryRows = {
  record: CheckRecord;
  instances: CheckInstance[];
  alerts: Alert[];
};

/** Returns the rows that the server will create for `entry`. */
export const getEntryRows = weakMapMemoize(
  ({ upload, context, timezone }: QueueEntry): EntryRows => {
    const { id, instance, correctiveAction, deviceTime } = upload;
    const rows: EntryRows = {
      record: buildRecord(upload, context),
      instances: [instance],
      alerts: [],
    };

    const isTemperatureFail =
      context.outcome === 'fail' && upload.valueC !== null;
    if (isTemperatureFail && correctiveAction?.recheckDueAt) {
      rows.instances.push(
        buildRecheckInstance(
          instance,
          { recordId: id, dueAt: correctiveAction.recheckDueAt },
          timezone,
        ),
      );
    }
    if (context.outcome === 'fail') {
      rows.alerts.push(
        buildAlert({
          kind: 'fail',
          refId: id,
          siteId: instance.siteId,
          instanceId: instance.id,
          createdAt: deviceTime,
        }),
      );
    }
    return rows;
  },
);
