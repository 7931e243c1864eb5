import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { createFridgeRound, type TestKitchen } from '../support/factories';
import { renderApp, setOnline } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  enterTemperature,
  fillField,
  pressButton,
} from '../support/userActions';
import { waitForStoredRecord } from '../support/waitForStoredRecord';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen: TestKitchen;
let device: FakeServices;

beforeEach(async () => {
  kitchen = await createFridgeRound(server, ['Dairy fridge', 'Meat fridge']);
  await setTime('2027-01-11T09:55:00Z');
  device = await createSignedInDevice(kitchen.admin);
  await renderApp(device);
  await enterTemperature('Dairy fridge', '3.1');
});

it('keeps the form and says so when the storage write fails', async () => {
  device.storage.failNextWrite('queue/');

  await pressButton('Save check');

  expect(
    await screen.findByText(/^This check is not saved yet/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Reading, 3.1 °C')).toBeOnTheScreen();
});

it('stores one record when Save is retried after a failed write', async () => {
  device.storage.failNextWrite('queue/');
  await pressButton('Save check');
  await screen.findByText(/^This check is not saved yet/);

  await pressButton('Save check');

  expect(await waitForStoredRecord(server, kitchen.site.id)).toMatchObject({
    valueC: 3.1,
  });
});

it('writes one queue entry once when Save is tapped twice', async () => {
  await setOnline(device, false);
  const setMany = jest.spyOn(device.storage, 'setMany');
  const saveButton = screen.getByRole('button', { name: 'Save check' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Dairy fridge saved');
  const writtenKeys = setMany.mock.calls.flatMap(([entries]) =>
    Object.keys(entries),
  );
  expect(writtenKeys.filter(key => key.startsWith('queue/'))).toHaveLength(1);
});

it('offers the probe label of the previous record', async () => {
  await pressButton('Probe');
  await fillField('Probe or unit label', 'Blue probe');
  await pressButton('Done');
  await pressButton('Save and next');
  await screen.findByText('Dairy fridge saved');

  await pressButton('Probe');

  expect(screen.getByRole('button', { name: 'Blue probe' })).toBeOnTheScreen();
});
