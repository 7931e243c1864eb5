import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { Client } from 'pg';
import { forkModule, waitForFirstMessage } from '../childProcesses';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateDatabaseAddress,
} from '../databases';
import { createFakeClock } from '../fakes/createFakeClock';
import { startSmtpInbox } from '../inbox/startSmtpInbox';

const START_TIME = '2027-01-11T06:00:00.000Z';

export type SimulatedServer = Awaited<ReturnType<typeof createSimulatedServer>>;

/** Creates a temporary database. `startProcess` serves the real routes on it. */
export async function createSimulatedServer() {
  const databaseUrl = generateDatabaseAddress('simulation').url;
  await createDatabaseIfMissing(databaseUrl);
  const database = new Client(databaseUrl);
  await database.connect();
  const inbox = await startSmtpInbox();
  const variables = { DATABASE_URL: databaseUrl, SMTP_URL: inbox.smtpUrl };
  const clock = createFakeClock(START_TIME);
  const errorCounts: Record<string, number> = {};
  let child: ChildProcess | undefined;

  function countLoggedError(line: string): void {
    const { error, msg } = JSON.parse(line);
    const message = [msg, error?.code].filter(Boolean).join(': ');
    errorCounts[message] = (errorCounts[message] ?? 0) + 1;
  }

  const server = {
    /** Each process takes a new port. Empty while none is listening. */
    url: '',
    clock,
    database,
    /** The errors that the server has logged, by message and error code. */
    errorCounts,

    async startProcess() {
      child = forkModule(
        path.join(__dirname, 'serverMain.ts'),
        { variables, time: clock.getCurrentTime() },
        { stdio: ['ignore', 'pipe', 'inherit', 'ipc'] },
      );
      if (child.stdout) {
        createInterface(child.stdout).on('line', countLoggedError);
      }
      server.url = await waitForFirstMessage(child);
    },

    async killProcess() {
      server.url = '';
      if (child?.kill('SIGKILL')) {
        await once(child, 'exit');
      }
    },

    /** Ends only the connections to the simulation's own database, and resolves their count. */
    async terminateConnections() {
      const { rows } = await database.query(`
        select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid()
          and backend_type = 'client backend'
      `);
      return rows.length;
    },

    advanceMinutes(minuteCount: number) {
      clock.advanceMinutes(minuteCount);
      child?.send(clock.getCurrentTime().toISOString());
    },

    getSignInCode: async (address: string) =>
      inbox.findNewestMessage(address)?.code ?? '',

    async stop() {
      await server.killProcess();
      await Promise.all([database.end(), inbox.stop()]);
      await dropDatabase(databaseUrl);
    },
  };
  return server;
}
