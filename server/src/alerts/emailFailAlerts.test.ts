import {
  createTestSite,
  inviteTestUser,
  publishTestTemplate,
} from '../../../__tests__/support/factories';
import {
  createRecordingKitchen,
  FAILED_READING,
} from '../../../__tests__/support/recordingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { listStoredInstances } from '../../../__tests__/support/storedRows';
import { waitUntil } from '../../../__tests__/support/waitUntil';

const server = setUpTestServer();
let kitchen;

beforeEach(async () => {
  kitchen = await createRecordingKitchen(server, {
    site: { name: 'Oakfield' },
  });
});

function inviteManager(siteId = kitchen.site.id) {
  return inviteTestUser(kitchen.admin, { role: 'manager', siteIds: [siteId] });
}

async function uploadFail(fields = {}) {
  await kitchen.uploadRecord({ ...FAILED_READING, ...fields });
  await server.runJob('emailFailAlerts');
}

async function listFailEmails({ email }) {
  const emails = await server.listEmails(email);
  return emails.filter(({ subject }) => /failed check/i.test(subject));
}

describe('emailFailAlerts', () => {
  it('tells the site’s manager the reading and the action', async () => {
    const manager = await inviteManager();

    await uploadFail();

    const [{ subject, text }] = await listFailEmails(manager);
    expect(subject).toBe('Failed check at Oakfield: Fridge temperature');
    expect(text).toContain('Found: 7.2 °C');
    expect(text).toContain('Limits: 0 to 5 °C');
    expect(text).toContain('Action taken: Moved food to another fridge');
  });

  it('gives the limits in force for a reading that passed outdated ones', async () => {
    const { admin, site, template } = kitchen;
    const [, instance] = await listStoredInstances(server, site.id);
    await publishTestTemplate(admin, template.id, { maxC: 4 });

    await kitchen.uploadRecord({ instance, valueC: 4.5 });
    await server.runJob('emailFailAlerts');

    const [{ text }] = await listFailEmails(admin.user);
    expect(text).toContain('Limits: 0 to 4 °C (device showed 0 to 5 °C)');
  });

  it('says that a re-check failed too', async () => {
    await uploadFail({
      correctiveAction: {
        ...FAILED_READING.correctiveAction,
        recheckValueC: 6.5,
      },
    });

    const [{ text }] = await listFailEmails(kitchen.admin.user);
    expect(text).toMatch(/Re-check: 6.5 °C at .*, fail/);
  });

  it('emails neither the admins nor another site’s manager', async () => {
    await inviteManager();
    const otherSite = await createTestSite(kitchen.admin);
    const otherManager = await inviteManager(otherSite.id);

    await uploadFail();

    expect(await listFailEmails(kitchen.admin.user)).toEqual([]);
    expect(await listFailEmails(otherManager)).toEqual([]);
  });

  it('emails the admins when the site’s only manager is deactivated', async () => {
    const manager = await inviteManager();
    await kitchen.admin.patch(`/users/${manager.id}`, { active: false });

    await uploadFail();

    expect(await listFailEmails(kitchen.admin.user)).toHaveLength(1);
    expect(await listFailEmails(manager)).toEqual([]);
  });

  it('sends one email for a record that is uploaded twice', async () => {
    const upload = kitchen.buildUpload(FAILED_READING);
    await uploadFail(upload);

    await uploadFail(upload);

    expect(await listFailEmails(kitchen.admin.user)).toHaveLength(1);
  });

  it('puts fails that arrive together in one email', async () => {
    await kitchen.uploadRecords([
      kitchen.buildUpload(FAILED_READING),
      kitchen.buildUpload(FAILED_READING),
    ]);

    await server.runJob('emailFailAlerts');

    expect(await listFailEmails(kitchen.admin.user)).toMatchObject([
      { subject: '2 failed checks at Oakfield' },
    ]);
  });

  it('escapes the note in HTML', async () => {
    await uploadFail({ note: '<b>Door</b>' });

    const [{ html }] = await listFailEmails(kitchen.admin.user);
    expect(html).toContain('&lt;b&gt;Door');
  });

  it('is enqueued after an upload, ahead of its periodic run', async () => {
    const { user } = kitchen.admin;

    await kitchen.uploadRecord(FAILED_READING);

    await waitUntil(async () => (await listFailEmails(user)).length > 0);
    expect(await listFailEmails(user)).toHaveLength(1);
  });
});
