import {
  type CheckInstance,
  evaluateRecord,
  type Outcome,
  type RecordUploadInput,
  recordUploadSchema,
  type TemplateContent,
} from '@trivet/domain';
import type { AppThunk } from '../store/types';
import { getAppTime } from '../sync/correctedTime';
import type { QueueEntry } from '../sync/queue/queueEntry';
import { storeEntries } from '../sync/queue/queueThunks';
import { recorderActed } from '../team/recorderSlice';
import { selectDeviceFlags } from './deviceFlags';
import { captureRecordOrigin, type RecordOrigin } from './recordOrigin';

export type NewRecord = Omit<
  RecordUploadInput,
  keyof RecordOrigin | 'instance' | 'photoBase64'
> & {
  instance: CheckInstance;
  /** The version that the user saw. */
  template: TemplateContent | null;
  timezone: string;
  photoName?: string | null;
  /** Defaults to the current recorder and time. */
  origin?: RecordOrigin;
};

/**
 * Evaluates `record` and resolves once it is in the durable queue, without
 * waiting for the network. Saving the same `id` again replaces the entry.
 */
export function saveRecord({
  template,
  timezone,
  photoName = null,
  origin: capturedOrigin,
  ...record
}: NewRecord): AppThunk<Promise<Outcome>> {
  return async (dispatch, getState, { services, syncScheduler }) => {
    const deviceId = await services.getDeviceId();
    const { session, queue } = getState();
    const { user } = session;
    if (!user) {
      throw new Error('saveRecord requires a signed-in user');
    }

    const { instance } = record;
    const origin =
      capturedOrigin ?? dispatch(captureRecordOrigin(instance.siteId));
    const upload = {
      ...recordUploadSchema.parse({ ...record, ...origin }),
      instance,
    };
    const evaluation = evaluateRecord(upload, template);
    if (!evaluation.isValid) {
      throw new Error(
        `Record ${upload.id} is invalid: ${JSON.stringify(evaluation.fieldErrors)}`,
      );
    }

    const entry: QueueEntry = {
      sequenceNumber: queue.nextSequenceNumber,
      status: 'pending',
      fieldErrors: {},
      upload,
      photoName,
      timezone,
      clockOffsetMs: origin.clockOffsetMs,
      context: {
        userName: origin.userName,
        teamMemberName: origin.teamMemberName,
        uploadedBy: user.id,
        uploadedByName: user.displayName,
        deviceId,
        serverTime: null,
        outcome: evaluation.outcome,
        flags: selectDeviceFlags(getState(), upload),
      },
    };
    await dispatch(storeEntries([entry]));
    dispatch(recorderActed(dispatch(getAppTime())));
    syncScheduler.requestSync();
    return evaluation.outcome;
  };
}
