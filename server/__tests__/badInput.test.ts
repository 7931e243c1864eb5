import fc from 'fast-check';
import {
  createEmailAddress,
  createTestOrganisation,
  requestSignInCode,
} from '../../__tests__/support/factories';
import { setUpOpenIdProvider } from '../../__tests__/support/openIdProvider';
import { createSiteEntities } from '../../__tests__/support/routes/createSiteEntities';
import {
  applyMutation,
  buildMutationArbitrary,
  countFields,
} from '../../__tests__/support/routes/mutations';
import { PUBLIC_REQUESTS } from '../../__tests__/support/routes/publicRequests';
import {
  listPlaceholders,
  type RequestTemplate,
  sendTemplate,
} from '../../__tests__/support/routes/requestTemplates';
import { SIGNED_IN_REQUESTS } from '../../__tests__/support/routes/signedInRequests';
import { setUpTestServer } from '../../__tests__/support/startTestServer';
import { CRON_ITEMS } from '../src/jobs/tasks';

const SEED = 8;
const RUNS_PER_FIELD = 3;

const SSO_REQUEST: RequestTemplate = {
  route: 'PATCH /organisation',
  role: 'admin',
  input: {
    body: {
      sso: {
        provider: 'oidc',
        issuer: '{issuer}',
        clientId: 'client',
        clientSecret: 'secret',
      },
    },
  },
};

const server = setUpTestServer();
const sso = setUpOpenIdProvider(server);
let admin;

beforeAll(async () => {
  admin = await createTestOrganisation(server);
  await admin.patch('/organisation', { sso });
});

async function createValues(template: RequestTemplate) {
  const email = createEmailAddress();
  if (listPlaceholders(template).includes('code')) {
    return { email, code: await requestSignInCode(server, email) };
  }
  return {
    ...(await createSiteEntities(server, admin)),
    email,
    refreshToken: admin.refreshToken,
    issuer: sso.issuer,
  };
}

const templates = [...PUBLIC_REQUESTS, ...SIGNED_IN_REQUESTS, SSO_REQUEST];

it.each(templates.filter(({ input }) => input))(
  'returns a status below 500 for each mutation of $route',
  async template => {
    const { route, input, status = 200, isSingleUse } = template;
    let values = await createValues(template);

    async function sendAndRenewValues(sentInput) {
      const response = await sendTemplate(
        admin,
        { route, input: sentInput },
        values,
      );
      if (isSingleUse && response.status === status) {
        values = await createValues(template);
      }
      return response.status;
    }

    // A mutation of an invalid request would fail at the first validation.
    expect(await sendAndRenewValues(input)).toBe(status);
    await fc.assert(
      fc.asyncProperty(buildMutationArbitrary(input), async mutation => {
        expect(
          await sendAndRenewValues(applyMutation(input, mutation)),
        ).toBeLessThan(500);
      }),
      {
        seed: SEED,
        numRuns: RUNS_PER_FIELD * countFields(input),
        unbiased: true,
        endOnFailure: true,
      },
    );
  },
);

describe('with the accepted mutations stored', () => {
  it.each(CRON_ITEMS)('runs the job $task', async ({ task }) => {
    await server.setTime('2027-01-11T17:00:00.000Z');
    server.logLines.length = 0;

    await server.runJob(task);

    expect(server.logLines).toEqual([]);
  });

  it.each(['/sync', '/alerts', '/history', '/overview'])(
    'responds to GET %s',
    async path => {
      expect((await admin.get(path)).status).toBe(200);
    },
  );

  it.each(['pdf', 'csv'])('reports the uploads as %s', async format => {
    const sites = await server.queryRows(
      "select distinct site_id from records where device_id = 'tablet'",
    );

    const responses = await Promise.all(
      sites.map(({ siteId }) =>
        admin.get(
          `/reports?siteId=${siteId}&from=2027-01-11&to=2027-01-17&format=${format}`,
        ),
      ),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(
      new Set([200]),
    );
  });
});
