import { addMinutes } from '@trivet/domain';
import { createApiClient } from '../../../__tests__/support/apiClient';
import {
  createEmailAddress,
  requestSignInCode,
} from '../../../__tests__/support/factories';
import { START_TIME } from '../../../__tests__/support/serverControls';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { enforceRateLimit } from './rateLimits';

const server = setUpTestServer();
const signUp = { organisationName: 'Wrenfield', displayName: 'Alex Morgan' };
let email: string;

beforeEach(() => {
  email = createEmailAddress();
});

function requestCode(headers?: Record<string, string>) {
  return createApiClient(server.url).post(
    '/auth/request-code',
    { email },
    headers,
  );
}

function verifyCode(code: string, address = email) {
  return createApiClient(server.url).post('/auth/verify', {
    email: address,
    code,
    signUp,
  });
}

function runInParallel<Result>(count: number, action: () => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, () => action()));
}

function getIncorrectCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

describe('POST /auth/request-code', () => {
  it('puts the code in the subject and both parts of the email', async () => {
    const code = await requestSignInCode(server, email);

    expect(await server.waitForEmail(email)).toMatchObject({
      subject: expect.stringContaining(code),
      html: expect.stringContaining(code),
      text: expect.stringContaining(code),
    });
  });

  it('stores the code hashed', async () => {
    const code = await requestSignInCode(server, email);

    const [row] = await server.queryRows(
      'select code_hash from sign_in_codes where email = $1',
      [email],
    );

    expect(row.codeHash).not.toContain(code);
  });

  it('returns 503 while SMTP is unavailable, and logs no address', async () => {
    server.inbox.setAvailable(false);

    const response = await requestCode();

    expect(response).toMatchObject({
      status: 503,
      body: { error: { code: 'email_unavailable' } },
    });
    expect(server.logLines.join()).toContain('Mailbox [email] is unavailable');
    expect(server.logLines.join()).not.toContain(email);
  });

  it('refuses the sixth request for an address within 15 minutes', async () => {
    await runInParallel(5, () => requestSignInCode(server, email));
    await server.setTime(addMinutes(START_TIME, 14));

    const response = await requestCode();

    expect(response).toMatchObject({
      status: 429,
      body: { error: { code: 'rate_limited' } },
    });
    expect(response.headers.get('Retry-After')).toBe('60');
  });

  it('accepts an address again after 15 minutes', async () => {
    await runInParallel(6, requestCode);
    await server.setTime(addMinutes(START_TIME, 15));

    expect((await requestCode()).status).toBe(204);
  });

  it.each([
    [299, 204, '192.0.2.1'],
    [300, 429, '192.0.2.2'],
  ])(
    'after %i requests from one IP address returns %i',
    async (requestCount, expected, ipAddress) => {
      await runInParallel(requestCount, () =>
        enforceRateLimit(server.dependencies, 'codeRequestsPerIp', ipAddress),
      );

      const response = await requestCode({ 'X-Forwarded-For': ipAddress });

      expect(response.status).toBe(expected);
    },
  );
});

describe('the code in POST /auth/verify', () => {
  it('gives invalid_code when incorrect', async () => {
    const code = await requestSignInCode(server, email);

    expect(await verifyCode(getIncorrectCode(code))).toMatchObject({
      status: 422,
      body: { error: { code: 'invalid_code' } },
    });
  });

  it('matches the address in any case and with surrounding spaces', async () => {
    const code = await requestSignInCode(server, email);

    const response = await verifyCode(code, ` ${email.toUpperCase()} `);

    expect(response.body.user.email).toBe(email);
  });

  it('is invalid for another address', async () => {
    const code = await requestSignInCode(server, email);

    expect((await verifyCode(code, createEmailAddress())).status).toBe(422);
  });

  it('is accepted once among parallel requests', async () => {
    const code = await requestSignInCode(server, email);

    const responses = await runInParallel(3, () => verifyCode(code));

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 422, 422,
    ]);
  });

  it.each([
    [9, 200],
    [10, 422],
  ])('after %i minutes returns %i', async (elapsedMins, expected) => {
    const code = await requestSignInCode(server, email);
    await server.setTime(addMinutes(START_TIME, elapsedMins));

    expect((await verifyCode(code)).status).toBe(expected);
  });

  it.each([
    [4, 200],
    [5, 422],
  ])(
    'after %i incorrect attempts returns %i',
    async (attemptCount, expected) => {
      const code = await requestSignInCode(server, email);
      await runInParallel(attemptCount, () =>
        verifyCode(getIncorrectCode(code)),
      );

      expect((await verifyCode(code)).status).toBe(expected);
    },
  );

  it('has five new attempts when it is requested again', async () => {
    const firstCode = await requestSignInCode(server, email);
    await runInParallel(5, () => verifyCode(getIncorrectCode(firstCode)));

    const code = await requestSignInCode(server, email);

    expect((await verifyCode(code)).status).toBe(200);
  });
});
