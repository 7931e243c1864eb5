import { screen, waitFor } from '@testing-library/react-native';
import { dropRequest } from '../../dev/fakes/networkFaults';
import {
  createFridgeRound,
  createTestSite,
  type TestKitchen,
} from '../support/factories';
import { renderApp, setOnline } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { listStoredAlerts } from '../support/storedRows';
import {
  openTab,
  pressButton,
  pressControl,
  recordTemperature,
} from '../support/userActions';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen: TestKitchen;

beforeEach(async () => {
  kitchen = await createFridgeRound(server, ['Dairy fridge', 'Meat fridge']);
});

async function openAppAt(time: string) {
  await setTime(time);
  await server.runJob('generateInstances');
  const device = await createSignedInDevice(kitchen.admin);
  await renderApp(device);
  return device;
}

/** This range exceeds the cache, so its result can only be the server's. */
async function openLast90Days() {
  await openTab('History');
  await pressButton(/^Dates/);
  await pressControl('radio', /^Last 90 days/);
}

it('lists only the missed checks after the Missed total is pressed', async () => {
  await openAppAt('2027-01-11T09:55:00Z');
  await recordTemperature('Dairy fridge', '3.0');
  await setTime('2027-01-11T11:00:00Z');
  await openTab('History');

  await pressButton('Missed, 1');

  expect(
    await screen.findByLabelText(/^Meat fridge.*Missed$/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Dairy fridge ·/)).toBeNull();
});

it('completes an earlier day’s missed check late, and still counts it as missed', async () => {
  await openAppAt('2027-01-12T08:00:00Z');
  await openTab('History');

  await recordTemperature('Dairy fridge', '3.0');

  expect(
    await screen.findByLabelText(/^Dairy fridge.*Pass, Late$/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Missed, 2')).toBeOnTheScreen();
});

it('applies an unsynced record to the server’s result', async () => {
  const device = await openAppAt('2027-01-11T09:55:00Z');
  device.network.setFault((config, send) =>
    config.url === '/records' ? dropRequest(config, send) : send(config),
  );
  await recordTemperature('Dairy fridge', '3.0');
  await setTime('2027-01-11T11:00:00Z');

  await openLast90Days();

  expect(
    await screen.findByLabelText(/^Dairy fridge.*Pass, Unsynced$/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Completed, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Missed, 1')).toBeOnTheScreen();
});

it('counts the cached 28 days offline', async () => {
  await setOnline(await openAppAt('2027-02-20T11:00:00Z'), false);
  await openLast90Days();

  await pressButton('Show the last 28 days');

  expect(await screen.findByLabelText('Missed, 56')).toBeOnTheScreen();
  expect(screen.getByText('Showing this device’s copy.')).toBeOnTheScreen();
});

it('shows no totals offline for a range beyond the cache', async () => {
  await setOnline(await openAppAt('2027-01-11T11:00:00Z'), false);

  await openLast90Days();

  expect(
    await screen.findByText(/Earlier dates need a connection/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Missed, /)).toBeNull();
});

it('loads the last page of a long result', async () => {
  await openAppAt('2027-03-11T11:00:00Z');
  await openLast90Days();

  await pressButton('Show earlier checks');

  await waitFor(() =>
    expect(screen.queryByText('Show earlier checks')).not.toBeOnTheScreen(),
  );
  expect(screen.getByLabelText('Missed, 120')).toBeOnTheScreen();
});

it('shows no totals offline for all kitchens when one is not cached', async () => {
  // A device does not cache an inactive site.
  await createTestSite(kitchen.admin, { name: 'Old kitchen', active: false });
  await setOnline(await openAppAt('2027-01-11T11:00:00Z'), false);
  await openTab('History');

  await pressButton(/^Kitchen, /);
  await pressControl('radio', 'All kitchens');

  expect(
    await screen.findByText(/^Not every kitchen is saved/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Missed, /)).toBeNull();
});

it('resolves the missed alert of a check recorded on time offline', async () => {
  const device = await openAppAt('2027-01-11T09:55:00Z');
  await setOnline(device, false);
  await recordTemperature('Dairy fridge', '3.0');
  await recordTemperature('Meat fridge', '4.0');
  await setTime('2027-01-11T15:00:00Z');
  await server.runJob('raiseAlerts');

  await setOnline(device, true);

  const resolvedAlert = { kind: 'missed', resolvedAt: expect.any(String) };
  await waitFor(async () =>
    expect(await listStoredAlerts(server, kitchen.site.id)).toMatchObject([
      resolvedAlert,
      resolvedAlert,
    ]),
  );
});
