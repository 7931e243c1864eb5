import { buildRecheckInstance, buildScheduledInstance } from '@trivet/domain';
import {
  buildCorrectiveActionInput,
  createId,
} from '../../../__tests__/support/builders';
import {
  createTestClosure,
  createTestSite,
  createTestTeamMember,
  createTestTemplate,
  createTestUser,
} from '../../../__tests__/support/factories';
import {
  createRecordingKitchen,
  raiseAlertsAt,
  toTestInstant,
} from '../../../__tests__/support/recordingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { listStoredInstances } from '../../../__tests__/support/storedRows';

const server = setUpTestServer();
let kitchen;

beforeEach(async () => {
  kitchen = await createRecordingKitchen(server);
});

/** An instance that only an offline device has generated. */
function buildDeviceInstance() {
  const occurrence = {
    localDate: '2027-01-15',
    localTime: '10:00',
    dueAt: '2027-01-15T10:00:00.000Z',
  };
  return buildScheduledInstance(kitchen.schedule, occurrence, 1);
}

function buildAdhocUpload(overrides = {}) {
  return {
    ...kitchen.instance,
    id: createId(),
    scheduleId: null,
    adhocReason: 'Delivery refused',
    ...overrides,
  };
}

describe('an uploaded instance', () => {
  it('is created with the server’s own dueAt and graceMins', async () => {
    const instance = buildDeviceInstance();

    await kitchen.uploadRecord({
      instance: { ...instance, dueAt: toTestInstant('10:00'), graceMins: 600 },
    });

    expect(await kitchen.findInstance(instance.id)).toMatchObject({
      dueAt: instance.dueAt,
      graceMins: 30,
      outcome: 'pass',
    });
  });

  it('matches the stored occurrence even when its id differs', async () => {
    const { id } = await kitchen.uploadRecord({
      instance: { ...kitchen.instance, id: createId() },
    });

    expect((await kitchen.findInstance()).completedRecordId).toBe(id);
  });

  it.each([
    [
      'schedule is changed',
      ({ admin, schedule }) =>
        admin.patch(`/schedules/${schedule.id}`, { times: ['11:00'] }),
    ],
    [
      'schedule is deactivated',
      ({ admin, schedule }) =>
        admin.patch(`/schedules/${schedule.id}`, { active: false }),
    ],
    [
      'site is deactivated',
      ({ admin, site }) => admin.patch(`/sites/${site.id}`, { active: false }),
    ],
    [
      'template is retired',
      ({ admin, template }) => admin.post(`/templates/${template.id}/retire`),
    ],
  ])('is accepted after its %s', async (_, sendChange) => {
    expect((await sendChange(kitchen)).status).toBe(200);

    const result = await kitchen.uploadRecord({
      instance: buildDeviceInstance(),
    });

    expect(result.status).toBe('synced');
  });

  it('is reinstated when a closure had cancelled it', async () => {
    await createTestClosure(kitchen.admin, { siteId: kitchen.site.id });

    await kitchen.uploadRecord();

    const [instance] = await listStoredInstances(server, kitchen.site.id);
    expect(instance).toMatchObject({
      outcome: 'pass',
      cancelledAt: null,
      cancelReason: null,
    });
  });

  it('cannot take the id of a future scheduled instance', async () => {
    const { id } = buildDeviceInstance();

    await kitchen.uploadRecord({ instance: buildAdhocUpload({ id }) });

    expect(await kitchen.findInstance(id)).toBeUndefined();
  });

  it('can be a custom ad-hoc check', async () => {
    const instance = buildAdhocUpload({
      templateId: null,
      templateVersion: null,
      name: 'Van check',
    });

    await kitchen.uploadRecord({
      instance,
      valueC: null,
      itemResults: [{ item: 'Van is clean', result: 'pass' }],
    });

    expect(await kitchen.findInstance(instance.id)).toMatchObject({
      name: 'Van check',
      adhocReason: 'Delivery refused',
      outcome: 'pass',
    });
  });
});

