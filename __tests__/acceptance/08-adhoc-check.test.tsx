import { screen } from '@testing-library/react-native';
import { createTestKitchen, createTestUser } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressRow,
} from '../support/userActions';

const { server, createSignedInDevice } = setUpAppTest();

beforeEach(async () => {
  const { admin, site } = await createTestKitchen(server);
  const staff = await createTestUser(server, admin, { siteIds: [site.id] });
  await renderApp(await createSignedInDevice(staff));

  await pressButton('Add check');
  await pressRow('Custom pass/fail');
  await fillField('What are you checking?', 'Milk delivery');
  await fillField('Item 1', 'Packaging intact');
  await fillField('Reason', 'delivery refused');
  await pressButton('Start check');
  await pressControl('radio', /Pass/);
  await pressButton('Save check');
  await screen.findByText('Milk delivery saved');
  await openTab('History');
});

it('lists a custom pass/fail check in History as ad-hoc once it has synced', async () => {
  expect(
    await screen.findByLabelText(/^Milk delivery, .*Pass, Ad-hoc$/),
  ).toBeOnTheScreen();
});

it('shows the reason in Record detail', async () => {
  await pressButton(/^Milk delivery, /);

  expect(await screen.findByText('delivery refused')).toBeOnTheScreen();
});
