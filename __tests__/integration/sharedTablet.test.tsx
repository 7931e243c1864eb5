import { screen } from '@testing-library/react-native';
import { addMinutes } from '@trivet/domain';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import {
  createTestKitchen,
  createTestTeamMember,
  type TestKitchen,
} from '../support/factories';
import { renderApp, setOnline } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  enterTemperature,
  pressButton,
  pressRow,
  recordTemperature,
} from '../support/userActions';
import { waitForStoredRecord } from '../support/waitForStoredRecord';

const PROMPT = 'Who’s recording?';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen: TestKitchen;
let device: FakeServices;

beforeEach(async () => {
  kitchen = await createTestKitchen(server);
  for (const displayName of ['Priya Shah', 'Dee Campbell']) {
    await createTestTeamMember(kitchen.admin, {
      siteId: kitchen.site.id,
      displayName,
    });
  }
  await setTime('2027-01-11T09:55:00Z');
  device = await createSignedInDevice(kitchen.admin);
  device.network.setOnline(false);
  await renderApp(device);
});

async function switchRecorder(name: string) {
  await pressButton(/^Recording as/);
  await pressButton(name);
}

it('asks who is recording before the first check', async () => {
  await pressRow('Fridge temperature');

  expect(await screen.findByText(PROMPT)).toBeOnTheScreen();
});

it('stores the person chosen offline together with the account', async () => {
  await switchRecorder('Priya Shah');
  await recordTemperature('Fridge temperature', '3.0');

  await setOnline(device, true);

  expect(await waitForStoredRecord(server, kitchen.site.id)).toMatchObject({
    teamMemberName: 'Priya Shah',
    userName: 'Alex Morgan',
  });
});

it('makes the person switched to on the form responsible for a fail', async () => {
  await switchRecorder('Priya Shah');
  await enterTemperature('Fridge temperature', '7.2');

  await switchRecorder('Dee Campbell');

  await pressButton('Record corrective action');
  expect(screen.getByLabelText('Person responsible')).toHaveDisplayValue(
    'Dee Campbell',
  );
});

it.each([
  [14, 0],
  [15, 1],
])('after %i idle minutes shows %i prompts', async (idleMins, promptCount) => {
  await switchRecorder('Priya Shah');
  await setTime(addMinutes('2027-01-11T09:55:00Z', idleMins));

  await pressRow('Fridge temperature');

  expect(screen.queryAllByText(PROMPT)).toHaveLength(promptCount);
});

it('keeps a typed reading while the idle prompt covers the form', async () => {
  await switchRecorder('Priya Shah');
  await enterTemperature('Fridge temperature', '3.0');
  await setTime('2027-01-11T10:10:00Z');
  await screen.findByText(PROMPT);

  await pressButton('Dee Campbell');

  expect(screen.getByLabelText('Reading, 3.0 °C')).toBeOnTheScreen();
});
