import {
  buildCoolingReadings,
  DEFAULT_DUE_AT,
} from '../../__tests__/support/builders';
import { createTestOrganisation } from '../../__tests__/support/factories';
import {
  SITES_FILE,
  USERS_FILE,
} from '../../__tests__/support/routes/adminRequests';
import {
  CLOSURE_PERIOD,
  createSiteEntities,
} from '../../__tests__/support/routes/createSiteEntities';
import { CALENDAR_FILE } from '../../__tests__/support/routes/managerRequests';
import { sendTemplate } from '../../__tests__/support/routes/requestTemplates';
import { DATE_RANGE } from '../../__tests__/support/routes/staffRequests';
import {
  buildUploadRequest,
  CUSTOM_INSTANCE,
  GENERATED_COOLING_INSTANCE,
  STORED_INSTANCE,
  UNSCHEDULED_INSTANCE,
} from '../../__tests__/support/routes/uploadRequests';
import { setUpTestServer } from '../../__tests__/support/startTestServer';

const EDITABLE_LIST_PATHS = [
  '/sites',
  '/users',
  '/templates',
  '/schedules',
  '/site-closures',
  '/team-members',
  '/report-subscriptions',
];

const server = setUpTestServer();
let admin;
let ids;

beforeAll(async () => {
  admin = await createTestOrganisation(server);
  ids = await createSiteEntities(server, admin);
});

describe('with every optional field omitted', () => {
  const siteId = '{siteId}';
  const email = '{newId}@caterer.example';
  const template = { name: 'Check', category: 'other' };
  const schedule = { siteId, templateId: '{templateId}', graceMins: 30 };
  const correctiveAction = { action: 'Thrown away', responsible: 'Sam' };

  it.each([
    ['POST /sites', 201, { body: { name: 'Elm', timezone: 'Europe/London' } }],
    ['POST /users', 201, { body: { email, displayName: 'Jo', role: 'admin' } }],
    [
      'POST /templates',
      201,
      { body: { ...template, type: 'temperature', maxC: 5 } },
    ],
    [
      'POST /templates',
      201,
      { body: { ...template, type: 'passfail', items: ['Clean'] } },
    ],
    ['POST /templates', 201, { body: { ...template, type: 'cooling' } }],
    ['POST /templates/:id/publish', 200, { id: '{templateId}' }],
    [
      'POST /schedules',
      201,
      { body: { ...schedule, frequency: 'daily', times: ['12:00'] } },
    ],
    [
      'POST /site-closures',
      201,
      { body: { ...CLOSURE_PERIOD, name: 'Snow', siteId } },
    ],
    ['POST /team-members', 201, { body: { siteId, displayName: 'Jo' } }],
    [
      'POST /report-subscriptions',
      201,
      { body: { email, siteIds: [siteId], frequency: 'daily' } },
    ],
    [
      'POST /instances/:id/start',
      200,
      { id: '{coolingInstanceId}', body: { startedAt: DEFAULT_DUE_AT } },
    ],
    [
      'POST /records/:id/corrective-actions',
      201,
      { id: '{recordId}', body: correctiveAction },
    ],
    ['GET /records/:id/photo', 200, { id: '{recordId}' }],
    ['GET /reports', 200, { query: { ...DATE_RANGE, siteId } }],
    ['POST /imports/sites', 200, { file: SITES_FILE }],
    ['POST /imports/users', 200, { file: USERS_FILE }],
    ['POST /imports/site-closures', 200, { file: CALENDAR_FILE }],
  ])('responds to %s with %i', async (route, status, input) => {
    expect(await sendTemplate(admin, { route, input }, ids)).toMatchObject({
      status,
    });
  });

  it.each([
    [
      'scheduled',
      'fail',
      { instance: STORED_INSTANCE, valueC: 7.2, correctiveAction },
    ],
    [
      'ad-hoc',
      'pass',
      {
        instance: { ...UNSCHEDULED_INSTANCE, adhocReason: 'Power cut' },
        valueC: 3,
      },
    ],
    [
      'custom',
      'pass',
      {
        instance: CUSTOM_INSTANCE,
        itemResults: [{ item: 'Sealed', result: 'pass' }],
      },
    ],
    [
      're-check',
      'pass',
      {
        instance: { ...UNSCHEDULED_INSTANCE, recheckOfRecordId: '{recordId}' },
        valueC: 3,
      },
    ],
    [
      'cooling',
      'pass',
      {
        instance: GENERATED_COOLING_INSTANCE,
        coolingReadings: buildCoolingReadings({ 0: 75, 70: 4 }).map(
          ({ at, valueC }) => ({ at, valueC }),
        ),
      },
    ],
  ])('stores a %s record as a %s', async (_kind, outcome, record) => {
    const { body } = await sendTemplate(admin, buildUploadRequest(record), ids);

    expect(body.results).toMatchObject([{ status: 'synced', outcome }]);
  });
});

it.each([...EDITABLE_LIST_PATHS, '/alerts', '/history', '/overview'])(
  'reads the empty parameters of GET %s as omitted',
  async path => {
    const { body } = await admin.get(
      `${path}?siteId=&from=&to=&status=&templateId=&cursor=`,
    );

    expect(body).toMatchObject({
      items: expect.arrayContaining([expect.anything()]),
      nextCursor: null,
    });
  },
);

describe('a PATCH with the entity as GET returned it', () => {
  it.each(EDITABLE_LIST_PATHS)('changes no item of %s', async path => {
    const { items } = (await admin.get(path)).body;

    for (const item of items) {
      expect(await admin.patch(`${path}/${item.id}`, item)).toMatchObject({
        status: 200,
      });
    }

    expect((await admin.get(path)).body.items).toEqual(items);
  });

  it.each(['/organisation', '/records/:id'])(
    'does not change %s',
    async pattern => {
      const path = pattern.replace(':id', ids.recordId);
      const { body } = await admin.get(path);

      expect(await admin.patch(path, body)).toMatchObject({
        status: 200,
        body,
      });
    },
  );
});
