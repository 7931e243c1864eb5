import {
  addMinutes,
  buildHistory,
  buildHistoryItem,
  HISTORY_STATUSES,
} from '@trivet/domain';
import fc from 'fast-check';
import { requireStatus } from '../../../__tests__/support/apiClient';
import { createId } from '../../../__tests__/support/builders';
import {
  createTestSchedule,
  createTestSite,
  createTestUser,
} from '../../../__tests__/support/factories';
import {
  createRecordingKitchen,
  FAILED_READING,
  pullChanges,
  raiseAlertsAt,
  toTestInstant,
} from '../../../__tests__/support/recordingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';

const server = setUpTestServer();
let kitchen;

beforeEach(async () => {
  kitchen = await createRecordingKitchen(server);
});

async function getHistory(query = {}, client = kitchen.admin) {
  const parameters = Object.entries(query).filter(([, value]) => value);
  return requireStatus(
    await client.get(`/history?${new URLSearchParams(parameters)}`),
    200,
  );
}

async function replaceInstances(states) {
  const { database } = server.dependencies;
  const instances = states.map(state => ({
    ...kitchen.instance,
    ...state,
    id: createId(),
  }));
  await database
    .deleteFrom('instances')
    .where('siteId', '=', kitchen.site.id)
    .execute();
  await database.insertInto('instances').values(instances).execute();
}

async function createSecondSite() {
  const site = await createTestSite(kitchen.admin);
  await createTestSchedule(kitchen.admin, {
    siteId: site.id,
    templateId: kitchen.template.id,
  });
  return site;
}

describe('GET /history', () => {
  it('returns the totals and each instance with its records', async () => {
    const { id } = await kitchen.uploadRecord(FAILED_READING);

    expect(await getHistory()).toMatchObject({
      totals: { completedCount: 1, failedCount: 1, completionPercent: 100 },
      dailyTotals: [{ localDate: '2027-01-11', completedCount: 1 }],
      items: [{ status: 'completed', records: [{ id, valueC: 7.2 }] }],
      nextCursor: null,
    });
  });

  it('covers only the user’s sites when siteId is omitted', async () => {
    const { id: siteId } = await createSecondSite();
    const staff = await createTestUser(server, kitchen.admin, {
      siteIds: [siteId],
    });

    expect((await getHistory({}, staff)).items).toMatchObject([{ siteId }]);
  });

  it.each([
    ['from=2027-01-12&to=2027-01-11', { to: 'end_before_start' }],
    ['status=lost', { status: 'invalid' }],
    ['cursor=abc', { cursor: 'invalid' }],
  ])('returns 422 to %s', async (query, fieldErrors) => {
    expect(await kitchen.admin.get(`/history?${query}`)).toMatchObject({
      status: 422,
      body: { error: { fieldErrors } },
    });
  });

  it('pages through instances that share a due time, each exactly once', async () => {
    await replaceInstances(Array(150).fill({}));

    const firstPage = await getHistory();
    const lastPage = await getHistory({ cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([150, 150]);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('counts an on-time record as completed when it is uploaded hours later', async () => {
    await raiseAlertsAt(server, '15:00');

    await kitchen.uploadRecord({ deviceTime: toTestInstant('10:05') });

    expect((await getHistory()).totals).toMatchObject({
      completedCount: 1,
      missedCount: 0,
    });
    expect(await kitchen.listOpenAlertKinds()).toEqual([]);
  });
});

describe('GET /history for any instances', () => {
  const now = toTestInstant('10:00');
  const dateArbitrary = fc.constantFrom(
    '2027-01-09',
    '2027-01-10',
    '2027-01-11',
  );
  const timeArbitrary = fc
    .constantFrom(-1, 0, 1, 10, 11)
    .map(minutes => addMinutes(now, minutes));

  function buildStateArbitrary() {
    return fc.record({
      templateId: fc.option(fc.constant(kitchen.template.id)),
      scheduleId: fc.option(fc.constant(kitchen.schedule.id)),
      recheckOfRecordId: fc.constantFrom(null, createId()),
      localDate: dateArbitrary,
      dueAt: timeArbitrary,
      missedAfter: timeArbitrary,
      startedAt: fc.constantFrom(null, now),
      cancelledAt: fc.constantFrom(null, null, null, now),
      outcome: fc.constantFrom(null, null, null, 'pass', 'fail', 'skipped'),
      isLate: fc.boolean(),
    });
  }

  it('equals the result that a device builds from its synced rows', async () => {
    const filterArbitrary = fc.record({
      from: dateArbitrary,
      to: fc.constant('2027-01-11'),
      status: fc.constantFrom(undefined, ...HISTORY_STATUSES),
      templateId: fc.constantFrom(undefined, kitchen.template.id),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(buildStateArbitrary(), { minLength: 40, maxLength: 60 }),
        filterArbitrary,
        async (states, filter) => {
          await replaceInstances(states);
          const { instances } = await pullChanges(kitchen.admin);
          const items = instances.map(row => buildHistoryItem(row, [], now));

          expect(await getHistory(filter)).toEqual({
            ...buildHistory(items, filter, now),
            nextCursor: null,
          });
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });

  it.each([
    'completed',
    'missed',
    'late',
    'overdue',
    'open',
    'skipped',
    'adhoc',
    'failed',
  ])('lists for status=%s what its total counts', async status => {
    await replaceInstances(
      fc.sample(buildStateArbitrary(), { seed: 1, numRuns: 150 }),
    );

    const { totals, items } = await getHistory({ status });

    expect(items.length).toBeGreaterThan(0);
    expect(items).toHaveLength(totals[`${status}Count`]);
  });
});
