import { getAlertId } from '@trivet/domain';
import { createTestClosure } from '../../../__tests__/support/factories';
import {
  createRecordingKitchen,
  raiseAlertsAt,
  toTestInstant,
} from '../../../__tests__/support/recordingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { lockInstances } from '../records/instanceQueries';
import { acknowledgeAlerts } from './acknowledgeAlerts';

const server = setUpTestServer();
let kitchen;

beforeEach(async () => {
  kitchen = await createRecordingKitchen(server);
});

describe('raiseAlerts, for a check due at 10:00 with 30 minutes of grace', () => {
  it.each([
    ['10:00', []],
    ['10:01', ['overdue']],
    ['10:30', ['overdue']],
    ['10:31', ['missed']],
  ])('at %s raises %j', async (localTime, expected) => {
    await raiseAlertsAt(server, localTime);

    expect(await kitchen.listOpenAlertKinds()).toEqual(expected);
  });

  it('resolves the overdue alert when it raises the missed one', async () => {
    await raiseAlertsAt(server, '10:01');

    await raiseAlertsAt(server, '10:31');

    expect(await kitchen.listOpenAlertKinds()).toEqual(['missed']);
  });

  it('does not raise an acknowledged alert again', async () => {
    await raiseAlertsAt(server, '10:31');
    const context = { ...server.dependencies, user: kitchen.admin.user };
    await acknowledgeAlerts(context, [
      getAlertId('missed', kitchen.instance.id),
    ]);

    await raiseAlertsAt(server, '10:32');

    expect(await kitchen.listOpenAlertKinds()).toEqual([]);
  });

  it('raises nothing on a closed date', async () => {
    await createTestClosure(kitchen.admin, { siteId: kitchen.site.id });

    await raiseAlertsAt(server, '10:31');

    expect(await kitchen.listOpenAlertKinds()).toEqual([]);
  });

  it('raises a missed alert again when the closure that resolved it is deleted', async () => {
    await raiseAlertsAt(server, '10:31');
    const { id } = await createTestClosure(kitchen.admin, {
      siteId: kitchen.site.id,
    });
    await kitchen.admin.delete(`/site-closures/${id}`);

    await raiseAlertsAt(server, '10:32');

    expect(await kitchen.listOpenAlertKinds()).toEqual(['missed']);
  });

  it('skips an instance that an upload has locked', async () => {
    await server.dependencies.database
      .transaction()
      .execute(async transaction => {
        await lockInstances(transaction, [kitchen.instance.id]);
        await raiseAlertsAt(server, '10:31');
      });

    expect(await kitchen.listOpenAlertKinds()).toEqual([]);
  });
});

describe('a record uploaded at 12:00', () => {
  it.each([
    ['10:05', '10:01', []],
    ['10:05', '10:31', []],
    ['11:00', '10:01', ['missed']],
    ['11:00', '10:31', ['missed']],
  ])(
    'taken at %s, with the last job run at %s, leaves open %j',
    async (recordTime, jobTime, expected) => {
      await raiseAlertsAt(server, jobTime);
      await server.setTime(toTestInstant('12:00'));

      await kitchen.uploadRecord({ deviceTime: toTestInstant(recordTime) });

      expect(await kitchen.listOpenAlertKinds()).toEqual(expected);
    },
  );

  it('leaves no open alert when it is on time and the job runs concurrently', async () => {
    await server.setTime(toTestInstant('12:00'));

    await Promise.all([kitchen.uploadRecord(), server.runJob('raiseAlerts')]);

    expect(await kitchen.listOpenAlertKinds()).toEqual([]);
  });
});
