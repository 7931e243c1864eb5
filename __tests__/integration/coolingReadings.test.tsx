import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { createCoolingKitchen } from '../support/cooling';
import {
  enterReading,
  saveCorrectiveAction,
  saveDecidingReading,
  startScheduledBatch,
} from '../support/coolingActions';
import type { TestKitchen } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { pressAndConfirm, pressButton } from '../support/userActions';
import { waitForStoredRecord } from '../support/waitForStoredRecord';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen: TestKitchen;
let device: FakeServices;

async function expectOnlyRecord(expectedFields: object) {
  expect(await waitForStoredRecord(server, kitchen.site.id)).toMatchObject(
    expectedFields,
  );
}

beforeEach(async () => {
  kitchen = await createCoolingKitchen(server);
  await setTime('2027-01-11T10:00:00Z');
  device = await createSignedInDevice(kitchen.admin);
  await renderApp(device);
  await startScheduledBatch();
  await setTime('2027-01-11T11:20:00Z');
});

it('stores a pass once both stages are met', async () => {
  await saveDecidingReading('20');
  await setTime('2027-01-11T13:00:00Z');
  await saveDecidingReading('4');

  await expectOnlyRecord({ outcome: 'pass', flags: [] });
});

it('keeps the batch open after a warm reading before the deadline', async () => {
  await enterReading('30');
  await pressButton('Save reading');

  expect(
    await screen.findByLabelText('10 min, to reach 21 °C'),
  ).toBeOnTheScreen();
  expect(screen.getByText('30.0 °C')).toBeOnTheScreen();
});

it('saves nothing when the user rejects a mistyped passing reading', async () => {
  await enterReading('2.4');
  await pressAndConfirm('Save reading', 'No, change it');
  await pressAndConfirm('Back', 'Discard');

  expect(await screen.findByText('Readings')).toBeOnTheScreen();
  expect(screen.queryByText('2.4 °C')).toBeNull();
});

it.each([
  ['11:21', 'That time hasn’t happened yet.'],
  ['10:00', 'Each reading must be later than the one before.'],
])('refuses a reading at %s', async (localTime, expectedMessage) => {
  await enterReading('20', localTime);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save reading' })).toBeDisabled();
});

it('shows both times of a backdated reading', async () => {
  await saveDecidingReading('20', '11:00');

  expect(await screen.findByText('60 min · entered 11:20')).toBeOnTheScreen();
});

it('flags a pass whose reading was backdated to before the deadline', async () => {
  await setTime('2027-01-11T12:00:00Z');
  await saveDecidingReading('4', '11:25');

  await expectOnlyRecord({ outcome: 'pass', flags: ['backdated'] });
});

it('fails a cold reading taken after the deadline', async () => {
  await setTime('2027-01-11T11:31:00Z');
  await saveDecidingReading('4');

  expect(
    await screen.findByText('It was 4.0 °C after 91 minutes.'),
  ).toBeOnTheScreen();
});

it('closes a batch past its deadline as a fail', async () => {
  await setTime('2027-01-11T11:31:00Z');
  await pressButton('Close as a fail');
  await saveCorrectiveAction();

  await expectOnlyRecord({
    outcome: 'fail',
    coolingReadings: [{ valueC: 75 }],
  });
});

it('closes a batch that is ended early as a fail', async () => {
  await saveDecidingReading('20');
  await pressAndConfirm('End early', 'End as a fail');
  await saveCorrectiveAction();

  await expectOnlyRecord({ outcome: 'fail' });
});

it('keeps the typed reading when the storage write fails', async () => {
  await enterReading('30');
  device.storage.failNextWrite('cooling/');
  await pressButton('Save reading');

  expect(
    await screen.findByText(/^This reading is not saved yet/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Reading, 30 °C')).toBeOnTheScreen();
});
