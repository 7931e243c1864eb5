import { createTestOrganisation } from '../../../__tests__/support/factories';
import { START_TIME } from '../../../__tests__/support/serverControls';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';

const server = setUpTestServer();

describe('PATCH /organisation', () => {
  it("renames the user's organisation", async () => {
    const admin = await createTestOrganisation(server);

    await admin.patch('/organisation', { name: ' Larkspur Meals ' });

    expect((await admin.get('/organisation')).body).toEqual({
      id: admin.user.orgId,
      name: 'Larkspur Meals',
      createdAt: START_TIME,
      sso: null,
      ssoCallbackUrl: `${server.url}/auth/sso/callback`,
    });
  });

  it('rejects a blank name', async () => {
    const admin = await createTestOrganisation(server);

    const response = await admin.patch('/organisation', { name: ' ' });

    expect(response.body.error.fieldErrors).toEqual({ name: 'required' });
  });
});
