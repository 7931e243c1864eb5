import { createApiClient } from '../../../__tests__/support/apiClient';
import {
  createEmailAddress,
  createTestOrganisation,
  createTestUser,
  inviteTestUser,
  requestSignInCode,
  signIn,
} from '../../../__tests__/support/factories';
import { START_TIME } from '../../../__tests__/support/serverControls';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';

const server = setUpTestServer();
const signUp = { organisationName: 'Larkspur Meals', displayName: 'Jo Bell' };
let email: string;

beforeEach(() => {
  email = createEmailAddress();
});

function verifyCode(code: string, options = {}) {
  return createApiClient(server.url).post('/auth/verify', {
    email,
    code,
    ...options,
  });
}

async function createInvitation(organisationName: string) {
  const admin = await createTestOrganisation(server, { organisationName });
  return inviteTestUser(admin, { email });
}

describe('an unknown address', () => {
  it('gets account_not_found', async () => {
    const code = await requestSignInCode(server, email);

    expect(await verifyCode(code)).toMatchObject({
      status: 404,
      body: { error: { code: 'account_not_found' } },
    });
  });

  it('signs up as an admin with the code that got account_not_found', async () => {
    const code = await requestSignInCode(server, email);
    await verifyCode(code);

    const response = await verifyCode(code, { signUp });

    expect(response.body.user).toMatchObject({
      email,
      displayName: 'Jo Bell',
      role: 'admin',
    });
  });

  it.each(['/sites', '/templates'])('starts with no %s', async path => {
    const admin = await signIn(server, email, { signUp });

    expect((await admin.get(path)).body.items).toEqual([]);
  });
});

describe('an invited address', () => {
  it('accepts its only invitation', async () => {
    const invitedUser = await createInvitation('Ashby');

    const { user } = await signIn(server, email);

    expect(user).toEqual({ ...invitedUser, acceptedAt: START_TIME });
  });

  it('gets a list when it has several invitations', async () => {
    const ashbyUser = await createInvitation('Ashby');
    const birchUser = await createInvitation('Birch');

    const response = await verifyCode(await requestSignInCode(server, email));

    expect(response.status).toBe(409);
    expect(response.body.error).toMatchObject({
      code: 'multiple_invitations',
      invitations: [
        { orgId: ashbyUser.orgId, organisationName: 'Ashby' },
        { orgId: birchUser.orgId, organisationName: 'Birch' },
      ],
    });
  });

  it('chooses an invitation with the code that got the list', async () => {
    await createInvitation('Ashby');
    const { id, orgId } = await createInvitation('Birch');
    const code = await requestSignInCode(server, email);
    await verifyCode(code);

    const response = await verifyCode(code, { orgId });

    expect(response.body.user.id).toBe(id);
  });

  it('cannot choose an organisation that has not invited it', async () => {
    await createInvitation('Ashby');
    const { orgId } = (await createTestOrganisation(server)).user;
    const code = await requestSignInCode(server, email);

    expect((await verifyCode(code, { orgId })).status).toBe(404);
  });

  it('can sign up instead of accepting', async () => {
    const { orgId } = await createInvitation('Ashby');

    const { user } = await signIn(server, email, { signUp });

    expect(user.orgId).not.toBe(orgId);
  });
});

describe('an address that has signed in', () => {
  it('stays in its organisation when another invites it', async () => {
    const admin = await signIn(server, email, { signUp });
    const { orgId } = await createInvitation('Ashby');

    const { user } = await signIn(server, email, { orgId });

    expect(user).toEqual(admin.user);
  });

  it('gets no second organisation from a repeated sign-up', async () => {
    const admin = await signIn(server, email, { signUp });

    const { user } = await signIn(server, email, { signUp });

    expect(user).toEqual(admin.user);
  });
});

describe('a deactivated address', () => {
  beforeEach(async () => {
    const admin = await createTestOrganisation(server);
    const { user } = await createTestUser(server, admin, { email });
    await admin.patch(`/users/${user.id}`, { active: false });
  });

  it('cannot sign in', async () => {
    const code = await requestSignInCode(server, email);

    expect((await verifyCode(code)).body.error.code).toBe('account_not_found');
  });

  it("can accept another organisation's invitation", async () => {
    const { id } = await createInvitation('Ashby');

    expect((await signIn(server, email)).user.id).toBe(id);
  });
});
