import { screen } from '@testing-library/react-native';
import {
  createTestClosure,
  createTestKitchen,
  createTestOrganisation,
  createTestSchedule,
  createTestSite,
  createTestUser,
} from '../support/factories';
import { FAILED_READING } from '../support/recordingKitchen';
import { renderApp, setOnline } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { uploadTestRecord } from '../support/uploadTestRecord';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../support/userActions';

const { server, setTime, createSignedInDevice } = setUpAppTest();

/** At noon, Abbey is closed, Oakfield has a fail and Westfield has never synced. */
async function createCaterer() {
  const kitchen = await createTestKitchen(server, {
    site: { name: 'Oakfield' },
  });
  const { admin, template } = kitchen;
  const closedSite = await createTestSite(admin, { name: 'Abbey' });
  const silentSite = await createTestSite(admin, { name: 'Westfield' });
  for (const { id: siteId } of [closedSite, silentSite]) {
    await createTestSchedule(admin, { siteId, templateId: template.id });
  }
  await createTestClosure(admin, { siteId: closedSite.id });
  await setTime('2027-01-11T10:00:00Z');
  await uploadTestRecord(server, kitchen, FAILED_READING);
  await setTime('2027-01-11T12:00:00Z');
  return admin;
}

async function openOverview(client, size?: 'phone' | 'tablet') {
  const device = await createSignedInDevice(client);
  await renderApp(device, size);
  await openTab('Overview');
  return device;
}

async function listRowLabels(): Promise<string[]> {
  const rows = await screen.findAllByRole('button', { name: /Last sync/ });
  return rows.map(row => row.props.accessibilityLabel);
}

it.each(['phone', 'tablet'])(
  'lists a silent kitchen, then a fail, then a closed kitchen on a %s',
  async size => {
    await openOverview(await createCaterer(), size);

    expect(await listRowLabels()).toEqual([
      expect.stringMatching(
        /^Westfield, Not syncing, 1 missed today, Falling behind, 0%.*Never/,
      ),
      expect.stringMatching(/^Oakfield, 1 fail to review, 100%.*2 hours ago/),
      expect.stringMatching(/^Abbey, Closed today, Nothing due/),
    ]);
  },
);

it('adds up the totals of every kitchen', async () => {
  await openOverview(await createCaterer());

  await screen.findByText('3 kitchens · 2 need attention');
  expect(screen.getByLabelText('On time, 50%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Not syncing, 1')).toBeOnTheScreen();
});

it('leaves yesterday’s fail out of the totals for Today', async () => {
  const admin = await createCaterer();
  await setTime('2027-01-12T08:00:00Z');
  await openOverview(admin);
  await screen.findByLabelText('Fails, 1');

  await pressControl('radio', 'Today');

  expect(await screen.findByLabelText('Fails, 0')).toBeOnTheScreen();
});

it('finds a kitchen by part of its name', async () => {
  await openOverview(await createCaterer());

  await fillField('Find a kitchen', 'oak');

  expect(await listRowLabels()).toEqual([expect.stringMatching(/^Oakfield/)]);
});

it('opens a kitchen’s History', async () => {
  await openOverview(await createCaterer());

  await pressButton(/^Oakfield.*Last sync/);

  expect(await screen.findByLabelText(/7.2 °C.*Fail$/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'History' })).toBeSelected();
});

it('replaces History’s filters with the kitchen and the period', async () => {
  await openOverview(await createCaterer());
  await pressButton(/^Oakfield.*Last sync/);
  await pressButton('Fails, 1');
  await openTab('Overview');
  await pressControl('radio', '28 days');

  await pressButton(/^Westfield.*Last sync/);

  expect(await screen.findByLabelText('Kitchen, Westfield')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dates, Last 28 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Status, Everything so far')).toBeOnTheScreen();
});

it('does not call a kitchen on track when it missed most of the period’s checks', async () => {
  const kitchen = await createTestKitchen(server);
  await setTime('2027-01-12T08:00:00Z');
  await uploadTestRecord(server, kitchen, {
    deviceTime: '2027-01-12T08:00:00.000Z',
  });

  await openOverview(kitchen.admin);

  expect(await listRowLabels()).toEqual([
    expect.stringContaining(', Falling behind, 0%'),
  ]);
});

it('keeps its figures offline and says that they may be out of date', async () => {
  const device = await openOverview(await createCaterer());
  await listRowLabels();

  await setOnline(device, false);

  expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
  expect(await listRowLabels()).toHaveLength(3);
});

it('offers a new organisation to add a site', async () => {
  await openOverview(await createTestOrganisation(server));

  expect(await screen.findByText('Add a site')).toBeOnTheScreen();
});

it('has no tab for staff', async () => {
  const staff = await createTestUser(server, await createCaterer());

  await renderApp(await createSignedInDevice(staff));

  await screen.findByRole('tab', { name: 'Alerts' });
  expect(screen.queryByRole('tab', { name: 'Overview' })).toBeNull();
});
