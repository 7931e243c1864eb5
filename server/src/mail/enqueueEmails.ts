import type { Database } from '../database/connection';
import { enqueueJobs } from '../jobs/enqueueJobs';
import type { Email } from './mailer';

/** The emails are sent after `transaction` commits, and retried while SMTP is unavailable. */
export function enqueueEmails(
  transaction: Database,
  emails: Email[],
): Promise<void> {
  return enqueueJobs(transaction, 'sendEmail', emails);
}
