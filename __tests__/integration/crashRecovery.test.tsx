import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { createCoolingKitchen } from '../support/cooling';
import { startScheduledBatch } from '../support/coolingActions';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { pressButton } from '../support/userActions';

const { server, setTime, createSignedInDevice } = setUpAppTest();
const renderError = new Error('Injected render failure');
let device: FakeServices;

beforeEach(async () => {
  const { admin } = await createCoolingKitchen(server);
  await setTime('2027-01-11T10:00:00Z');
  device = await createSignedInDevice(admin);
  device.DateTimePicker = () => {
    throw renderError;
  };
  await renderApp(device);
  await startScheduledBatch();
  await pressButton('Take a reading');

  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await pressButton(/^Taken now/);
  consoleError.mockRestore();
});

it('reports a render error', () => {
  expect(device.crashReporter.recordedErrors).toEqual([renderError]);
});

it('restarts on Today with the saved work', async () => {
  await pressButton('Restart Trivet');

  expect(
    await screen.findByLabelText(/^Beef chilli, 21 °C by 11:30/),
  ).toBeOnTheScreen();
});
