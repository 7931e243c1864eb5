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
  typeOnKeypad,
} from '../support/userActions';

const { server, setTime, createSignedInDevice } = setUpAppTest();
const EXPIRY_MESSAGE = 'Old reading cleared. Take it again.';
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

it('clears a passing reading that is left unsaved for over 15 minutes', async () => {
  await enterTemperature('Fridge temperature', '3.1');

  await setTime('2027-01-11T10:11:00Z');

  expect(await screen.findByText(EXPIRY_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('No reading yet')).toBeOnTheScreen();
});

it.each([
  ['3.1', 'No reading yet'],
  ['7.2', 'Reading, 7.2 °C'],
])(
  'restores a reading of %s hours later as "%s"',
  async (valueText, expectedLabel) => {
    await enterTemperature('Fridge temperature', valueText);
    await screen.unmountAsync();
    await setTime('2027-01-11T13:00:00Z');

    await renderApp(device);

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

it('saves the reading that replaces an expired one', async () => {
  await enterTemperature('Fridge temperature', '3.1');
  await setTime('2027-01-11T10:11:00Z');
  await screen.findByText(EXPIRY_MESSAGE);

  await typeOnKeypad('4.2');
  await pressButton('Save check');

  expect(await screen.findByLabelText(/4.2 °C.*Pass/)).toBeOnTheScreen();
});

it('does not reopen the check of an earlier date', async () => {
  await enterTemperature('Fridge temperature', '3.1');
  await screen.unmountAsync();
  await setTime('2027-01-12T08:00:00Z');

  await renderApp(device);

  expect(await screen.findByText('Fridge temperature')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Decimal point')).toBeNull();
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
