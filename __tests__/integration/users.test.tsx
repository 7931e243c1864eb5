import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { SessionClient } from '../support/apiClient';
import {
  createEmailAddress,
  createTestOrganisation,
  createTestSite,
  createTestUser,
  inviteTestUser,
} from '../support/factories';
import { renderApp, setOnline } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressRow,
} from '../support/userActions';

const { server, createSignedInDevice } = setUpAppTest();
let admin: SessionClient;
let device: FakeServices;

beforeEach(async () => {
  admin = await createTestOrganisation(server);
  await createTestSite(admin, { name: 'Oakfield' });
  await createTestSite(admin, { name: 'Riverside' });
  device = await createSignedInDevice(admin);
  await renderApp(device);
  await openTab('More');
});

async function openUser(displayName: string) {
  await pressRow('Users & sites');
  await pressRow(displayName);
}

async function fillInvitation(email: string) {
  await pressRow('Users & sites');
  await pressButton('Invite someone');
  await fillField('Full name', 'Jo Nowak');
  await fillField('Work email', email);
}

describe('inviting', () => {
  it('lists the invitation with its role and site', async () => {
    const email = createEmailAddress();
    await fillInvitation(email);
    await pressControl('radio', /^Manager/);
    await pressButton(/^Sites/);
    await pressControl('checkbox', /^Riverside/);
    await pressButton('Done');

    await pressButton('Send invitation');

    expect(
      await screen.findByLabelText(
        `Jo Nowak, Manager · Riverside, ${email}, Invited`,
      ),
    ).toBeOnTheScreen();
  });

  it('shows a duplicate email beside its field and keeps the form', async () => {
    await fillInvitation(admin.user.email.toUpperCase());

    await pressButton('Send invitation');

    expect(
      await screen.findByRole('alert', { name: 'That’s already in use.' }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Jo Nowak');
  });

  it('emails a pending invitation again', async () => {
    const { email } = await inviteTestUser(admin, { displayName: 'Jo Nowak' });
    await openUser('Jo Nowak');

    await pressRow('Resend invitation');
    await screen.findByText(`Invitation sent to ${email}`);

    expect(await server.listEmails(email)).toHaveLength(2);
  });
});

describe('editing', () => {
  it('marks a deactivated user in the list', async () => {
    await inviteTestUser(admin, { displayName: 'Jo Nowak' });
    await openUser('Jo Nowak');

    await pressButton('Deactivate user');
    await pressButton('Deactivate');
    await pressButton('Back');

    expect(
      await screen.findByLabelText(/^Jo Nowak, .*Deactivated$/),
    ).toBeOnTheScreen();
  });

  it('reactivates a user', async () => {
    const { id } = await inviteTestUser(admin, {
      displayName: 'Jo Nowak',
      active: false,
    });
    await openUser('Jo Nowak');

    await pressRow('Reactivate user');
    await screen.findByText('Jo Nowak reactivated');

    expect((await admin.get(`/users/${id}`)).body.active).toBe(true);
  });

  it("keeps another admin's change to a different field", async () => {
    const { id } = await inviteTestUser(admin, { displayName: 'Jo Nowak' });
    await openUser('Jo Nowak');
    await admin.patch(`/users/${id}`, { role: 'manager' });

    await fillField('Full name', 'Jo Kowal');
    await pressButton('Save changes');

    expect(
      await screen.findByLabelText(/^Jo Kowal, Manager/),
    ).toBeOnTheScreen();
  });

  it('leaves Users & sites when the admin gives up their role', async () => {
    await createTestUser(server, admin, { role: 'admin' });
    await openUser('Alex Morgan');

    await pressControl('radio', /^Manager/);
    await pressButton('Save changes');

    expect(
      await screen.findByRole('heading', { name: 'More' }),
    ).toBeOnTheScreen();
  });

  it('tells the last admin beside the role field that they cannot step down', async () => {
    await openUser('Alex Morgan');

    await pressControl('radio', /^Manager/);
    await pressButton('Save changes');

    expect(
      await screen.findByRole('alert', { name: /You’re the only admin/ }),
    ).toBeOnTheScreen();
  });
});

describe('the list', () => {
  function insertManyUsers() {
    return server.queryRows(
      `insert into users (org_id, email, display_name, role, site_ids, active)
       select $1, number || '@caterer.example', 'Cook ' || number, 'staff', '{}', true
       from generate_series(1001, 2500) as number`,
      [admin.user.orgId],
    );
  }

  it('finds the last of 1,500 users', async () => {
    await insertManyUsers();
    await pressRow('Users & sites');

    await fillField('Find a name or email', 'cook 2500');

    expect(await screen.findByText('Cook 2500')).toBeOnTheScreen();
  });

  it('loads the next page at its end', async () => {
    await insertManyUsers();
    await pressRow('Users & sites');

    await fireEventAsync(await screen.findByText('Cook 1001'), 'endReached');

    await waitFor(() =>
      expect(
        screen.UNSAFE_getAllByType(FlatList).at(-1)!.props.data,
      ).toHaveLength(200),
    );
  });

  it('says that it needs a connection while offline', async () => {
    await setOnline(device, false);

    await pressRow('Users & sites');

    expect(
      await screen.findByText(
        /Connect to the internet to see and invite users/,
      ),
    ).toBeOnTheScreen();
  });
});
