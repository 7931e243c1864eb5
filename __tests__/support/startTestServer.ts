import { runOnce } from 'graphile-worker';
import { CompiledQuery, sql } from 'kysely';
import { dropDatabase } from '../../dev/databases';
import { type SmtpInbox, startSmtpInbox } from '../../dev/inbox/startSmtpInbox';
import { startLocalApi } from '../../dev/startLocalApi';
import type { Dependencies } from '../../server/src/context';
import { TASKS } from '../../server/src/jobs/tasks';
import { buildWorkerOptions } from '../../server/src/jobs/worker';
import { createLogger } from '../../server/src/logger';
import { createTestDatabase } from './createTestDatabase';
import { type ServerControls, START_TIME } from './serverControls';
import { waitUntil } from './waitUntil';

export type TestServer = ServerControls & {
  dependencies: Dependencies;
  inbox: SmtpInbox;
  logLines: string[];
};

function createTestLogger(logLines: string[]) {
  return createLogger('info', {
    write(line) {
      logLines.push(line);
      const { route, error } = JSON.parse(line);
      if (route) {
        // A 500 response does not include its cause.
        process.stderr.write(`${route}: ${error.stack}\n`);
      }
    },
  });
}

async function runQueuedJobs(dependencies: Dependencies): Promise<void> {
  await sql`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
    from graphile_worker.jobs
  `.execute(dependencies.database);
  await runOnce(buildWorkerOptions(dependencies));
  // runOnce does not wait for a job's result to be stored, and a locked job cannot be rescheduled.
  await waitUntil(async () => {
    const { rows } =
      await sql`select id from graphile_worker.jobs where locked_at is not null`.execute(
        dependencies.database,
      );
    return rows.length === 0;
  });
}

/** `variables` overrides settings by their environment variable's name. */
export async function startTestServer(
  variables: Record<string, string> = {},
  dumpPath?: string,
): Promise<TestServer> {
  let currentTime = START_TIME;
  const logLines: string[] = [];
  const { url: databaseUrl } = await createTestDatabase(dumpPath);
  const inbox = await startSmtpInbox();
  const api = await startLocalApi({
    port: 0,
    variables: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.smtpUrl,
      ...variables,
    },
    clock: { getCurrentTime: () => new Date(currentTime) },
    logger: createTestLogger(logLines),
  });
  const { url, dependencies } = api;

  async function listEmails(address: string) {
    await runQueuedJobs(dependencies);
    return inbox.messages.filter(({ to }) => to === address);
  }

  return {
    url,
    dependencies,
    inbox,
    logLines,
    listEmails,
    runQueuedJobs: () => runQueuedJobs(dependencies),
    async setTime(time) {
      currentTime = time;
    },
    async runJob(name, payload) {
      await TASKS[name](dependencies, payload as never);
    },
    async waitForEmail(address) {
      const [message] = await listEmails(address);
      if (!message) {
        throw new Error(`No email was sent to ${address}`);
      }
      return message;
    },
    async getSignInCode(address) {
      const message = inbox.messages.find(
        ({ to, code }) => to === address && code,
      );
      if (!message?.code) {
        throw new Error(`No sign-in code was sent to ${address}`);
      }
      return message.code;
    },
    async queryRows(text, values) {
      const query = CompiledQuery.raw(text, values);
      return (await dependencies.database.executeQuery<any>(query)).rows;
    },
    async stop() {
      await api.stop();
      await inbox.stop();
      await dropDatabase(databaseUrl);
    },
  };
}

/** Starts one server for the test file and resets its clock before each test. The result is usable inside hooks and tests. */
export function setUpTestServer(
  variables?: Record<string, string>,
): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(variables));
  });
  beforeEach(async () => {
    server.inbox.setAvailable(true);
    await server.setTime(START_TIME);
  });
  afterAll(() => server.stop());
  return server;
}
