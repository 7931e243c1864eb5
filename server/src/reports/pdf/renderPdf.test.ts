import { buildRecheckInstance } from '@trivet/domain';
import {
  buildCoolingReadings,
  buildCorrectiveActionInput,
} from '../../../../__tests__/support/builders';
import {
  createTestClosure,
  publishTestTemplate,
} from '../../../../__tests__/support/factories';
import {
  FAILED_READING,
  toTestInstant,
} from '../../../../__tests__/support/recordingKitchen';
import { createReportingKitchen } from '../../../../__tests__/support/reportingKitchen';
import { setUpTestServer } from '../../../../__tests__/support/startTestServer';
import { listStoredInstances } from '../../../../__tests__/support/storedRows';

const RECHECK_DUE_AT = toTestInstant('10:30');
const FAIL_WITH_RECHECK = {
  ...FAILED_READING,
  correctiveAction: buildCorrectiveActionInput({
    recheckDueAt: RECHECK_DUE_AT,
  }),
};

const server = setUpTestServer();

describe('the inspection PDF', () => {
  it('says so when the range has no checks', async () => {
    const kitchen = await createReportingKitchen(server);

    const pages = await kitchen.readReportPages({
      from: '2026-01-01',
      to: '2026-01-31',
    });

    expect(pages).toEqual([
      expect.stringContaining('No checks in this period'),
    ]);
  });

  it('leaves the logs out of the summary', async () => {
    const kitchen = await createReportingKitchen(server);
    await kitchen.uploadRecord(FAILED_READING);

    const text = await kitchen.readReportText({ format: 'summary' });

    expect(text).toContain('7.2 °C Moved food to another fridge Sam Carter');
    expect(text).not.toMatch(/Fridges and freezers|Full record log/);
  });

  it('logs a record with its limits, person, device time and server time', async () => {
    const kitchen = await createReportingKitchen(server);
    await server.setTime(toTestInstant('14:40'));
    await kitchen.uploadRecord({ deviceTime: toTestInstant('10:05') });

    expect(await kitchen.readReportText()).toContain(
      '3.0 °C 0 to 5 °C Pass Alex Morgan 10:05 14:40',
    );
  });

  it('gives the reading of a linked re-check beside its fail', async () => {
    const kitchen = await createReportingKitchen(server);
    const { id: recordId } = await kitchen.uploadRecord(FAIL_WITH_RECHECK);
    await server.setTime(RECHECK_DUE_AT);
    await kitchen.uploadRecord({
      instance: buildRecheckInstance(
        kitchen.instance,
        { recordId, dueAt: RECHECK_DUE_AT },
        kitchen.site.timezone,
      ),
      valueC: 4.1,
    });

    expect(await kitchen.readReportText()).toContain(
      'Sam Carter 4.1 °C at 10:30, pass',
    );
  });

  it.each([
    ['temperature log', '7.2 Fail 4.0 Re-check'],
    ['record log', 'Re-check: 4.0 °C at 10:00, pass'],
  ])('gives an immediate re-check in the %s', async (_section, expected) => {
    const kitchen = await createReportingKitchen(server);
    await kitchen.uploadRecord({
      ...FAILED_READING,
      correctiveAction: buildCorrectiveActionInput({ recheckValueC: 4 }),
    });

    expect(await kitchen.readReportText()).toContain(expected);
  });

  it('says that a re-check was missed', async () => {
    const kitchen = await createReportingKitchen(server);
    await kitchen.uploadRecord(FAIL_WITH_RECHECK);
    await server.setTime(toTestInstant('12:00'));

    expect(await kitchen.readReportText()).toContain('Due 10:30, missed');
  });

  it('lists a reading that fails only the newer limits among the fails', async () => {
    const kitchen = await createReportingKitchen(server);
    const [, instance] = await listStoredInstances(server, kitchen.site.id);
    await publishTestTemplate(kitchen.admin, kitchen.template.id, { maxC: 4 });
    await server.setTime(instance.dueAt);
    await kitchen.uploadRecord({ instance, valueC: 4.5 });

    const text = await kitchen.readReportText({
      to: '2027-01-12',
      format: 'summary',
    });

    expect(text).toContain('Not counted above: 1 reading');
    expect(text).toContain(
      '0 to 4 °C (device showed 0 to 5 °C) 4.5 °C Fails newer limits No action recorded',
    );
  });

  it.each([
    ['11:00', {}, 'Recorded late at 11:00 by Alex Morgan: 3.0 °C, pass'],
    [
      '10:00',
      { valueC: null, skipReason: 'Switched off' },
      'Marked as not needed at 10:00 by Alex Morgan: Switched off',
    ],
    ['13:00', {}, 'Clock mismatch'],
  ])(
    'explains a record made at %s with %j',
    async (time, fields, expectedText) => {
      const kitchen = await createReportingKitchen(server);
      await server.setTime(toTestInstant('12:00'));
      await kitchen.uploadRecord({
        ...fields,
        deviceTime: toTestInstant(time),
      });

      expect(await kitchen.readReportText({ format: 'summary' })).toContain(
        expectedText,
      );
    },
  );

  it('gives the values before and after an edit', async () => {
    const kitchen = await createReportingKitchen(server);
    const { id } = await kitchen.uploadRecord({ note: 'Door ajar' });
    await kitchen.admin.patch(`/records/${id}`, { note: 'Door open' });

    expect(await kitchen.readReportText()).toContain(
      'Alex Morgan changed the note from “Door ajar” to “Door open”',
    );
  });

  it('keeps a voided fail visible, with who voided it and why', async () => {
    const kitchen = await createReportingKitchen(server);
    const { id } = await kitchen.uploadRecord(FAILED_READING);
    await kitchen.admin.post(`/records/${id}/void`, { reason: 'Wrong fridge' });

    const text = await kitchen.readReportText({ format: 'summary' });

    expect(text).toContain('7.2 °C Voided (fail)');
    expect(text).toContain('Alex Morgan voided the record: “Wrong fridge”');
  });

  it('says who entered a closure afterwards, and when', async () => {
    const kitchen = await createReportingKitchen(server);
    await server.setTime('2027-01-12T09:15:00Z');
    await createTestClosure(kitchen.admin, {
      siteId: kitchen.site.id,
      name: 'Snow day',
    });

    expect(await kitchen.readReportText()).toContain(
      'Snow day Alex Morgan, Tue 12 Jan, 09:15 Entered after the closure began',
    );
  });

  it('gives a cooling fail its reading, and no claim about a re-check', async () => {
    const kitchen = await createReportingKitchen(server, {
      template: { type: 'cooling' },
    });
    await server.setTime(toTestInstant('12:00'));
    await kitchen.uploadRecord({
      ...FAILED_READING,
      valueC: null,
      coolingReadings: buildCoolingReadings({ 0: 75, 90: 24 }),
    });

    expect(await kitchen.readReportText({ format: 'summary' })).toContain(
      '24.0 °C after 90 min Moved food to another fridge Sam Carter –',
    );
  });

  it('gives both times of a backdated cooling reading', async () => {
    const kitchen = await createReportingKitchen(server, {
      template: { type: 'cooling' },
    });
    const [start, end] = buildCoolingReadings({ 0: 75, 70: 4 });
    const enteredAt = toTestInstant('12:00');
    await server.setTime(enteredAt);
    await kitchen.uploadRecord({
      valueC: null,
      coolingReadings: [start, { ...end, enteredAt }],
    });

    expect(await kitchen.readReportText()).toMatch(
      /Cooling log.*11:10 \(70 min\): 4.0 °C, entered 12:00/,
    );
  });
});
