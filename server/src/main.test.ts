import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import { createApiClient } from '../../__tests__/support/apiClient';
import {
  createTestOrganisation,
  inviteTestUser,
} from '../../__tests__/support/factories';
import { setUpServerBuild } from '../../__tests__/support/setUpServerBuild';
import { waitUntil } from '../../__tests__/support/waitUntil';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases';

const build = setUpServerBuild();

beforeEach(async () => {
  await dropDatabase(build.environment.DATABASE_URL);
  await createDatabaseIfMissing(build.environment.DATABASE_URL);
});

afterEach(build.killProcesses);

function runBuildToExit(env: Record<string, string>) {
  return spawnSync(process.execPath, [build.path], { env, encoding: 'utf8' });
}

describe('the production build', () => {
  it('bundles only server/src and domain/src', () => {
    const modulePaths = readFileSync(build.path, 'utf8').match(
      /^\/\/ \S+\.ts$/gm,
    )!;

    const roots = new Set(
      modulePaths.map(line => line.replace(/src\/.*/, 'src')),
    );

    expect(roots).toEqual(new Set(['// src', '// ../domain/src']));
  });

  it('serves the API and runs queued jobs', async () => {
    const admin = await createTestOrganisation(await build.startProcess());

    const { email } = await inviteTestUser(admin);

    await waitUntil(() => build.inbox.findNewestMessage(email));
    expect(build.inbox.findNewestMessage(email)?.subject).toBe(
      'Join Wrenfield Catering on Trivet',
    );
  });

  it('migrates an empty database from two processes at once', async () => {
    const [first, second] = await Promise.all([
      build.startProcess(),
      build.startProcess(),
    ]);

    const { accessToken } = await createTestOrganisation(first);
    expect(
      await createApiClient(second.url, accessToken).get('/sync'),
    ).toMatchObject({ status: 200 });
  });

  it('exits with code 0 on SIGTERM', async () => {
    const server = await build.startProcess();
    await createTestOrganisation(server);

    server.child.kill('SIGTERM');

    expect(await server.exitCode).toBe(0);
  });

  it('completes a request that is in progress at SIGTERM', async () => {
    const server = await build.startProcess();
    const { accessToken } = await createTestOrganisation(server);
    const request = http.request(`${server.url}/sites`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${accessToken}`,
        Expect: '100-continue',
      },
    });
    await once(request, 'continue');

    server.child.kill('SIGTERM');
    await waitUntil(() => server.logLines.join().includes('Server stopping'));
    const [response] = await once(request.end('{"name":"Elm"}'), 'response');

    expect(response.resume().statusCode).toBe(201);
  });

  it('logs an uncaught error without its email address or its properties', async () => {
    const script = `process.on('SIGUSR2', () => Promise.reject(
      Object.assign(new Error('No user sam@caterer.example'), { detail: 'Sam' })))`;
    const server = await build.startProcess([
      `--import=data:text/javascript;base64,${btoa(script)}`,
    ]);

    server.child.kill('SIGUSR2');

    expect(await server.exitCode).toBe(1);
    expect(JSON.parse(server.logLines.at(-1)).error).toEqual({
      stack: expect.stringContaining('No user [email]'),
    });
  });

  it('exits naming a missing setting', () => {
    expect(
      runBuildToExit({ ...build.environment, TOKEN_SECRET: '' }),
    ).toMatchObject({
      status: 1,
      stderr: 'Invalid settings:\n  TOKEN_SECRET is required\n',
    });
  });

  it('exits naming DATABASE_URL when the database cannot be opened', async () => {
    await dropDatabase(build.environment.DATABASE_URL);

    expect(runBuildToExit(build.environment)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('DATABASE_URL'),
    });
  });
});
