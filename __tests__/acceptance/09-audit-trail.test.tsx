import { screen } from '@testing-library/react-native';
import { createFridgeRound, createTestUser } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { uploadTestRecord } from '../support/uploadTestRecord';
import {
  fillField,
  openTab,
  pressButton,
  pressRow,
} from '../support/userActions';

const { server, setTime, createSignedInDevice } = setUpAppTest();

it('shows a manager’s edit of a note with both values, the user and the time', async () => {
  const kitchen = await createFridgeRound(server, ['Dairy fridge']);
  const manager = await createTestUser(server, kitchen.admin, {
    role: 'manager',
    displayName: 'Marcus Reid',
    siteIds: [kitchen.site.id],
  });
  await setTime('2027-01-11T15:05:00Z');
  await uploadTestRecord(server, kitchen, { note: 'Door ajar' });
  await renderApp(await createSignedInDevice(manager));

  await openTab('History');
  await pressRow('Dairy fridge');
  await pressButton('Record options');
  await pressRow('Edit details');
  await fillField('Note', 'Door left ajar after delivery');
  await pressButton('Save changes');

  expect(await screen.findByText('Before: Door ajar')).toBeOnTheScreen();
  expect(
    screen.getByText('After: Door left ajar after delivery'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Marcus Reid · 11 Jan 2027, 15:05'),
  ).toBeOnTheScreen();
});
