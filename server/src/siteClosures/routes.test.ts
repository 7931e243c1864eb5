import {
  buildSiteClosure,
  createId,
} from '../../../__tests__/support/builders';
import {
  createTestClosure,
  createTestKitchen,
  createTestSite,
  type TestKitchen,
} from '../../../__tests__/support/factories';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import {
  listAuditEntries,
  listDueTimes,
  listStoredAlerts,
} from '../../../__tests__/support/storedRows';

const server = setUpTestServer();
const period = {
  name: 'Half term',
  startDate: '2027-01-12',
  endDate: '2027-01-15',
};
let admin: TestKitchen['admin'];
let siteId: string;

beforeEach(async () => {
  const kitchen = await createTestKitchen(server);
  admin = kitchen.admin;
  siteId = kitchen.site.id;
});

describe('POST /site-closures', () => {
  it("cancels its dates' instances", async () => {
    await createTestClosure(admin, { siteId });

    expect(await listDueTimes(server, siteId)).toEqual(['2027-01-12 10:00']);
  });

  it('applies to instances that are generated later', async () => {
    await createTestClosure(admin, { siteId, ...period });
    await server.setTime('2027-01-15T08:00:00.000Z');

    await server.runJob('generateInstances');

    expect(await listDueTimes(server, siteId)).toEqual([
      '2027-01-11 10:00',
      '2027-01-16 10:00',
    ]);
  });

  it('rejects an end before the start', async () => {
    const response = await admin.post(
      '/site-closures',
      buildSiteClosure({ siteId, endDate: '2027-01-10' }),
    );

    expect(response.body.error.fieldErrors).toEqual({
      endDate: 'end_before_start',
    });
  });

  it('rejects an exact duplicate', async () => {
    const closure = await createTestClosure(admin, { siteId });

    const response = await admin.post('/site-closures', closure);

    expect(response.body.error.fieldErrors).toEqual({ name: 'duplicate' });
  });
});

describe('a closure entered after its check was missed', () => {
  const enteredAt = '2027-01-14T08:00:00.000Z';
  let closureId: string;

  beforeEach(async () => {
    await server.setTime('2027-01-11T11:00:00.000Z');
    await server.runJob('raiseAlerts');
    await server.setTime(enteredAt);
    closureId = (await createTestClosure(admin, { siteId })).id;
  });

  it('resolves the alert', async () => {
    expect(await listStoredAlerts(server, siteId)).toMatchObject([
      { kind: 'missed', resolvedAt: enteredAt },
    ]);
  });

  it('restores the check and its alert when deleted', async () => {
    await admin.delete(`/site-closures/${closureId}`);
    await server.runJob('raiseAlerts');

    const [alert] = await listStoredAlerts(server, siteId);
    expect(alert).toMatchObject({
      createdAt: '2027-01-11T11:00:00.000Z',
      resolvedAt: null,
    });
    expect(await listDueTimes(server, siteId)).toContain('2027-01-11 10:00');
  });
});

describe('PATCH /site-closures/:id', () => {
  it('restores the dates that shortening uncovers', async () => {
    const { id } = await createTestClosure(admin, {
      siteId,
      endDate: '2027-01-12',
    });

    await admin.patch(`/site-closures/${id}`, { endDate: '2027-01-11' });

    expect(await listDueTimes(server, siteId)).toEqual(['2027-01-12 10:00']);
  });

  it('dates an extended closure from its extension', async () => {
    const { id } = await createTestClosure(admin, { siteId });
    await server.setTime('2027-01-14T08:00:00.000Z');

    const response = await admin.patch(`/site-closures/${id}`, {
      endDate: '2027-01-12',
    });

    expect(response.body.createdAt).toBe('2027-01-14T08:00:00.000Z');
  });
});

describe('DELETE /site-closures/:id', () => {
  it('removes the closure from the list', async () => {
    const { id } = await createTestClosure(admin, { siteId });
    const remainingClosure = await createTestClosure(admin, {
      siteId,
      ...period,
    });

    await admin.delete(`/site-closures/${id}`);

    const response = await admin.get(`/site-closures?siteId=${siteId}`);
    expect(response.body.items).toEqual([remainingClosure]);
  });

  it('is audited', async () => {
    const { id } = await createTestClosure(admin, { siteId });

    await admin.delete(`/site-closures/${id}`);

    expect(await listAuditEntries(server, id)).toMatchObject([
      { action: 'create' },
      { action: 'delete' },
    ]);
  });
});

describe('POST /site-closures/bulk', () => {
  it('creates only the closures that a site lacks', async () => {
    const otherSite = await createTestSite(admin);
    await createTestClosure(admin, { siteId: otherSite.id, ...period });

    const response = await admin.post('/site-closures/bulk', {
      siteIds: [siteId, otherSite.id],
      siteClosures: [period],
    });

    expect(response.body).toEqual({ createdCount: 1, unchangedCount: 1 });
    expect(await listDueTimes(server, siteId)).toEqual(['2027-01-11 10:00']);
  });

  it("stores nothing when one site is another organisation's", async () => {
    const otherKitchen = await createTestKitchen(server);

    const response = await admin.post('/site-closures/bulk', {
      siteIds: [siteId, otherKitchen.site.id],
      siteClosures: [period],
    });

    expect(response.status).toBe(404);
    expect((await admin.get('/site-closures')).body.items).toEqual([]);
  });

  it('names the limit when sites multiplied by periods exceed it', async () => {
    const response = await admin.post('/site-closures/bulk', {
      siteIds: Array.from({ length: 101 }, createId),
      siteClosures: Array(200).fill(period),
    });

    expect(response.body.error.message).toBe(
      'siteClosures: too_many (maximum 20000)',
    );
  });
});
