import { screen } from '@testing-library/react-native';
import {
  createTestClosure,
  createTestKitchen,
  createTestSite,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  fillField,
  openTab,
  pickDateTime,
  pressAndConfirm,
  pressButton,
  pressRow,
} from '../support/userActions';

const { server, setTime, createSignedInDevice } = setUpAppTest();

async function openClosedDays() {
  await openTab('More');
  await pressRow('Closed days');
}

describe('a new closure', () => {
  beforeEach(async () => {
    const { admin } = await createTestKitchen(server);
    await setTime('2027-01-11T11:00:00Z');
    await renderApp(await createSignedInDevice(admin));
    await openClosedDays();
    await pressButton('Add closed days');
    await fillField('Reason', 'Snow');
  });

  it('replaces a missed check on Today with the closure', async () => {
    await pressButton('Save closed days');
    await screen.findByText('Now');
    await pressButton('Back');
    await openTab('Today');

    expect(
      await screen.findByText('Snow. Nothing counts as missed.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Missed')).toBeNull();
  });

  it('keeps the form when the last day is before the first', async () => {
    await pickDateTime('Last day closed', '2027-01-10');
    await pressButton('Save closed days');

    expect(
      await screen.findByText('The last day can’t be before the first.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Snow');
  });
});

it('returns the check to Today when its closure is removed', async () => {
  const { admin, site } = await createTestKitchen(server);
  await createTestClosure(admin, { siteId: site.id });
  await renderApp(await createSignedInDevice(admin));
  await openClosedDays();

  await pressRow('Training day');
  await pressAndConfirm('Remove these closed days', 'Remove');
  await screen.findByText('No closed days');
  await pressButton('Back');
  await openTab('Today');

  expect(await screen.findByText('Fridge temperature')).toBeOnTheScreen();
});

it('lists a runsWhenClosed check beneath the closure notice', async () => {
  const { admin, site } = await createTestKitchen(server, {
    schedule: { runsWhenClosed: true },
  });
  await createTestClosure(admin, { siteId: site.id, endDate: '2027-01-12' });

  await renderApp(await createSignedInDevice(admin));

  expect(
    await screen.findByText(/Training day, until Tuesday 12 January/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Fridge temperature')).toBeOnTheScreen();
});

it('limits Select all to the kitchens that match the search', async () => {
  const { admin } = await createTestKitchen(server);
  for (let index = 1; index <= 9; index += 1) {
    await createTestSite(admin, { name: `North ${index}` });
  }
  await renderApp(await createSignedInDevice(admin));
  await openClosedDays();
  await pressButton('Add closed days');
  await pressRow('Kitchens');
  await fillField('Search', 'north');

  await pressButton('Select all 9');

  await pressButton('Done');
  expect(screen.getByText('9 of 10 selected')).toBeOnTheScreen();
});

it('lists the cached closures offline', async () => {
  const { admin, site } = await createTestKitchen(server);
  await createTestClosure(admin, { siteId: site.id });
  const device = await createSignedInDevice(admin);
  device.network.setOnline(false);
  await renderApp(device);

  await openClosedDays();

  expect(await screen.findByText('Training day')).toBeOnTheScreen();
});
