import { screen } from '@testing-library/react-native';
import type { CorrectiveAction } from '@trivet/domain';
import { createTestKitchen, type TestKitchen } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  enterTemperature,
  fillField,
  pressButton,
  pressControl,
} from '../support/userActions';
import { waitForStoredRecord } from '../support/waitForStoredRecord';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen: TestKitchen;

beforeEach(async () => {
  kitchen = await createTestKitchen(server);
  await setTime('2027-01-11T09:55:00Z');
  await renderApp(await createSignedInDevice(kitchen.admin));
  await enterTemperature('Fridge temperature', '7.2');
  await pressButton('Record corrective action');
  await pressControl('radio', 'Moved food to another fridge');
});

async function saveAndReadAction() {
  await pressButton('Save check');
  const { id, outcome } = await waitForStoredRecord(server, kitchen.site.id);
  const [action] = await server.queryRows<CorrectiveAction>(
    'select * from corrective_actions where record_id = $1',
    [id],
  );
  return { ...action, outcome };
}

it('keeps the fail when the re-check taken now passes', async () => {
  await pressControl('radio', 'Now');
  await fillField('Re-check temperature', '4,5');

  expect(await saveAndReadAction()).toMatchObject({
    outcome: 'fail',
    recheckValueC: 4.5,
    recheckDueAt: null,
  });
});

it('schedules another re-check when the one taken now fails', async () => {
  await pressControl('radio', 'Now');
  await fillField('Re-check temperature', '6.8');

  expect(await saveAndReadAction()).toMatchObject({
    recheckValueC: 6.8,
    recheckDueAt: '2027-01-11T10:25:00.000Z',
  });
});

it('schedules no re-check when none is needed', async () => {
  await pressControl('radio', 'Not needed');

  expect(await saveAndReadAction()).toMatchObject({ recheckDueAt: null });
});

it('requires the user to choose a re-check', async () => {
  await pressButton('Save check');

  expect(
    await screen.findByText('Choose when to check it again.'),
  ).toBeOnTheScreen();
});

it('requires the value of a re-check taken now', async () => {
  await pressControl('radio', 'Now');

  await pressButton('Save check');

  expect(
    await screen.findByText('Fill this in to continue.'),
  ).toBeOnTheScreen();
});

it('lists both the fail and its passing 30-minute re-check', async () => {
  await pressControl('radio', 'In 30 minutes');
  await saveAndReadAction();
  await setTime('2027-01-11T10:25:00Z');
  await enterTemperature('Fridge temperature, Re-check', '4.0');

  await pressButton('Save check');

  expect(await screen.findByLabelText(/4.0 °C.*Pass/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/7.2 °C.*Fail/)).toBeOnTheScreen();
});
