import { buildScheduledInstance } from '@trivet/domain';
import { createTestOrganisation } from '../../../__tests__/support/factories';
import {
  createRecordingKitchen,
  raiseAlertsAt,
  toTestInstant,
} from '../../../__tests__/support/recordingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';

const server = setUpTestServer();
let kitchen;

beforeEach(async () => {
  kitchen = await createRecordingKitchen(server, {
    template: { type: 'cooling' },
  });
});

function startCooling(localTime, client = kitchen.admin) {
  return client.post(`/instances/${kitchen.instance.id}/start`, {
    startedAt: toTestInstant(localTime),
  });
}

describe('POST /instances/{id}/start', () => {
  it.each([
    ['14:30', []],
    ['14:31', ['missed']],
  ])('from 10:00 gives, at %s, the alerts %j', async (localTime, expected) => {
    await startCooling('10:00');

    await raiseAlertsAt(server, localTime);

    expect(await kitchen.listOpenAlertKinds()).toEqual(expected);
  });

  it.each([
    ['10:05', 'due', []],
    ['10:45', 'missed', ['missed']],
  ])(
    'from %s, uploaded at 11:00, gives status %s and the alerts %j',
    async (localTime, status, alertKinds) => {
      await raiseAlertsAt(server, '11:00');

      const response = await startCooling(localTime);

      expect(response.body.status).toBe(status);
      expect(await kitchen.listOpenAlertKinds()).toEqual(alertKinds);
    },
  );

  it('keeps the earliest start', async () => {
    await startCooling('10:00');

    await startCooling('10:20');

    expect((await kitchen.findInstance()).startedAt).toBe(
      toTestInstant('10:00'),
    );
  });

  it('creates an instance that only the device has generated', async () => {
    const dueAt = '2027-01-15T10:00:00.000Z';
    const instance = buildScheduledInstance(
      kitchen.schedule,
      { localDate: '2027-01-15', localTime: '10:00', dueAt },
      1,
    );

    await kitchen.admin.post(`/instances/${instance.id}/start`, {
      startedAt: dueAt,
      instance,
    });

    expect((await kitchen.findInstance(instance.id)).startedAt).toBe(dueAt);
  });

  it('returns 404 to another organisation', async () => {
    const otherAdmin = await createTestOrganisation(server);

    expect((await startCooling('10:00', otherAdmin)).status).toBe(404);
  });

  it('returns 422 for a temperature check', async () => {
    kitchen = await createRecordingKitchen(server);

    expect((await startCooling('10:00')).status).toBe(422);
  });
});
