import { screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { createFridgeRound } from '../support/factories';
import { renderApp, setWindowSize } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  enterTemperature,
  pressButton,
  pressRow,
  typeOnKeypad,
} from '../support/userActions';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let device: FakeServices;

beforeEach(async () => {
  const { admin } = await createFridgeRound(server, [
    'Fridge 1',
    'Fridge 2',
    'Fridge 10',
  ]);
  await setTime('2027-01-11T09:55:00Z');
  device = await createSignedInDevice(admin);
});

it.each(['phone', 'tablet'] as const)(
  'takes three keys and one save for each fridge of a round on a %s',
  async size => {
    await renderApp(device, size);
    await pressRow('Fridge 1');

    await typeOnKeypad('3.1');
    await pressButton('Save and next');
    await typeOnKeypad('3.2');
    await pressButton('Save and next');
    await typeOnKeypad('3.3');
    await pressButton('Save check');

    expect(
      await screen.findByLabelText(/^Fridge 1 · 3.1 °C/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Fridge 2 · 3.2 °C/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Fridge 10 · 3.3 °C/)).toBeOnTheScreen();
  },
);

it.each([
  ['5.04', 'Use one decimal place, like 4.5.'],
  ['150.1', 'Enter a temperature from −40 to 150 °C.'],
])('refuses the reading %s', async (valueText, expectedMessage) => {
  await renderApp(device);

  await enterTemperature('Fridge 1', valueText);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Enter the temperature' }),
  ).toBeDisabled();
});

it('keeps a typed reading when the user declines to discard it', async () => {
  await renderApp(device);
  await enterTemperature('Fridge 1', '3.1');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Reading, 3.1 °C')).toBeOnTheScreen();
});

it('asks before another row replaces a typed reading on a tablet', async () => {
  await renderApp(device, 'tablet');
  await enterTemperature('Fridge 1', '3.1');

  await pressRow('Fridge 2');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps a typed reading when the tablet rotates', async () => {
  await renderApp(device, 'tablet');
  await enterTemperature('Fridge 1', '3.1');

  setWindowSize('portraitTablet');

  expect(screen.getByLabelText('Reading, 3.1 °C')).toBeOnTheScreen();
});

it.each(['phone', 'tablet'] as const)(
  'closes a blank form that is left open overnight on a %s',
  async size => {
    await renderApp(device, size);
    await pressRow('Fridge 1');

    await setTime('2027-01-12T07:00:00Z');

    await waitFor(() =>
      expect(screen.queryByLabelText('No reading yet')).not.toBeOnTheScreen(),
    );
  },
);
