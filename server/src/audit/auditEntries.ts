import type { AuditAction, AuditEntity, User } from '@trivet/domain';
import type { Database } from '../database/connection';
import { defineBulkInsert } from '../database/defineBulkInsert';

export type AuditChange = {
  entity: AuditEntity;
  entityId: string;
  action: AuditAction;
  before?: object;
  after?: object;
};

type Actor = Pick<User, 'id' | 'orgId' | 'displayName'>;

export const auditInsert = defineBulkInsert('auditEntries', [
  'orgId',
  'entity',
  'entityId',
  'userId',
  'userName',
  'action',
  'before',
  'after',
  'at',
]);

export function buildAuditEntries(
  user: Actor,
  at: string,
  changes: AuditChange[],
) {
  return changes.map(({ entity, entityId, action, before, after }) => ({
    orgId: user.orgId,
    entity,
    entityId,
    userId: user.id,
    userName: user.displayName,
    action,
    before: before ? { ...before } : null,
    after: after ? { ...after } : null,
    at,
  }));
}

/** `transaction` is the one that writes `changes`, so that both commit or neither does. */
export async function addAuditEntries(
  transaction: Database,
  user: Actor,
  at: string,
  changes: AuditChange[],
): Promise<void> {
  await auditInsert
    .buildQuery(buildAuditEntries(user, at, changes))
    .execute(transaction);
}
