import { screen } from '@testing-library/react-native';
import type { Site } from '@trivet/domain';
import type { SessionClient } from '../support/apiClient';
import {
  createTestOrganisation,
  createTestSchedule,
  createTestSite,
  createTestTemplate,
  createTestUser,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  fillField,
  openTab,
  pickDateTime,
  pressButton,
  pressRow,
} from '../support/userActions';

const { server, createSignedInDevice } = setUpAppTest();
let admin: SessionClient;
let site: Site;

beforeEach(async () => {
  admin = await createTestOrganisation(server);
  site = await createTestSite(admin, {
    name: 'Oakfield',
    externalId: '100123',
    mealServices: [{ name: 'Lunch', time: '12:00' }],
  });
});

async function openSiteList() {
  await renderApp(await createSignedInDevice(admin));
  await openTab('More');
  await pressRow('Users & sites');
  await openTab('Sites');
}

describe('an admin', () => {
  beforeEach(openSiteList);

  it('sees a renamed site in the list', async () => {
    await pressRow('Oakfield');

    await fillField('Site name', 'Oakfield Academy');
    await pressButton('Save changes');

    expect(
      await screen.findByLabelText(
        'Oakfield Academy, Ref. 100123 · Lunch 12:00',
      ),
    ).toBeOnTheScreen();
  });

  it('sees a duplicate reference beside its field and keeps the form', async () => {
    await pressButton('Add a site');
    await fillField('Site name', 'Riverside');
    await fillField(/^Reference/, '100123');

    await pressButton('Add site');

    expect(
      await screen.findByRole('alert', { name: 'That’s already in use.' }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Riverside');
  });

  it('stays at the first site on Today after adding a second', async () => {
    await pressButton('Add a site');
    await fillField('Site name', 'Riverside');
    await pressButton('Add site');
    await screen.findByText('Riverside added');

    await pressButton('Back');
    await openTab('Today');

    expect(await screen.findByText('Now add its checks')).toBeOnTheScreen();
  });

  it('cannot choose an unknown time zone', async () => {
    await pressRow('Oakfield');
    await pressRow('Time zone');

    await fillField('Search', 'Europe/Atlantis');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  it('sees a deactivated site marked in the list', async () => {
    await pressRow('Oakfield');

    await pressButton('Deactivate site');
    await pressButton('Deactivate');
    await pressButton('Back');

    expect(
      await screen.findByLabelText(/^Oakfield, .*Deactivated$/),
    ).toBeOnTheScreen();
  });

  it('is asked before a changed name is discarded', async () => {
    await pressRow('Oakfield');
    await fillField('Site name', 'Oakfield Academy');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('finds the last of 300 sites by its reference', async () => {
  await server.queryRows(
    `insert into sites (org_id, name, external_id, timezone, meal_services, active)
     select $1, 'School ' || number, 'URN' || number, 'Europe/London', '[]', true
     from generate_series(2, 300) as number`,
    [site.orgId],
  );
  await openSiteList();

  await fillField('Find a site or reference', 'urn300');

  expect(await screen.findByText('School 300')).toBeOnTheScreen();
});

describe('a manager', () => {
  beforeEach(async () => {
    const manager = await createTestUser(server, admin, {
      role: 'manager',
      siteIds: [site.id],
    });
    await renderApp(await createSignedInDevice(manager));
    await openTab('More');
    await pressRow('Service times');
    await pressRow('Oakfield');
  });

  it("changes a service's time", async () => {
    await pickDateTime('Starts at', '12:30');
    await pressButton('Save changes');

    expect(
      await screen.findByLabelText('Oakfield, Ref. 100123 · Lunch 12:30'),
    ).toBeOnTheScreen();
  });

  it('is told to keep a service that a schedule depends on', async () => {
    const template = await createTestTemplate(admin);
    await createTestSchedule(admin, {
      siteId: site.id,
      templateId: template.id,
      frequency: 'per_service',
      times: [],
      weekdays: [1],
    });

    await pressButton('Remove Lunch');
    await pressButton('Save changes');

    expect(
      await screen.findByRole('alert', { name: /^Keep at least one service/ }),
    ).toBeOnTheScreen();
  });

  it('replaces a service', async () => {
    await pressButton('Add Breakfast');
    await pressButton('Remove Lunch');
    await pressButton('Save changes');

    expect(
      await screen.findByLabelText('Oakfield, Ref. 100123 · Breakfast 08:00'),
    ).toBeOnTheScreen();
  });
});