describe('a re-check in 30 minutes', () => {
  function buildUploads() {
    const dueAt = toTestInstant('10:30');
    const fail = kitchen.buildUpload({
      valueC: 7.2,
      correctiveAction: buildCorrectiveActionInput({ recheckDueAt: dueAt }),
    });
    const instance = buildRecheckInstance(
      kitchen.instance,
      { recordId: fail.id, dueAt },
      kitchen.site.timezone,
    );
    return { fail, recheck: kitchen.buildUpload({ instance }) };
  }

  it('creates the same linked instance as the device', async () => {
    const { fail, recheck } = buildUploads();

    await kitchen.uploadRecords([fail]);

    expect(await kitchen.findInstance(recheck.instance.id)).toMatchObject(
      recheck.instance,
    );
  });

  it('raises a missed alert when it is not recorded', async () => {
    await kitchen.uploadRecords([buildUploads().fail]);

    await raiseAlertsAt(server, '11:01');

    expect(await kitchen.listOpenAlertKinds()).toEqual(['fail', 'missed']);
  });

  it.each([
    [[['fail'], ['recheck']]],
    [[['fail', 'recheck']]],
    [[['recheck'], ['fail']]],
  ])('passes without erasing the fail, given requests %j', async requests => {
    const uploads = buildUploads();

    for (const names of requests) {
      await kitchen.uploadRecords(names.map(name => uploads[name]));
    }

    expect((await kitchen.findInstance()).outcome).toBe('fail');
    expect(
      (await kitchen.findInstance(uploads.recheck.instance.id)).outcome,
    ).toBe('pass');
  });
});

describe('an id from outside the record’s site', () => {
  it.each([
    ['instance.siteId', other => ({ instance: other.instance })],
    [
      'instance.id',
      other => ({ instance: buildAdhocUpload({ id: other.instance.id }) }),
    ],
    [
      'instance.scheduleId',
      other => ({
        instance: { ...buildDeviceInstance(), scheduleId: other.schedule.id },
      }),
    ],
    [
      'instance.templateId',
      other => ({
        instance: buildAdhocUpload({ templateId: other.template.id }),
      }),
    ],
    [
      'instance.recheckOfRecordId',
      (_, recordId) => ({
        instance: buildAdhocUpload({ recheckOfRecordId: recordId }),
      }),
    ],
    ['userId', other => ({ userId: other.admin.user.id })],
    ['id', (_, recordId) => ({ id: recordId })],
  ])(
    'is rejected when %s belongs to another organisation',
    async (field, buildFields) => {
      const other = await createRecordingKitchen(server);
      const { id: recordId } = await other.uploadRecord();

      const result = await kitchen.uploadRecord(buildFields(other, recordId));

      expect(Object.keys(result.fieldErrors)).toEqual([field]);
    },
  );

  it('is rejected when the uploader lacks the site', async () => {
    const staff = await createTestUser(server, kitchen.admin);

    const result = await kitchen.uploadRecord({}, staff);

    expect(result.fieldErrors).toEqual({ 'instance.siteId': 'not_found' });
  });

  it('is rejected when the team member is at another site', async () => {
    const { id: siteId } = await createTestSite(kitchen.admin);
    const member = await createTestTeamMember(kitchen.admin, { siteId });

    const result = await kitchen.uploadRecord({ teamMemberId: member.id });

    expect(result.fieldErrors).toEqual({ teamMemberId: 'not_found' });
  });

  it('is rejected when the template is not the instance’s', async () => {
    const { id: templateId } = await createTestTemplate(kitchen.admin, {
      maxC: 20,
    });

    const result = await kitchen.uploadRecord({
      instance: { ...kitchen.instance, templateId },
      valueC: 12,
    });

    expect(result.fieldErrors).toEqual({ 'instance.templateId': 'invalid' });
  });
});
