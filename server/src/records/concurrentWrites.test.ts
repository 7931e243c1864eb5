import { getRecheckInstanceId } from '@trivet/domain';
import { createId } from '../../../__tests__/support/builders';
import { createTestClosure } from '../../../__tests__/support/factories';
import {
  createRecordingKitchen,
  FAILED_READING,
  toTestInstant,
} from '../../../__tests__/support/recordingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { waitForBlockedQuery } from '../../../__tests__/support/waitForBlockedQuery';
import { raiseAlerts } from '../alerts/raiseAlerts';
import { startCooling } from './startCooling';
import { uploadRecords } from './upload/uploadRecords';

const JPEG_BASE64 = Buffer.from('ffd8ffe0', 'hex').toString('base64');

const server = setUpTestServer();
let kitchen;

beforeEach(async () => {
  kitchen = await createRecordingKitchen(server);
});

/** Returns a context that awaits `concurrentWrite` after its first query. */
function interleaveAfterFirstQuery(concurrentWrite) {
  const runOnce = jest.fn().mockImplementationOnce(concurrentWrite);
  const database = server.dependencies.database.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      await runOnce();
      return result;
    },
  });
  return { ...server.dependencies, database, user: kitchen.admin.user };
}

function uploadWithConcurrentWrite(concurrentWrite, fields = {}) {
  return uploadRecords(interleaveAfterFirstQuery(concurrentWrite), {
    deviceId: 'tablet',
    sentAt: kitchen.instance.dueAt,
    records: [kitchen.buildUpload(fields)],
  });
}

describe('a change between an upload’s read and its write', () => {
  it('keeps another device’s fail', async () => {
    await uploadWithConcurrentWrite(() => kitchen.uploadRecord(FAILED_READING));

    expect((await kitchen.findInstance()).outcome).toBe('fail');
  });

  it('raises no conflict with a record that was voided', async () => {
    const { id } = await kitchen.uploadRecord();

    await uploadWithConcurrentWrite(() =>
      kitchen.admin.post(`/records/${id}/void`, { reason: 'Wrong fridge' }),
    );

    expect(await kitchen.listOpenAlertKinds()).toEqual([]);
  });

  it('keeps a conflict flag when the upload attaches a photo', async () => {
    const { id } = await kitchen.uploadRecord();

    await uploadWithConcurrentWrite(() => kitchen.uploadRecord(), {
      id,
      photoBase64: JPEG_BASE64,
    });

    expect(await kitchen.findRecord(id)).toMatchObject({
      flags: ['conflict'],
      photoUri: `/records/${id}/photo`,
    });
  });

  it('keeps the deadline of an edited schedule', async () => {
    await server.setTime(toTestInstant('09:55'));

    await uploadWithConcurrentWrite(() =>
      kitchen.admin.patch(`/schedules/${kitchen.instance.scheduleId}`, {
        graceMins: 60,
      }),
    );

    expect(await kitchen.findInstance()).toMatchObject({
      outcome: 'pass',
      missedAfter: toTestInstant('11:00'),
    });
  });

  it('reinstates an instance that a closure cancelled', async () => {
    await uploadWithConcurrentWrite(() =>
      createTestClosure(kitchen.admin, { siteId: kitchen.site.id }),
    );

    expect(await kitchen.findInstance()).toMatchObject({
      outcome: 'pass',
      cancelledAt: null,
    });
  });

  it('keeps the outcome of a re-check that arrives before its fail', async () => {
    const id = createId();
    const recheck = {
      ...kitchen.instance,
      id: getRecheckInstanceId(id),
      scheduleId: null,
      recheckOfRecordId: id,
    };
    const correctiveAction = {
      ...FAILED_READING.correctiveAction,
      recheckDueAt: recheck.dueAt,
    };

    await uploadWithConcurrentWrite(
      () => kitchen.uploadRecord({ instance: recheck }),
      {
        ...FAILED_READING,
        id,
        correctiveAction,
      },
    );

    expect((await kitchen.findInstance(recheck.id)).outcome).toBe('pass');
  });
});

it('resolves an alert that the job commits while an on-time upload waits for its lock', async () => {
  await server.setTime(toTestInstant('12:00'));
  let upload;

  await raiseAlerts(
    interleaveAfterFirstQuery(() => {
      upload = kitchen.uploadRecord();
      return waitForBlockedQuery(server);
    }),
  );
  await upload;

  expect(await kitchen.listOpenAlertKinds()).toEqual([]);
});

it('keeps a record that arrives between a cooling start’s read and its write', async () => {
  kitchen = await createRecordingKitchen(server, {
    template: { type: 'cooling' },
  });
  const { instance } = kitchen;
  const context = interleaveAfterFirstQuery(() =>
    kitchen.uploadRecord({ valueC: null, skipReason: 'Nothing to cool' }),
  );

  await startCooling(context, instance.id, {
    startedAt: instance.dueAt,
    instance,
  });

  expect((await kitchen.findInstance()).outcome).toBe('skipped');
});
