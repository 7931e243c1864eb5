import { screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { createFridgeRound, type TestKitchen } from '../support/factories';
import { renderApp, restartApp, setOnline } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  enterTemperature,
  pressButton,
  pressRow,
} from '../support/userActions';
import { waitForStoredRecord } from '../support/waitForStoredRecord';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen: TestKitchen;
let device: FakeServices;

beforeEach(async () => {
  kitchen = await createFridgeRound(server, ['Dairy fridge', 'Meat fridge']);
  await setTime('2027-01-11T09:55:00Z');
  device = await createSignedInDevice(kitchen.admin);
});

/** Resolves the photo's name. */
async function openFormWithPhoto(size?: 'tablet'): Promise<string> {
  await renderApp(device, size);
  await enterTemperature('Dairy fridge', '3.0');
  await pressButton('Photo');
  await screen.findByText('Photo added');
  return (await device.photos.listPhotoNames())[0];
}

function waitForPhotoCount(photoCount: number) {
  return waitFor(async () =>
    expect(await device.photos.listPhotoNames()).toHaveLength(photoCount),
  );
}

it('moves a photo taken offline into PostgreSQL after a restart', async () => {
  device.network.setOnline(false);
  const photoBase64 = await device.photos.readBase64(await openFormWithPhoto());
  await pressButton('Save check');
  await screen.findByText('Dairy fridge saved');
  await restartApp(device);

  await setOnline(device, true);

  const { id } = await waitForStoredRecord(server, kitchen.site.id);
  await waitForPhotoCount(0);
  expect(
    await server.queryRows(
      "select record_id from photos where content = decode($1, 'base64') and record_id = $2",
      [photoBase64, id],
    ),
  ).toEqual([{ recordId: id }]);
});

it('keeps only the new photo after a retake', async () => {
  const firstPhotoName = await openFormWithPhoto();
  await pressButton('Photo added');

  await pressButton('Retake');

  await waitForPhotoCount(1);
  expect(await device.photos.readBase64(firstPhotoName)).toBeNull();
});

it('keeps the photo when a retake is cancelled', async () => {
  const photoName = await openFormWithPhoto();
  device.camera.setResultStatus('cancelled');
  await pressButton('Photo added');

  await pressButton('Retake');

  expect(await device.photos.listPhotoNames()).toEqual([photoName]);
});

it('deletes a removed photo', async () => {
  await openFormWithPhoto();
  await pressButton('Photo added');

  await pressButton('Remove');

  expect(await device.photos.listPhotoNames()).toEqual([]);
});

it('deletes the photo of a form discarded on a phone', async () => {
  await openFormWithPhoto();
  await pressButton('Back');

  await pressButton('Discard');

  expect(await device.photos.listPhotoNames()).toEqual([]);
});

it('deletes the photo of a form replaced on a tablet', async () => {
  await openFormWithPhoto('tablet');
  await pressRow('Meat fridge');

  await pressButton('Discard');

  expect(await device.photos.listPhotoNames()).toEqual([]);
});

it('keeps the photo of an unsaved form across a restart', async () => {
  const photoName = await openFormWithPhoto();

  await restartApp(device);

  expect(await screen.findByText('Photo added')).toBeOnTheScreen();
  expect(await device.photos.listPhotoNames()).toEqual([photoName]);
});

it('deletes a photo that no draft refers to when the app opens', async () => {
  await device.camera.takePhoto();

  await renderApp(device);

  await screen.findByText('Dairy fridge');
  expect(await device.photos.listPhotoNames()).toEqual([]);
});

it('hides the photo option when permission is denied', async () => {
  device.camera.setResultStatus('denied');
  await renderApp(device);

  await enterTemperature('Dairy fridge', '3.0');

  expect(screen.queryByText('Photo')).toBeNull();
});

it('says when a photo is too large', async () => {
  device.camera.setResultStatus('too_large');
  await renderApp(device);
  await pressRow('Dairy fridge');

  await pressButton('Photo');

  expect(await screen.findByText(/larger than 2 MB/)).toBeOnTheScreen();
});
