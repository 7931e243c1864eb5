import {
  createTestKitchen,
  createTestSchedule,
  createTestSite,
  createTestUser,
} from '../../../__tests__/support/factories';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import {
  listAuditEntries,
  listDueTimes,
} from '../../../__tests__/support/storedRows';

const server = setUpTestServer();

const PER_SERVICE_KITCHEN = {
  site: { mealServices: [{ name: 'Lunch', time: '12:00' }] },
  schedule: { frequency: 'per_service' as const, weekdays: [1] },
};

async function createSourceAndTarget(overrides = {}) {
  const kitchen = await createTestKitchen(server, overrides);
  const target = await createTestSite(kitchen.admin);
  return {
    ...kitchen,
    target,
    copySchedules: (client = kitchen.admin) =>
      client.post('/schedules/copy', {
        sourceSiteId: kitchen.site.id,
        targetSiteIds: [target.id],
      }),
  };
}

describe('POST /schedules/copy', () => {
  it("generates the target site's instances", async () => {
    const { target, copySchedules } = await createSourceAndTarget();

    await copySchedules();

    expect(await listDueTimes(server, target.id)).toEqual([
      '2027-01-11 10:00',
      '2027-01-12 10:00',
    ]);
  });

  it('generates nothing for the dates before the copy', async () => {
    const { target, copySchedules } = await createSourceAndTarget();
    await server.setTime('2027-01-14T11:00:00Z');

    await copySchedules();

    expect(await listDueTimes(server, target.id)).toEqual(['2027-01-15 10:00']);
  });

  it('audits each copy', async () => {
    const { admin, target, copySchedules } = await createSourceAndTarget();

    await copySchedules();

    const { body } = await admin.get(`/schedules?siteId=${target.id}`);
    expect(await listAuditEntries(server, body.items[0].id)).toMatchObject([
      { action: 'create', after: body.items[0] },
    ]);
  });

  it('creates nothing when repeated', async () => {
    const { copySchedules } = await createSourceAndTarget();
    await copySchedules();

    expect((await copySchedules()).body).toMatchObject({
      createdCount: 0,
      unchangedCount: 1,
    });
  });

  it('skips a check that the target has at other times', async () => {
    const { admin, schedule, target, copySchedules } =
      await createSourceAndTarget();
    await createTestSchedule(admin, {
      ...schedule,
      siteId: target.id,
      times: ['09:00'],
    });

    expect((await copySchedules()).body.createdCount).toBe(0);
  });

  it('skips an earlier copy that the target has renamed', async () => {
    const { admin, target, copySchedules } = await createSourceAndTarget();
    await copySchedules();
    const { body } = await admin.get(`/schedules?siteId=${target.id}`);
    await admin.patch(`/schedules/${body.items[0].id}`, { unitLabel: 'Dairy' });

    expect((await copySchedules()).body.createdCount).toBe(0);
  });

  it('adds a second schedule of a check that was copied earlier', async () => {
    const { admin, schedule, target, copySchedules } =
      await createSourceAndTarget();
    await copySchedules();
    await createTestSchedule(admin, { ...schedule, times: ['14:00'] });

    await copySchedules();

    expect(await listDueTimes(server, target.id)).toEqual([
      '2027-01-11 10:00',
      '2027-01-11 14:00',
      '2027-01-12 10:00',
      '2027-01-12 14:00',
    ]);
  });

  it('skips an inactive schedule', async () => {
    const { copySchedules } = await createSourceAndTarget({
      schedule: { active: false },
    });

    expect((await copySchedules()).body.createdCount).toBe(0);
  });

  it('skips the schedule of a retired template', async () => {
    const { admin, template, copySchedules } = await createSourceAndTarget();
    await admin.post(`/templates/${template.id}/retire`);

    expect((await copySchedules()).body.createdCount).toBe(0);
  });

  it("gives the source's service times to a target that has none", async () => {
    const { target, copySchedules } =
      await createSourceAndTarget(PER_SERVICE_KITCHEN);

    const response = await copySchedules();

    expect(response.body.updatedSiteCount).toBe(1);
    expect(await listDueTimes(server, target.id)).toEqual(['2027-01-11 12:00']);
  });

  it("keeps a target's own service times", async () => {
    const { admin, target, copySchedules } =
      await createSourceAndTarget(PER_SERVICE_KITCHEN);
    await admin.patch(`/sites/${target.id}`, {
      mealServices: [{ name: 'Lunch', time: '12:45' }],
    });

    await copySchedules();

    expect(await listDueTimes(server, target.id)).toEqual(['2027-01-11 12:45']);
  });

  it.each(['site', 'target'] as const)(
    'returns 404 to a manager whose only site is the %s',
    async siteName => {
      const kitchen = await createSourceAndTarget();
      const manager = await createTestUser(server, kitchen.admin, {
        role: 'manager',
        siteIds: [kitchen[siteName].id],
      });

      expect((await kitchen.copySchedules(manager)).status).toBe(404);
    },
  );
});
