import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { listKeys } from '../../src/store/jsonStorage';
import { createTestKitchen, type TestKitchen } from '../support/factories';
import { renderApp, restartApp, setOnline } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  enterTemperature,
  fillField,
  pressButton,
  pressControl,
  pressRow,
  recordTemperature,
} from '../support/userActions';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen: TestKitchen;
let device: FakeServices;

beforeEach(async () => {
  kitchen = await createTestKitchen(server);
  await setTime('2027-01-11T09:55:00Z');
  device = await createSignedInDevice(kitchen.admin);
  await renderApp(device);
});

async function listDraftKeys() {
  return listKeys(device.storage, 'formDraft/');
}

it('restores the form when the app is killed behind the camera', async () => {
  device.camera.takePhoto = () => new Promise(() => {});
  await enterTemperature('Fridge temperature', '3.1');
  fireEvent.press(await screen.findByRole('button', { name: 'Photo' }));

  await restartApp(device);

  expect(await screen.findByLabelText('Reading, 3.1 °C')).toBeOnTheScreen();
  expect(screen.getByText(/^Entered today 09:55/)).toBeOnTheScreen();
});

it('restores a typed corrective action after the session ends', async () => {
  await enterTemperature('Fridge temperature', '7.2');
  await pressButton('Record corrective action');
  await pressControl('radio', 'Something else…');
  await fillField('Describe what you did', 'Called the engineer');
  await setOnline(device, false);
  await setTime('2027-05-10T09:00:00Z');
  await setOnline(device, true);
  await screen.findByText(/^You’ve been signed out/);

  await restartApp(await createSignedInDevice(kitchen.admin, device));

  expect(
    await screen.findByDisplayValue('Called the engineer'),
  ).toBeOnTheScreen();
});

it('leaves no draft after a save', async () => {
  await recordTemperature('Fridge temperature', '3.1');

  expect(await listDraftKeys()).toEqual([]);
});

it('leaves no draft after a discard', async () => {
  await enterTemperature('Fridge temperature', '3.1');
  await pressButton('Back');

  await pressButton('Discard');

  expect(await listDraftKeys()).toEqual([]);
});

it('leaves no draft when the camera is cancelled on a blank form', async () => {
  device.camera.setResultStatus('cancelled');
  await pressRow('Fridge temperature');

  await pressButton('Photo');

  expect(await listDraftKeys()).toEqual([]);
});
