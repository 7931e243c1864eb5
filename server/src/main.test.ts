import {
  type ChildProcess,
  execFileSync,
  spawn,
  spawnSync,
} from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createApiClient } from '../../__tests__/support/apiClient';
import { createTestDatabase } from '../../__tests__/support/createTestDatabase';
import {
  createEmailAddress,
  inviteTestUser,
} from '../../__tests__/support/factories';
import { waitUntil } from '../../__tests__/support/waitUntil';
import { dropDatabase } from '../../dev/databases';
import { type SmtpInbox, startSmtpInbox } from '../../dev/inbox/startSmtpInbox';

const SERVER_DIRECTORY = path.join(__dirname, '..');
const BUILD_PATH = path.join(SERVER_DIRECTORY, 'dist/main.mjs');

const childProcesses: ChildProcess[] = [];
let inbox: SmtpInbox;
let environment: Record<string, string>;

beforeAll(() => {
  execFileSync(process.execPath, ['build.js'], { cwd: SERVER_DIRECTORY });
});

beforeEach(async () => {
  inbox = await startSmtpInbox();
  environment = {
    DATABASE_URL: (await createTestDatabase()).url,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'trivet@caterer.example',
    PUBLIC_URL: 'http://127.0.0.1',
    TOKEN_SECRET: 'x'.repeat(32),
    PORT: '0',
  };
});

afterEach(async () => {
  childProcesses.splice(0).forEach(child => child.kill('SIGKILL'));
  await inbox.stop();
  await dropDatabase(environment.DATABASE_URL);
});

async function startBuild() {
  const child = spawn(process.execPath, [BUILD_PATH], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  childProcesses.push(child);
  const [startLine] = await once(createInterface(child.stdout), 'line');
  return { child, url: `http://127.0.0.1:${JSON.parse(startLine).port}` };
}

async function signUp(url: string) {
  const email = createEmailAddress();
  await createApiClient(url).post('/auth/request-code', { email });
  const { body } = await createApiClient(url).post('/auth/verify', {
    email,
    code: inbox.findNewestMessage(email)?.code,
    signUp: { organisationName: 'Wrenfield', displayName: 'Alex Morgan' },
  });
  return createApiClient(url, body.accessToken);
}

function runBuildToExit(env: Record<string, string>) {
  return spawnSync(process.execPath, [BUILD_PATH], { env, encoding: 'utf8' });
}

describe('the production build', () => {
  it('bundles only server/src and domain/src', () => {
    const modulePaths = readFileSync(BUILD_PATH, 'utf8').match(
      /^\/\/ \S+\.ts$/gm,
    )!;

    const roots = new Set(
      modulePaths.map(line => line.replace(/src\/.*/, 'src')),
    );

    expect(roots).toEqual(new Set(['// src', '// ../domain/src']));
  });

  it('serves the API and runs queued jobs', async () => {
    const { url } = await startBuild();

    const { email } = await inviteTestUser(await signUp(url));

    await waitUntil(() => inbox.findNewestMessage(email));
    expect(inbox.findNewestMessage(email)?.subject).toBe(
      'Join Wrenfield on Trivet',
    );
  });

  it('exits with code 0 on SIGTERM', async () => {
    const { child, url } = await startBuild();
    await signUp(url);

    child.kill('SIGTERM');

    expect(await once(child, 'exit')).toEqual([0, null]);
  });

  it('exits naming a missing setting', () => {
    expect(runBuildToExit({ ...environment, TOKEN_SECRET: '' })).toMatchObject({
      status: 1,
      stderr: 'Invalid settings:\n  TOKEN_SECRET is required\n',
    });
  });

  it('exits naming DATABASE_URL when the database cannot be opened', async () => {
    await dropDatabase(environment.DATABASE_URL);

    expect(runBuildToExit(environment)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('DATABASE_URL'),
    });
  });
});
