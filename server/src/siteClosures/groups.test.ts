import type { ClosureGroup } from '@trivet/domain';
import {
  createTestClosure,
  createTestKitchen,
  createTestSite,
  createTestUser,
  type TestKitchen,
} from '../../../__tests__/support/factories';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { listDueTimes } from '../../../__tests__/support/storedRows';

const server = setUpTestServer();
const period = { name: 'Snow', startDate: '2027-01-11', endDate: '2027-01-12' };
let admin: TestKitchen['admin'];
let group: ClosureGroup;

async function listGroups(client = admin) {
  return (await client.get('/site-closures/groups')).body.items;
}

beforeEach(async () => {
  const kitchen = await createTestKitchen(server);
  admin = kitchen.admin;
  group = {
    ...period,
    siteIds: [kitchen.site.id, (await createTestSite(admin)).id],
  };
  await admin.post('/site-closures/bulk', {
    siteIds: group.siteIds,
    siteClosures: [period],
  });
});

it('lists a closure of two sites as one group', async () => {
  expect(await listGroups()).toEqual([
    { ...period, siteIds: expect.arrayContaining(group.siteIds) },
  ]);
});

it("omits the sites outside a manager's scope", async () => {
  const siteIds = group.siteIds.slice(1);
  const manager = await createTestUser(server, admin, {
    role: 'manager',
    siteIds,
  });

  expect(await listGroups(manager)).toEqual([{ ...period, siteIds }]);
});

it('restores the instances that a shortened group no longer covers', async () => {
  await admin.post('/site-closures/groups/update', {
    group,
    period: { ...period, endDate: '2027-01-11' },
  });

  expect(await listDueTimes(server, group.siteIds[0])).toEqual([
    '2027-01-12 10:00',
  ]);
});

it('merges a group into the one whose name and dates it is given', async () => {
  const renamedPeriod = { ...period, name: 'Flood' };
  await createTestClosure(admin, {
    ...renamedPeriod,
    siteId: group.siteIds[0],
  });

  await admin.post('/site-closures/groups/update', {
    group,
    period: renamedPeriod,
  });

  expect(await listGroups()).toEqual([
    { ...renamedPeriod, siteIds: [expect.any(String), expect.any(String)] },
  ]);
});

it('refuses a patch that would repeat a closure of the same site', async () => {
  const { id } = await createTestClosure(admin, { siteId: group.siteIds[0] });

  const response = await admin.patch(`/site-closures/${id}`, period);

  expect(response.body.error.fieldErrors).toEqual({ name: 'duplicate' });
});

it('deletes the closure only at the named sites', async () => {
  await admin.post('/site-closures/groups/delete', {
    ...group,
    siteIds: [group.siteIds[0]],
  });

  expect(await listGroups()).toEqual([
    { ...period, siteIds: [group.siteIds[1]] },
  ]);
});

it('returns 404 for a group that has been changed since it was listed', async () => {
  const response = await admin.post('/site-closures/groups/delete', {
    ...group,
    name: 'Flood',
  });

  expect(response.status).toBe(404);
});
