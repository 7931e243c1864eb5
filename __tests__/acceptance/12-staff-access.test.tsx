import { screen } from '@testing-library/react-native';
import type { SessionClient } from '../support/apiClient';
import {
  createTestKitchen,
  createTestSchedule,
  createTestSite,
  createTestUser,
  type TestKitchen,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { openTab, pressButton } from '../support/userActions';

const { server, setTime, createSignedInDevice } = setUpAppTest();
let kitchenB: TestKitchen;
let staff: SessionClient;

beforeEach(async () => {
  kitchenB = await createTestKitchen(server, {
    site: { name: 'Site B' },
    schedule: { unitLabel: 'Fridge B' },
  });
  const { admin, schedule } = kitchenB;
  const siteA = await createTestSite(admin, { name: 'Site A' });
  // The site picker appears only for a user with several sites.
  const siteC = await createTestSite(admin, { name: 'Site C' });
  await createTestSchedule(admin, {
    ...schedule,
    siteId: siteA.id,
    unitLabel: 'Fridge A',
  });
  staff = await createTestUser(server, admin, {
    siteIds: [siteA.id, siteC.id],
  });
  await setTime('2027-01-11T11:00:00Z');
  await renderApp(await createSignedInDevice(staff));
});

it('omits site B from the site picker', async () => {
  expect(await screen.findByText('Site A')).toBeOnTheScreen();
  expect(screen.queryByText('Site B')).toBeNull();
});

it('omits site B’s checks from the History of all kitchens', async () => {
  await openTab('History');

  expect(await screen.findByText('Fridge A')).toBeOnTheScreen();
  expect(screen.queryByText('Fridge B')).toBeNull();
});

it('omits site B from History’s kitchen filter', async () => {
  await openTab('History');
  await pressButton('Kitchen, All kitchens');

  expect(
    await screen.findByRole('radio', { name: 'Site A' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Site B' })).toBeNull();
});

it('responds to a request for site B’s History with 404', async () => {
  expect((await staff.get(`/history?siteId=${kitchenB.site.id}`)).status).toBe(
    404,
  );
});
