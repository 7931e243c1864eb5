import { deriveId } from '../ids';
import type { CheckRecord } from './record';
import type { RecordUpload } from './upload';

/** The fields of a record that its upload does not carry. */
export type RecordContext = Pick<
  CheckRecord,
  | 'userName'
  | 'teamMemberName'
  | 'uploadedBy'
  | 'uploadedByName'
  | 'deviceId'
  | 'serverTime'
  | 'outcome'
  | 'flags'
>;

export function getSyncState({
  serverTime,
  flags,
}: Pick<CheckRecord, 'serverTime' | 'flags'>): CheckRecord['syncState'] {
  if (serverTime === null) {
    return 'pending';
  }
  return flags.includes('conflict') ? 'conflict' : 'synced';
}

export function buildRecord(
  upload: RecordUpload,
  context: RecordContext,
): CheckRecord {
  const { id, instance, correctiveAction, deviceTime } = upload;
  const finalReading = upload.coolingReadings.at(-1);
  // The deviceTime of a cooling record is its start, which precedes the corrective action.
  const createdAt = finalReading?.enteredAt ?? finalReading?.at ?? deviceTime;

  return {
    id,
    instanceId: instance.id,
    siteId: instance.siteId,
    templateId: instance.templateId,
    templateVersion: instance.templateVersion,
    userId: upload.userId,
    teamMemberId: upload.teamMemberId,
    deviceTime,
    itemResults: upload.itemResults,
    valueC: upload.valueC,
    coolingReadings: upload.coolingReadings,
    skipReason: upload.skipReason,
    probe: upload.probe,
    dishOrSupplier: upload.dishOrSupplier,
    note: upload.note,
    photoUri: null,
    syncState: getSyncState(context),
    correctiveActions: correctiveAction
      ? [
          {
            ...correctiveAction,
            id: deriveId('corrective_action', id),
            recordId: id,
            createdAt,
          },
        ]
      : [],
    voidedAt: null,
    voidedBy: null,
    voidReason: null,
    ...context,
  };
}
