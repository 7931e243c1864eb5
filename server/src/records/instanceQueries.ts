// Uploads and cooling starts take no lock while they read. Their write fails,
// and is retried, if an instance has changed since. A transaction that adds,
// flags or voids an instance's record, attaches a photo or raises an alert must
// therefore also write the instance's row.

import type { CheckInstance } from '@trivet/domain';
import { sql } from 'kysely';
import { INSTANCE_COLUMNS } from '../database/columns';
import type { Database } from '../database/connection';
import { defineBulkInsert } from '../database/defineBulkInsert';
import type { Placeholder } from '../database/defineStatement';
import { matchAny } from '../database/expressions';
import type { RelatedRows } from './relatedRows';

export type ReadInstances = {
  instancesById: Map<string, CheckInstance>;
  /** The `changeXid` that each stored instance had when it was read. */
  changeXidsById: Record<string, string>;
};

export function indexInstances(rows: RelatedRows['instances']): ReadInstances {
  const instancesById = new Map<string, CheckInstance>();
  const changeXidsById: Record<string, string> = {};
  for (const { changeXid, ...instance } of rows) {
    instancesById.set(instance.id, instance);
    changeXidsById[instance.id] = changeXid;
  }
  return { instancesById, changeXidsById };
}

/** Makes every other write to the instances `ids` wait until `transaction` ends. */
export async function lockInstances(
  transaction: Database,
  ids: string[],
): Promise<void> {
  await transaction
    .selectFrom('instances')
    .select('id')
    .where('id', '=', matchAny(ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export const instanceInsert = defineBulkInsert('instances', INSTANCE_COLUMNS);

/**
 * Inserts `instances`, or updates the columns that starting and recording change.
 * It fails if one of them was created or changed after `changeXidsById` was read.
 */
export function buildSaveInstancesQuery(
  instances: CheckInstance[] | Placeholder,
  changeXidsById: ReadInstances['changeXidsById'] | Placeholder,
) {
  // Instance generation also writes in id order, so the two cannot deadlock.
  return sql`
    ${instanceInsert.buildQuery(instances)} order by id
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
    where require_change_xid(
      instances.change_xid,
      (${changeXidsById}::jsonb ->> instances.id::text)::xid8
    )
  `;
}
