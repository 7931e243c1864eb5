import {
  dropResponse,
  type NetworkFault,
  respondWithHtml,
  stallRequest,
  timeOutRequest,
} from '../../../dev/fakes/networkFaults';
import { TRANSFER_TIMEOUT_MS } from '../../../src/api/apiClient';
import { selectQueueEntry } from '../../../src/sync/queue/queueSelectors';
import { type HeadlessApp, setUpSyncTest } from '../../support/setUpSyncTest';
import { waitUntil } from '../../support/waitUntil';

const { kitchen, openApp, listServerRecords, listServerRecordIds } =
  setUpSyncTest();
let app: HeadlessApp;
let photoName: string;

beforeEach(async () => {
  app = await openApp();
  photoName = await app.takePhoto();
});

/** Returns a spy that receives each photo request. */
function setPhotoFault(fault: NetworkFault) {
  const photoFault = jest.fn(fault);
  app.network.setFault((config, send) =>
    config.data?.includes('"photoBase64"')
      ? photoFault(config, send)
      : send(config),
  );
  return photoFault;
}

async function saveAndSyncPhoto() {
  const recordId = await app.saveReading('Dairy fridge', { photoName });
  await app.runSync();
  return recordId;
}

it('deletes the file once the server has the photo', async () => {
  await saveAndSyncPhoto();

  expect(await listServerRecords()).toMatchObject([
    { photoUri: expect.any(String) },
  ]);
  expect(await app.device.photos.listPhotoNames()).toEqual([]);
});

it('gives a photo the transfer timeout', async () => {
  const photoFault = setPhotoFault(timeOutRequest);

  await saveAndSyncPhoto();

  expect(photoFault.mock.calls[0][0].timeout).toBe(TRANSFER_TIMEOUT_MS);
});

it('stores the reading and counts the record as unsynced while the photo times out', async () => {
  setPhotoFault(timeOutRequest);

  const recordId = await saveAndSyncPhoto();

  expect(await listServerRecordIds()).toEqual([recordId]);
  expect(app.findCheck().records).toMatchObject([{ syncState: 'pending' }]);
});

it('does not resend a photo whose response was dropped', async () => {
  const photoFault = setPhotoFault(dropResponse);
  await saveAndSyncPhoto();

  await app.runSync();

  expect(photoFault).toHaveBeenCalledTimes(1);
  expect(app.listStatuses()).toEqual([]);
});

describe('when a reading is saved during a photo upload', () => {
  beforeEach(async () => {
    const photoFault = setPhotoFault(stallRequest);
    await app.saveReading('Dairy fridge', { photoName });
    await waitUntil(() => photoFault.mock.calls.length > 0);
  });

  it('uploads the reading ahead of the photo', async () => {
    await app.saveReading('Meat fridge');

    await waitUntil(() => !app.listStatuses().includes('pending'));

    expect(await listServerRecords()).toMatchObject([
      { photoUri: null },
      { photoUri: null },
    ]);
    expect(app.getState().sync.failure).toBeNull();
  });

  it('uploads the photo afterwards', async () => {
    app.network.setFault(null);

    await app.saveReading('Meat fridge');
    await app.runSync();

    expect(app.findCheck().records).toMatchObject([
      { photoUri: expect.any(String), syncState: 'synced' },
    ]);
  });
});

it('rejects the entry when its photo file is missing', async () => {
  await app.device.photos.deletePhoto(photoName);

  const recordId = await saveAndSyncPhoto();

  expect(selectQueueEntry(app.getState(), recordId)).toMatchObject({
    status: 'rejected',
    fieldErrors: { photoBase64: 'not_found' },
  });
});

it("keeps the file of a photo that exceeds a proxy's limit", async () => {
  setPhotoFault(respondWithHtml(413));

  await saveAndSyncPhoto();

  expect(app.listStatuses()).toEqual(['rejected']);
  expect(await app.device.photos.listPhotoNames()).toEqual([photoName]);
});

it('reopens a check that is voided while its photo is pending', async () => {
  setPhotoFault(timeOutRequest);
  const recordId = await saveAndSyncPhoto();
  await kitchen.admin.post(`/records/${recordId}/void`, {
    reason: 'Wrong fridge',
  });

  await app.runSync();

  expect(app.findCheck().instance.outcome).toBeNull();
});
