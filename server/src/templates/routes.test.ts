import {
  createTestDraft,
  createTestKitchen,
  createTestUser,
  publishTestTemplate,
  type TestKitchen,
} from '../../../__tests__/support/factories';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import {
  listAuditEntries,
  listDueTimes,
  listStoredInstances,
} from '../../../__tests__/support/storedRows';

const server = setUpTestServer();
let admin: TestKitchen['admin'];
let site: TestKitchen['site'];
let template: TestKitchen['template'];
let path: string;

beforeEach(async () => {
  ({ admin, site, template } = await createTestKitchen(server));
  path = `/templates/${template.id}`;
});

async function listInstanceVersions() {
  const instances = await listStoredInstances(server, site.id);
  return instances.map(({ templateVersion }) => templateVersion);
}

describe('a draft', () => {
  it('starts at version 0', async () => {
    expect(await createTestDraft(admin)).toMatchObject({
      status: 'draft',
      version: 0,
      hasUnpublishedChanges: true,
    });
  });

  it('keeps the fields that a PATCH omits', async () => {
    await admin.patch(path, { maxC: 4 });

    expect((await admin.get(path)).body).toEqual({
      ...template,
      maxC: 4,
      hasUnpublishedChanges: true,
      revision: template.revision + 1,
    });
  });

  it('validates a PATCH against the stored fields', async () => {
    const response = await admin.patch(path, { minC: 6 });

    expect(response.body.error.fieldErrors).toEqual({ minC: 'min_above_max' });
  });

  it('clears a limit that a PATCH sets to null', async () => {
    const response = await admin.patch(path, { minC: null });

    expect(response.body).toMatchObject({ minC: null, maxC: 5 });
  });

  it('has no unpublished changes once an edit is reverted', async () => {
    await admin.patch(path, { maxC: 4 });

    const response = await admin.patch(path, { maxC: 5 });

    expect(response.body.hasUnpublishedChanges).toBe(false);
  });

  it('is invisible to a manager', async () => {
    const manager = await createTestUser(server, admin, { role: 'manager' });
    await createTestDraft(admin);
    await admin.patch(path, { maxC: 4 });

    const response = await manager.get('/templates');

    expect(response.body.items).toMatchObject([{ id: template.id, maxC: 5 }]);
  });

  it('accepts one of two concurrent edits of a revision', async () => {
    const { revision } = template;

    const responses = await Promise.all(
      [3, 4].map(maxC => admin.patch(path, { maxC, revision })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('POST /templates/:id/publish', () => {
  it('adds a version and keeps the earlier one', async () => {
    await publishTestTemplate(admin, template.id, { maxC: 4 });

    expect((await admin.get(`${path}/versions`)).body.items).toMatchObject([
      { version: 2, maxC: 4, publishedByName: 'Alex Morgan' },
      { version: 1, maxC: 5 },
    ]);
  });

  it('adds no version for unchanged content', async () => {
    expect((await admin.post(`${path}/publish`)).body).toEqual(template);
  });

  it('refuses a stale revision', async () => {
    await admin.patch(path, { maxC: 4 });

    const response = await admin.post(`${path}/publish`, {
      revision: template.revision,
    });

    expect(response).toMatchObject({
      status: 409,
      body: { error: { code: 'edit_conflict' } },
    });
  });

  it("keeps today's version and moves tomorrow's instances", async () => {
    await publishTestTemplate(admin, template.id, { maxC: 4 });

    expect(await listInstanceVersions()).toEqual([1, 2]);
  });

  it('gives the previous version to dates that the generation job has not reached', async () => {
    await server.setTime('2027-01-14T08:00:00.000Z');

    await publishTestTemplate(admin, template.id, { maxC: 4 });

    expect(await listInstanceVersions()).toEqual([1, 1, 1, 1, 2]);
  });

  it('is audited', async () => {
    expect(await listAuditEntries(server, template.id)).toMatchObject([
      { action: 'create' },
      { action: 'publish', before: { version: 0 }, after: { version: 1 } },
    ]);
  });
});

describe('POST /templates/:id/retire', () => {
  it('cancels future instances and stops generation', async () => {
    await server.setTime('2027-01-11T10:05:00.000Z');

    await admin.post(`${path}/retire`);
    await server.setTime('2027-01-13T08:00:00.000Z');
    await server.runJob('generateInstances');

    expect(await listDueTimes(server, site.id)).toEqual(['2027-01-11 10:00']);
  });

  it('is undone by publishing again', async () => {
    await admin.post(`${path}/retire`);
    await server.setTime('2027-01-11T11:00:00.000Z');

    const response = await admin.post(`${path}/publish`);

    expect(response.body).toMatchObject({ status: 'published', version: 1 });
    expect(await listDueTimes(server, site.id)).toEqual(['2027-01-12 10:00']);
  });
});
