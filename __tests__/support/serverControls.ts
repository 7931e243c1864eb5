import type { InboxMessage } from '../../dev/inbox/inboxMessage';
import type { TaskName } from '../../server/src/jobs/enqueueJobs';

/** Where a test server's clock starts: a Monday in GMT, two hours before the default schedule is due. */
export const START_TIME = '2027-01-11T08:00:00.000Z';

/** What a test server offers, in the test's process or a child process. No job runs until a test asks for it. */
export type ServerControls = {
  url: string;
  /** The clock stays at `time` until it is set again. */
  setTime(time: string): Promise<void>;
  runJob(name: TaskName, payload?: unknown): Promise<void>;
  /** Runs every queued job, including those that are waiting to retry. */
  runQueuedJobs(): Promise<void>;
  /** Sends the queued emails, then returns all that `address` has received, newest first. */
  listEmails(address: string): Promise<InboxMessage[]>;
  /** The first of `listEmails`; throws if there is none. */
  waitForEmail(address: string): Promise<InboxMessage>;
  /** The newest code that `address` has received. */
  getSignInCode(address: string): Promise<string>;
  /** Takes SQL with `$1` parameters, and returns rows with camelCase keys. */
  queryRows<Row = any>(sql: string, values?: unknown[]): Promise<Row[]>;
  /** Also drops the database. */
  stop(): Promise<void>;
};
