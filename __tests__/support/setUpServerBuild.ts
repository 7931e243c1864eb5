import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { dropDatabase } from '../../dev/databases';
import { type SmtpInbox, startSmtpInbox } from '../../dev/inbox/startSmtpInbox';
import { createTestDatabase } from './createTestDatabase';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const HEAP_LIMIT_MEGABYTES = 256;

/** Builds the production server, and gives the test file a database and an inbox. The result is usable inside hooks and tests. */
export function setUpServerBuild() {
  const childProcesses: ChildProcess[] = [];
  const build = {
    // Test files build at the same time.
    path: path.join(SERVER_DIRECTORY, `dist/test-${process.pid}.mjs`),
    environment: {} as Record<string, string>,
    inbox: {} as SmtpInbox,
    startProcess,
    killProcesses,
  };

  function killProcesses() {
    childProcesses.splice(0).forEach(child => child.kill('SIGKILL'));
  }

  async function startProcess(nodeOptions: string[] = []) {
    const child = spawn(
      process.execPath,
      [
        `--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`,
        ...nodeOptions,
        build.path,
      ],
      { env: build.environment, stdio: ['ignore', 'pipe', 'inherit'] },
    );
    childProcesses.push(child);
    const logLines: string[] = [];
    const output = createInterface(child.stdout);
    output.on('line', line => logLines.push(line));
    const exitCode = once(child, 'close').then(([code]) => code);

    await Promise.race([once(output, 'line'), exitCode]);
    if (logLines.length === 0) {
      throw new Error(`The server exited with code ${await exitCode}`);
    }
    return {
      url: `http://127.0.0.1:${JSON.parse(logLines[0]).port}`,
      child,
      exitCode,
      logLines,
      getSignInCode: async (address: string) =>
        build.inbox.findNewestMessage(address).code,
    };
  }

  beforeAll(async () => {
    execFileSync(process.execPath, ['build.js', build.path], {
      cwd: SERVER_DIRECTORY,
    });
    build.inbox = await startSmtpInbox();
    build.environment = {
      DATABASE_URL: (await createTestDatabase()).url,
      SMTP_URL: build.inbox.smtpUrl,
      MAIL_FROM: 'trivet@caterer.example',
      PUBLIC_URL: 'http://127.0.0.1',
      TOKEN_SECRET: 'x'.repeat(32),
      PORT: '0',
    };
  });

  afterAll(async () => {
    killProcesses();
    await build.inbox.stop();
    await dropDatabase(build.environment.DATABASE_URL);
    rmSync(build.path);
  });

  return build;
}
