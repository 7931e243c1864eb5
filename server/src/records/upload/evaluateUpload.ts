import {
  buildRecord,
  type CheckRecord,
  evaluateRecord,
  findNewerVersion,
  hasClockMismatch,
  isBackdated,
  isEarly,
  isOutsideLimits,
  isRecordLate,
  RECORD_FLAGS,
  type RecordFlag,
  type RecordUpload,
  type TemplateVersion,
} from '@trivet/domain';
import { createValidationError } from '../../http/errors';
import type { RecordRow } from '../queries';
import { getReference, type References } from '../references';
import type { ResolvedInstance } from '../resolveInstance';
import type { UploadBatch } from './uploadBatch';

type UploadTarget = ResolvedInstance & { existingRecords: RecordRow[] };

function listFlags(
  { references, serverTime, sentAt }: UploadBatch,
  upload: RecordUpload,
  target: UploadTarget,
  newerVersion: TemplateVersion | undefined,
): RecordFlag[] {
  const { instance, existingRecords } = target;
  const { deviceTime, lastServerTime } = upload;
  const schedule = references.schedules.find(
    ({ id }) => id === instance.scheduleId,
  );

  const hasFlag: Record<RecordFlag, boolean> = {
    late: isRecordLate(instance, deviceTime, existingRecords),
    early: isEarly(instance, deviceTime, schedule?.frequency),
    conflict: existingRecords.some(({ voidedAt }) => voidedAt === null),
    clock_mismatch: hasClockMismatch({
      serverTime,
      sentAt,
      deviceTime,
      lastServerTime,
      finalReadingAt: upload.coolingReadings.at(-1)?.at,
    }),
    backdated: upload.coolingReadings.some(isBackdated),
    limits_changed: newerVersion !== undefined,
  };
  return RECORD_FLAGS.filter(flag => hasFlag[flag]);
}

function getTeamMemberName(
  { teamMemberId, instance }: RecordUpload,
  references: References,
): string | null {
  if (teamMemberId === null) {
    return null;
  }
  const siteTeam = references.teamMembers.filter(
    ({ siteId }) => siteId === instance.siteId,
  );
  return getReference(siteTeam, teamMemberId, 'teamMemberId').displayName;
}

/** Builds the record with the server's own outcome and flags. Throws a 422 when `upload` is invalid. */
export function evaluateUpload(
  batch: UploadBatch,
  upload: RecordUpload,
  target: UploadTarget,
): { record: CheckRecord; needsFailAlert: boolean } {
  const { references, uploader, deviceId, serverTime } = batch;
  const evaluation = evaluateRecord(upload, target.template);
  if (!evaluation.isValid) {
    throw createValidationError(evaluation.fieldErrors);
  }

  const newerVersion = findNewerVersion(
    references.templateVersions,
    target.template,
    target.instance,
    target.timezone,
  );
  const record = buildRecord(upload, {
    userName: getReference(references.users, upload.userId, 'userId')
      .displayName,
    teamMemberName: getTeamMemberName(upload, references),
    uploadedBy: uploader.id,
    uploadedByName: uploader.displayName,
    deviceId,
    serverTime,
    outcome: evaluation.outcome,
    flags: listFlags(batch, upload, target, newerVersion),
  });

  return {
    record: { ...record, instanceId: target.instance.id },
    needsFailAlert:
      record.outcome === 'fail' || isOutsideLimits(record.valueC, newerVersion),
  };
}
