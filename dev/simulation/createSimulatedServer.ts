import { type ChildProcess, fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { Client } from 'pg';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../databases';
import { createFakeClock } from '../fakes/createFakeClock';
import { startSmtpInbox } from '../inbox/startSmtpInbox';

const START_TIME = '2027-01-11T06:00:00.000Z';

export type SimulatedServer = Awaited<ReturnType<typeof createSimulatedServer>>;

function waitForUrl(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', exitCode =>
      reject(new Error(`The server exited with code ${exitCode}`)),
    );
  });
}

/** Creates a temporary database. `startProcess` serves the real routes on it. */
export async function createSimulatedServer() {
  const databaseUrl = replaceDatabaseName(
    getDatabaseUrl(),
    `trivet_simulation_${randomBytes(8).toString('hex')}`,
  );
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
      const settings = { variables, time: clock.getCurrentTime() };
      child = fork(path.join(__dirname, 'serverMain.ts'), {
        execArgv: ['--import', 'tsx'],
        stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
        env: { ...process.env, SIMULATION_SETTINGS: JSON.stringify(settings) },
      });
      if (child.stdout) {
        createInterface(child.stdout).on('line', countLoggedError);
      }
      server.url = await waitForUrl(child);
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
