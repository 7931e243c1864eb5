import { screen, waitFor } from '@testing-library/react-native';
import { createTestKitchen, type TestKitchen } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { recordTemperature } from '../support/userActions';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen: TestKitchen;

beforeEach(async () => {
  kitchen = await createTestKitchen(server);
  await setTime('2027-01-11T09:55:00Z');
  await renderApp(await createSignedInDevice(kitchen.admin));
  await recordTemperature('Fridge temperature', '3.0');
});

it('lists the check under Done', async () => {
  expect(
    await screen.findByRole('heading', { name: 'Done' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      /^Fridge temperature · 3.0 °C, 09:55 · Alex Morgan, Pass/,
    ),
  ).toBeOnTheScreen();
});

it('stores the record with outcome pass', async () => {
  await waitFor(async () =>
    expect(
      await server.queryRows(
        'select value_c, outcome from records where site_id = $1',
        [kitchen.site.id],
      ),
    ).toEqual([{ valueC: 3, outcome: 'pass' }]),
  );
});
