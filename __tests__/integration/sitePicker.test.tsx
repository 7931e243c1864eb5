import { screen } from '@testing-library/react-native';
import { MAX_CACHED_SITES, type Site } from '@trivet/domain';
import {
  createTestKitchen,
  createTestSite,
  createTestUser,
  type TestKitchen,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';

const COUNTED_ROW = /^Oakfield, .*1 overdue, 1 missed$/;

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchen: TestKitchen;
let secondSite: Site;

beforeEach(async () => {
  kitchen = await createTestKitchen(server, {
    site: { name: 'Oakfield' },
    schedule: { times: ['09:00', '10:00'] },
  });
  secondSite = await createTestSite(kitchen.admin, { name: 'Riverside' });
  await setTime('2027-01-11T10:05:00Z');
});

async function exceedCachedSiteLimit() {
  for (let index = 0; index < MAX_CACHED_SITES; index += 1) {
    await createTestSite(kitchen.admin, { name: `School ${index}` });
  }
}

async function renderOffline() {
  const device = await createSignedInDevice(kitchen.admin);
  device.network.setOnline(false);
  await renderApp(device);
}

it("lists only a staff user's own sites", async () => {
  await createTestSite(kitchen.admin, { name: 'Westbrook' });
  const cook = await createTestUser(server, kitchen.admin, {
    siteIds: [kitchen.site.id, secondSite.id],
  });

  await renderApp(await createSignedInDevice(cook));

  expect(await screen.findByText('2 kitchens')).toBeOnTheScreen();
  expect(screen.queryByText('Westbrook')).toBeNull();
});

it("shows the server's counts for a site that is not cached", async () => {
  await exceedCachedSiteLimit();

  await renderApp(await createSignedInDevice(kitchen.admin));

  expect(await screen.findByLabelText(COUNTED_ROW)).toBeOnTheScreen();
});

it('counts a cached site while offline', async () => {
  await renderOffline();

  expect(await screen.findByLabelText(COUNTED_ROW)).toBeOnTheScreen();
});

it('says that an uncached site needs a connection while offline', async () => {
  await exceedCachedSiteLimit();

  await renderOffline();

  expect(
    await screen.findByLabelText(/^Oakfield, .*Needs a connection$/),
  ).toBeOnTheScreen();
});

it('does not show a site without checks as on track', async () => {
  await renderApp(await createSignedInDevice(kitchen.admin));

  expect(
    await screen.findByLabelText(/^Riverside, .*No checks today$/),
  ).toBeOnTheScreen();
});
