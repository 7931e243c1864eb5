import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { createTestKitchen } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { pressButton, recordTemperature } from '../support/userActions';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let device: FakeServices;

async function returnToForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener('active')));
}

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { admin } = await createTestKitchen(server);
  await setTime('2027-01-11T09:55:00Z');
  device = await createSignedInDevice(admin);
  device.notifications.setPermission({ isGranted: false });
  await renderApp(device);
});

it('shows the notifications-off banner on Today', async () => {
  expect(await screen.findByText('Notifications are off.')).toBeOnTheScreen();
});

it('still records a check', async () => {
  await recordTemperature('Fridge temperature', '3.0');

  expect(
    await screen.findByLabelText(/^Fridge temperature · 3.0 °C.*Pass$/),
  ).toBeOnTheScreen();
});

it('opens the system settings from the banner', async () => {
  await pressButton(/^Notifications are off/);

  expect(device.notifications.openedSettings).toEqual(['notifications']);
});

it('removes the banner on returning with the permission granted', async () => {
  await screen.findByText('Notifications are off.');
  device.notifications.setPermission({ isGranted: true });

  await returnToForeground();

  await waitFor(() =>
    expect(screen.queryByText('Notifications are off.')).not.toBeOnTheScreen(),
  );
});
