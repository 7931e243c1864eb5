import { splitIntoBatches, type StoredInstance } from '@trivet/domain';
import { sql } from 'kysely';
import { resolveAlerts } from '../alerts/queries';
import { INSTANCE_COLUMNS } from '../database/columns';
import { type Database, MAX_ROWS_PER_WRITE } from '../database/connection';
import { defineBulkInsert } from '../database/defineBulkInsert';

const storedInstanceInsert = defineBulkInsert('instances', [
  ...INSTANCE_COLUMNS,
  'cancelReason',
]);

/** An instance that an upload has already created is left as it is. */
export async function insertInstances(
  transaction: Database,
  instances: StoredInstance[],
): Promise<void> {
  // Uploads also lock instances in id order, which prevents a deadlock.
  const sortedInstances = instances.toSorted((first, second) =>
    first.id < second.id ? -1 : 1,
  );
  for (const batch of splitIntoBatches(sortedInstances, MAX_ROWS_PER_WRITE)) {
    await sql`${storedInstanceInsert.buildQuery(batch)} on conflict (id) do nothing`.execute(
      transaction,
    );
  }
}

/** Writes reconciled `instances`, which `transaction` has locked, and resolves the alerts of cancelled ones. */
export async function updateInstances(
  transaction: Database,
  instances: StoredInstance[],
  now: string,
): Promise<void> {
  for (const batch of splitIntoBatches(instances, MAX_ROWS_PER_WRITE)) {
    await sql`
      update instances set
        template_version = changed."templateVersion",
        unit_label = changed."unitLabel",
        due_at = changed."dueAt",
        grace_mins = changed."graceMins",
        missed_after = changed."missedAfter",
        cancelled_at = changed."cancelledAt",
        cancel_reason = changed."cancelReason"
      from json_to_recordset(${JSON.stringify(batch)}) as changed (
        id uuid, "templateVersion" integer, "unitLabel" text,
        "dueAt" timestamptz, "graceMins" integer, "missedAfter" timestamptz,
        "cancelledAt" timestamptz, "cancelReason" text
      )
      where instances.id = changed.id
    `.execute(transaction);
  }
  const cancelledIds = instances
    .filter(({ cancelledAt }) => cancelledAt !== null)
    .map(({ id }) => id);
  await resolveAlerts(transaction, cancelledIds, now);
}
