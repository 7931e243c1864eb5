import {
  type RecordUpload,
  recordUploadSchema,
  type UploadRequest,
  type UploadResponse,
  type UploadResult,
  validateInput,
  type ValidationResult,
} from '@trivet/domain';
import { z } from 'zod';
import type { UserContext } from '../../context';
import { retryWriteConflicts } from '../../database/retryWriteConflicts';
import { ValidationError } from '../../http/errors';
import type { RecordRow } from '../queries';
import { applyUpload } from './applyUpload';
import { saveBatch } from './saveBatch';
import { loadBatch, type UploadBatch } from './uploadBatch';

/** Reads the id as the client wrote it, even from an invalid record. */
const sentIdSchema = z.object({ id: z.string() }).catch({ id: '' });

function tryApplyUpload(
  batch: UploadBatch,
  upload: RecordUpload,
): ValidationResult<RecordRow> {
  try {
    return { isValid: true, value: applyUpload(batch, upload) };
  } catch (error) {
    if (error instanceof ValidationError) {
      const { fieldErrors, message } = error;
      return { isValid: false, fieldErrors, message };
    }
    throw error;
  }
}

function buildUploadResult(
  input: unknown,
  result: ValidationResult<RecordRow>,
): UploadResult {
  const { id } = sentIdSchema.parse(input);
  if (!result.isValid) {
    const { fieldErrors, message } = result;
    return { id, status: 'rejected', fieldErrors, message };
  }
  const { outcome, flags } = result.value;
  return {
    id,
    status: flags.includes('conflict') ? 'conflict' : 'synced',
    outcome,
  };
}

/** Accepts or rejects each record by itself, in order, and stores the accepted ones in one transaction. */
export async function uploadRecords(
  { database, clock, user }: UserContext,
  { deviceId, sentAt, records }: UploadRequest,
): Promise<UploadResponse> {
  const serverTime = clock.getCurrentTime().toISOString();
  const envelope = { uploader: user, deviceId, sentAt, serverTime };
  const parsedRecords = records.map(record =>
    validateInput(recordUploadSchema, record),
  );
  const uploads = parsedRecords
    .filter(parsed => parsed.isValid)
    .map(({ value }) => value);

  const results = await retryWriteConflicts(async () => {
    const batch = await loadBatch(database, envelope, uploads);
    const appliedRecords = parsedRecords.map(parsed =>
      parsed.isValid ? tryApplyUpload(batch, parsed.value) : parsed,
    );
    await saveBatch(database, batch);
    return appliedRecords;
  });
  return {
    results: results.map((result, index) =>
      buildUploadResult(records[index], result),
    ),
  };
}
