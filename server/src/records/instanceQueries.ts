import type { CheckInstance } from '@trivet/domain';
import { sql } from 'kysely';
import { INSTANCE_COLUMNS } from '../database/columns';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';

/**
 * Locks `ids` until the transaction ends and returns the instances that exist,
 * at any site. Take this lock before reading the records that decide a result.
 */
export async function lockInstances(
  transaction: Database,
  ids: string[],
): Promise<Map<string, CheckInstance>> {
  // A row lock cannot cover an instance that two requests are about to create.
  await sql`
    select pg_advisory_xact_lock(hashtextextended(id, 0))
    from unnest(${ids.toSorted()}::text[]) as id
  `.execute(transaction);

  const instances = await transaction
    .selectFrom('instances')
    .select(INSTANCE_COLUMNS)
    .where('id', '=', matchAny(ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return new Map(instances.map(instance => [instance.id, instance]));
}

/** Inserts `instances`, or updates the columns that starting and recording change. */
export function buildSaveInstancesQuery(
  transaction: Database,
  instances: CheckInstance[],
) {
  // Instance generation also writes in id order, so the two cannot deadlock.
  const rows = instances.toSorted((first, second) =>
    first.id < second.id ? -1 : 1,
  );
  return transaction
    .insertInto('instances')
    .values(rows)
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        startedAt: ref('excluded.startedAt'),
        missedAfter: ref('excluded.missedAfter'),
        completedRecordId: ref('excluded.completedRecordId'),
        outcome: ref('excluded.outcome'),
        isLate: ref('excluded.isLate'),
        cancelledAt: ref('excluded.cancelledAt'),
        cancelReason: sql`case when excluded.cancelled_at is not null then instances.cancel_reason end`,
      })),
    );
}
