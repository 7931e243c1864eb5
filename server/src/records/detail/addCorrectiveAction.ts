import {
  buildRecheckInstance,
  type CorrectiveAction,
  type CorrectiveActionInput,
  type RecordDetail,
} from '@trivet/domain';
import type { UserContext } from '../../context';
import { createValidationError } from '../../http/errors';
import { getSite } from '../../sites/queries';
import { auditChanges } from '../../transactions';
import { changeRecord } from './changeRecord';

function validateRecheck(
  record: RecordDetail,
  { recheckDueAt }: CorrectiveActionInput,
): void {
  if (recheckDueAt && (record.valueC === null || record.recheck !== null)) {
    throw createValidationError(
      { recheckDueAt: 'not_allowed' },
      `recheckDueAt requires a temperature record without a linked re-check, received record ${record.id}`,
    );
  }
}

export function addCorrectiveAction(
  userContext: UserContext,
  recordId: string,
  input: CorrectiveActionInput,
): Promise<CorrectiveAction> {
  return changeRecord(userContext, recordId, async (context, record) => {
    const { database, now } = context;
    validateRecheck(record, input);
    const correctiveAction = await database
      .insertInto('correctiveActions')
      .values({ ...input, recordId, createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    await auditChanges(context, 'corrective_action', [
      { after: correctiveAction },
    ]);

    if (input.recheckDueAt) {
      const { timezone } = await getSite(context, record.siteId);
      const recheck = buildRecheckInstance(
        record.instance,
        { recordId, dueAt: input.recheckDueAt },
        timezone,
      );
      await database.insertInto('instances').values(recheck).execute();
    }
    return correctiveAction;
  });
}
