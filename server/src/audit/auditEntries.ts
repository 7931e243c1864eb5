import type { AuditAction, AuditEntity, User } from '@trivet/domain';
import type { Insertable } from 'kysely';
import type { Database } from '../database/connection';
import { splitIntoBatches } from '../database/batches';
import type { Tables } from '../database/tables';

export type AuditChange = {
  entity: AuditEntity;
  entityId: string;
  action: AuditAction;
  before?: object;
  after?: object;
};

type Actor = Pick<User, 'id' | 'orgId' | 'displayName'>;

export function buildAuditRow(
  user: Actor,
  at: string,
  { before, after, ...change }: AuditChange,
): Insertable<Tables['auditEntries']> {
  return {
    ...change,
    orgId: user.orgId,
    userId: user.id,
    userName: user.displayName,
    before: before ? JSON.stringify(before) : null,
    after: after ? JSON.stringify(after) : null,
    at,
  };
}

/** `transaction` is the one that writes `changes`, so that both commit or neither does. */
export async function addAuditEntries(
  transaction: Database,
  user: Actor,
  at: string,
  changes: AuditChange[],
): Promise<void> {
  for (const batch of splitIntoBatches(changes)) {
    await transaction
      .insertInto('auditEntries')
      .values(batch.map(change => buildAuditRow(user, at, change)))
      .execute();
  }
}
