import type { CronItem } from 'graphile-worker';
import { emailFailAlerts } from '../alerts/emailFailAlerts';
import { raiseAlerts } from '../alerts/raiseAlerts';
import { deleteExpiredCredentials } from '../auth/deleteExpiredCredentials';
import type { Dependencies } from '../context';
import { generateAllInstances } from '../instances/generation';
import type { Email } from '../mail/mailer';
import { sendDueReports } from '../reportSubscriptions/sendReports';

/** A task that throws is retried with backoff, so each must be safe to repeat. */
export const TASKS = {
  deleteExpiredCredentials,
  emailFailAlerts,
  generateInstances: generateAllInstances,
  raiseAlerts,
  sendDueReports,
  sendEmail: ({ mailer }, email: Email) => mailer.sendEmail(email),
} satisfies Record<
  string,
  (dependencies: Dependencies, payload: never) => Promise<unknown>
>;

export type TaskName = keyof typeof TASKS;
export type TaskPayload<Name extends TaskName> = Parameters<
  (typeof TASKS)[Name]
>[1];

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
