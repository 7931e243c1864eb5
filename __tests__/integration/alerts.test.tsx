import { act, screen, waitFor } from '@testing-library/react-native';
import { MAX_CACHED_SITES } from '@trivet/domain';
import { respondWithError } from '../../dev/fakes/networkFaults';
import {
  createFridgeRound,
  createTestSite,
  createTestUser,
} from '../support/factories';
import { FAILED_READING } from '../support/recordingKitchen';
import { renderApp, setOnline } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { uploadTestRecord } from '../support/uploadTestRecord';
import {
  openTab,
  pressButton,
  pressControl,
  recordTemperature,
} from '../support/userActions';

const FAIL_ROW = /^Dairy fridge · 7.2 °C.*today.*Fail$/;

const { server, setTime, createSignedInDevice } = setUpAppTest();

async function createKitchenWithFail() {
  const kitchen = await createFridgeRound(server, ['Dairy fridge']);
  await setTime('2027-01-11T10:00:00Z');
  await uploadTestRecord(server, kitchen, FAILED_READING);
  return kitchen;
}

async function createKitchenWithMisses() {
  const kitchen = await createFridgeRound(server, ['Dairy fridge', 'Freezer']);
  await setTime('2027-01-11T10:31:00Z');
  await server.runJob('raiseAlerts');
  return kitchen;
}

async function openAlerts(client) {
  const device = await createSignedInDevice(client);
  await renderApp(device);
  await openTab('Alerts');
  return device;
}

const findRow = (name: RegExp) => screen.findByRole('button', { name });
const findTab = (name: string) => screen.findByRole('tab', { name });

describe('the fail of a site that the device has not cached', () => {
  let device;

  beforeEach(async () => {
    const { admin } = await createKitchenWithFail();
    for (let index = 0; index < MAX_CACHED_SITES; index += 1) {
      await createTestSite(admin, { name: `School ${index}` });
    }
    device = await openAlerts(admin);
  });

  it('is listed and counted', async () => {
    expect(await findRow(FAIL_ROW)).toBeOnTheScreen();
    expect(await findTab('Alerts, 1')).toBeOnTheScreen();
  });

  it('stays listed and counted when the connection drops', async () => {
    await findRow(FAIL_ROW);
    await findTab('Alerts, 1');

    await setOnline(device, false);

    expect(await findRow(FAIL_ROW)).toBeOnTheScreen();
    expect(await findTab('Alerts, 1')).toBeOnTheScreen();
  });
});

it('opens a fail’s record', async () => {
  await openAlerts((await createKitchenWithFail()).admin);

  await pressButton(FAIL_ROW);

  expect(await screen.findByText('Audit trail')).toBeOnTheScreen();
});

it('opens the form of a missed check', async () => {
  await openAlerts((await createKitchenWithMisses()).admin);

  await pressButton(/^Freezer, Due today 10:00, Missed/);

  expect(await screen.findByLabelText('Decimal point')).toBeOnTheScreen();
});

it('moves an acknowledged alert to Closed, with who and when', async () => {
  await openAlerts((await createKitchenWithFail()).admin);

  await pressButton('Acknowledge');

  await screen.findByText('All clear');
  await pressControl('tab', 'Closed');
  expect(
    await screen.findByText('Acknowledged by Alex Morgan, today 10:00'),
  ).toBeOnTheScreen();
});

it('acknowledges all of a site’s missed alerts after a confirmation', async () => {
  await openAlerts((await createKitchenWithMisses()).admin);

  await pressButton('Acknowledge 2 missed or overdue');
  await pressButton('Acknowledge all');

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
  expect(await findTab('Alerts')).toBeOnTheScreen();
});

it('lets the user try again after a failed acknowledgement', async () => {
  const device = await openAlerts((await createKitchenWithFail()).admin);
  device.network.injectFaultOnce('POST /alerts', respondWithError(500, 'bug'));
  await pressButton('Acknowledge');
  await screen.findByText(/^Something went wrong/);

  await pressButton('Acknowledge');

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

it('shows staff their site’s alerts without Acknowledge', async () => {
  const { admin, site } = await createKitchenWithFail();

  await openAlerts(await createTestUser(server, admin, { siteIds: [site.id] }));

  await findRow(FAIL_ROW);
  expect(screen.queryByText('Acknowledge')).toBeNull();
});

it('falls back to the cached alerts offline', async () => {
  const device = await openAlerts((await createKitchenWithFail()).admin);

  await setOnline(device, false);

  await screen.findByText(/Showing the alerts saved on this device/);
  expect(await findRow(FAIL_ROW)).toBeOnTheScreen();
});

it('lists and counts a fail recorded offline at once', async () => {
  const { admin } = await createFridgeRound(server, ['Dairy fridge']);
  await setTime('2027-01-11T10:00:00Z');
  const device = await createSignedInDevice(admin);
  await renderApp(device);
  await setOnline(device, false);

  await recordTemperature(
    'Dairy fridge',
    '7.2',
    'Moved food to another fridge',
  );

  await pressControl('tab', 'Alerts, 1');
  expect(await findRow(FAIL_ROW)).toBeOnTheScreen();
});

describe('a fail from another device while Alerts is open', () => {
  let kitchen;
  let device;

  beforeEach(async () => {
    kitchen = await createFridgeRound(server, ['Dairy fridge']);
    await setTime('2027-01-11T10:00:00Z');
    device = await openAlerts(kitchen.admin);
    await screen.findByText('All clear');
    await uploadTestRecord(server, kitchen, FAILED_READING);
  });

  it('appears after a push message', async () => {
    device.pushGateway.fireMessage({
      type: 'change',
      siteIds: [kitchen.site.id],
      hasConfigurationChanged: false,
    });

    expect(await findRow(FAIL_ROW)).toBeOnTheScreen();
  });

  it('appears at the next sync when push is down', async () => {
    await setOnline(device, false);

    await setOnline(device, true);

    expect(await findRow(FAIL_ROW)).toBeOnTheScreen();
  });
});

it('opens Alerts when an alert’s notification is pressed', async () => {
  const { admin } = await createKitchenWithFail();
  const device = await createSignedInDevice(admin);
  await renderApp(device);
  await findTab('Alerts, 1');

  act(() => device.notifications.pressNotification({ screen: 'alerts' }));

  expect(await screen.findByText('Acknowledge')).toBeOnTheScreen();
});

it('signs out and unregisters from push when a deactivation is pushed', async () => {
  const { admin, site } = await createKitchenWithFail();
  const staff = await createTestUser(server, admin, { siteIds: [site.id] });
  const device = await openAlerts(staff);
  await findRow(FAIL_ROW);
  await admin.patch(`/users/${staff.user.id}`, { active: false });

  device.pushGateway.fireMessage({
    type: 'change',
    siteIds: [],
    hasConfigurationChanged: true,
  });

  await screen.findByText('Work email');
  await waitFor(() => expect(device.pushGateway.getDeviceToken()).toBeNull());
});
