import { buildCorrectiveActionInput } from '../../../../__tests__/support/builders';
import {
  createTestClosure,
  createTestOrganisation,
  createTestUser,
} from '../../../../__tests__/support/factories';
import {
  createRecordingKitchen,
  FAILED_READING,
  pullChanges,
  raiseAlertsAt,
  toTestInstant,
} from '../../../../__tests__/support/recordingKitchen';
import { setUpTestServer } from '../../../../__tests__/support/startTestServer';

const VALID_BODY = { reason: 'Wrong fridge', ...buildCorrectiveActionInput() };
const WRITE_ROUTES = [
  ['PATCH', ''],
  ['POST', '/void'],
  ['POST', '/corrective-actions'],
];

const server = setUpTestServer();
let kitchen;
let path: string;

beforeEach(async () => {
  kitchen = await createRecordingKitchen(server);
  const { id } = await kitchen.uploadRecord({
    ...FAILED_READING,
    note: 'Door ajar',
  });
  path = `/records/${id}`;
});

function createSiteUser(role) {
  return createTestUser(server, kitchen.admin, {
    role,
    siteIds: [kitchen.site.id],
  });
}

async function getRecord() {
  return (await kitchen.admin.get(path)).body;
}

function voidRecord() {
  return kitchen.admin.post(`${path}/void`, VALID_BODY);
}

describe('access to a record', () => {
  it('responds to GET from staff without the site with 404', async () => {
    const staff = await createTestUser(server, kitchen.admin);

    expect((await staff.get(path)).status).toBe(404);
  });

  it.each(WRITE_ROUTES)(
    'responds to %s %s from another organisation with 404',
    async (method, suffix) => {
      const { sendRequest } = await createTestOrganisation(server);

      expect(
        (await sendRequest(method, path + suffix, VALID_BODY)).status,
      ).toBe(404);
    },
  );

  it.each([
    ['PATCH', '', 'staff'],
    ['POST', '/void', 'manager'],
  ])('responds to %s %s from %s with 403', async (method, suffix, role) => {
    const { sendRequest } = await createSiteUser(role);

    expect((await sendRequest(method, path + suffix, VALID_BODY)).status).toBe(
      403,
    );
  });

  it.each(WRITE_ROUTES)(
    'responds to %s %s for a voided record with 409',
    async (method, suffix) => {
      await voidRecord();

      expect(
        await kitchen.admin.sendRequest(method, path + suffix, VALID_BODY),
      ).toMatchObject({
        status: 409,
        body: { error: { code: 'record_voided' } },
      });
    },
  );
});

describe('GET /records/{id}', () => {
  it('includes the conflicting record', async () => {
    const { id } = await kitchen.uploadRecord();

    expect((await getRecord()).otherRecords).toMatchObject([{ id }]);
  });
});

describe('PATCH /records/{id}', () => {
  it('audits only the changed fields', async () => {
    await kitchen.admin.patch(path, { note: 'Door left ajar', probe: '' });

    const { action, before, after } = (await getRecord()).auditEntries.at(-1);
    expect({ action, before, after }).toEqual({
      action: 'edit',
      before: { note: 'Door ajar' },
      after: { note: 'Door left ajar' },
    });
  });

  it('adds no audit entry when the record is sent back unchanged', async () => {
    const { body } = await kitchen.admin.patch(path, await getRecord());

    expect(body.auditEntries).toMatchObject([{ action: 'create' }]);
  });

  it.each([
    ['valueC', 4],
    ['outcome', 'pass'],
    ['deviceTime', toTestInstant('09:00')],
  ])('refuses a change to %s', async (field, value) => {
    const { body } = await kitchen.admin.patch(path, { [field]: value });

    expect(body.error.fieldErrors).toEqual({ [field]: 'not_allowed' });
  });
});

describe('POST /records/{id}/void', () => {
  it('requires a reason', async () => {
    const { body } = await kitchen.admin.post(`${path}/void`, { reason: ' ' });

    expect(body.error.fieldErrors).toEqual({ reason: 'required' });
  });

  it('keeps the record listed under its unrecorded instance', async () => {
    await voidRecord();

    expect((await kitchen.admin.get('/history')).body.items).toMatchObject([
      { outcome: null, records: [{ voidReason: 'Wrong fridge' }] },
    ]);
  });

  it('keeps the check on time when it is recorded again after the deadline', async () => {
    await voidRecord();
    await raiseAlertsAt(server, '15:00');

    await kitchen.uploadRecord({ deviceTime: toTestInstant('15:00') });

    expect(await kitchen.findInstance()).toMatchObject({
      outcome: 'pass',
      isLate: false,
    });
  });

  it('gives the instance the outcome of the remaining record', async () => {
    await kitchen.uploadRecord();

    expect((await voidRecord()).body.instance.outcome).toBe('pass');
  });

  it('resolves the conflict alert and keeps the fail alert', async () => {
    await kitchen.uploadRecord();

    await voidRecord();

    expect(await kitchen.listOpenAlertKinds()).toEqual(['fail']);
  });

  it('lists a closed date’s voided record without counting it as missed', async () => {
    await createTestClosure(kitchen.admin, { siteId: kitchen.site.id });
    await server.setTime(toTestInstant('15:00'));

    await voidRecord();

    expect((await kitchen.admin.get('/history')).body).toMatchObject({
      totals: { missedCount: 0 },
      items: [{ records: [{ voidReason: 'Wrong fridge' }] }],
    });
  });
});

describe('POST /records/{id}/corrective-actions', () => {
  const recheckDueAt = toTestInstant('11:00');

  function addAction(fields, client = kitchen.admin) {
    return client.post(
      `${path}/corrective-actions`,
      buildCorrectiveActionInput(fields),
    );
  }

  it('audits the action under the staff member who added it', async () => {
    const staff = await createSiteUser('staff');

    await addAction({ action: 'Called the engineer' }, staff);

    expect((await getRecord()).auditEntries.at(-1)).toMatchObject({
      entity: 'corrective_action',
      userId: staff.user.id,
      after: { action: 'Called the engineer' },
    });
  });

  it('reaches a device at its next sync', async () => {
    const { cursor } = await pullChanges(kitchen.admin);

    await addAction({ action: 'Called the engineer' });

    const { records } = await pullChanges(kitchen.admin, { since: cursor });
    expect(records[0].correctiveActions).toHaveLength(2);
  });

  it('creates the linked re-check for recheckDueAt', async () => {
    await addAction({ recheckDueAt });

    expect((await getRecord()).recheck.instance.dueAt).toBe(recheckDueAt);
  });

  it('refuses a second linked re-check', async () => {
    await addAction({ recheckDueAt });

    expect((await addAction({ recheckDueAt })).status).toBe(422);
  });
});
