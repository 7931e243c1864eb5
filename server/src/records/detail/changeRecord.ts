import type { RecordDetail } from '@trivet/domain';
import type { UserContext } from '../../context';
import { HttpError } from '../../http/errors';
import { runInTransaction, type WriteContext } from '../../transactions';
import { lockInstances } from '../instanceQueries';
import { getRecordDetail, getRecordInstanceId } from './getRecordDetail';

/**
 * Runs `write` under the instance's lock, for which an upload waits. Throws a 409
 * for a voided record, which never changes.
 */
export function changeRecord<Result>(
  userContext: UserContext,
  id: string,
  write: (context: WriteContext, record: RecordDetail) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(userContext, async context => {
    await lockInstances(context.database, [
      await getRecordInstanceId(context, id),
    ]);
    const record = await getRecordDetail(context, id);
    if (record.voidedAt !== null) {
      throw new HttpError(
        409,
        'record_voided',
        `Record ${id} was voided at ${record.voidedAt}`,
      );
    }
    return write(context, record);
  });
}
