import { addMinutes } from '@trivet/domain';
import {
  createTestSite,
  inviteTestUser,
} from '../../../__tests__/support/factories';
import { toTestInstant } from '../../../__tests__/support/recordingKitchen';
import {
  createReportingKitchen,
  listReportEmails,
  sendDueReportsAt,
} from '../../../__tests__/support/reportingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { createDependencies } from '../dependencies';
import { sendDueReports } from './sendReports';

const server = setUpTestServer();
let kitchen: Awaited<ReturnType<typeof createReportingKitchen>>;

beforeEach(async () => {
  await server.queryRows('delete from report_subscriptions');
  kitchen = await createReportingKitchen(server);
});

async function countEmails(address: string) {
  return (await listReportEmails(server, address)).length;
}

/** Shares only the database with the test server, as another process would. */
async function runWithOwnPool() {
  const { settings, clock, logger } = server.dependencies;
  const dependencies = createDependencies(settings, clock, logger);
  await sendDueReports(dependencies);
  await dependencies.database.destroy();
}

describe('sendDueReports', () => {
  it.each([
    ['daily', '2027-03-27T17:00Z', '2027-03-28T16:00Z'],
    ['daily', '2027-10-30T16:00Z', '2027-10-31T17:00Z'],
    ['weekly', '2027-03-22T07:00Z', '2027-03-29T06:00Z'],
    ['weekly', '2027-10-25T06:00Z', '2027-11-01T07:00Z'],
  ])(
    'follows the %s email of %s with one at %s',
    async (frequency, previousDueAt, dueAt) => {
      const { email } = await kitchen.createSubscription({ frequency });
      await sendDueReportsAt(server, previousDueAt);

      const emailCounts = [];
      for (const offsetMins of [-60, -1, 0, 1, 60]) {
        await sendDueReportsAt(server, addMinutes(dueAt, offsetMins));
        emailCounts.push(await countEmails(email));
      }

      expect(emailCounts).toEqual([1, 1, 2, 2, 2]);
    },
  );

  it.each(['16:59', '17:00'])(
    'sends one email when a server that last ran at %s restarts at 17:01',
    async lastRunTime => {
      const { email } = await kitchen.createSubscription();
      await sendDueReportsAt(server, toTestInstant(lastRunTime));

      await server.setTime(toTestInstant('17:01'));
      await runWithOwnPool();

      expect(await countEmails(email)).toBe(1);
    },
  );

  it('sends one email when two servers run at once', async () => {
    const { email } = await kitchen.createSubscription();
    await server.setTime(toTestInstant('17:00'));

    await Promise.all([runWithOwnPool(), runWithOwnPool()]);

    expect(await countEmails(email)).toBe(1);
  });

  it('delivers the email after an SMTP outage', async () => {
    const { email } = await kitchen.createSubscription();
    server.inbox.setAvailable(false);
    await sendDueReportsAt(server, toTestInstant('17:00'));
    expect(await countEmails(email)).toBe(0);

    server.inbox.setAvailable(true);

    expect(await countEmails(email)).toBe(1);
  });

  it('sends each timezone’s sites at their own 17:00', async () => {
    const { admin, site } = kitchen;
    const warsawSite = await createTestSite(admin, {
      name: 'Warsaw School',
      timezone: 'Europe/Warsaw',
    });
    const { email } = await kitchen.createSubscription({
      siteIds: [site.id, warsawSite.id],
    });

    await sendDueReportsAt(server, toTestInstant('16:00'));

    expect(await listReportEmails(server, email)).toMatchObject([
      { subject: expect.stringContaining('for Warsaw School') },
    ]);
  });

  it('skips an email that was due while the subscription was paused', async () => {
    const { id, email } = await kitchen.createSubscription({ active: false });
    await sendDueReportsAt(server, toTestInstant('17:30'));

    await kitchen.admin.patch(`/report-subscriptions/${id}`, { active: true });
    await sendDueReportsAt(server, toTestInstant('17:31'));

    expect(await countEmails(email)).toBe(0);
  });

  it.each([
    [1, {}],
    [0, { siteIds: [] }],
    [0, { active: false }],
  ])(
    'sends %i emails to a user after changes %j',
    async (expectedCount, changes) => {
      const { admin, site } = kitchen;
      const { id, email } = await inviteTestUser(admin, {
        role: 'manager',
        siteIds: [site.id],
      });
      await kitchen.createSubscription({ email });
      await admin.patch(`/users/${id}`, changes);

      await sendDueReportsAt(server, toTestInstant('17:00'));

      expect(await countEmails(email)).toBe(expectedCount);
    },
  );
});
