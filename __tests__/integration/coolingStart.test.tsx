import { fireEvent, screen } from '@testing-library/react-native';
import type { TemplateContent } from '@trivet/domain';
import { readCoolingDrafts } from '../../src/cooling/coolingStorage';
import { createCoolingKitchen } from '../support/cooling';
import { submitBatchStart } from '../support/coolingActions';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  fillField,
  pressButton,
  pressRow,
  typeOnKeypad,
} from '../support/userActions';
import { waitForStoredRecord } from '../support/waitForStoredRecord';

const { server, setTime, createSignedInDevice } = setUpAppTest();

async function openCoolingCheck(overrides?: Partial<TemplateContent>) {
  const kitchen = await createCoolingKitchen(server, overrides);
  await setTime('2027-01-11T10:00:00Z');
  const device = await createSignedInDevice(kitchen.admin);
  await renderApp(device);
  await pressRow('Cooling cooked food');
  return { kitchen, device };
}

it('requires a dish', async () => {
  await openCoolingCheck();

  await pressButton('Take the temperature');

  expect(
    await screen.findByText('Fill this in to continue.'),
  ).toBeOnTheScreen();
});

it('starts one batch when Start cooling is tapped twice', async () => {
  const { device } = await openCoolingCheck();
  await fillField('What’s cooling?', 'Rice');
  await pressButton('Take the temperature');
  await typeOnKeypad('75');

  const button = screen.getByRole('button', { name: 'Start cooling' });
  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Cooling: Rice');
  expect(await readCoolingDrafts(device.storage)).toHaveLength(1);
});

it('shows a template whose stages are equal as one stage', async () => {
  await openCoolingCheck({
    coolingStageC: 8,
    coolingTargetC: 8,
    coolingMaxMins: 90,
  });

  await submitBatchStart('Rice');

  expect(screen.getAllByLabelText(/8 °C or below, by 11:30$/)).toHaveLength(1);
});

it('records a cooling check that is not needed as skipped', async () => {
  const { kitchen } = await openCoolingCheck();

  await pressButton('Not needed today');
  await pressButton('Not on today’s menu');

  expect(await waitForStoredRecord(server, kitchen.site.id)).toMatchObject({
    outcome: 'skipped',
  });
});
