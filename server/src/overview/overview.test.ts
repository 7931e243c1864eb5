import { addMinutes, calculateTotals } from '@trivet/domain';
import fc from 'fast-check';
import { createId } from '../../../__tests__/support/builders';
import {
  createTestClosure,
  createTestSite,
  createTestUser,
} from '../../../__tests__/support/factories';
import {
  createRecordingKitchen,
  FAILED_READING,
  pullChanges,
  toTestInstant,
} from '../../../__tests__/support/recordingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';

const server = setUpTestServer();
let kitchen;

beforeEach(async () => {
  kitchen = await createRecordingKitchen(server);
});

async function getSiteOverview(query = '') {
  return (await kitchen.admin.get(`/overview?${query}`)).body.items[0];
}

describe('GET /overview', () => {
  it('returns today’s totals, open alerts and last contact', async () => {
    await kitchen.uploadRecord(FAILED_READING);

    expect(await getSiteOverview()).toMatchObject({
      siteId: kitchen.site.id,
      totals: { completedCount: 1, failedCount: 1, openCount: 0 },
      openAlertCount: 1,
      lastDeviceContactAt: toTestInstant('10:00'),
    });
  });

  it('lists more sites than one query counts, in name order', async () => {
    const sites = [];
    while (sites.length < 60) {
      const name = `Zone ${999 - sites.length}`;
      sites.unshift(await createTestSite(kitchen.admin, { name }));
    }

    const { items } = (await kitchen.admin.get('/overview')).body;

    expect(items.map(({ siteId }) => siteId)).toEqual(
      [kitchen.site, ...sites].map(({ id }) => id),
    );
  });

  it('takes today from the site’s timezone', async () => {
    kitchen = await createRecordingKitchen(server, {
      site: { timezone: 'Pacific/Auckland' },
    });

    expect((await getSiteOverview()).totals.openCount).toBe(1);
  });

  it('includes both ends of a range', async () => {
    const { totals } = await getSiteOverview('from=2027-01-11&to=2027-01-12');

    expect(totals.openCount).toBe(2);
  });

  it.each([
    [1, 0],
    [2, 1],
  ])(
    'with dayCount %i counts %i of yesterday’s checks',
    async (dayCount, expected) => {
      await kitchen.uploadRecord();
      await server.setTime('2027-01-12T08:00:00Z');

      const { totals } = await getSiteOverview(`dayCount=${dayCount}`);

      expect(totals.completedCount).toBe(expected);
    },
  );

  it('returns the last seven days and open fails whatever the range', async () => {
    await kitchen.uploadRecord(FAILED_READING);
    await server.setTime('2027-01-12T11:00:00Z');

    const { recentDays, todayTotals, openFailCount } = await getSiteOverview(
      'from=2026-12-01&to=2026-12-02',
    );

    expect(recentDays.slice(4)).toEqual([
      { date: '2027-01-10', completedCount: 0, missedCount: 0, failedCount: 0 },
      { date: '2027-01-11', completedCount: 1, missedCount: 0, failedCount: 1 },
      { date: '2027-01-12', completedCount: 0, missedCount: 1, failedCount: 0 },
    ]);
    expect([todayTotals.missedCount, openFailCount]).toEqual([1, 1]);
  });

  it('reports silence after a check is missed with no contact since yesterday', async () => {
    await kitchen.uploadRecord();
    await server.setTime('2027-01-12T11:00:00Z');

    expect((await getSiteOverview()).isDeviceSilent).toBe(true);
  });

  it('reports no silence on a closed day', async () => {
    await kitchen.uploadRecord();
    await createTestClosure(kitchen.admin, {
      siteId: kitchen.site.id,
      startDate: '2027-01-12',
      endDate: '2027-01-12',
    });
    await server.setTime('2027-01-12T11:00:00Z');

    expect(await getSiteOverview()).toMatchObject({
      isClosedToday: true,
      isDeviceSilent: false,
    });
  });

  it('lists only the user’s sites', async () => {
    const { id: siteId } = await createTestSite(kitchen.admin);
    const staff = await createTestUser(server, kitchen.admin, {
      siteIds: [siteId],
    });

    expect((await staff.get('/overview')).body.items).toMatchObject([
      { siteId },
    ]);
  });

  it.each(['from=2027-02-30', 'from=2027-01-12&to=2027-01-11'])(
    'returns 422 to %s',
    async query => {
      expect((await kitchen.admin.get(`/overview?${query}`)).status).toBe(422);
    },
  );

  it('returns the totals that calculateTotals gives for any instances', async () => {
    const { database } = server.dependencies;
    const now = toTestInstant('10:00');
    const timeArbitrary = fc
      .integer({ min: -1, max: 1 })
      .map(minutes => addMinutes(now, minutes));
    const stateArbitrary = fc.record({
      scheduleId: fc.option(fc.constant(kitchen.schedule.id)),
      recheckOfRecordId: fc.constantFrom(null, createId()),
      dueAt: timeArbitrary,
      missedAfter: timeArbitrary,
      startedAt: fc.constantFrom(null, now),
      cancelledAt: fc.constantFrom(null, null, null, now),
      outcome: fc.constantFrom(null, null, 'pass', 'fail', 'skipped'),
      isLate: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(stateArbitrary, { minLength: 20 }),
        async states => {
          const instances = states.map(state => ({
            ...kitchen.instance,
            ...state,
            id: createId(),
            cancelReason: state.cancelledAt && 'closure',
          }));
          await database
            .deleteFrom('instances')
            .where('siteId', '=', kitchen.site.id)
            .execute();
          await database.insertInto('instances').values(instances).execute();

          expect((await getSiteOverview()).totals).toEqual(
            calculateTotals(instances, now),
          );
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });
});

describe('lastDeviceContactAt', () => {
  function syncDevice(client, deviceId) {
    return pullChanges(client, { deviceId, activeSiteId: kitchen.site.id });
  }

  it.each([
    ['staff', toTestInstant('10:00')],
    ['manager', null],
  ])('after a sync by %s on a new device is %s', async (role, expected) => {
    const client = await createTestUser(server, kitchen.admin, {
      role,
      siteIds: [kitchen.site.id],
    });

    await syncDevice(client, 'new-device');

    expect((await getSiteOverview()).lastDeviceContactAt).toBe(expected);
  });

  it.each([
    ['10:04', '10:00'],
    ['10:06', '10:06'],
  ])(
    'after an admin’s upload at 10:00 and sync at %s is %s',
    async (syncTime, expected) => {
      await kitchen.uploadRecord();
      await server.setTime(toTestInstant(syncTime));

      await syncDevice(kitchen.admin, 'tablet');

      expect((await getSiteOverview()).lastDeviceContactAt).toBe(
        toTestInstant(expected),
      );
    },
  );

  it('ignores staff who lack the site', async () => {
    await syncDevice(await createTestUser(server, kitchen.admin), 'tablet');

    expect((await getSiteOverview()).lastDeviceContactAt).toBeNull();
  });
});
