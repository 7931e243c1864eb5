import { screen, waitFor } from '@testing-library/react-native';
import { createTestKitchen, type TestKitchen } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  enterTemperature,
  pressButton,
  pressControl,
} from '../support/userActions';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen: TestKitchen;

beforeEach(async () => {
  kitchen = await createTestKitchen(server);
  await setTime('2027-01-11T09:55:00Z');
  await renderApp(await createSignedInDevice(kitchen.admin));
  await enterTemperature('Fridge temperature', '7.2');
});

it('offers no Save for a reading above the limits', () => {
  expect(screen.getByText('2.2 °C too warm')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save check' })).toBeNull();
});

it('states the breach in the corrective action step', async () => {
  await pressButton('Record corrective action');

  expect(screen.getByText('7.2 °C is too warm')).toBeOnTheScreen();
  expect(
    screen.getByText('It should be between 0 and 5 °C.'),
  ).toBeOnTheScreen();
});

it('blocks saving until an action is chosen', async () => {
  await pressButton('Record corrective action');
  await pressButton('Save check');

  expect(
    await screen.findByText('Say what you did about it.'),
  ).toBeOnTheScreen();
});

it('creates one fail alert when the record is saved', async () => {
  await pressButton('Record corrective action');
  await pressControl('radio', 'Moved food to another fridge');
  await pressControl('radio', 'In 30 minutes');
  await pressButton('Save check');

  await waitFor(async () =>
    expect(
      await server.queryRows('select kind from alerts where site_id = $1', [
        kitchen.site.id,
      ]),
    ).toEqual([{ kind: 'fail' }]),
  );
});
