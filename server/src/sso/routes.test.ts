import { addMinutes } from '@trivet/domain';
import { createSessionClient } from '../../../__tests__/support/apiClient';
import {
  createSsoOrganisation,
  logInAtProvider,
  setUpOpenIdProvider,
  type SsoOrganisation,
} from '../../../__tests__/support/openIdProvider';
import { START_TIME } from '../../../__tests__/support/serverControls';
import { createSsoClient } from '../../../__tests__/support/ssoClient';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';

const OTHER_VALUE = 'A'.repeat(43);
const FAILURE_LINK =
  /^com\.trivet\.app:\/\/sso\?state=[\w-]+&error=sso_failed$/;
const SUCCESS_LINK = /^com\.trivet\.app:\/\/sso\?state=[\w-]+&code=[\w-]{43}$/;
const FAILED_EXCHANGE = {
  status: 422,
  body: { error: { code: 'sso_failed' } },
};

const server = setUpTestServer();
const sso = setUpOpenIdProvider(server);
const client = createSsoClient(server);
let organisation: SsoOrganisation;
let email: string;

beforeEach(async () => {
  organisation = await createSsoOrganisation(server, sso);
  email = organisation.user.email;
});

describe('POST /auth/sso/start', () => {
  it('returns 404 for a domain without single sign-on', async () => {
    const response = await client.startAttempt('sam@unconfigured.example');

    expect(response).toMatchObject({
      status: 404,
      body: { error: { code: 'sso_not_configured' } },
    });
  });

  it('does not disclose that an address at the domain has no account', async () => {
    const response = await client.startAttempt(
      `unknown@${organisation.domain}`,
    );

    expect(response.body.authorizationUrl).toContain(sso.issuer);
  });

  it("asks for a login in a browser that holds the previous user's session", async () => {
    const cookies = new Map();
    const adminEmail = organisation.admin.user.email;
    await logInAtProvider(
      await client.getAuthorizationUrl(adminEmail),
      { email: adminEmail },
      cookies,
    );

    const response = await fetch(await client.getAuthorizationUrl(adminEmail), {
      headers: { Cookie: [...cookies.values()].join('; ') },
      redirect: 'manual',
    });

    expect(response.headers.get('Location')).toMatch(/^\/interaction\//);
  });

  it('refuses Google in a browser that keeps its cookies', async () => {
    await server.dependencies.database
      .updateTable('ssoConnections')
      .set({ sso: JSON.stringify({ provider: 'google' }) })
      .where('orgId', '=', organisation.user.orgId)
      .execute();

    expect(await client.startAttempt(email)).toMatchObject({
      status: 422,
      body: { error: { code: 'sso_needs_ephemeral_browser' } },
    });
  });

  it('ignores a redirect URL in the request', async () => {
    const { body } = await client.startAttempt(email, {
      redirectUrl: 'other.app://sso',
    });

    expect(await logInAtProvider(body.authorizationUrl, { email })).toMatch(
      SUCCESS_LINK,
    );
  });
});

describe('GET /auth/sso/callback', () => {
  it('redirects to the app with a code and no token', async () => {
    expect(await client.getDeepLink(email)).toMatch(SUCCESS_LINK);
  });

  it.each(['state', 'nonce', 'code_challenge'])(
    'refuses a wrong %s',
    async parameter => {
      const url = new URL(await client.getAuthorizationUrl(email));
      url.searchParams.set(parameter, OTHER_VALUE);

      expect(await logInAtProvider(url.href, { email })).toMatch(FAILURE_LINK);
    },
  );

  it('refuses a sign-in from which the demand for a fresh login was removed', async () => {
    const url = new URL(await client.getAuthorizationUrl(email));
    url.searchParams.delete('prompt');
    url.searchParams.delete('max_age');

    expect(await logInAtProvider(url.href, { email })).toMatch(FAILURE_LINK);
  });

  it("refuses another attempt's state", async () => {
    const url = new URL(await client.getAuthorizationUrl(email));
    url.searchParams.set(
      'state',
      (await client.startAttempt(email)).body.state,
    );

    expect(await logInAtProvider(url.href, { email })).toMatch(FAILURE_LINK);
  });

  it('refuses an attempt after 15 minutes', async () => {
    const url = await client.getAuthorizationUrl(email);
    await server.setTime(addMinutes(START_TIME, 15));

    expect(await logInAtProvider(url, { email })).toMatch(FAILURE_LINK);
  });

  it('reports a failure when the client secret is wrong', async () => {
    await organisation.admin.patch('/organisation', {
      sso: { ...sso, clientSecret: OTHER_VALUE },
    });

    expect(await client.getDeepLink(email)).toMatch(FAILURE_LINK);
  });
});

describe('POST /auth/sso/exchange', () => {
  it('returns a session that refreshes like one from an emailed code', async () => {
    const { body: session } = await client.signIn(email);
    await server.setTime(addMinutes(START_TIME, 60));

    const response = await createSessionClient(server.url, session).get(
      '/sync',
    );

    expect(response.body.user).toMatchObject({ email });
  });

  it('refuses a wrong verifier', async () => {
    const deepLink = await client.getDeepLink(email);

    expect(await client.exchangeCode(deepLink, OTHER_VALUE)).toMatchObject(
      FAILED_EXCHANGE,
    );
  });

  it('refuses a reused code', async () => {
    const deepLink = await client.getDeepLink(email);
    await client.exchangeCode(deepLink);

    expect(await client.exchangeCode(deepLink)).toMatchObject(FAILED_EXCHANGE);
  });

  it('refuses a code after 2 minutes', async () => {
    const deepLink = await client.getDeepLink(email);
    await server.setTime(addMinutes(START_TIME, 2));

    expect(await client.exchangeCode(deepLink)).toMatchObject(FAILED_EXCHANGE);
  });

  it('refuses a code once single sign-on is turned off', async () => {
    const deepLink = await client.getDeepLink(email);
    await organisation.admin.patch('/organisation', { sso: null });

    expect(await client.exchangeCode(deepLink)).toMatchObject(FAILED_EXCHANGE);
  });
});
