import {
  type AuditEntry,
  type CheckRecord,
  getAlertId,
  getRecheckInstanceId,
  type RecordDetail,
} from '@trivet/domain';
import type { UserContext } from '../../context';
import { INSTANCE_COLUMNS } from '../../database/columns';
import { matchAny } from '../../database/expressions';
import { selectInScope } from '../../database/scope';
import { createNotFoundError } from '../../http/errors';
import { listInstanceRecords } from '../queries';

/** Throws a 404 for a record outside the user's scope. */
export async function getRecordInstanceId(
  { database, user }: UserContext,
  recordId: string,
): Promise<string> {
  const { instanceId } = await selectInScope(database, user, 'records')
    .select('instanceId')
    .where('id', '=', recordId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Record', recordId));
  return instanceId;
}

function listAuditEntries(
  { database, user }: UserContext,
  record: CheckRecord,
): Promise<AuditEntry[]> {
  const entityIds = [
    record.id,
    ...record.correctiveActions.map(({ id }) => id),
    getAlertId('fail', record.id),
    getAlertId('conflict', record.instanceId),
  ];
  return selectInScope(database, user, 'auditEntries')
    .select([
      'id',
      'entity',
      'entityId',
      'userId',
      'userName',
      'action',
      'before',
      'after',
      'at',
    ])
    .where('entityId', '=', matchAny(entityIds))
    .orderBy('sequenceNumber')
    .execute();
}

export async function getRecordDetail(
  context: UserContext,
  id: string,
): Promise<RecordDetail> {
  const instanceId = await getRecordInstanceId(context, id);
  const recheckId = getRecheckInstanceId(id);
  const instances = await selectInScope(
    context.database,
    context.user,
    'instances',
  )
    .select(INSTANCE_COLUMNS)
    .where('id', 'in', [instanceId, recheckId])
    .execute();
  const records = await listInstanceRecords(
    context.database,
    instances.map(instance => instance.id),
  );

  const record = records.find(candidate => candidate.id === id);
  const instance = instances.find(candidate => candidate.id === instanceId);
  if (!record || !instance) {
    throw createNotFoundError('Record', id);
  }
  const recheck = instances.find(candidate => candidate.id === recheckId);
  return {
    ...record,
    instance,
    otherRecords: records.filter(
      other => other.instanceId === instanceId && other !== record,
    ),
    recheck: recheck
      ? {
          instance: recheck,
          records: records.filter(other => other.instanceId === recheckId),
        }
      : null,
    auditEntries: await listAuditEntries(context, record),
  };
}
