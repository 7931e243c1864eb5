import { addMinutes } from '@trivet/domain';
import { buildCoolingReadings } from '../../../../__tests__/support/builders';
import {
  createTestSchedule,
  createTestTeamMember,
  inviteTestUser,
  publishTestTemplate,
} from '../../../../__tests__/support/factories';
import {
  createRecordingKitchen,
  toTestInstant,
} from '../../../../__tests__/support/recordingKitchen';
import { setUpTestServer } from '../../../../__tests__/support/startTestServer';
import { listStoredInstances } from '../../../../__tests__/support/storedRows';

const server = setUpTestServer();

describe('record flags', () => {
  it.each([
    ['10:30', []],
    ['10:31', ['late']],
    ['08:59', ['early']],
    ['12:06', ['late', 'clock_mismatch']],
  ])(
    'for a 10:00 check recorded at %s and uploaded at 12:00 are %j',
    async (localTime, expected) => {
      const kitchen = await createRecordingKitchen(server);
      await server.setTime(toTestInstant('12:00'));

      const { id } = await kitchen.uploadRecord({
        deviceTime: toTestInstant(localTime),
      });

      expect((await kitchen.findRecord(id)).flags).toEqual(expected);
    },
  );

  it('include backdated for a cooling reading that was entered late', async () => {
    const kitchen = await createRecordingKitchen(server, {
      template: { type: 'cooling' },
    });
    const [start, final] = buildCoolingReadings({ 0: 75, 70: 4 });
    await server.setTime(addMinutes(final.at, 11));

    const { id } = await kitchen.uploadRecord({
      valueC: null,
      coolingReadings: [
        start,
        { ...final, enteredAt: addMinutes(final.at, 11) },
      ],
    });

    expect((await kitchen.findRecord(id)).flags).toEqual(['backdated']);
  });

  it('include clock_mismatch for a cooling reading in the future', async () => {
    const kitchen = await createRecordingKitchen(server, {
      template: { type: 'cooling' },
    });

    const { id } = await kitchen.uploadRecord({
      valueC: null,
      coolingReadings: buildCoolingReadings({ 0: 75, 70: 4 }),
    });

    expect((await kitchen.findRecord(id)).flags).toEqual(['clock_mismatch']);
  });
});

describe('a record against version 1 (maxC 5) after version 2 (maxC 3) is published', () => {
  it.each([
    ['2027-01-11', 4, [], []],
    ['2027-01-12', 2, ['limits_changed'], []],
    ['2027-01-12', 4, ['limits_changed'], ['fail']],
  ])(
    'on %s passes at %d °C with flags %j and alerts %j',
    async (localDate, valueC, flags, alertKinds) => {
      const kitchen = await createRecordingKitchen(server);
      const instances = await listStoredInstances(server, kitchen.site.id);
      const instance = instances.find(
        candidate => candidate.localDate === localDate,
      );
      await publishTestTemplate(kitchen.admin, kitchen.template.id, {
        maxC: 3,
      });
      await server.setTime(instance.dueAt);

      const { id } = await kitchen.uploadRecord({ instance, valueC });

      expect(await kitchen.findRecord(id)).toMatchObject({
        outcome: 'pass',
        templateVersion: 1,
        flags,
      });
      expect(await kitchen.listOpenAlertKinds()).toEqual(alertKinds);
    },
  );

  it('is flagged on the day of publication when its instance has version 2', async () => {
    const { admin, site, template, uploadRecord, findRecord } =
      await createRecordingKitchen(server);
    await publishTestTemplate(admin, template.id, { maxC: 3 });
    await createTestSchedule(admin, {
      siteId: site.id,
      templateId: template.id,
      times: ['10:05'],
    });
    const [, instance] = await listStoredInstances(server, site.id);

    const { id } = await uploadRecord({
      instance: { ...instance, templateVersion: 1 },
    });

    expect((await findRecord(id)).flags).toEqual(['limits_changed']);
  });
});

describe('the people on a record', () => {
  it.each([{ active: false }, { siteIds: [] }])(
    'keep an author who has since been set to %j',
    async patch => {
      const { admin, site, uploadRecord, findRecord } =
        await createRecordingKitchen(server);
      const author = await inviteTestUser(admin, { siteIds: [site.id] });
      expect((await admin.patch(`/users/${author.id}`, patch)).status).toBe(
        200,
      );

      const { id } = await uploadRecord({ userId: author.id });

      expect(await findRecord(id)).toMatchObject({
        userId: author.id,
        userName: author.displayName,
        uploadedBy: admin.user.id,
      });
    },
  );

  it('keep an inactive team member', async () => {
    const { admin, site, uploadRecord, findRecord } =
      await createRecordingKitchen(server);
    const member = await createTestTeamMember(admin, {
      siteId: site.id,
      active: false,
    });

    const { id } = await uploadRecord({ teamMemberId: member.id });

    expect((await findRecord(id)).teamMemberName).toBe(member.displayName);
  });
});
