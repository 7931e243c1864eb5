import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Email } from '../mail/mailer';

export type TaskPayloads = {
  deleteExpiredCredentials: undefined;
  emailFailAlerts: undefined;
  generateInstances: undefined;
  raiseAlerts: undefined;
  sendDueReports: undefined;
  sendEmail: Email;
};

export type TaskName = keyof TaskPayloads;

/** Adds one job for each of `payloads`. The jobs commit or roll back with `transaction`. */
export async function enqueueJobs<Name extends TaskName>(
  transaction: Database,
  name: Name,
  payloads: TaskPayloads[Name][],
): Promise<void> {
  if (payloads.length === 0) {
    return;
  }
  await sql`
    select (graphile_worker.add_job(${name}, payload)).id
    from json_array_elements(${JSON.stringify(payloads)}) as payload
  `.execute(transaction);
}
