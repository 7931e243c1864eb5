import {
  createTestDraft,
  createTestKitchen,
  createTestSchedule,
  createTestSite,
  createTestUser,
} from '../../../__tests__/support/factories';
import { START_TIME } from '../../../__tests__/support/serverControls';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import {
  listAuditEntries,
  listDueTimes,
  listStoredInstances,
} from '../../../__tests__/support/storedRows';

const server = setUpTestServer();

describe('POST /schedules', () => {
  it("defaults startDate to the site's current date", async () => {
    const { schedule } = await createTestKitchen(server, {
      site: { timezone: 'Pacific/Honolulu' },
    });

    expect(schedule).toMatchObject({
      startDate: '2027-01-10',
      effectiveFrom: START_TIME,
    });
  });

  it("generates today's and tomorrow's instances, except those already missed", async () => {
    const { site } = await createTestKitchen(server, {
      schedule: { times: ['07:00', '10:00'] },
    });

    expect(await listDueTimes(server, site.id)).toEqual([
      '2027-01-11 10:00',
      '2027-01-12 07:00',
      '2027-01-12 10:00',
    ]);
  });

  it.each([
    [{ times: [] }, { times: 'times_required' }],
    [{ times: ['24:00'] }, { 'times.0': 'invalid_time' }],
    [{ frequency: 'weekdays' }, { weekdays: 'weekdays_required' }],
    [{ graceMins: 1441 }, { graceMins: 'duration_out_of_range' }],
    [{ startDate: '2027-02-30' }, { startDate: 'invalid_date' }],
  ])('rejects %j with %j', async (overrides, expected) => {
    const { admin, schedule } = await createTestKitchen(server);

    const response = await admin.post('/schedules', {
      ...schedule,
      ...overrides,
    });

    expect(response.status).toBe(422);
    expect(response.body.error.fieldErrors).toEqual(expected);
  });

  it('rejects an unpublished template', async () => {
    const { admin, schedule } = await createTestKitchen(server);
    const draft = await createTestDraft(admin);

    const response = await admin.post('/schedules', {
      ...schedule,
      templateId: draft.id,
    });

    expect(response.body.error.fieldErrors).toEqual({
      templateId: 'not_allowed',
    });
  });

  it.each(['siteId', 'templateId'] as const)(
    "returns 404 for another organisation's %s",
    async field => {
      const { admin, schedule } = await createTestKitchen(server);
      const otherKitchen = await createTestKitchen(server);

      const response = await admin.post('/schedules', {
        ...schedule,
        [field]: otherKitchen.schedule[field],
      });

      expect(response.status).toBe(404);
      expect(response.body.error.fieldErrors).toEqual({ [field]: 'not_found' });
    },
  );
});

describe('GET /schedules', () => {
  it("lists only the schedules of a manager's sites", async () => {
    const { admin, site, template, schedule } = await createTestKitchen(server);
    const otherSite = await createTestSite(admin);
    await createTestSchedule(admin, {
      siteId: otherSite.id,
      templateId: template.id,
    });
    const manager = await createTestUser(server, admin, {
      role: 'manager',
      siteIds: [site.id],
    });

    const response = await manager.get('/schedules');

    expect(response.body).toEqual({ items: [schedule], nextCursor: null });
  });

  it('filters by siteId', async () => {
    const { admin } = await createTestKitchen(server);
    const emptySite = await createTestSite(admin);

    const response = await admin.get(`/schedules?siteId=${emptySite.id}`);

    expect(response.body.items).toEqual([]);
  });
});

describe('PATCH /schedules/:id', () => {
  it('keeps omitted fields', async () => {
    const { admin, schedule } = await createTestKitchen(server, {
      schedule: {
        unitLabel: 'Dairy fridge',
        runsWhenClosed: true,
        active: false,
      },
    });

    const response = await admin.patch(`/schedules/${schedule.id}`, {
      graceMins: 0,
    });

    expect(response.body).toEqual({ ...schedule, graceMins: 0 });
  });

  it('rejects a change of site', async () => {
    const { admin, schedule } = await createTestKitchen(server);
    const otherSite = await createTestSite(admin);

    const response = await admin.patch(`/schedules/${schedule.id}`, {
      siteId: otherSite.id,
    });

    expect(response.body.error.fieldErrors).toEqual({ siteId: 'not_allowed' });
  });

  it('updates future instances and leaves past ones', async () => {
    const { admin, site, schedule } = await createTestKitchen(server);
    await server.setTime('2027-01-11T11:00:00.000Z');

    await admin.patch(`/schedules/${schedule.id}`, {
      graceMins: 120,
      unitLabel: 'Walk-in',
    });

    expect(await listStoredInstances(server, site.id)).toMatchObject([
      {
        unitLabel: null,
        graceMins: 30,
        missedAfter: '2027-01-11T10:30:00.000Z',
      },
      {
        unitLabel: 'Walk-in',
        graceMins: 120,
        missedAfter: '2027-01-12T12:00:00.000Z',
      },
    ]);
  });

  it("starts changed times tomorrow once one of today's has passed", async () => {
    const { admin, site, schedule } = await createTestKitchen(server, {
      schedule: { times: ['10:00', '14:00'] },
    });
    await server.setTime('2027-01-11T11:00:00.000Z');

    const response = await admin.patch(`/schedules/${schedule.id}`, {
      times: ['12:00'],
    });

    expect(response.body.effectiveFrom).toBe('2027-01-12T00:00:00.000Z');
    expect(await listDueTimes(server, site.id)).toEqual([
      '2027-01-11 10:00',
      '2027-01-11 14:00',
      '2027-01-12 12:00',
    ]);
  });

  it('generates nothing for the days on which the schedule was inactive', async () => {
    const { admin, site, schedule } = await createTestKitchen(server);
    await admin.patch(`/schedules/${schedule.id}`, { active: false });
    await server.setTime('2027-01-15T11:00:00.000Z');

    await admin.patch(`/schedules/${schedule.id}`, { active: true });

    expect(await listDueTimes(server, site.id)).toEqual(['2027-01-16 10:00']);
  });

  it('audits the change', async () => {
    const { admin, schedule } = await createTestKitchen(server);

    await admin.patch(`/schedules/${schedule.id}`, { graceMins: 45 });

    expect(await listAuditEntries(server, schedule.id)).toMatchObject([
      { action: 'create', after: schedule },
      { action: 'edit', before: { graceMins: 30 }, after: { graceMins: 45 } },
    ]);
  });
});
