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

export type NewRecord = Omit<
  RecordUploadInput,
  'instance' | 'userId' | 'deviceTime' | 'lastServerTime' | 'photoBase64'
> & {
  instance: CheckInstance;
  /** The version that the user saw. */
  template: TemplateContent | null;
  timezone: string;
  photoName?: string | null;
};

/**
 * Evaluates `record` and resolves once it is in the durable queue, without
 * waiting for the network. Saving the same `id` again replaces the entry.
 */
export function saveRecord({
  template,
  timezone,
  photoName = null,
  ...record
}: NewRecord): AppThunk<Promise<Outcome>> {
  return async (dispatch, getState, { services, syncScheduler }) => {
    const deviceId = await services.getDeviceId();
    const { session, preferences, queue } = getState();
    const { user } = session;
    if (!user) {
      throw new Error('saveRecord requires a signed-in user');
    }

    const upload = recordUploadSchema.parse({
      ...record,
      userId: user.id,
      deviceTime: dispatch(getAppTime()),
      lastServerTime: preferences.lastSyncAt,
    });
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
      upload: { ...upload, instance: record.instance },
      photoName,
      timezone,
      clockOffsetMs: preferences.clockOffsetMs,
      context: {
        userName: user.displayName,
        teamMemberName: null,
        uploadedBy: user.id,
        uploadedByName: user.displayName,
        deviceId,
        serverTime: null,
        outcome: evaluation.outcome,
        flags: [],
      },
    };
    await dispatch(storeEntries([entry]));
    syncScheduler.requestSync();
    return evaluation.outcome;
  };
}
