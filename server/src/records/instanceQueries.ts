import type { CheckInstance } from '@trivet/domain';
import { sql } from 'kysely';
import { INSTANCE_COLUMNS } from '../database/columns';
import type { Database } from '../database/connection';
import { defineBulkInsert } from '../database/defineBulkInsert';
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
    from json_array_elements_text(${JSON.stringify(ids.toSorted())}) as id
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

const buildInsertQuery = defineBulkInsert('instances', INSTANCE_COLUMNS);

/** Inserts `instances`, or updates the columns that starting and recording change. */
export function buildSaveInstancesQuery(instances: CheckInstance[]) {
  // Instance generation also writes in id order, so the two cannot deadlock.
  return sql`
    ${buildInsertQuery(instances)} order by id
    on conflict (id) do update set
      started_at = excluded.started_at,
      missed_after = excluded.missed_after,
      completed_record_id = excluded.completed_record_id,
      outcome = excluded.outcome,
      is_late = excluded.is_late,
      cancelled_at = excluded.cancelled_at,
      cancel_reason = case
        when excluded.cancelled_at is not null then instances.cancel_reason
      end
  `;
}
