import { screen } from '@testing-library/react-native';
import {
  createTestKitchen,
  createTestSchedule,
  createTestSite,
  type TestKitchen,
} from '../support/factories';
import { renderApp, setWindowSize } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { listDueTimes } from '../support/storedRows';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressRow,
} from '../support/userActions';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen: TestKitchen;

beforeEach(async () => {
  kitchen = await createTestKitchen(server);
});

async function openSchedules() {
  await renderApp(await createSignedInDevice(kitchen.admin));
  await openTab('More');
  await pressRow('Schedules');
}

async function openEditor() {
  await openSchedules();
  await pressRow('Fridge temperature');
}

async function changeTime(newTime: string) {
  await pressButton('Change 10:00');
  await fillField('Time (HH:mm)', newTime);
  await pressButton('Confirm');
}

it("lists the site's day in time order", async () => {
  await createTestSchedule(kitchen.admin, {
    ...kitchen.schedule,
    times: ['14:00', '08:30'],
  });

  await openSchedules();

  await screen.findByText('08:30');
  expect(
    screen.getAllByText(/^\d\d:\d\d$/).map(text => text.children.join('')),
  ).toEqual(['08:30', '10:00', '14:00']);
});

it('rejects a schedule with no times and keeps the form', async () => {
  await openEditor();
  await fillField('Unit name (optional)', 'Walk-in');
  await pressButton('Remove 10:00');

  await pressButton('Save schedule');

  expect(await screen.findByText('Add at least one time.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Walk-in')).toBeOnTheScreen();
});

it('rejects "Each service" at a site without service times', async () => {
  await openEditor();
  await pressControl('radio', 'Each service');

  await pressButton('Save schedule');

  expect(
    await screen.findByText(/^Add this kitchen’s service times/),
  ).toBeOnTheScreen();
});

it('previews the due dates of a two-weekly schedule', async () => {
  await openEditor();

  await pressControl('radio', 'Weekly');
  await pressControl('radio', 'Friday');
  await pressButton('One more, Every week');

  expect(await screen.findByText('Friday 29 January')).toBeOnTheScreen();
  expect(screen.queryByText('Friday 22 January')).toBeNull();
});

it("moves today's check to a changed time before it is due", async () => {
  await openEditor();
  await changeTime('11:00');

  await pressButton('Save schedule');

  await screen.findByText('Schedule saved');
  expect(await listDueTimes(server, kitchen.site.id)).toEqual([
    '2027-01-11 11:00',
    '2027-01-12 11:00',
  ]);
});

it("says that a changed time starts tomorrow once today's check is past due", async () => {
  await setTime('2027-01-11T10:05:00Z');
  await openEditor();

  await changeTime('11:00');

  expect(
    await screen.findByText(/^The new times start tomorrow/),
  ).toBeOnTheScreen();
});

it('lists a deactivated schedule as Paused', async () => {
  await openEditor();
  await pressControl('switch', /^Active/);

  await pressButton('Save schedule');

  expect(
    await screen.findByLabelText(/^Fridge temperature.*Paused$/),
  ).toBeOnTheScreen();
});

it('keeps a half-filled form when the window becomes a split view', async () => {
  await openEditor();
  await fillField('Unit name (optional)', 'Walk-in');

  setWindowSize('tablet');

  expect(screen.getByDisplayValue('Walk-in')).toBeOnTheScreen();
});

it("copies the site's schedules to the chosen site", async () => {
  const target = await createTestSite(kitchen.admin, { name: 'Riverside' });
  await openSchedules();
  await pressButton('Copy to other kitchens');
  await pressRow('Copy to');
  await pressControl('checkbox', 'Riverside');
  await pressButton('Done');

  await pressButton('Copy to 1 kitchen');

  await screen.findByText('1 schedule added');
  expect(await listDueTimes(server, target.id)).toEqual([
    '2027-01-11 10:00',
    '2027-01-12 10:00',
  ]);
});
