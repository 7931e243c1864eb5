import { getAlertId } from '@trivet/domain';
import {
  buildCoolingReadings,
  createId,
} from '../../../../__tests__/support/builders';
import {
  createRecordingKitchen,
  FAILED_READING,
  pullChanges,
  toTestInstant,
} from '../../../../__tests__/support/recordingKitchen';
import { setUpTestServer } from '../../../../__tests__/support/startTestServer';
import {
  listAuditEntries,
  listStoredAlerts,
} from '../../../../__tests__/support/storedRows';
import { uploadRecords } from './uploadRecords';

const server = setUpTestServer();
let kitchen;

beforeEach(async () => {
  kitchen = await createRecordingKitchen(server);
});

async function countUploadQueries(recordCount) {
  const transformResult = jest.fn(async ({ result }) => result);
  const database = server.dependencies.database.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult,
  });
  const records = Array.from({ length: recordCount }, () => {
    const instance = {
      ...kitchen.instance,
      id: createId(),
      scheduleId: null,
      adhocReason: 'Power cut',
    };
    return kitchen.buildUpload({ ...FAILED_READING, instance });
  });
  await uploadRecords(
    { ...server.dependencies, database, user: kitchen.admin.user },
    { deviceId: 'tablet', sentAt: kitchen.instance.dueAt, records },
  );
  return transformResult.mock.calls.length;
}

describe('POST /records', () => {
  it('stores a pass and completes its instance', async () => {
    const upload = kitchen.buildUpload({ valueC: 3.5 });

    const response = await kitchen.uploadRecords([upload]);

    expect(response.status).toBe(200);
    expect(response.body.results).toEqual([
      { id: upload.id, status: 'synced', outcome: 'pass' },
    ]);
    expect(await kitchen.findRecord(upload.id)).toMatchObject({
      valueC: 3.5,
      flags: [],
      syncState: 'synced',
    });
    expect(await kitchen.findInstance()).toMatchObject({
      status: 'completed',
      completedRecordId: upload.id,
    });
  });

  it('stores a fail with its corrective action and one alert', async () => {
    const { id } = await kitchen.uploadRecord(FAILED_READING);

    expect(await kitchen.findRecord(id)).toMatchObject({
      outcome: 'fail',
      correctiveActions: [FAILED_READING.correctiveAction],
    });
    expect(await listStoredAlerts(server, kitchen.site.id)).toMatchObject([
      { id: getAlertId('fail', id), kind: 'fail', refId: id },
    ]);
  });

  it('ignores an outcome that the client sends', async () => {
    const result = await kitchen.uploadRecord({
      ...FAILED_READING,
      outcome: 'pass',
    });

    expect(result.outcome).toBe('fail');
  });

  it('adds an audit entry', async () => {
    const { id } = await kitchen.uploadRecord();

    expect(await listAuditEntries(server, id)).toMatchObject([
      { entity: 'record', action: 'create', userId: kitchen.admin.user.id },
    ]);
  });

  it.each([
    [{ valueC: 7.2 }, { correctiveAction: 'corrective_action_required' }],
    [{ valueC: 150.1 }, { valueC: 'temperature_out_of_range' }],
    [{ valueC: null }, { valueC: 'required' }],
    [{ note: 'a\0b' }, { note: 'invalid_characters' }],
    [{ id: 'not-a-uuid' }, { id: 'invalid' }],
  ])('rejects %j and stores the next record', async (fields, fieldErrors) => {
    const uploads = [kitchen.buildUpload(fields), kitchen.buildUpload()];

    const response = await kitchen.uploadRecords(uploads);

    expect(response.status).toBe(422);
    expect(response.body.results).toMatchObject([
      { id: uploads[0].id, status: 'rejected', fieldErrors },
      { id: uploads[1].id, status: 'synced' },
    ]);
    expect((await pullChanges(kitchen.admin)).records).toHaveLength(1);
  });

  it('rejects a record that is not an object', async () => {
    const response = await kitchen.uploadRecords([null]);

    expect(response.body.results).toMatchObject([{ status: 'rejected' }]);
  });

  it('runs as many queries for 100 records as for one', async () => {
    expect(await countUploadQueries(100)).toBe(await countUploadQueries(1));
  });

  it('refuses more than 100 records and names the limit', async () => {
    const response = await kitchen.uploadRecords(Array(101).fill({}));

    expect(response.status).toBe(422);
    expect(response.body.error.message).toContain('100');
  });
});

