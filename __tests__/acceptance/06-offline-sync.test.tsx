import { screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { createFridgeRound, type TestKitchen } from '../support/factories';
import { renderApp, restartApp, setOnline } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { openTab, recordTemperature } from '../support/userActions';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen: TestKitchen;
let device: FakeServices;

beforeEach(async () => {
  kitchen = await createFridgeRound(server, ['Dairy fridge', 'Meat fridge']);
  await setTime('2027-01-11T09:55:00Z');
  device = await createSignedInDevice(kitchen.admin);
  device.network.setOnline(false);
  await renderApp(device);
  await recordTemperature('Dairy fridge', '3.0');
  await recordTemperature('Meat fridge', '4.0');
});

it('shows "2 unsynced" after two checks are recorded offline', async () => {
  expect(await screen.findByText(/2 unsynced/)).toBeOnTheScreen();
});

it('lists both records in History on another device after reconnecting', async () => {
  await setOnline(device, true);
  await waitFor(() =>
    expect(screen.queryByText(/unsynced/)).not.toBeOnTheScreen(),
  );

  await restartApp(await createSignedInDevice(kitchen.admin));
  await openTab('History');

  expect(await screen.findByLabelText('Completed, 2')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Dairy fridge · 3.0 °C.*Pass$/),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Meat fridge · 4.0 °C.*Pass$/),
  ).toBeOnTheScreen();
});
