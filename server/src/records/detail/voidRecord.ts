import {
  type CheckInstance,
  deriveInstanceResult,
  type RecordDetail,
  type RecordSummary,
} from '@trivet/domain';
import { buildInstanceAlert } from '../../alerts/buildInstanceAlert';
import { createAlerts, resolveAlerts } from '../../alerts/queries';
import { addAuditEntries } from '../../audit/auditEntries';
import type { UserContext } from '../../context';
import type { Database } from '../../database/connection';
import type { WriteContext } from '../../transactions';
import { changeRecord } from './changeRecord';
import { getRecordDetail } from './getRecordDetail';

/** True when a closure would have cancelled `instance` but for its record. */
async function isCoveredByClosure(
  transaction: Database,
  { scheduleId, localDate }: CheckInstance,
): Promise<boolean> {
  const closure = await transaction
    .selectFrom('schedules')
    .innerJoin('siteClosures', 'siteClosures.siteId', 'schedules.siteId')
    .select('siteClosures.id')
    .where('schedules.id', '=', scheduleId)
    .where('runsWhenClosed', '=', false)
    .where('deletedAt', 'is', null)
    .where('siteClosures.startDate', '<=', localDate)
    .where('siteClosures.endDate', '>=', localDate)
    .executeTakeFirst();
  return closure !== undefined;
}

/** An instance that is unrecorded again gets its overdue or missed alert from the alert job. */
async function deriveInstanceAgain(
  { database, now }: WriteContext,
  instance: CheckInstance,
  records: RecordSummary[],
): Promise<void> {
  const result = deriveInstanceResult(instance, records);
  const isCancelled =
    result.outcome === null && (await isCoveredByClosure(database, instance));
  await database
    .updateTable('instances')
    .set({
      ...result,
      cancelledAt: isCancelled ? now : null,
      cancelReason: isCancelled ? 'closure' : null,
    })
    .where('id', '=', instance.id)
    .execute();

  if (result.isLate) {
    await createAlerts(database, [buildInstanceAlert('missed', instance, now)]);
  } else if (result.outcome !== null) {
    await resolveAlerts(database, [instance.id], now);
  }
  if (records.filter(({ voidedAt }) => voidedAt === null).length <= 1) {
    await resolveAlerts(database, [instance.id], now, ['conflict']);
  }
}

export function voidRecord(
  userContext: UserContext,
  id: string,
  voidReason: string,
): Promise<RecordDetail> {
  return changeRecord(userContext, id, async (context, record) => {
    const { database, user, now } = context;
    await database
      .updateTable('records')
      .set({ voidedAt: now, voidedBy: user.id, voidReason })
      .where('id', '=', id)
      .execute();
    await addAuditEntries(database, user, now, [
      {
        entity: 'record',
        entityId: id,
        action: 'void',
        before: { voidedAt: null, voidReason: null },
        after: { voidedAt: now, voidReason },
      },
    ]);
    await deriveInstanceAgain(context, record.instance, [
      ...record.otherRecords,
      { ...record, voidedAt: now },
    ]);
    return getRecordDetail(context, id);
  });
}