describe('a resent record', () => {
  it('succeeds and changes nothing', async () => {
    const result = await kitchen.uploadRecord(FAILED_READING);
    const { cursor } = await pullChanges(kitchen.admin);

    const resendResult = await kitchen.uploadRecord({
      ...FAILED_READING,
      id: result.id,
      note: 'Added later',
    });

    expect(resendResult).toEqual(result);
    expect(await pullChanges(kitchen.admin, { since: cursor })).toMatchObject({
      instances: [],
      records: [],
      alerts: [],
    });
    expect(await listAuditEntries(server, result.id)).toHaveLength(1);
  });

  it.each([
    [
      { type: 'cooling' },
      { coolingReadings: buildCoolingReadings({ 0: 75, 70: 4.1 }) },
    ],
    [
      { type: 'passfail', items: ['Floor'] },
      { itemResults: [{ item: 'Floor', result: 'pass' }] },
    ],
  ])('succeeds for a template of %j', async (template, readings) => {
    const { uploadRecord } = await createRecordingKitchen(server, { template });
    const fields = { id: createId(), valueC: null, ...readings };
    await uploadRecord(fields);

    expect((await uploadRecord(fields)).status).toBe('synced');
  });

  it('is stored once when it is repeated within and across concurrent requests', async () => {
    const upload = kitchen.buildUpload(FAILED_READING);

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => kitchen.uploadRecords([upload, upload])),
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(200));
    expect(await listAuditEntries(server, upload.id)).toHaveLength(1);
  });

  it('is rejected when a concurrent request uses its id for another instance', async () => {
    const id = createId();
    const instances = ['10:05', '10:10', '10:15'].map(localTime => ({
      ...kitchen.instance,
      id: createId(),
      localTime,
    }));

    const results = await Promise.all(
      instances.map(instance => kitchen.uploadRecord({ id, instance })),
    );

    expect(results.map(({ status }) => status).sort()).toEqual([
      'rejected',
      'rejected',
      'synced',
    ]);
  });

  it('is rejected when its reading differs', async () => {
    const { id } = await kitchen.uploadRecord({ valueC: 3 });

    const result = await kitchen.uploadRecord({ id, valueC: 4 });

    expect(result.fieldErrors).toEqual({ id: 'id_reused' });
    expect((await kitchen.findRecord(id)).valueC).toBe(3);
  });
});

describe('a second record for one instance', () => {
  it('returns 409, flags both records and raises a conflict alert', async () => {
    await kitchen.uploadRecord();

    const response = await kitchen.uploadRecords([kitchen.buildUpload()]);

    expect(response.status).toBe(409);
    expect((await pullChanges(kitchen.admin)).records).toMatchObject(
      Array(2).fill({ flags: ['conflict'], syncState: 'conflict' }),
    );
    expect(await kitchen.listOpenAlertKinds()).toEqual(['conflict']);
  });

  it('reports both as conflicts when they share a request', async () => {
    const response = await kitchen.uploadRecords([
      kitchen.buildUpload(),
      kitchen.buildUpload(),
    ]);

    expect(response.body.results).toMatchObject(
      Array(2).fill({ status: 'conflict' }),
    );
  });

  it('does not turn a fail into a pass', async () => {
    await kitchen.uploadRecord(FAILED_READING);

    await kitchen.uploadRecord({ deviceTime: toTestInstant('09:55') });

    expect((await kitchen.findInstance()).outcome).toBe('fail');
  });

  it('is detected when concurrent requests create the instance', async () => {
    const instance = {
      ...kitchen.instance,
      id: createId(),
      localTime: '10:15',
    };

    await Promise.all(
      Array.from({ length: 8 }, () => kitchen.uploadRecord({ instance })),
    );

    expect((await pullChanges(kitchen.admin)).records).toMatchObject(
      Array(8).fill({ flags: ['conflict'] }),
    );
  });

  it('is neither a conflict nor late when the on-time first record is voided', async () => {
    const { id } = await kitchen.uploadRecord();
    await server.queryRows(
      'update records set voided_at = now() where id = $1',
      [id],
    );
    await server.setTime(toTestInstant('14:00'));

    const result = await kitchen.uploadRecord({
      deviceTime: toTestInstant('14:00'),
    });

    expect((await kitchen.findRecord(result.id)).flags).toEqual([]);
  });
});
