import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { TaskName, TaskPayload } from './tasks';

/** Adds one job for each of `payloads`. The jobs commit or roll back with `transaction`. */
export async function enqueueJobs<Name extends TaskName>(
  transaction: Database,
  name: Name,
  payloads: TaskPayload<Name>[],
): Promise<void> {
  if (payloads.length === 0) {
    return;
  }
  await sql`
    select (graphile_worker.add_job(${name}, payload)).id
    from json_array_elements(${JSON.stringify(payloads)}) as payload
  `.execute(transaction);
}
