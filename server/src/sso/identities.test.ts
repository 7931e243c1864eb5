import {
  createTestOrganisation,
  inviteTestUser,
} from '../../../__tests__/support/factories';
import {
  createSsoOrganisation,
  logInAtProvider,
  setUpOpenIdProvider,
  type SsoOrganisation,
} from '../../../__tests__/support/openIdProvider';
import { START_TIME } from '../../../__tests__/support/serverControls';
import { createSsoClient } from '../../../__tests__/support/ssoClient';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';

const REFUSAL = { status: 403, body: { error: { code: 'sso_not_invited' } } };

const server = setUpTestServer();
const sso = setUpOpenIdProvider(server);
const otherSso = setUpOpenIdProvider(server);
const client = createSsoClient(server);
let organisation: SsoOrganisation;
let email: string;

beforeEach(async () => {
  organisation = await createSsoOrganisation(server, sso);
  email = organisation.user.email;
});

function setUserActive(active: boolean) {
  return organisation.admin.patch(`/users/${organisation.user.id}`, { active });
}

describe('the first sign-in', () => {
  it('accepts the invitation', async () => {
    const response = await client.signIn(email);

    expect(response.body.user).toEqual({
      ...organisation.user,
      acceptedAt: START_TIME,
    });
  });

  it("ignores the letter case of the provider's address", async () => {
    const response = await client.signIn(email, { email: email.toUpperCase() });

    expect(response.status).toBe(200);
  });

  it('refuses an uninvited person', async () => {
    expect(await client.signIn(`unknown@${organisation.domain}`)).toMatchObject(
      REFUSAL,
    );
  });

  it('refuses a deactivated user', async () => {
    await setUserActive(false);

    expect(await client.signIn(email)).toMatchObject(REFUSAL);
  });

  it('refuses an address that the provider has not verified', async () => {
    expect(await client.signIn(email, { isUnverified: 'true' })).toMatchObject(
      REFUSAL,
    );
  });

  it("refuses another user's provider account", async () => {
    expect(
      await client.signIn(organisation.admin.user.email, { email }),
    ).toMatchObject(REFUSAL);
  });

  it('refuses a subject that is bound to another user', async () => {
    await client.signIn(email, { subject: 'first' });

    expect(
      await client.signIn(organisation.admin.user.email, { subject: 'first' }),
    ).toMatchObject(REFUSAL);
  });

  it('does not choose among several invitations', async () => {
    await inviteTestUser(await createTestOrganisation(server), { email });

    expect(await client.signIn(email)).toMatchObject(REFUSAL);
  });
});

describe('a later sign-in', () => {
  beforeEach(() => client.signIn(email, { subject: 'first' }));

  it("matches the subject after the provider's address has changed", async () => {
    const response = await client.signIn(email, {
      subject: 'first',
      email: 'renamed@caterer.example',
    });

    expect(response.body.user.id).toBe(organisation.user.id);
  });

  it('refuses another subject that has the address', async () => {
    expect(await client.signIn(email, { subject: 'second' })).toMatchObject(
      REFUSAL,
    );
  });

  it('binds a new subject after deactivation and reactivation', async () => {
    await setUserActive(false);
    await setUserActive(true);

    expect((await client.signIn(email, { subject: 'second' })).status).toBe(
      200,
    );
  });
});

describe("another organisation's provider", () => {
  it("cannot complete this organisation's attempt", async () => {
    await createSsoOrganisation(server, otherSso);
    const url = await client.getAuthorizationUrl(email);

    const deepLink = await logInAtProvider(
      url.replace(sso.issuer, otherSso.issuer),
      { email },
    );

    expect(deepLink).toMatch(/&error=sso_failed$/);
  });

  it('cannot sign in an address that it invited but another organisation holds', async () => {
    const other = await createSsoOrganisation(server, otherSso);
    await createTestOrganisation(server, { email: other.user.email });

    expect(await client.signIn(other.user.email)).toMatchObject(REFUSAL);
  });
});
