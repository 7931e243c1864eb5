import { addDays } from '@trivet/domain';
import { createId, DEFAULT_DATE } from '../../../__tests__/support/builders';
import {
  createTestClosure,
  createTestDraft,
  createTestSite,
  createTestTeamMember,
  createTestUser,
  publishTestTemplate,
} from '../../../__tests__/support/factories';
import {
  createRecordingKitchen,
  FAILED_READING,
  pullChanges,
} from '../../../__tests__/support/recordingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { listStoredInstances } from '../../../__tests__/support/storedRows';
import { INSTANCES_PER_PAGE } from './checkChanges';

const server = setUpTestServer();
let kitchen;
let admin;

beforeEach(async () => {
  kitchen = await createRecordingKitchen(server);
  admin = kitchen.admin;
});

const NO_SITE_DATA = {
  schedules: [],
  siteClosures: [],
  teamMembers: [],
  instances: [],
  records: [],
  alerts: [],
};

describe('GET /sync without a cursor', () => {
  it('returns a snapshot with entities as their own routes return them', async () => {
    expect(await pullChanges(admin)).toEqual(
      expect.objectContaining({
        isFullSnapshot: true,
        hasMore: false,
        user: admin.user,
        sites: [kitchen.site],
        templates: [kitchen.template],
        schedules: [kitchen.schedule],
      }),
    );
  });

  it('omits the sites that the user lacks, even when siteIds names them', async () => {
    await kitchen.uploadRecord(FAILED_READING);
    const ownSite = await createTestSite(admin);
    const staff = await createTestUser(server, admin, {
      siteIds: [ownSite.id],
    });

    const page = await pullChanges(staff, {
      siteIds: `${kitchen.site.id},${ownSite.id}`,
    });

    expect(page).toMatchObject({ sites: [ownSite], ...NO_SITE_DATA });
  });

  it('returns sites and templates but no site data for an empty siteIds', async () => {
    expect(await pullChanges(admin, { siteIds: '' })).toMatchObject({
      sites: [kitchen.site],
      templates: [kitchen.template],
      ...NO_SITE_DATA,
    });
  });

  it('omits drafts and unpublished edits', async () => {
    await createTestDraft(admin);
    await admin.patch(`/templates/${kitchen.template.id}`, { maxC: 8 });

    expect((await pullChanges(admin)).templates).toMatchObject([{ maxC: 5 }]);
  });

  it.each([
    ['includes a pass', 27, {}, 1],
    ['omits a pass', 28, {}, 0],
    ['includes a fail with an open alert', 28, FAILED_READING, 1],
  ])('%s from %d days ago', async (_, dayCount, fields, expectedCount) => {
    await kitchen.uploadRecord(fields);
    await server.setTime(`${addDays(DEFAULT_DATE, dayCount)}T10:00:00Z`);

    expect((await pullChanges(admin)).records).toHaveLength(expectedCount);
  });
});

