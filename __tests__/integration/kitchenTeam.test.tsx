import { screen } from '@testing-library/react-native';
import {
  createTestKitchen,
  createTestTeamMember,
  createTestUser,
} from '../support/factories';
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
  await createTestTeamMember(admin, {
    siteId: site.id,
    displayName: 'Priya Shah',
  });
  const manager = await createTestUser(server, admin, {
    role: 'manager',
    siteIds: [site.id],
  });
  await renderApp(await createSignedInDevice(manager));
  await openTab('More');
  await pressRow('Kitchen team');
});

async function addPerson(name: string) {
  await pressButton('Add person');
  await fillField('Full name', name);
  await pressButton('Add to team');
}

it('offers an added person as a recorder', async () => {
  await addPerson('Dee Campbell');
  await screen.findByRole('button', { name: 'Dee Campbell' });
  await pressButton('Back');
  await openTab('Today');

  await pressButton(/^Recording as/);

  expect(
    await screen.findByRole('button', { name: 'Dee Campbell' }),
  ).toBeOnTheScreen();
});

it('refuses a name that the team already has', async () => {
  await addPerson('priya shah');

  expect(await screen.findByText('That’s already in use.')).toBeOnTheScreen();
});

it('marks a deactivated person in the list', async () => {
  await pressButton('Priya Shah');
  await pressControl('switch', /^Works in this kitchen/);

  await pressButton('Save changes');

  expect(
    await screen.findByLabelText('Priya Shah, No longer works here'),
  ).toBeOnTheScreen();
});
