import { getAlertId } from '@trivet/domain';
import {
  createTestSchedule,
  createTestSite,
  createTestUser,
} from '../../../__tests__/support/factories';
import {
  createRecordingKitchen,
  FAILED_READING,
  raiseAlertsAt,
  toTestInstant,
} from '../../../__tests__/support/recordingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';

const server = setUpTestServer();
let kitchen;

beforeEach(async () => {
  kitchen = await createRecordingKitchen(server);
});

function addSchedule(times: string[], siteId = kitchen.site.id) {
  return createTestSchedule(kitchen.admin, {
    siteId,
    templateId: kitchen.template.id,
    unitLabel: `Fridge ${times[0]}`,
    times,
  });
}

async function createFailAlert(): Promise<string> {
  return getAlertId('fail', (await kitchen.uploadRecord(FAILED_READING)).id);
}

/** Leaves one fail, one overdue and two missed alerts open. */
async function createMixedAlerts() {
  await createFailAlert();
  await addSchedule(['11:00', '11:30', '12:30']);
  await raiseAlertsAt(server, '12:31');
}

async function listAlerts(query = '', cursor = '') {
  const { body } = await kitchen.admin.get(`/alerts?${query}&cursor=${cursor}`);
  return body.nextCursor
    ? [...body.items, ...(await listAlerts(query, body.nextCursor))]
    : body.items;
}

function describeAlerts(alerts) {
  return alerts.map(({ kind, instance }) => `${kind} ${instance.localTime}`);
}

function acknowledgeSite() {
  return kitchen.admin.post('/alerts/ack', { siteId: kitchen.site.id });
}

describe('GET /alerts', () => {
  it('returns a fail alert with its record and instance', async () => {
    const { id } = await kitchen.uploadRecord(FAILED_READING);

    expect(await listAlerts()).toMatchObject([
      {
        kind: 'fail',
        refId: id,
        record: { id, valueC: 7.2 },
        instance: { id: kitchen.instance.id },
      },
    ]);
  });

  it.each([
    ['', ['fail 10:00', 'overdue 12:30', 'missed 11:30', 'missed 11:00']],
    ['deadlineLimit=1', ['fail 10:00', 'overdue 12:30', 'missed 11:30']],
    ['deadlineLimit=0', ['fail 10:00']],
  ])('orders "%s" by kind and then newest first', async (query, expected) => {
    await createMixedAlerts();

    expect(describeAlerts(await listAlerts(query))).toEqual(expected);
  });

  it('lists a site with a fail before one that sorts earlier by name', async () => {
    const otherSite = await createTestSite(kitchen.admin, { name: 'Abbey' });
    await addSchedule(['11:00'], otherSite.id);
    await createFailAlert();
    await raiseAlertsAt(server, '11:01');

    const siteIds = (await listAlerts()).map(({ siteId }) => siteId);

    expect(siteIds).toEqual([kitchen.site.id, otherSite.id]);
  });

  it.each(['open', 'closed'])(
    'returns each of 120 %s alerts once across pages',
    async status => {
      for (const hour of [11, 12, 13]) {
        await addSchedule(
          Array.from({ length: 40 }, (_, index) => `${hour}:${index + 10}`),
        );
      }
      await kitchen.uploadRecord();
      await raiseAlertsAt(server, '14:00');
      if (status === 'closed') {
        await acknowledgeSite();
      }

      const ids = (await listAlerts(`status=${status}`)).map(({ id }) => id);

      expect([ids.length, new Set(ids).size]).toEqual([120, 120]);
    },
  );

  it.each(['cursor=invalid', 'status=all', 'deadlineLimit=-1'])(
    'returns 422 to %s',
    async query => {
      expect((await kitchen.admin.get(`/alerts?${query}`)).status).toBe(422);
    },
  );
});

describe('GET /alerts/counts', () => {
  it('counts the open alerts of each site and kind', async () => {
    await createMixedAlerts();

    const { body } = await kitchen.admin.get('/alerts/counts');

    expect(body.items).toMatchObject([
      { siteId: kitchen.site.id, kind: 'fail', alertCount: 1 },
      { kind: 'missed', alertCount: 2 },
      { kind: 'overdue', alertCount: 1 },
    ]);
  });
});

describe('POST /alerts/:id/ack', () => {
  it('closes the alert, recording who and when', async () => {
    await kitchen.admin.post(`/alerts/${await createFailAlert()}/ack`);

    expect(await listAlerts()).toEqual([]);
    expect(await listAlerts('status=closed')).toMatchObject([
      { ackBy: kitchen.admin.user.id, ackAt: toTestInstant('10:00') },
    ]);
  });

  it('keeps the first acknowledgement', async () => {
    const path = `/alerts/${await createFailAlert()}/ack`;
    const manager = await createTestUser(server, kitchen.admin, {
      role: 'manager',
      siteIds: [kitchen.site.id],
    });
    await manager.post(path);
    await server.setTime(toTestInstant('10:05'));

    expect(await kitchen.admin.post(path)).toMatchObject({
      status: 200,
      body: { ackBy: manager.user.id, ackAt: toTestInstant('10:00') },
    });
  });

  it('returns 403 to staff', async () => {
    const staff = await createTestUser(server, kitchen.admin, {
      siteIds: [kitchen.site.id],
    });

    const response = await staff.post(`/alerts/${await createFailAlert()}/ack`);

    expect(response.status).toBe(403);
  });
});

describe('POST /alerts/ack', () => {
  it('acknowledges only that site’s overdue and missed alerts', async () => {
    const otherSite = await createTestSite(kitchen.admin);
    await addSchedule(['10:15'], otherSite.id);
    await createMixedAlerts();

    expect((await acknowledgeSite()).body).toEqual({ acknowledgedCount: 3 });
    expect(describeAlerts(await listAlerts())).toEqual([
      'fail 10:00',
      'missed 10:15',
    ]);
  });
});

describe('another site’s manager', () => {
  let manager;
  let alertId;

  beforeEach(async () => {
    alertId = await createFailAlert();
    manager = await createTestUser(server, kitchen.admin, {
      role: 'manager',
      siteIds: [(await createTestSite(kitchen.admin)).id],
    });
  });

  it.each(['/alerts', '/alerts/counts'])('gets no item from %s', async path => {
    expect((await manager.get(path)).body.items).toEqual([]);
  });

  it.each([
    ['listing', () => manager.get(`/alerts?siteId=${kitchen.site.id}`)],
    ['acknowledging one of', () => manager.post(`/alerts/${alertId}/ack`)],
    [
      'acknowledging all of',
      () => manager.post('/alerts/ack', { siteId: kitchen.site.id }),
    ],
  ])('gets 404 for %s the site’s alerts', async (_action, sendRequest) => {
    expect((await sendRequest()).status).toBe(404);
  });
});
