import { act, screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { signOutUser } from '../../src/auth/sessionThunks';
import {
  createTestClosure,
  createTestKitchen,
  createTestSchedule,
  type TestKitchen,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  enterTemperature,
  openTab,
  pressButton,
  pressControl,
  pressRow,
  recordTemperature,
  typeOnKeypad,
} from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

const { server, setTime, createSignedInDevice, startStore } = setUpAppTest();
let kitchen: TestKitchen;
let device: FakeServices;

function listFireTimes(): string[] {
  return device.notifications
    .getReminders()
    .map(({ fireAt }) => fireAt.toISOString());
}

/** Returns a function that presses the reminder that is now at `index`. */
function captureReminderPress(index = 0) {
  const { data } = device.notifications.getReminders()[index];
  return () => act(async () => device.notifications.pressNotification(data));
}

beforeEach(async () => {
  kitchen = await createTestKitchen(server, {
    schedule: { unitLabel: 'Dairy fridge' },
  });
  device = await createSignedInDevice(kitchen.admin);
  await waitUntil(() => listFireTimes().length > 0);
});

describe('scheduling', () => {
  it('covers 48 days of a daily check', () => {
    expect(listFireTimes()[0]).toBe('2027-01-11T09:50:00.000Z');
    expect(listFireTimes().at(-1)).toBe('2027-02-27T09:50:00.000Z');
  });

  it('refills the cap when the app starts after a week offline', async () => {
    device.network.setOnline(false);
    await setTime('2027-01-18T08:00:00Z');

    await startStore(device);

    await waitFor(() =>
      expect(listFireTimes().at(-1)).toBe('2027-03-06T09:50:00.000Z'),
    );
  });

  it('skips a six-week closure', async () => {
    await createTestClosure(kitchen.admin, {
      siteId: kitchen.site.id,
      endDate: '2027-02-21',
    });

    device = await createSignedInDevice(kitchen.admin);

    await waitFor(() =>
      expect(listFireTimes()[0]).toBe('2027-02-22T09:50:00.000Z'),
    );
  });

  it('cancels the reminder of a recorded check', async () => {
    await setTime('2027-01-11T09:30:00Z');
    await renderApp(device);

    await recordTemperature('Dairy fridge', '3');

    await waitFor(() =>
      expect(listFireTimes()[0]).toBe('2027-01-12T09:50:00.000Z'),
    );
  });

  it('follows the lead time in Settings', async () => {
    await renderApp(device);
    await openTab('More');
    await pressRow('Settings');

    await pressControl('radio', '30 min');

    await waitFor(() =>
      expect(listFireTimes()[0]).toBe('2027-01-11T09:30:00.000Z'),
    );
  });

  it('cancels every reminder on sign-out', async () => {
    const store = await startStore(device);

    await store.dispatch(signOutUser());

    expect(listFireTimes()).toEqual([]);
  });

  it('offers the exact-alarm setting when it is off', async () => {
    device.notifications.setPermission({ canScheduleExactAlarms: false });
    await renderApp(device);

    await pressButton(/^Reminders may be late/);

    expect(device.notifications.openedSettings).toEqual(['exact_alarms']);
  });
});

describe('a press', () => {
  it('opens its check when it launches the app', async () => {
    await captureReminderPress()();

    await renderApp(device);

    expect(
      await screen.findByRole('heading', { name: 'Dairy fridge' }),
    ).toBeOnTheScreen();
  });

  it('opens its check only once an open sheet has closed', async () => {
    await renderApp(device);
    await openTab('History');
    await pressButton(/^Date/);

    await captureReminderPress()();
    expect(screen.queryByLabelText('No reading yet')).toBeNull();
    await pressButton('Close');

    expect(await screen.findByLabelText('No reading yet')).toBeOnTheScreen();
  });

  it('keeps the typed reading when its check is already open', async () => {
    await renderApp(device);
    await enterTemperature('Dairy fridge', '3');

    await captureReminderPress()();

    expect(screen.getByLabelText('Reading, 3 °C')).toBeOnTheScreen();
  });

  it("continues the form that is open in a tablet's pane", async () => {
    await renderApp(device, 'tablet');
    await enterTemperature('Dairy fridge', '3');

    await captureReminderPress()();

    expect(
      screen.getAllByLabelText('Reading, 3 °C', {
        includeHiddenElements: true,
      }),
    ).toHaveLength(1);
  });

  it("keeps another check's form when it reopens the form beneath it", async () => {
    await createTestSchedule(kitchen.admin, {
      ...kitchen.schedule,
      unitLabel: 'Meat fridge',
      times: ['10:15'],
    });
    await setTime('2027-01-11T09:50:00Z');
    device = await createSignedInDevice(kitchen.admin);
    await renderApp(device);
    await enterTemperature('Dairy fridge', '3');
    await captureReminderPress(1)();
    await typeOnKeypad('4');

    await captureReminderPress()();
    await pressButton('Save check');

    expect(await screen.findByLabelText('Reading, 4 °C')).toBeOnTheScreen();
    expect(
      screen.queryByLabelText('Reading, 3 °C', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('opens the next check of its round when the first is recorded', async () => {
    await createTestSchedule(kitchen.admin, {
      ...kitchen.schedule,
      unitLabel: 'Meat fridge',
    });
    await setTime('2027-01-11T09:50:00Z');
    device = await createSignedInDevice(kitchen.admin);
    const pressReminder = captureReminderPress();
    await renderApp(device);
    await recordTemperature('Dairy fridge', '3');

    await pressReminder();

    expect(
      await screen.findByRole('heading', { name: 'Meat fridge' }),
    ).toBeOnTheScreen();
  });

  it('opens no form on a later date', async () => {
    const pressReminder = captureReminderPress();
    await setTime('2027-01-12T08:00:00Z');
    await renderApp(device);
    await screen.findByText('Dairy fridge');

    await pressReminder();

    expect(screen.queryByLabelText('No reading yet')).toBeNull();
  });
});
