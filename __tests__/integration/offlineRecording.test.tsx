import { screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { createFridgeRound, type TestKitchen } from '../support/factories';
import { renderApp, restartApp, setOnline } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { recordTemperature } from '../support/userActions';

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
  await recordTemperature('Meat fridge', '7.2', 'Moved food to another fridge');
  await restartApp(device);
});

it('counts the unsynced records after a restart', async () => {
  expect(await screen.findByText('Offline · 2 unsynced.')).toBeOnTheScreen();
});

it('lists the re-check of an offline fail', async () => {
  expect(
    await screen.findByLabelText('Meat fridge, Re-check · 10:25, Upcoming'),
  ).toBeOnTheScreen();
});

it('shows both records on a second device after reconnecting', async () => {
  await screen.findByText(/2 unsynced/);
  await setOnline(device, true);
  await waitFor(() =>
    expect(screen.queryByText(/unsynced/)).not.toBeOnTheScreen(),
  );

  await restartApp(await createSignedInDevice(kitchen.admin));

  expect(
    await screen.findByLabelText(/^Dairy fridge · 3.0 °C.*Pass$/),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Meat fridge · 7.2 °C.*Fail$/),
  ).toBeOnTheScreen();
});
