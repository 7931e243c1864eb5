import {
  createTestSite,
  createTestUser,
  inviteTestUser,
} from '../../../__tests__/support/factories';
import { toTestInstant } from '../../../__tests__/support/recordingKitchen';
import {
  createReportingKitchen,
  listReportEmails,
  sendDueReportsAt,
} from '../../../__tests__/support/reportingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { listAuditEntries } from '../../../__tests__/support/storedRows';

const PATH = '/report-subscriptions';

const server = setUpTestServer();
let kitchen: Awaited<ReturnType<typeof createReportingKitchen>>;

beforeEach(async () => {
  kitchen = await createReportingKitchen(server);
});

async function listSubscriptions(client = kitchen.admin, query = '') {
  return (await client.get(PATH + query)).body.items;
}

describe('/report-subscriptions', () => {
  it('audits a creation, a change and a deletion', async () => {
    const { id } = await kitchen.createSubscription();
    await kitchen.admin.patch(`${PATH}/${id}`, { active: false });
    await kitchen.admin.delete(`${PATH}/${id}`);

    expect(await listAuditEntries(server, id)).toMatchObject([
      { action: 'create' },
      { action: 'edit', after: { active: false } },
      { action: 'delete' },
    ]);
  });

  it('filters the list by siteId', async () => {
    const otherSite = await createTestSite(kitchen.admin);
    await kitchen.createSubscription();
    const { id } = await kitchen.createSubscription({
      siteIds: [otherSite.id],
    });

    expect(
      await listSubscriptions(kitchen.admin, `?siteId=${otherSite.id}`),
    ).toMatchObject([{ id }]);
  });

  it.each([
    [{}, { email: 'duplicate' }],
    [{ siteIds: [] }, { siteIds: 'sites_required' }],
    [{ email: 'a@b.example\r\nBcc: c@d.example' }, { email: 'invalid_email' }],
  ])(
    'refuses a copy of a subscription with changes %j',
    async (changes, fieldErrors) => {
      const subscription = await kitchen.createSubscription();

      const response = await kitchen.admin.post(PATH, {
        ...subscription,
        ...changes,
      });

      expect(response).toMatchObject({
        status: 422,
        body: { error: { fieldErrors } },
      });
    },
  );

  it('lists the sites that the recipient’s account cannot access', async () => {
    const { email } = await inviteTestUser(kitchen.admin);
    await kitchen.createSubscription({ email });

    expect(await listSubscriptions()).toMatchObject([
      { omittedSiteIds: [kitchen.site.id] },
    ]);
  });
});

describe('a manager of only one of a subscription’s sites', () => {
  let manager;
  let subscription;

  beforeEach(async () => {
    const { admin, site } = kitchen;
    const otherSite = await createTestSite(admin);
    manager = await createTestUser(server, admin, {
      role: 'manager',
      siteIds: [site.id],
    });
    subscription = await kitchen.createSubscription({
      siteIds: [site.id, otherSite.id],
    });
  });

  it('does not see it listed', async () => {
    expect(await listSubscriptions(manager)).toEqual([]);
  });

  it.each(['POST /', 'PATCH /{id}', 'DELETE /{id}', 'POST /{id}/send'])(
    'gets 404 from %s',
    async request => {
      const [method, path] = request
        .replace('{id}', subscription.id)
        .split(' ');

      const { status, body } = await manager.sendRequest(
        method,
        PATH + path,
        subscription,
      );

      expect(status).toBe(404);
      expect(body.error.message).toMatch(/^(Site|Report subscription) /);
    },
  );
});

describe('POST /report-subscriptions/{id}/send', () => {
  it('sends today so far, in addition to the scheduled email', async () => {
    const { id, email } = await kitchen.createSubscription();

    await kitchen.admin.post(`${PATH}/${id}/send`);
    await server.runQueuedJobs();
    await sendDueReportsAt(server, toTestInstant('17:00'));

    expect(await listReportEmails(server, email)).toMatchObject([
      { text: expect.stringContaining('up to 17:00') },
      { text: expect.stringContaining('up to 10:00') },
    ]);
  });

  it('returns 422 when the recipient can access none of the sites', async () => {
    const { email } = await inviteTestUser(kitchen.admin);
    const { id } = await kitchen.createSubscription({ email });

    expect(await kitchen.admin.post(`${PATH}/${id}/send`)).toMatchObject({
      status: 422,
      body: { error: { code: 'no_deliverable_sites' } },
    });
  });

  it('responds to the sixth request in 15 minutes with 429', async () => {
    const { id } = await kitchen.createSubscription();
    const sendReport = () => kitchen.admin.post(`${PATH}/${id}/send`);
    await Promise.all(Array.from({ length: 5 }, sendReport));

    expect((await sendReport()).status).toBe(429);
  });
});

describe('the unsubscribe link', () => {
  let subscriptionPath: string;
  let message;
  let url: string;

  beforeEach(async () => {
    const { id, email } = await kitchen.createSubscription();
    subscriptionPath = `${PATH}/${id}`;
    await kitchen.admin.post(`${subscriptionPath}/send`);
    message = await server.waitForEmail(email);
    [, url] = message.text.match(/Unsubscribe: (\S+)/);
  });

  it('is also in the one-click headers', () => {
    expect(message.headers).toMatchObject({
      'list-unsubscribe': `<${url}>`,
      'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
    });
  });

  it('only shows a form on GET', async () => {
    const page = await (await fetch(url)).text();

    expect(page).toContain('<form method="post">');
    expect(await listSubscriptions()).toMatchObject([{ active: true }]);
  });

  it('deactivates the subscription on POST', async () => {
    const body = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });

    const page = await (await fetch(url, { method: 'POST', body })).text();

    expect(page).toContain('You’re unsubscribed');
    expect(await listSubscriptions()).toMatchObject([
      { active: false, unsubscribedAt: toTestInstant('10:00') },
    ]);
  });

  it('responds to a wrong token with 404', async () => {
    expect((await fetch(`${url}x`, { method: 'POST' })).status).toBe(404);
  });

  it('stops working when the address changes', async () => {
    await kitchen.admin.patch(subscriptionPath, {
      email: 'new@school.example',
    });

    expect((await fetch(url, { method: 'POST' })).status).toBe(404);
  });
});
