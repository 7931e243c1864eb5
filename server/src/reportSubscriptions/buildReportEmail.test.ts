import { buildCorrectiveActionInput } from '../../../__tests__/support/builders';
import {
  createTestSchedule,
  createTestSite,
  publishTestTemplate,
} from '../../../__tests__/support/factories';
import {
  FAILED_READING,
  toTestInstant,
} from '../../../__tests__/support/recordingKitchen';
import {
  createReportingKitchen,
  listReportEmails,
  sendDueReportsAt,
} from '../../../__tests__/support/reportingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { listStoredInstances } from '../../../__tests__/support/storedRows';

const server = setUpTestServer();

beforeEach(() => server.queryRows('delete from report_subscriptions'));

async function receiveEmailAt(address: string, time = toTestInstant('17:00')) {
  await sendDueReportsAt(server, time);
  return (await listReportEmails(server, address))[0];
}

describe('the report email', () => {
  it('gives the totals as of 17:00, even when it is sent later', async () => {
    const kitchen = await createReportingKitchen(server, {
      schedule: { times: ['10:00', '12:00', '16:45', '18:00'] },
    });
    const { email } = await kitchen.createSubscription();
    await kitchen.uploadRecord(FAILED_READING);

    const { subject } = await receiveEmailAt(email, toTestInstant('21:00'));

    expect(subject).toContain(
      '50% on time, 1 completed, 1 missed, 1 overdue, 1 fail',
    );
  });

  it.each(['text', 'html'])(
    'gives a fail with its corrective action in the %s part',
    async part => {
      const kitchen = await createReportingKitchen(server);
      const { email } = await kitchen.createSubscription();
      await kitchen.uploadRecord(FAILED_READING);

      expect((await receiveEmailAt(email))[part]).toMatch(
        /Fridge temperature · 7.2 °C.*Action: Moved food to another fridge \(Sam Carter\)/s,
      );
    },
  );

  it('escapes user text in the HTML part', async () => {
    const kitchen = await createReportingKitchen(server, {
      site: { name: '<script>' },
    });
    const { email } = await kitchen.createSubscription();
    await kitchen.uploadRecord({
      ...FAILED_READING,
      correctiveAction: buildCorrectiveActionInput({ action: '<script>' }),
    });

    const { html } = await receiveEmailAt(email);

    expect(html).toContain('Action: &lt;script&gt;');
    expect(html).not.toContain('<script>');
  });

  it.each([
    ['10:00', true],
    ['16:00', false],
  ])(
    'after a last upload at %s, warns that the kitchen is not syncing: %s',
    async (uploadTime, expected) => {
      const kitchen = await createReportingKitchen(server, {
        schedule: { times: ['10:00', '12:00'] },
      });
      const { email } = await kitchen.createSubscription();
      await server.setTime(toTestInstant(uploadTime));
      await kitchen.uploadRecord();

      const { text } = await receiveEmailAt(email);

      expect(text.includes('not syncing')).toBe(expected);
    },
  );

  it('lists the worst site first', async () => {
    const kitchen = await createReportingKitchen(server, {
      site: { name: 'C failed' },
    });
    const { admin, site, template } = kitchen;
    const idleSite = await createTestSite(admin, { name: 'A idle' });
    const missedSite = await createTestSite(admin, { name: 'B missed' });
    await createTestSchedule(admin, {
      siteId: missedSite.id,
      templateId: template.id,
    });
    const { email } = await kitchen.createSubscription({
      siteIds: [idleSite.id, missedSite.id, site.id],
    });
    await kitchen.uploadRecord(FAILED_READING);

    expect((await receiveEmailAt(email)).text).toMatch(
      /C failed.*B missed.*A idle/s,
    );
  });

  it('includes once an earlier fail that arrived after the previous email', async () => {
    const kitchen = await createReportingKitchen(server);
    const { email } = await kitchen.createSubscription();
    await receiveEmailAt(email);
    await server.setTime(toTestInstant('18:00'));
    await kitchen.uploadRecord(FAILED_READING);

    const nextEmail = await receiveEmailAt(email, '2027-01-12T17:00Z');
    const laterEmail = await receiveEmailAt(email, '2027-01-13T17:00Z');

    expect(nextEmail.text).toMatch(/Earlier fails.*7.2 °C/s);
    expect(laterEmail.text).not.toContain('7.2 °C');
  });

  it('includes a reading that fails only the newer limits', async () => {
    const kitchen = await createReportingKitchen(server);
    const { email } = await kitchen.createSubscription();
    const [, instance] = await listStoredInstances(server, kitchen.site.id);
    await publishTestTemplate(kitchen.admin, kitchen.template.id, { maxC: 2 });
    await server.setTime(instance.dueAt);
    await kitchen.uploadRecord({ instance, valueC: 3 });

    expect((await receiveEmailAt(email, '2027-01-12T17:00Z')).text).toMatch(
      /3.0 °C\s+Fails newer limits/,
    );
  });

  it('covers the previous Monday to Sunday when it is weekly', async () => {
    const kitchen = await createReportingKitchen(server);
    const { email } = await kitchen.createSubscription({ frequency: 'weekly' });
    await kitchen.uploadRecord();
    await server.setTime('2027-01-18T06:00Z');
    await server.runJob('generateInstances');

    const { subject } = await receiveEmailAt(email, '2027-01-18T07:00Z');

    expect(subject).toContain(
      '11 Jan 2027 to 17 Jan 2027: 14% on time, 1 completed, 6 missed',
    );
  });
});
