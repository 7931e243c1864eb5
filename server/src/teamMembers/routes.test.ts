import {
  createTestKitchen,
  createTestSite,
  createTestTeamMember,
} from '../../../__tests__/support/factories';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { listAuditEntries } from '../../../__tests__/support/storedRows';

const server = setUpTestServer();

async function createTeam() {
  const { admin, site } = await createTestKitchen(server);
  const member = await createTestTeamMember(admin, {
    siteId: site.id,
    displayName: 'Priya Shah',
  });
  return { admin, siteId: site.id, member };
}

describe('/team-members', () => {
  it("lists one site's members by name", async () => {
    const { admin, siteId, member } = await createTeam();
    const firstMember = await createTestTeamMember(admin, {
      siteId,
      displayName: 'Ana Popa',
    });
    await createTestTeamMember(admin, {
      siteId: (await createTestSite(admin)).id,
    });

    const response = await admin.get(`/team-members?siteId=${siteId}`);

    expect(response.body.items).toEqual([firstMember, member]);
  });

  it.each([
    [true, 422],
    [false, 201],
  ])(
    'responds to the name of a member whose active is %s with %i',
    async (active, expected) => {
      const { admin, siteId, member } = await createTeam();
      await admin.patch(`/team-members/${member.id}`, { active });

      const response = await admin.post('/team-members', {
        siteId,
        displayName: 'priya shah',
      });

      expect(response.status).toBe(expected);
    },
  );

  it('rejects a change of site', async () => {
    const { admin, member } = await createTeam();
    const otherSite = await createTestSite(admin);

    const response = await admin.patch(`/team-members/${member.id}`, {
      siteId: otherSite.id,
    });

    expect(response.body.error.fieldErrors).toEqual({ siteId: 'not_allowed' });
  });

  it('audits a change', async () => {
    const { admin, member } = await createTeam();

    await admin.patch(`/team-members/${member.id}`, { active: false });

    expect(await listAuditEntries(server, member.id)).toMatchObject([
      { action: 'create' },
      { action: 'edit', after: { ...member, active: false } },
    ]);
  });
});
