import type { SessionClient } from '../../../__tests__/support/apiClient';
import { buildUser } from '../../../__tests__/support/builders';
import {
  createEmailAddress,
  createTestOrganisation,
  createTestSite,
  createTestUser,
  inviteTestUser,
} from '../../../__tests__/support/factories';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { listAuditEntries } from '../../../__tests__/support/storedRows';

const server = setUpTestServer();
let admin: SessionClient;

beforeEach(async () => {
  admin = await createTestOrganisation(server);
});

describe('POST /users', () => {
  it('emails an invitation', async () => {
    const { email } = await inviteTestUser(admin);

    expect(await server.waitForEmail(email)).toMatchObject({
      subject: 'Join Wrenfield Catering on Trivet',
      text: expect.stringContaining(`Sign in with ${email}`),
    });
  });

  it('escapes names in the HTML part only', async () => {
    const { email } = await inviteTestUser(admin, {
      displayName: '<b>Siân</b> & Co',
    });

    const { html, text } = await server.waitForEmail(email);

    expect(html).toContain('&lt;b&gt;Siân&lt;/b&gt; &amp; Co');
    expect(text).toContain('<b>Siân</b> & Co');
  });

  it('rejects an address that the organisation has in another case', async () => {
    const email = admin.user.email.toUpperCase();

    const response = await admin.post(
      '/users',
      buildUser({ email, siteIds: [] }),
    );

    expect(response.status).toBe(422);
    expect(response.body.error.fieldErrors).toEqual({ email: 'duplicate' });
  });

  it("returns 404 for another organisation's site", async () => {
    const site = await createTestSite(await createTestOrganisation(server));

    const response = await admin.post(
      '/users',
      buildUser({ siteIds: [site.id] }),
    );

    expect(response.status).toBe(404);
  });
});

describe('GET /users', () => {
  it.each(['PRIYA', 'pshah@'])('finds a user by %s', async search => {
    const user = await inviteTestUser(admin, {
      displayName: 'Priya Shah',
      email: 'pshah@caterer.example',
    });

    const response = await admin.get(`/users?search=${search}`);

    expect(response.body.items).toEqual([user]);
  });
});

describe('PATCH /users/:id', () => {
  it('keeps omitted fields', async () => {
    const site = await createTestSite(admin);
    const user = await inviteTestUser(admin, {
      siteIds: [site.id],
      active: false,
    });

    const response = await admin.patch(`/users/${user.id}`, {
      role: 'manager',
    });

    expect(response.body).toEqual({ ...user, role: 'manager' });
  });

  it('ignores fields that the server owns', async () => {
    const user = await inviteTestUser(admin);
    const { id, orgId, acceptedAt } = (await createTestOrganisation(server))
      .user;

    await admin.patch(`/users/${user.id}`, { id, orgId, acceptedAt });

    expect((await admin.get(`/users/${user.id}`)).body).toEqual(user);
  });

  it('sends the invitation to a corrected address', async () => {
    const { id } = await inviteTestUser(admin);
    const email = createEmailAddress();

    await admin.patch(`/users/${id}`, { email });

    expect(await server.listEmails(email)).toHaveLength(1);
  });

  it('rejects a new address after the first sign-in', async () => {
    const response = await admin.patch(`/users/${admin.user.id}`, {
      email: createEmailAddress(),
    });

    expect(response.body.error.fieldErrors).toEqual({ email: 'not_allowed' });
  });

  it('reactivates as an invitation when another organisation now holds the address', async () => {
    const { user } = await createTestUser(server, admin);
    await admin.patch(`/users/${user.id}`, { active: false });
    await createTestOrganisation(server, { email: user.email });

    const response = await admin.patch(`/users/${user.id}`, { active: true });

    expect(response.body).toMatchObject({ active: true, acceptedAt: null });
  });

  it('audits the change', async () => {
    const user = await inviteTestUser(admin);

    await admin.patch(`/users/${user.id}`, { active: false });

    expect(await listAuditEntries(server, user.id)).toMatchObject([
      { action: 'create' },
      {
        action: 'edit',
        userId: admin.user.id,
        before: user,
        after: { active: false },
      },
    ]);
  });
});

describe('the last active admin', () => {
  it.each([{ active: false }, { role: 'manager' }])(
    'is refused %j',
    async patch => {
      const response = await admin.patch(`/users/${admin.user.id}`, patch);

      expect(response).toMatchObject({
        status: 422,
        body: { error: { code: 'last_admin' } },
      });
    },
  );

  it('is not replaced by an admin who has never signed in', async () => {
    await inviteTestUser(admin, { role: 'admin' });

    const response = await admin.patch(`/users/${admin.user.id}`, {
      active: false,
    });

    expect(response.body.error.code).toBe('last_admin');
  });

  it('remains when two admins demote themselves at once', async () => {
    const secondAdmin = await createTestUser(server, admin, { role: 'admin' });

    const responses = await Promise.all(
      [admin, secondAdmin].map(client =>
        client.patch(`/users/${client.user.id}`, { role: 'staff' }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });
});

describe('POST /users/:id/resend-invitation', () => {
  it('sends the invitation again', async () => {
    const { id, email } = await inviteTestUser(admin);

    await admin.post(`/users/${id}/resend-invitation`);

    expect(await server.listEmails(email)).toHaveLength(2);
  });

  it('returns 409 for a user who has signed in', async () => {
    const response = await admin.post(
      `/users/${admin.user.id}/resend-invitation`,
    );

    expect(response.status).toBe(409);
  });
});
