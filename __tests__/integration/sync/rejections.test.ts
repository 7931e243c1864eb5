import type { FieldErrors } from '@trivet/domain';
import { signOutUser } from '../../../src/auth/sessionThunks';
import type { NewRecord } from '../../../src/recording/saveRecord';
import { captureRecordOrigin } from '../../../src/recording/recordOrigin';
import { correctEntry } from '../../../src/sync/correction/correctEntry';
import {
  buildCorrectionSchema,
  type CorrectionValues,
  getCorrectionDefaults,
} from '../../../src/sync/correction/correctionForm';
import { selectQueueEntry } from '../../../src/sync/queue/queueSelectors';
import { retryEntries } from '../../../src/sync/queue/queueThunks';
import { createId } from '../../support/builders';
import { FAILED_READING } from '../../support/recordingKitchen';
import { rejectRecords } from '../../support/rejectRecords';
import { type HeadlessApp, setUpSyncTest } from '../../support/setUpSyncTest';

const { kitchen, setTime, openApp, listServerRecords, listServerRecordIds } =
  setUpSyncTest();
let app: HeadlessApp;

beforeEach(async () => {
  app = await openApp();
});

async function saveAndSync(fields: Partial<NewRecord> = {}) {
  const recordId = await app.saveReading('Dairy fridge', fields);
  await app.runSync();
  return recordId;
}

function saveRejectedRecord(fieldErrors: FieldErrors) {
  app.network.injectFaultOnce('POST /records', rejectRecords(fieldErrors));
  return saveAndSync();
}

function buildOrigin(overrides: object) {
  return {
    ...app.store.dispatch(captureRecordOrigin(kitchen.site.id)),
    ...overrides,
  };
}

async function correctRecord(
  recordId: string,
  values: Partial<CorrectionValues> = {},
) {
  const entry = selectQueueEntry(app.getState(), recordId);
  const correction = buildCorrectionSchema(kitchen.template).parse({
    ...getCorrectionDefaults(entry),
    ...values,
  });
  await app.store.dispatch(correctEntry(entry, correction));
  await app.runSync();
}

describe('when one record in a batch is rejected', () => {
  let rejectedId: string;
  let validId: string;

  beforeEach(async () => {
    app.network.setOnline(false);
    rejectedId = await app.saveReading('Dairy fridge', {
      origin: buildOrigin({ teamMemberId: createId() }),
    });
    validId = await app.saveReading('Meat fridge');
    await app.runSync();
    app.network.setOnline(true);
    await app.runSync();
  });

  it('stores the later record', async () => {
    expect(await listServerRecordIds()).toEqual([validId]);
  });

  it('keeps the rejected record and its field errors across a restart', async () => {
    await app.restartStore();

    expect(app.getState().queue.orderedEntries).toMatchObject([
      {
        status: 'rejected',
        upload: { id: rejectedId },
        fieldErrors: { teamMemberId: 'not_found' },
      },
    ]);
  });

  it('does not resend the rejected record by itself', async () => {
    app.network.requestLog.length = 0;

    await app.runSync();

    expect(app.network.requestLog).not.toContain('POST /records');
  });
});

it('resends a rejected record on retry', async () => {
  const recordId = await saveRejectedRecord({ note: 'invalid' });

  await app.store.dispatch(retryEntries());

  expect(await listServerRecordIds()).toEqual([recordId]);
});

describe('a correction', () => {
  it('keeps the original time and author when another user makes it later', async () => {
    const id = await saveRejectedRecord({ note: 'invalid_characters' });
    await setTime('2027-01-11T15:00:00.000Z');
    await app.store.dispatch(signOutUser());
    await app.signInAs(kitchen.admin);

    await correctRecord(id, { note: 'Door seal checked' });

    expect(await listServerRecords()).toMatchObject([
      {
        id,
        note: 'Door seal checked',
        deviceTime: '2027-01-11T09:55:00.000Z',
        userId: kitchen.cook.user.id,
        flags: [],
      },
    ]);
  });

  it.each([
    ['team member', { teamMemberId: createId(), teamMemberName: 'Jo Reed' }],
    ['account', { userId: createId(), userName: 'Jo Reed' }],
  ])(
    'moves the name of an unknown %s to the note',
    async (_kind, overrides) => {
      await correctRecord(
        await saveAndSync({
          origin: buildOrigin(overrides),
          note: 'Top shelf',
        }),
      );

      expect(await listServerRecords()).toMatchObject([
        { note: 'Recorded by Jo Reed.\nTop shelf' },
      ]);
    },
  );

  it('stores the reading of an unknown schedule on an ad-hoc check', async () => {
    const instance = {
      ...app.findCheck().instance,
      id: createId(),
      scheduleId: createId(),
    };

    await correctRecord(await saveAndSync({ instance }));

    expect(await listServerRecords()).toMatchObject([
      { valueC: 3, templateId: kitchen.template.id },
    ]);
  });

  it.each([
    [
      { valueC: 3 },
      { outcome: 'pass', note: expect.stringMatching(/^3.0\s°C$/) },
    ],
    [
      FAILED_READING,
      { outcome: 'fail', note: expect.stringMatching(/^7.2\s°C$/) },
    ],
    [
      { valueC: null, skipReason: 'Switched off' },
      { outcome: 'skipped', note: null },
    ],
  ])(
    'keeps the outcome of %j when the template version is unknown',
    async (fields, expected) => {
      const instance = { ...app.findCheck().instance, templateVersion: 9 };

      await correctRecord(await saveAndSync({ instance, ...fields }));

      expect(await listServerRecords()).toMatchObject([expected]);
    },
  );

  it("adds the corrective action that the server's limits require", async () => {
    const recordId = await saveAndSync({
      valueC: 7,
      template: { ...kitchen.template, maxC: 8 },
    });

    await correctRecord(recordId, { action: 'Moved the food' });

    expect(app.findCheck().records).toMatchObject([
      {
        outcome: 'fail',
        syncState: 'synced',
        correctiveActions: [{ action: 'Moved the food' }],
      },
    ]);
  });

  it('requires a corrective action when the new temperature fails', async () => {
    const recordId = await saveRejectedRecord({
      valueC: 'temperature_out_of_range',
    });

    await expect(correctRecord(recordId, { valueC: '9' })).rejects.toThrow(
      'corrective_action_required',
    );
  });

  it('keeps both readings when an id was reused', async () => {
    const id = await saveAndSync({ valueC: 3 });
    await saveAndSync({ id, valueC: 4 });

    await correctRecord(id);

    expect(
      (await listServerRecords()).map(({ valueC }) => valueC).sort(),
    ).toEqual([3, 4]);
    expect(app.listStatuses()).toEqual([]);
  });

  it('replaces a damaged photo', async () => {
    const recordId = await saveAndSync({
      photoName: await app.device.photos.addPhoto('AAAA'),
    });

    await correctRecord(recordId, { photoName: await app.takePhoto() });

    expect(await listServerRecords()).toMatchObject([
      { photoUri: expect.any(String) },
    ]);
    expect(await app.device.photos.listPhotoNames()).toEqual([]);
  });

  it('completes a record without its missing photo', async () => {
    await correctRecord(await saveAndSync({ photoName: 'missing.jpg' }));

    expect(await listServerRecords()).toMatchObject([{ photoUri: null }]);
    expect(app.listStatuses()).toEqual([]);
  });
});
