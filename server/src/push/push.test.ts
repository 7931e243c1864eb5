import { PUSH_CLOSE_CODES } from '@trivet/domain';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import {
  createTestOrganisation,
  createTestSite,
  createTestTeamMember,
  createTestTemplate,
  createTestUser,
} from '../../../__tests__/support/factories';
import {
  createRecordingKitchen,
  FAILED_READING,
  raiseAlertsAt,
} from '../../../__tests__/support/recordingKitchen';
import { startServerProcess } from '../../../__tests__/support/startServerProcess';
import {
  setUpTestServer,
  startTestServer,
} from '../../../__tests__/support/startTestServer';
import { waitUntil } from '../../../__tests__/support/waitUntil';

// Requests go to `server`, in this process. Sockets go to `pushServer`, a second process on the same database.
const server = setUpTestServer();
const sockets: WebSocket[] = [];
let pushServer;
let kitchen;

beforeAll(async () => {
  const { databaseUrl, tokenSecret } = server.dependencies.settings;
  pushServer = await startServerProcess({
    DATABASE_URL: databaseUrl,
    TOKEN_SECRET: tokenSecret,
  });
});
beforeEach(async () => {
  kitchen = await createRecordingKitchen(server);
});
afterEach(() => sockets.splice(0).forEach(socket => socket.terminate()));
afterAll(() => pushServer.stop());

async function openConnection({ accessToken }, url = pushServer.url) {
  const socket = new WebSocket(`${url}/push`, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  const messages = [];
  socket.on('message', data => messages.push(JSON.parse(String(data))));
  await once(socket, 'message');
  sockets.push(socket);

  const findMessage = type => messages.find(message => message.type === type);
  return {
    findMessage,
    closeCode: once(socket, 'close').then(([code]) => code),
    async waitForMessage(type) {
      await waitUntil(() => findMessage(type));
      return findMessage(type);
    },
  };
}

function createSiteUser(role, siteId = kitchen.site.id) {
  return createTestUser(server, kitchen.admin, { role, siteIds: [siteId] });
}

describe('a fail uploaded to another process', () => {
  it('reaches the site’s manager', async () => {
    const connection = await openConnection(await createSiteUser('manager'));

    const { id } = await kitchen.uploadRecord(FAILED_READING);

    expect((await connection.waitForMessage('alerts')).alerts).toMatchObject([
      { kind: 'fail', refId: id, checkName: 'Fridge temperature', valueC: 7.2 },
    ]);
  });

  it('reaches staff as a change and not as an alert', async () => {
    const connection = await openConnection(await createSiteUser('staff'));

    await kitchen.uploadRecord(FAILED_READING);

    const { siteIds } = await connection.waitForMessage('change');
    expect(siteIds).toEqual([kitchen.site.id]);
    expect(connection.findMessage('alerts')).toBeUndefined();
  });

  it('does not reach a manager who lost the site after connecting', async () => {
    const { id: siteId } = await createTestSite(kitchen.admin);
    const manager = await createSiteUser('manager');
    const connection = await openConnection(manager);
    const userPath = `/users/${manager.user.id}`;
    const adminConnection = await openConnection(kitchen.admin);
    await kitchen.admin.patch(userPath, { siteIds: [siteId] });

    await kitchen.uploadRecord(FAILED_READING);

    await adminConnection.waitForMessage('alerts');
    // Closing the socket proves that no message is still in flight.
    await kitchen.admin.patch(userPath, { active: false });
    await connection.closeCode;
    expect(connection.findMessage('alerts')).toBeUndefined();
  });

  it('does not reach another organisation’s admin', async () => {
    const otherAdmin = await createTestOrganisation(server);
    const { id: siteId } = await createTestSite(otherAdmin);
    const connection = await openConnection(otherAdmin);

    await kitchen.uploadRecord(FAILED_READING);

    await createTestTeamMember(otherAdmin, { siteId });
    const { siteIds } = await connection.waitForMessage('change');
    expect(siteIds).toEqual([siteId]);
    expect(connection.findMessage('alerts')).toBeUndefined();
  });

  it('disconnects a manager deactivated since connecting, without the alert', async () => {
    const manager = await createSiteUser('manager');
    const connection = await openConnection(manager);
    await server.queryRows('update users set active = false where id = $1', [
      manager.user.id,
    ]);

    await kitchen.uploadRecord(FAILED_READING);

    expect(await connection.closeCode).toBe(PUSH_CLOSE_CODES.userDeactivated);
    expect(connection.findMessage('alerts')).toBeUndefined();
  });

  it('arrives although the listener lost its database connection', async () => {
    const connection = await openConnection(await createSiteUser('manager'));
    await waitUntil(async () => {
      const terminatedRows = await server.queryRows(`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and query like 'listen %'`);
      return terminatedRows.length > 0;
    });

    await kitchen.uploadRecord(FAILED_READING);

    expect((await connection.waitForMessage('alerts')).alerts).toHaveLength(1);
  });
});

describe('WebSocket /push', () => {
  it('delivers an overdue alert that the job raised', async () => {
    const connection = await openConnection(await createSiteUser('manager'));

    await raiseAlertsAt(server, '10:01');

    expect((await connection.waitForMessage('alerts')).alerts).toMatchObject([
      { kind: 'overdue', refId: kitchen.instance.id },
    ]);
  });

  it('reports a publication as a configuration change', async () => {
    const connection = await openConnection(await createSiteUser('staff'));

    await createTestTemplate(kitchen.admin, { name: 'Freezer' });

    expect(await connection.waitForMessage('change')).toMatchObject({
      hasConfigurationChanged: true,
    });
  });

  it('reports a schedule edit as a change at its site', async () => {
    const connection = await openConnection(await createSiteUser('staff'));

    await kitchen.admin.patch(`/schedules/${kitchen.schedule.id}`, {
      graceMins: 45,
    });

    expect(await connection.waitForMessage('change')).toMatchObject({
      siteIds: [kitchen.site.id],
    });
  });

  it('refuses an invalid access token with 401', async () => {
    await expect(openConnection({ accessToken: 'invalid' })).rejects.toThrow(
      '401',
    );
  });

  it('closes its sockets when the server stops', async () => {
    const stoppingServer = await startTestServer();
    const connection = await openConnection(
      await createTestOrganisation(stoppingServer),
      stoppingServer.url,
    );

    await stoppingServer.stop();

    expect(await connection.closeCode).toBe(PUSH_CLOSE_CODES.serverStopping);
  });
});

describe('POST /push/registrations', () => {
  it('registers a shared device to its latest user', async () => {
    const staff = await createSiteUser('staff');
    await kitchen.admin.post('/push/registrations', { deviceToken: 'tablet' });

    await staff.post('/push/registrations', { deviceToken: 'tablet' });

    expect(
      await server.queryRows('select user_id from push_registrations'),
    ).toEqual([{ userId: staff.user.id }]);
  });
});
