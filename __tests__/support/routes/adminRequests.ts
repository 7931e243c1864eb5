import { buildSite, buildTemplateVersion, buildUser } from '../builders';
import { MEAL_SERVICES } from './managerRequests';
import type { RequestTemplate } from './requestTemplates';
import { NAME_CURSOR_KEY } from './staffRequests';

export const SITES_FILE = [
  ['name', 'reference', 'timezone'],
  ['Elm Primary', '{newId}', 'Europe/London'],
];
export const USERS_FILE = [
  ['name', 'email', 'role', 'sites'],
  ['Jo Bell', '{newId}@caterer.example', 'staff', ''],
];

const site = buildSite({ externalId: '{newId}', mealServices: MEAL_SERVICES });
const user = buildUser({
  email: '{newId}@caterer.example',
  siteIds: ['{siteId}'],
});
const starterKeys = ['fridge'];

export const ADMIN_REQUESTS: RequestTemplate[] = [
  {
    route: 'POST /imports/sites',
    input: { query: { dryRun: false }, file: SITES_FILE },
  },
  {
    route: 'POST /imports/users',
    input: { query: { dryRun: false }, file: USERS_FILE },
  },
  { route: 'GET /organisation' },
  { route: 'PATCH /organisation', input: { body: { name: 'Larkspur' } } },
  {
    route: 'POST /records/:id/void',
    input: { id: '{recordId}', body: { reason: 'Wrong fridge' } },
    isSingleUse: true,
  },
  {
    route: 'POST /schedules/kitchen-setup',
    input: {
      body: {
        siteId: '{siteId}',
        starterKeys,
        fridgeCount: 2,
        freezerCount: 1,
        weekdays: [1],
        openingTime: '08:00',
        closingTime: '14:00',
        mealServices: MEAL_SERVICES,
      },
    },
  },
  { route: 'POST /sites', input: { body: site }, status: 201 },
  { route: 'PATCH /sites/:id', input: { id: '{siteId}', body: site } },
  {
    route: 'POST /templates',
    input: { body: buildTemplateVersion() },
    status: 201,
  },
  { route: 'POST /templates/starters', input: { body: { starterKeys } } },
  {
    route: 'PATCH /templates/:id',
    input: {
      id: '{templateId}',
      body: buildTemplateVersion({ type: 'cooling' }),
    },
  },
  {
    route: 'POST /templates/:id/publish',
    input: { id: '{templateId}', body: { revision: 2 } },
  },
  { route: 'POST /templates/:id/retire', input: { id: '{templateId}' } },
  { route: 'GET /users' },
  {
    route: 'GET /users',
    input: {
      query: {
        search: 'Sam',
        status: 'invited',
        siteId: '{siteId}',
        cursorKey: NAME_CURSOR_KEY,
      },
    },
  },
  { route: 'GET /users/:id', input: { id: '{userId}' } },
  { route: 'POST /users', input: { body: user }, status: 201 },
  { route: 'PATCH /users/:id', input: { id: '{userId}', body: user } },
  {
    route: 'POST /users/:id/resend-invitation',
    input: { id: '{userId}' },
    status: 204,
  },
].map(template => ({ ...template, role: 'admin' }));
