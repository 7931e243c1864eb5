import { screen } from '@testing-library/react-native';
import { createTestKitchen } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  enterTemperature,
  fillField,
  openTab,
  pressButton,
  pressRow,
} from '../support/userActions';

const { server, setTime, createSignedInDevice } = setUpAppTest();

/** Lowers maxC from 5 to 4 in the editor, then opens Today at `time` on a synced device. */
async function publishVersion2AndOpenToday(time: string) {
  const { admin } = await createTestKitchen(server);
  await renderApp(await createSignedInDevice(admin));
  await openTab('More');
  await pressRow('Templates');
  await pressRow('Fridge temperature');
  await pressButton('Edit');
  await fillField('Highest', '4');
  await pressButton('Publish');
  await pressButton('Publish to all kitchens');
  await screen.findByText('Fridge · Version 2');
  await screen.unmountAsync();

  await setTime(time);
  await renderApp(await createSignedInDevice(admin));
}

it("keeps version 1's limits on today's open check", async () => {
  await publishVersion2AndOpenToday('2027-01-11T10:00:00Z');

  await enterTemperature('Fridge temperature', '4.5');

  expect(
    await screen.findByText('5 °C', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Within limits')).toBeOnTheScreen();
});

it("shows version 2's limits on tomorrow's check", async () => {
  await publishVersion2AndOpenToday('2027-01-12T10:00:00Z');

  await enterTemperature('Fridge temperature', '4.5');

  expect(
    await screen.findByText('4 °C', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(screen.getByText('0.5 °C too warm')).toBeOnTheScreen();
});
