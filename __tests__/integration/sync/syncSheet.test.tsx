import { screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { dropRequest } from '../../../dev/fakes/networkFaults';
import { rejectRecords } from '../../support/rejectRecords';
import { renderApp, setOnline } from '../../support/renderApp';
import { setUpSyncTest } from '../../support/setUpSyncTest';
import {
  fillField,
  pressButton,
  recordTemperature,
} from '../../support/userActions';

const { kitchen, setTime, openApp, createSignedInDevice, listServerRecords } =
  setUpSyncTest();
let device: FakeServices;

beforeEach(async () => {
  device = await createSignedInDevice(kitchen.cook);
  await renderApp(device);
});

it('lists a waiting record in the sheet', async () => {
  await setOnline(device, false);
  await recordTemperature('Dairy fridge', '3.0');

  await pressButton(/1 unsynced/);

  expect(
    screen.getByRole('heading', { name: 'Waiting to send' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(`${kitchen.cook.user.displayName} · today 09:55`),
  ).toBeOnTheScreen();
});

it('sends the waiting records on Retry', async () => {
  device.network.injectFaultOnce('POST /records', rejectRecords({}));
  await recordTemperature('Dairy fridge', '3.0');
  await pressButton(/1 check needs attention/);

  await pressButton('Retry');

  expect(await screen.findByText('Everything is sent.')).toBeOnTheScreen();
});

it('suggests a Wi-Fi login when the server is unreachable', async () => {
  device.network.setFault(dropRequest);
  await recordTemperature('Dairy fridge', '3.0');

  await pressButton(/Offline · 1 unsynced/);

  expect(
    screen.getByText(/The Wi-Fi may need you to log in/),
  ).toBeOnTheScreen();
});

describe('with a rejected record', () => {
  beforeEach(async () => {
    device.network.injectFaultOnce(
      'POST /records',
      rejectRecords({ note: 'invalid_characters' }),
    );
    await recordTemperature('Dairy fridge', '3.0');
  });

  async function openCorrection() {
    await pressButton(/1 check needs attention/);
    await pressButton('Put it right');
    await screen.findByText('Correct this check');
  }

  it('marks its row on Today', async () => {
    expect(
      await screen.findByLabelText(/^Dairy fridge.*Needs attention$/),
    ).toBeOnTheScreen();
  });

  it('does not offer to change a valid reading', async () => {
    await openCorrection();

    expect(screen.queryByLabelText('Temperature')).toBeNull();
  });

  it('stores the corrected record', async () => {
    await openCorrection();

    await fillField('Note', 'Top shelf');
    await pressButton('Save and send');

    await waitFor(async () =>
      expect(await listServerRecords()).toMatchObject([
        { valueC: 3, note: 'Top shelf' },
      ]),
    );
  });
});

it('shows both readings of a conflict', async () => {
  await setOnline(device, false);
  await recordTemperature('Dairy fridge', '4.0');
  const otherApp = await openApp();
  await otherApp.saveReading();
  await otherApp.runSync();
  await setOnline(device, true);

  await pressButton(/1 check was recorded twice/);

  expect(
    screen.getAllByText(`${kitchen.cook.user.displayName} · today 09:55`),
  ).toHaveLength(2);
});

it('advances a status while Today is open', async () => {
  await screen.findByLabelText(/^Dairy fridge.*Due now$/);

  await setTime('2027-01-11T10:01:00.000Z');

  expect(
    await screen.findByLabelText(/^Dairy fridge.*Overdue$/),
  ).toBeOnTheScreen();
});

it("rolls over offline at the site's midnight, an hour before UTC's", async () => {
  await recordTemperature('Dairy fridge', '3.0');
  await setOnline(device, false);
  await setTime('2027-06-07T22:59:00.000Z');
  await screen.findByLabelText(/^Dairy fridge.*Missed$/);

  await setTime('2027-06-07T23:00:00.000Z');

  expect(await screen.findByText('Tuesday 8 June')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Dairy fridge.*Upcoming$/)).toBeOnTheScreen();
});
