import { ROLES } from '@trivet/domain';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { createApiClient } from '../../__tests__/support/apiClient';
import {
  createTestOrganisation,
  createTestUser,
} from '../../__tests__/support/factories';
import { createSiteEntities } from '../../__tests__/support/routes/createSiteEntities';
import { PUBLIC_REQUESTS } from '../../__tests__/support/routes/publicRequests';
import { sendTemplate } from '../../__tests__/support/routes/requestTemplates';
import { SIGNED_IN_REQUESTS } from '../../__tests__/support/routes/signedInRequests';
import { setUpTestServer } from '../../__tests__/support/startTestServer';
import { ROUTES } from '../src/routes';

const server = setUpTestServer();
const clients = {};
let ids;

/** Gives the staff member and the manager a new site, in place of their previous one. */
async function createAssignedSite() {
  ids = await createSiteEntities(server, clients.admin);
  for (const { user } of [clients.staff, clients.manager]) {
    await clients.admin.patch(`/users/${user.id}`, { siteIds: [ids.siteId] });
  }
}

function getRouteNames(routes) {
  return new Set(
    routes.map(({ method, path }) => `${method.toUpperCase()} ${path}`),
  );
}

beforeAll(async () => {
  const admin = await createTestOrganisation(server);
  const deactivatedAdmin = await createTestUser(server, admin, {
    role: 'admin',
  });
  await admin.patch(`/users/${deactivatedAdmin.user.id}`, { active: false });
  Object.assign(clients, {
    admin,
    deactivatedAdmin,
    manager: await createTestUser(server, admin, { role: 'manager' }),
    staff: await createTestUser(server, admin),
    anonymous: createApiClient(server.url),
  });
  await createAssignedSite();
});

it.each([
  ['public', true, PUBLIC_REQUESTS],
  ['signed-in', false, SIGNED_IN_REQUESTS],
])('has a request for each %s route', (_kind, isPublic, templates) => {
  const routes = ROUTES.filter(
    ({ permission }) => (permission === 'public') === isPublic,
  );

  expect(new Set(templates.map(({ route }) => route))).toEqual(
    getRouteNames(routes),
  );
});

describe.each(SIGNED_IN_REQUESTS)('$route', template => {
  const roleIndex = ROLES.indexOf(template.role);

  it.each([
    ['anonymous', 401, 'invalid_access_token'],
    ['deactivatedAdmin', 403, 'account_deactivated'],
    ...ROLES.slice(0, roleIndex).map(role => [role, 403, 'forbidden']),
  ])('refuses %s with %i %s', async (clientName, status, code) => {
    const response = await sendTemplate(clients[clientName], template, ids);

    expect(response).toMatchObject({ status, body: { error: { code } } });
  });

  it.each(ROLES.slice(roleIndex))('allows %s', async role => {
    const isWrite = !template.route.startsWith('GET');

    const response = await sendTemplate(clients[role], template, ids);
    if (isWrite) {
      await createAssignedSite();
    }

    expect(response).toMatchObject({ status: template.status ?? 200 });
  });
});

describe('WebSocket /push', () => {
  async function readFirstMessage(accessToken?: string) {
    const socket = new WebSocket(`${server.url}/push`, {
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    });
    const [data] = await once(socket, 'message');
    socket.terminate();
    return JSON.parse(String(data));
  }

  it.each(ROLES)('allows %s', async role => {
    expect(await readFirstMessage(clients[role].accessToken)).toEqual({
      type: 'ready',
    });
  });

  it.each([
    ['anonymous', '401'],
    ['deactivatedAdmin', '403'],
  ])('refuses %s with %s', async (clientName, status) => {
    await expect(
      readFirstMessage(clients[clientName].accessToken),
    ).rejects.toThrow(status);
  });

  it('refuses a refresh token with 401', async () => {
    await expect(readFirstMessage(clients.admin.refreshToken)).rejects.toThrow(
      '401',
    );
  });
});
