// Each factory goes through HTTP, so it works with startTestServer and startServerProcess.
import type {
  Schedule,
  Site,
  SiteClosure,
  TeamMember,
  Template,
  User,
  VerifyRequest,
} from '@trivet/domain';
import { randomUUID } from 'node:crypto';
import {
  type ApiClient,
  createApiClient,
  createSessionClient,
  requireStatus,
  type SessionClient,
} from './apiClient';
import {
  buildSite,
  buildSiteClosure,
  buildTeamMember,
  buildTemplate,
  buildUser,
} from './builders';
import type { ServerControls } from './serverControls';

type SignInServer = Pick<ServerControls, 'url' | 'getSignInCode'>;

type Overrides<Entity, RequiredField extends keyof Entity> = Partial<Entity> &
  Pick<Entity, RequiredField>;

async function createEntity(client: ApiClient, path: string, body: object) {
  return requireStatus(await client.post(path, body), 201);
}

export function createEmailAddress(): string {
  return `${randomUUID()}@caterer.example`;
}

export async function requestSignInCode(
  server: SignInServer,
  email: string,
): Promise<string> {
  const client = createApiClient(server.url);
  requireStatus(await client.post('/auth/request-code', { email }), 204);
  return server.getSignInCode(email);
}

export async function signIn(
  server: SignInServer,
  email: string,
  options: Pick<VerifyRequest, 'signUp' | 'orgId'> = {},
): Promise<SessionClient> {
  const code = await requestSignInCode(server, email);
  const response = await createApiClient(server.url).post('/auth/verify', {
    email,
    code,
    ...options,
  });
  return createSessionClient(server.url, requireStatus(response, 200));
}

/** Signs up an empty organisation and returns its admin's client. */
export function createTestOrganisation(
  server: SignInServer,
  {
    email = createEmailAddress(),
    organisationName = 'Wrenfield Catering',
  } = {},
): Promise<SessionClient> {
  return signIn(server, email, {
    signUp: { organisationName, displayName: 'Alex Morgan' },
  });
}

/** By default, staff with no site. */
export function inviteTestUser(
  admin: ApiClient,
  overrides: Partial<User> = {},
): Promise<User> {
  const user = buildUser({
    email: createEmailAddress(),
    siteIds: [],
    ...overrides,
  });
  return createEntity(admin, '/users', user);
}

/** Invites a user, signs them in and returns their client. */
export async function createTestUser(
  server: SignInServer,
  admin: ApiClient,
  overrides: Partial<User> = {},
): Promise<SessionClient> {
  const { email } = await inviteTestUser(admin, overrides);
  return signIn(server, email);
}

export function createTestSite(
  admin: ApiClient,
  overrides: Partial<Site> = {},
): Promise<Site> {
  return createEntity(admin, '/sites', buildSite(overrides));
}

/** By default, a 0–5 °C fridge check. */
export function createTestDraft(
  admin: ApiClient,
  overrides: Partial<Template> = {},
): Promise<Template> {
  return createEntity(admin, '/templates', buildTemplate(overrides));
}

/** Applies `changes` to the draft and publishes it. */
export async function publishTestTemplate(
  admin: ApiClient,
  templateId: string,
  changes: Partial<Template> = {},
): Promise<Template> {
  const path = `/templates/${templateId}`;
  requireStatus(await admin.patch(path, changes), 200);
  return requireStatus(await admin.post(`${path}/publish`), 200);
}

/** Creates a draft and publishes it as version 1. */
export async function createTestTemplate(
  admin: ApiClient,
  overrides: Partial<Template> = {},
): Promise<Template> {
  const { id } = await createTestDraft(admin, overrides);
  return publishTestTemplate(admin, id);
}

/** By default, daily at 10:00 with 30 minutes' grace. */
export function createTestSchedule(
  client: ApiClient,
  overrides: Overrides<Schedule, 'siteId' | 'templateId'>,
): Promise<Schedule> {
  return createEntity(client, '/schedules', {
    frequency: 'daily',
    times: ['10:00'],
    graceMins: 30,
    ...overrides,
  });
}

/** By default, the date of `START_TIME`. */
export function createTestClosure(
  client: ApiClient,
  overrides: Overrides<SiteClosure, 'siteId'>,
): Promise<SiteClosure> {
  return createEntity(client, '/site-closures', buildSiteClosure(overrides));
}

export function createTestTeamMember(
  client: ApiClient,
  overrides: Overrides<TeamMember, 'siteId'>,
): Promise<TeamMember> {
  return createEntity(client, '/team-members', buildTeamMember(overrides));
}

/** Creates an organisation with one site, one published template and one schedule. */
export async function createTestKitchen(
  server: SignInServer,
  overrides: {
    site?: Partial<Site>;
    template?: Partial<Template>;
    schedule?: Partial<Schedule>;
  } = {},
) {
  const admin = await createTestOrganisation(server);
  const site = await createTestSite(admin, overrides.site);
  const template = await createTestTemplate(admin, overrides.template);
  const schedule = await createTestSchedule(admin, {
    siteId: site.id,
    templateId: template.id,
    ...overrides.schedule,
  });
  return { admin, site, template, schedule };
}

export type TestKitchen = Awaited<ReturnType<typeof createTestKitchen>>;

/** Creates a kitchen with one 10:00 fridge schedule for each unit label. */
export async function createFridgeRound(
  server: SignInServer,
  [firstLabel, ...otherLabels]: string[],
): Promise<TestKitchen> {
  const kitchen = await createTestKitchen(server, {
    schedule: { unitLabel: firstLabel },
  });
  for (const unitLabel of otherLabels) {
    await createTestSchedule(kitchen.admin, { ...kitchen.schedule, unitLabel });
  }
  return kitchen;
}
