import { createApiClient } from '../../__tests__/support/apiClient';
import {
  createEmailAddress,
  createTestOrganisation,
  requestSignInCode,
} from '../../__tests__/support/factories';
import { setUpTestServer } from '../../__tests__/support/startTestServer';
import { redactText } from './logger';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

it("redacts the recipient and the code from an SMTP server's refusal", () => {
  expect(
    redactText("550 <o'neil+1@caterer.example>: '123456 is your code' is spam"),
  ).toBe("550 <[email]>: '[code] is your code' is spam");
});

it('logs failed requests without their tokens, codes or email addresses', async () => {
  // The test server also prints each failure.
  jest.spyOn(process.stderr, 'write').mockReturnValue(true);
  const admin = await createTestOrganisation(server);
  const { accessToken, refreshToken } = admin;
  const client = createApiClient(server.url);
  const email = createEmailAddress();
  const code = await requestSignInCode(server, email);
  // PostgreSQL quotes the whole row that violates a constraint.
  await server.queryRows('alter table users add check (false) not valid');
  await server.queryRows(
    'alter table refresh_tokens add check (false) not valid',
  );

  await admin.post('/users', { email, displayName: 'Jo', role: 'staff' });
  await client.post('/auth/verify', {
    email,
    code,
    signUp: { organisationName: 'Larkspur', displayName: 'Jo' },
  });
  await client.post('/auth/refresh', { refreshToken });
  await client.get('/auth/sso/callback?state=sso-state&code=sso-code');

  const entries = server.logLines.map(line => ({
    ...JSON.parse(line),
    time: null,
    pid: null,
  }));
  const secrets = [
    email,
    code,
    accessToken,
    refreshToken,
    'sso-state',
    'sso-code',
  ];
  expect(entries).toHaveLength(4);
  expect(
    secrets.filter(secret => JSON.stringify(entries).includes(secret)),
  ).toEqual([]);
});
