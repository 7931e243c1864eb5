import {
  pickChangedFields,
  type RecordDetail,
  recordEditSchema,
} from '@trivet/domain';
import { isDeepStrictEqual } from 'node:util';
import { addAuditEntries } from '../../audit/auditEntries';
import type { UserContext } from '../../context';
import { createValidationError } from '../../http/errors';
import { applyPatch, type Patch } from '../../http/input';
import { RECORD_COLUMNS } from '../queries';
import { changeRecord } from './changeRecord';
import { getRecordDetail } from './getRecordDetail';

/** Refuses a changed reading instead of ignoring it, so that a client cannot mistake a 200 for a correction. */
function requireEvidenceUnchanged(record: RecordDetail, patch: Patch): void {
  const changedField = RECORD_COLUMNS.find(
    field =>
      field in patch &&
      !(field in recordEditSchema.shape) &&
      !isDeepStrictEqual(patch[field], record[field]),
  );
  if (changedField) {
    throw createValidationError(
      { [changedField]: 'not_allowed' },
      `${changedField} cannot be changed; void the record and record the check again`,
    );
  }
}

export function editRecord(
  userContext: UserContext,
  id: string,
  patch: Patch,
): Promise<RecordDetail> {
  return changeRecord(userContext, id, async (context, record) => {
    const { database, user, now } = context;
    requireEvidenceUnchanged(record, patch);
    const storedValues = recordEditSchema.parse(record);
    const editedValues = applyPatch(recordEditSchema, storedValues, patch);
    const before = pickChangedFields(editedValues, storedValues);
    const after = pickChangedFields(storedValues, editedValues);
    if (Object.keys(after).length === 0) {
      return record;
    }
    await database
      .updateTable('records')
      .set(after)
      .where('id', '=', id)
      .execute();
    await addAuditEntries(database, user, now, [
      { entity: 'record', entityId: id, action: 'edit', before, after },
    ]);
    return getRecordDetail(context, id);
  });
}
