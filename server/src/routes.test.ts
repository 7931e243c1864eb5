import type { SessionClient } from '../../__tests__/support/apiClient';
import {
  createTestClosure,
  createTestKitchen,
  createTestOrganisation,
  createTestSite,
  createTestTeamMember,
  createTestUser,
} from '../../__tests__/support/factories';
import { setUpTestServer } from '../../__tests__/support/startTestServer';

const SITE_REQUESTS = [
  'GET /sites/{site}',
  'PATCH /sites/{site}',
  'GET /schedules?siteId={site}',
  'POST /schedules',
  'PATCH /schedules/{schedule}',
  'GET /site-closures?siteId={site}',
  'POST /site-closures',
  'PATCH /site-closures/{closure}',
  'DELETE /site-closures/{closure}',
  'GET /team-members?siteId={site}',
  'POST /team-members',
  'PATCH /team-members/{member}',
];

const ORGANISATION_REQUESTS = [
  'GET /users/{user}',
  'PATCH /users/{user}',
  'POST /users/{user}/resend-invitation',
  'GET /templates/{template}',
  'GET /templates/{template}/versions',
  'PATCH /templates/{template}',
  'POST /templates/{template}/publish',
  'POST /templates/{template}/retire',
];

const server = setUpTestServer();
const expectedResponse = {
  status: 404,
  body: { error: { message: expect.not.stringContaining('Route') } },
};
let entities: Record<string, { id: string }>;
let otherSiteManager: SessionClient;
let otherOrganisationAdmin: SessionClient;

beforeAll(async () => {
  const { admin, site, template, schedule } = await createTestKitchen(server);
  const closure = await createTestClosure(admin, { siteId: site.id });
  const member = await createTestTeamMember(admin, { siteId: site.id });
  entities = { user: admin.user, site, template, schedule, closure, member };

  otherSiteManager = await createTestUser(server, admin, {
    role: 'manager',
    siteIds: [(await createTestSite(admin)).id],
  });
  otherOrganisationAdmin = await createTestOrganisation(server);
});

function sendRequest(client: SessionClient, request: string) {
  const [method, path] = request
    .replace(/{(\w+)}/, (_, name) => entities[name].id)
    .split(' ');
  // Valid for each POST above, since unknown fields are ignored.
  const body = {
    ...entities.schedule,
    ...entities.closure,
    ...entities.member,
  };
  return client.sendRequest(method, path, method === 'POST' ? body : undefined);
}

describe('scoping of the administration routes', () => {
  it.each(SITE_REQUESTS)(
    "answers %s from another site's manager with 404",
    async request => {
      expect(await sendRequest(otherSiteManager, request)).toMatchObject(
        expectedResponse,
      );
    },
  );

  it.each([...SITE_REQUESTS, ...ORGANISATION_REQUESTS])(
    "answers %s from another organisation's admin with 404",
    async request => {
      expect(await sendRequest(otherOrganisationAdmin, request)).toMatchObject(
        expectedResponse,
      );
    },
  );
});
