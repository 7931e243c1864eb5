import { screen } from '@testing-library/react-native';
import type { Schedule } from '@trivet/domain';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { selectRecords } from '../../src/sync/localDataSelectors';
import { createTestKitchen, type TestKitchen } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  enterTemperature,
  pressAndConfirm,
  pressRow,
  recordTemperature,
} from '../support/userActions';

const { server, setTime, createSignedInDevice, startStore } = setUpAppTest();
let kitchen: TestKitchen;
let device: FakeServices;

async function openAppOfflineAt(time: string, schedule?: Partial<Schedule>) {
  kitchen = await createTestKitchen(server, {
    schedule: { times: ['12:00'], ...schedule },
  });
  await setTime(time);
  device = await createSignedInDevice(kitchen.admin);
  device.network.setOnline(false);
  await renderApp(device);
}

async function enterEarlyReading() {
  await openAppOfflineAt('2027-01-11T10:59:00Z');
  await enterTemperature('Fridge temperature', '3.0');
}

it('flags a confirmed early reading before it is uploaded', async () => {
  await enterEarlyReading();

  await pressAndConfirm('Save check', 'Record it now');

  expect(
    await screen.findByLabelText(/Pass, Early, Unsynced/),
  ).toBeOnTheScreen();
});

it('keeps the form unsaved when the early confirmation is cancelled', async () => {
  await enterEarlyReading();

  await pressAndConfirm('Save check', 'Cancel');

  expect(screen.getByRole('button', { name: 'Save check' })).toBeEnabled();
});

it.each<[string, string, Partial<Schedule>]>([
  ['a check due in 60 minutes', '2027-01-11T11:00:00Z', {}],
  [
    'a weekly check',
    '2027-01-11T09:00:00Z',
    { frequency: 'weekly', weekdays: [1] },
  ],
])('saves %s without a confirmation', async (_name, time, schedule) => {
  await openAppOfflineAt(time, schedule);

  await recordTemperature('Fridge temperature', '3.0');

  expect(await screen.findByLabelText(/Pass, Unsynced/)).toBeOnTheScreen();
});

it('warns that a missed check will be marked late', async () => {
  await openAppOfflineAt('2027-01-11T12:31:00Z');

  await pressRow('Fridge temperature');

  expect(
    await screen.findByText('Missed, so it will be marked late'),
  ).toBeOnTheScreen();
});

it('flags a late reading before it is uploaded', async () => {
  await openAppOfflineAt('2027-01-11T12:31:00Z');

  await recordTemperature('Fridge temperature', '3.0');

  const store = await startStore(device);
  expect(selectRecords(store.getState())).toMatchObject([
    { syncState: 'pending', flags: ['late'] },
  ]);
});
