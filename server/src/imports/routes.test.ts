import type { SessionClient } from '../../../__tests__/support/apiClient';
import { buildCalendar } from '../../../__tests__/support/buildCalendar';
import {
  createEmailAddress,
  createTestKitchen,
  createTestOrganisation,
  createTestSite,
  createTestUser,
} from '../../../__tests__/support/factories';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import {
  listAuditEntries,
  listStoredInstances,
} from '../../../__tests__/support/storedRows';

const SITES_FILE = 'name,reference\nOak,1\nElm,2';

const server = setUpTestServer();
let admin: SessionClient;

function postFile(path: string, text: string, client = admin) {
  return client.post(path, Buffer.from(text), { 'Content-Type': 'text/csv' });
}

async function listSites() {
  return (await admin.get('/sites')).body.items;
}

beforeEach(async () => {
  admin = await createTestOrganisation(server);
});

describe('POST /imports/sites', () => {
  it('stores each row as a site', async () => {
    await postFile('/imports/sites', SITES_FILE);

    expect(await listSites()).toMatchObject([
      { name: 'Elm', externalId: '2' },
      { name: 'Oak', externalId: '1' },
    ]);
  });

  it('audits each site', async () => {
    await postFile('/imports/sites', SITES_FILE);

    const [site] = await listSites();
    expect(await listAuditEntries(server, site.id)).toMatchObject([
      { action: 'create', userId: admin.user.id },
    ]);
  });

  it('counts but stores nothing in a dry run', async () => {
    const response = await postFile('/imports/sites?dryRun=true', SITES_FILE);

    expect(response.body).toMatchObject({
      createdCount: 2,
      updatedCount: 0,
      unchangedCount: 0,
    });
    expect(await listSites()).toEqual([]);
  });

  it('changes nothing when repeated', async () => {
    await postFile('/imports/sites', SITES_FILE);

    const response = await postFile('/imports/sites', SITES_FILE);

    expect(response.body).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 2,
    });
  });

  it('creates each site once when the file is sent twice concurrently', async () => {
    await Promise.all(
      [1, 2].map(() => postFile('/imports/sites', 'name\nOak')),
    );

    expect(await listSites()).toHaveLength(1);
  });

  it('stores nothing and names the row and column when one row is invalid', async () => {
    const response = await postFile(
      '/imports/sites',
      'name,timezone\nOak,\nElm,Mars',
    );

    expect(response.status).toBe(422);
    expect(response.body.error.fieldErrors).toEqual({
      'rows.3.timezone': 'unknown_timezone',
    });
    expect(await listSites()).toEqual([]);
  });

  it("moves tomorrow's instances when a row changes the timezone", async () => {
    const kitchen = await createTestKitchen(server);

    await postFile(
      '/imports/sites',
      'name,timezone\nOakfield Primary,Europe/Paris',
      kitchen.admin,
    );

    const instances = await listStoredInstances(server, kitchen.site.id);
    expect(instances.at(-1).dueAt).toBe('2027-01-12T09:00:00.000Z');
  });

  it('refuses a file over 10 MB, naming the limit', async () => {
    const response = await postFile(
      '/imports/sites',
      'a'.repeat(10 * 1024 * 1024 + 1),
    );

    expect(response.status).toBe(413);
    expect(response.body.error.message).toContain('10485760');
  });
});

describe('POST /imports/users', () => {
  it('sends one invitation however often the file is imported', async () => {
    await createTestSite(admin, { name: 'Oak' });
    const email = createEmailAddress();
    const file = `name,email,role,sites\nJo Nowak,${email},staff,Oak`;

    await postFile('/imports/users', file);
    await postFile('/imports/users', file);

    expect(await server.listEmails(email)).toHaveLength(1);
  });

  it('keeps one admin when two admins demote each other concurrently', async () => {
    const otherAdmin = await createTestUser(server, admin, { role: 'admin' });
    const buildFile = ({ user }: SessionClient) =>
      `name,email,role,sites\nJo,${user.email},staff,`;

    await Promise.all([
      postFile('/imports/users', buildFile(otherAdmin), admin),
      postFile('/imports/users', buildFile(admin), otherAdmin),
    ]);

    expect(
      await server.queryRows(
        "select id from users where org_id = $1 and role = 'admin'",
        [admin.user.orgId],
      ),
    ).toHaveLength(1);
  });

  it('sends no invitation in a dry run', async () => {
    const email = createEmailAddress();

    await postFile(
      '/imports/users?dryRun=true',
      `name,email,role,sites\nJo Nowak,${email},admin,`,
    );

    expect(await server.listEmails(email)).toEqual([]);
  });

  it('gives a signed-in user the sites of their row', async () => {
    const site = await createTestSite(admin, { name: 'Oak' });
    const cook = await createTestUser(server, admin);

    await postFile(
      '/imports/users',
      `name,email,role,sites\nSam Carter,${cook.user.email},staff,Oak`,
    );

    expect((await cook.get('/sites')).body.items).toEqual([site]);
  });
});

describe('POST /imports/site-closures', () => {
  it('returns the events and stores none', async () => {
    const file = buildCalendar([
      'SUMMARY:Training day',
      'DTSTART;VALUE=DATE:20270215',
    ]);

    const response = await admin.post('/imports/site-closures', file);

    expect(response.body.items).toMatchObject([
      { name: 'Training day', startDate: '2027-02-15', endDate: '2027-02-15' },
    ]);
    expect((await admin.get('/site-closures')).body.items).toEqual([]);
  });
});
