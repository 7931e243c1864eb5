import { screen } from '@testing-library/react-native';
import type { SessionClient } from '../support/apiClient';
import {
  createTestDraft,
  createTestKitchen,
  createTestOrganisation,
  createTestUser,
  publishTestTemplate,
} from '../support/factories';
import { renderApp, setOnline } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { listDueTimes } from '../support/storedRows';
import {
  openTab,
  pressAndConfirm,
  pressButton,
  pressControl,
  pressRow,
} from '../support/userActions';

const { server, createSignedInDevice } = setUpAppTest();

async function openTemplates(client: SessionClient, { isOnline = true } = {}) {
  const device = await createSignedInDevice(client);
  await renderApp(device);
  await setOnline(device, isOnline);
  await openTab('More');
  await pressRow('Templates');
}

it('filters by status', async () => {
  const { admin } = await createTestKitchen(server);
  await createTestDraft(admin, { name: 'Blast chiller' });
  await openTemplates(admin);

  await pressRow('Status');
  await pressControl('radio', 'Draft');

  expect(await screen.findByText('Blast chiller')).toBeOnTheScreen();
  expect(screen.queryByText('Fridge temperature')).toBeNull();
});

it("lists each version's changes", async () => {
  const { admin, template } = await createTestKitchen(server);
  await publishTestTemplate(admin, template.id, { minC: null });
  await openTemplates(admin);

  await pressRow('Fridge temperature');

  expect(await screen.findByText('Lowest: 0 °C → No limit')).toBeOnTheScreen();
});

it('is read-only for a manager', async () => {
  const { admin, site } = await createTestKitchen(server);
  await openTemplates(
    await createTestUser(server, admin, {
      role: 'manager',
      siteIds: [site.id],
    }),
  );

  await pressRow('Fridge temperature');

  expect(
    await screen.findByText('Only an admin can change templates.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Retire)/ })).toBeNull();
});

it('shows a cached template offline, with editing disabled', async () => {
  const { admin } = await createTestKitchen(server);
  await openTemplates(admin, { isOnline: false });

  await pressRow('Fridge temperature');

  expect(await screen.findByText(/You need a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
});

it('cancels upcoming checks when a template is retired', async () => {
  const { admin, site } = await createTestKitchen(server);
  await openTemplates(admin);
  await pressRow('Fridge temperature');

  await pressAndConfirm('Retire template', 'Retire');

  await screen.findByText('Fridge temperature retired');
  expect(await listDueTimes(server, site.id)).toEqual([]);
});

it('reinstates a retired template at the same version', async () => {
  const { admin, template } = await createTestKitchen(server);
  await admin.post(`/templates/${template.id}/retire`);
  await openTemplates(admin);
  await pressRow('Fridge temperature');

  await pressButton('Bring back');
  await pressButton('Publish to all kitchens');

  expect(await screen.findByText('Published')).toBeOnTheScreen();
  expect(screen.getByText('Fridge · Version 1')).toBeOnTheScreen();
});

it('publishes a template chosen from the starter library', async () => {
  await openTemplates(await createTestOrganisation(server));
  await pressButton('Browse the starter library');
  await pressControl('checkbox', /^Hot holding/);

  await pressButton('Add and publish 1 template');

  expect(
    await screen.findByLabelText('Hot holding, 63 °C or above, Published'),
  ).toBeOnTheScreen();
});
