import { screen } from '@testing-library/react-native';
import { createTestKitchen } from '../support/factories';
import { renderApp, setOnline } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { uploadTestRecord } from '../support/uploadTestRecord';
import { pressRow, typeOnKeypad } from '../support/userActions';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen;

beforeEach(async () => {
  kitchen = await createTestKitchen(server);
  await setTime('2027-01-11T10:00:00Z');
});

async function openCheck() {
  const device = await createSignedInDevice(kitchen.admin);
  await renderApp(device);
  await pressRow(kitchen.template.name);
  return device;
}

it('shows the unit’s previous reading once a value is typed', async () => {
  await uploadTestRecord(server, kitchen, { valueC: 2.5 });
  await setTime('2027-01-12T10:00:00Z');
  await openCheck();

  await typeOnKeypad('3.1');

  expect(await screen.findByText(/^Last reading 2.5/)).toBeOnTheScreen();
});

it('warns when another device records the open check', async () => {
  const device = await openCheck();
  await setOnline(device, false);
  await uploadTestRecord(server, kitchen);

  await setOnline(device, true);

  expect(
    await screen.findByText(/recorded this check at 10:00/),
  ).toBeOnTheScreen();
});