describe('GET /sync with a cursor', () => {
  let since;

  beforeEach(async () => {
    since = (await pullChanges(admin)).cursor;
  });

  it('returns no rows when nothing has changed', async () => {
    expect(await pullChanges(admin, { since })).toMatchObject({
      isFullSnapshot: false,
      sites: [],
      templates: [],
      templateVersions: [],
      ...NO_SITE_DATA,
    });
  });

  it('returns a new record with its instance and alert', async () => {
    const { id } = await kitchen.uploadRecord(FAILED_READING);

    expect(await pullChanges(admin, { since })).toMatchObject({
      instances: [{ completedRecordId: id }],
      records: [{ id }],
      alerts: [{ refId: id }],
    });
  });

  it.each([
    ['sites', 'update sites set active = false where id = $1'],
    ['schedules', 'update schedules set active = false where site_id = $1'],
    [
      'siteClosures',
      'update site_closures set deleted_at = now() where site_id = $1',
    ],
    ['records', "update records set note = 'Edited' where site_id = $1"],
    ['alerts', 'update alerts set ack_at = now() where site_id = $1'],
  ])('returns a change to %s alone', async (field, statement) => {
    await kitchen.uploadRecord(FAILED_READING);
    await createTestClosure(admin, { siteId: kitchen.site.id });
    const { cursor } = await pullChanges(admin, { since });
    await server.queryRows(statement, [kitchen.site.id]);

    expect((await pullChanges(admin, { since: cursor }))[field]).toHaveLength(
      1,
    );
  });

  it('returns a newly published version', async () => {
    await publishTestTemplate(admin, kitchen.template.id, { maxC: 4 });

    expect(await pullChanges(admin, { since })).toMatchObject({
      templates: [{ version: 2, maxC: 4 }],
      templateVersions: [{ version: 2, maxC: 4 }],
    });
  });

  it('returns a deleted closure as a changed row', async () => {
    const { id } = await createTestClosure(admin, { siteId: kitchen.site.id });
    const { cursor } = await pullChanges(admin, { since });
    await admin.delete(`/site-closures/${id}`);

    const page = await pullChanges(admin, { since: cursor });

    expect(page.siteClosures).toMatchObject([
      { id, deletedAt: expect.any(String) },
    ]);
  });

  it('returns a record again when it gains a corrective action', async () => {
    const { id } = await kitchen.uploadRecord();
    const { cursor } = await pullChanges(admin, { since });
    await server.queryRows(
      `insert into corrective_actions (record_id, action, responsible, created_at)
       values ($1, 'Called the engineer', 'Sam', now())`,
      [id],
    );

    const page = await pullChanges(admin, { since: cursor });

    expect(page.records[0].correctiveActions).toHaveLength(1);
  });

  it('returns the row of a slow transaction to a device that synced meanwhile', async () => {
    const interimPage = await server.dependencies.database
      .transaction()
      .execute(async slowTransaction => {
        await slowTransaction
          .updateTable('instances')
          .set({ unitLabel: 'Written slowly' })
          .where('id', '=', kitchen.instance.id)
          .execute();
        await createTestTeamMember(admin, { siteId: kitchen.site.id });
        return pullChanges(admin, { since });
      });

    const page = await pullChanges(admin, { since: interimPage.cursor });

    expect(interimPage).toMatchObject({
      instances: [],
      teamMembers: [{ active: true }],
    });
    expect(page).toMatchObject({
      instances: [{ unitLabel: 'Written slowly' }],
      teamMembers: [],
    });
  });

  it('returns a snapshot when siteIds changes', async () => {
    expect(
      (await pullChanges(admin, { since, siteIds: '' })).isFullSnapshot,
    ).toBe(true);
  });

  it.each(['garbage', 'e30.AAAA', '\0'])(
    'returns a snapshot for the malformed cursor %j',
    async cursor => {
      expect((await pullChanges(admin, { since: cursor })).isFullSnapshot).toBe(
        true,
      );
    },
  );

  it.each([
    ['gains a site', () => ({ siteIds: [kitchen.site.id] })],
    ['becomes an admin', () => ({ role: 'admin' })],
  ])('returns a snapshot when the user %s', async (_, buildPatch) => {
    const staff = await createTestUser(server, admin);
    const { cursor } = await pullChanges(staff, { siteIds: '' });
    await admin.patch(`/users/${staff.user.id}`, buildPatch());

    const page = await pullChanges(staff, { since: cursor, siteIds: '' });

    expect(page).toMatchObject({ isFullSnapshot: true, sites: [kitchen.site] });
  });
});

describe('GET /sync with more instances than a page holds', () => {
  let firstPage;

  beforeEach(async () => {
    const instances = Array.from({ length: INSTANCES_PER_PAGE }, () => ({
      ...kitchen.instance,
      id: createId(),
    }));
    await server.dependencies.database
      .insertInto('instances')
      .values(instances)
      .execute();
    firstPage = await pullChanges(admin);
  });

  it('returns every instance once', async () => {
    const secondPage = await pullChanges(admin, { since: firstPage.cursor });

    const storedInstances = await listStoredInstances(server, kitchen.site.id);
    expect(firstPage).toMatchObject({ hasMore: true, isFullSnapshot: true });
    expect(secondPage).toMatchObject({ hasMore: false, isFullSnapshot: false });
    expect(
      [...firstPage.instances, ...secondPage.instances].map(({ id }) => id),
    ).toEqual(storedInstances.map(({ id }) => id).sort());
  });

  it('returns a change made between pages at the next pull', async () => {
    const { id } = await kitchen.uploadRecord({
      instance: firstPage.instances[0],
    });
    const secondPage = await pullChanges(admin, { since: firstPage.cursor });

    const page = await pullChanges(admin, { since: secondPage.cursor });

    expect(page.records).toMatchObject([{ id }]);
  });
});
