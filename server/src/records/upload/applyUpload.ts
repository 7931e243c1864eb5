import {
  type Alert,
  applyRecords,
  buildAlert,
  buildRecheckInstance,
  type CheckRecord,
  type RecordUpload,
} from '@trivet/domain';
import { isDeepStrictEqual } from 'node:util';
import { buildInstanceAlert } from '../../alerts/buildInstanceAlert';
import { createValidationError } from '../../http/errors';
import { decodePhoto, getPhotoUri } from '../photos';
import type { RecordRow } from '../queries';
import { type ResolvedInstance, resolveInstance } from '../resolveInstance';
import { evaluateUpload } from './evaluateUpload';
import type { UploadBatch } from './uploadBatch';

/** A resend must repeat these. It can differ in the fields that a manager may have edited since. */
const READING_FIELDS = [
  'userId',
  'deviceTime',
  'valueC',
  'itemResults',
  'coolingReadings',
  'skipReason',
] as const;

function addAlert({ writes }: UploadBatch, alert: Alert): void {
  writes.alerts.set(alert.id, alert);
}

function setRecordField<Field extends 'flags' | 'photoUri'>(
  { writes }: UploadBatch,
  record: RecordRow,
  field: Field,
  value: RecordRow[Field],
): void {
  writes.auditChanges.push({
    entity: 'record',
    entityId: record.id,
    action: 'edit',
    before: { [field]: record[field] },
    after: { [field]: value },
  });
  record[field] = value;
  writes.editedRecords.add(record);
  writes.instanceIds.add(record.instanceId);
}

function flagConflicts(batch: UploadBatch, records: RecordRow[]): void {
  for (const record of records) {
    if (record.voidedAt === null && !record.flags.includes('conflict')) {
      setRecordField(batch, record, 'flags', [...record.flags, 'conflict']);
    }
  }
}

function addRecheckInstance(
  batch: UploadBatch,
  record: CheckRecord,
  { instance, template, timezone }: ResolvedInstance,
): void {
  const dueAt = record.correctiveActions[0]?.recheckDueAt;
  if (!dueAt || record.outcome !== 'fail' || template?.type !== 'temperature') {
    return;
  }
  const recheck = buildRecheckInstance(
    instance,
    { recordId: record.id, dueAt },
    timezone,
  );
  if (!batch.instancesById.has(recheck.id)) {
    batch.instancesById.set(recheck.id, recheck);
    batch.writes.instanceIds.add(recheck.id);
  }
}

function addRecord(
  batch: UploadBatch,
  upload: RecordUpload,
  target: ResolvedInstance,
): RecordRow {
  const { recordsById, instancesById, writes, serverTime } = batch;
  const existingRecords = [...recordsById.values()].filter(
    ({ instanceId }) => instanceId === target.instance.id,
  );
  const { record, needsFailAlert } = evaluateUpload(batch, upload, {
    ...target,
    existingRecords,
  });
  const { id, siteId, instanceId, outcome, probe, dishOrSupplier, note } =
    record;

  recordsById.set(id, record);
  writes.newRecords.push(record);
  writes.auditChanges.push({
    entity: 'record',
    entityId: id,
    action: 'create',
    after: { outcome, probe, dishOrSupplier, note },
  });

  const instance = applyRecords(target.instance, [...existingRecords, record]);
  instancesById.set(instanceId, instance);
  writes.instanceIds.add(instanceId);

  if (needsFailAlert) {
    addAlert(
      batch,
      buildAlert({
        kind: 'fail',
        refId: id,
        siteId,
        instanceId,
        createdAt: serverTime,
      }),
    );
  }
  if (record.flags.includes('conflict')) {
    flagConflicts(batch, existingRecords);
    addAlert(batch, buildInstanceAlert('conflict', instance, serverTime));
  }
  addRecheckInstance(batch, record, target);
  return record;
}

function validateRecordIds(
  { recordsById }: UploadBatch,
  upload: RecordUpload,
  { instance }: ResolvedInstance,
): void {
  const storedRecord = recordsById.get(upload.id);
  if (
    storedRecord &&
    (storedRecord.instanceId !== instance.id ||
      READING_FIELDS.some(
        field => !isDeepStrictEqual(storedRecord[field], upload[field]),
      ))
  ) {
    throw createValidationError({ id: 'id_reused' });
  }
  // The failed record can be absent: its rejection must not block its re-check.
  const failedRecord = recordsById.get(instance.recheckOfRecordId ?? '');
  if (failedRecord && failedRecord.siteId !== instance.siteId) {
    throw createValidationError({ 'instance.recheckOfRecordId': 'not_found' });
  }
}

/** Applies `upload` to `batch` in memory. An invalid upload throws a 422 before anything has changed. */
export function applyUpload(
  batch: UploadBatch,
  upload: RecordUpload,
): RecordRow {
  const target = resolveInstance(
    upload.instance,
    batch.references,
    batch.instancesById,
  );
  validateRecordIds(batch, upload, target);
  const photo =
    upload.photoBase64 === null
      ? null
      : decodePhoto(upload.id, upload.photoBase64);

  const record =
    batch.recordsById.get(upload.id) ?? addRecord(batch, upload, target);
  if (photo && record.photoUri === null) {
    setRecordField(batch, record, 'photoUri', getPhotoUri(record.id));
    batch.writes.photos.push(photo);
  }
  return record;
}
