import type { Site, User } from '@trivet/domain';
import type { SessionClient } from '../../../__tests__/support/apiClient';
import {
  createTestOrganisation,
  createTestSite,
  inviteTestUser,
} from '../../../__tests__/support/factories';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';

const server = setUpTestServer();
let admin: SessionClient;
let site: Site;

beforeAll(async () => {
  admin = await createTestOrganisation(server);
  site = await createTestSite(admin);
  await inviteTestUser(admin, { displayName: 'Ivy Chen', siteIds: [site.id] });
  await inviteTestUser(admin, { displayName: 'Dev Shah', active: false });
});

async function listNames(query: string) {
  const { body } = await admin.get(`/users?${query}`);
  return body.items.map((user: User) => user.displayName);
}

describe('GET /users', () => {
  it.each([
    ['invited', 'Ivy Chen'],
    ['active', 'Alex Morgan'],
    ['deactivated', 'Dev Shah'],
  ])('filters by the status %s', async (status, expectedName) => {
    expect(await listNames(`status=${status}`)).toEqual([expectedName]);
  });

  it("filters by siteId to the site's users and the admins", async () => {
    expect(await listNames(`siteId=${site.id}`)).toEqual([
      'Alex Morgan',
      'Ivy Chen',
    ]);
  });
});
