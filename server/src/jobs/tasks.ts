import type { CronItem } from 'graphile-worker';
import { emailFailAlerts } from '../alerts/emailFailAlerts';
import { raiseAlerts } from '../alerts/raiseAlerts';
import { deleteExpiredCredentials } from '../auth/deleteExpiredCredentials';
import type { Dependencies } from '../context';
import { generateAllInstances } from '../instances/generation';
import { sendDueReports } from '../reportSubscriptions/sendReports';
import type { TaskName, TaskPayloads } from './enqueueJobs';

type Task<Name extends TaskName> = (
  dependencies: Dependencies,
  payload: TaskPayloads[Name],
) => Promise<void>;

/** A task that throws is retried with backoff, so each must be safe to repeat. */
export const TASKS: { [Name in TaskName]: Task<Name> } = {
  deleteExpiredCredentials,
  emailFailAlerts,
  generateInstances: generateAllInstances,
  raiseAlerts,
  sendDueReports,
  sendEmail: ({ mailer }, email) => mailer.sendEmail(email),
};

/** Times are UTC. Each item is enqueued once, however many processes run. */
export const CRON_ITEMS: (CronItem & { task: TaskName })[] = [
  { task: 'deleteExpiredCredentials', match: '30 2 * * *' },
  // An upload also enqueues it. This run covers a process that stopped before doing so.
  { task: 'emailFailAlerts', match: '* * * * *' },
  // Hourly, because midnight differs between sites.
  { task: 'generateInstances', match: '1 * * * *' },
  { task: 'raiseAlerts', match: '* * * * *' },
  { task: 'sendDueReports', match: '* * * * *' },
];
