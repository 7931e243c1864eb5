import { screen } from '@testing-library/react-native';
import { createCoolingKitchen } from '../support/cooling';
import {
  saveCorrectiveAction,
  saveDecidingReading,
  startScheduledBatch,
} from '../support/coolingActions';
import type { TestKitchen } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { listStoredAlerts } from '../support/storedRows';
import { pressButton } from '../support/userActions';
import { waitForStoredRecord } from '../support/waitForStoredRecord';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen: TestKitchen;

beforeEach(async () => {
  kitchen = await createCoolingKitchen(server);
  await setTime('2027-01-11T10:00:00Z');
  await renderApp(await createSignedInDevice(kitchen.admin));
  await startScheduledBatch();
  await setTime('2027-01-11T11:30:00Z');
  await saveDecidingReading('24');
});

it('names the limit that a 90-minute reading of 24 °C did not meet', async () => {
  expect(
    await screen.findByText('Didn’t reach 21 °C within 90 minutes'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('It was 24.0 °C after 90 minutes.'),
  ).toBeOnTheScreen();
});

it('blocks saving until an action is chosen', async () => {
  await pressButton('Save check');

  expect(
    await screen.findByText('Say what you did about it.'),
  ).toBeOnTheScreen();
});

it('stores an on-time fail and its alert', async () => {
  await saveCorrectiveAction();

  expect(await waitForStoredRecord(server, kitchen.site.id)).toMatchObject({
    outcome: 'fail',
    dishOrSupplier: 'Beef chilli',
    coolingReadings: [{ valueC: 75 }, { valueC: 24 }],
    flags: [],
  });
  expect(await listStoredAlerts(server, kitchen.site.id)).toMatchObject([
    { kind: 'fail' },
  ]);
});
