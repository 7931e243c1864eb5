import { addMinutes, type CheckInstance } from '@trivet/domain';
import {
  buildInstance,
  buildTemplateVersion,
  createId,
  DEFAULT_DUE_AT,
} from '../../__tests__/support/builders';
import { buildCoolingDraft } from '../../__tests__/support/cooling';
import { buildCheck } from '../checks/Check';
import '../i18n';
import { planReminders, type ReminderSource } from './planReminders';

function buildChecks(...instances: Partial<CheckInstance>[]) {
  return instances.map(fields =>
    buildCheck(buildInstance(fields), [buildTemplateVersion()]),
  );
}

function buildSource(overrides: Partial<ReminderSource>): ReminderSource {
  return {
    checks: [],
    coolingDrafts: [],
    siteName: 'Oakfield Primary',
    now: '2027-01-11T08:00:00.000Z',
    reminderLeadMins: 10,
    clockOffsetMs: 0,
    ...overrides,
  };
}

function planFireTimes(overrides: Partial<ReminderSource>): string[] {
  return planReminders(buildSource(overrides)).map(({ fireAt }) =>
    fireAt.toISOString().slice(11, 16),
  );
}

it('fires at dueAt minus reminderLeadMins', () => {
  expect(
    planFireTimes({ checks: buildChecks({}), reminderLeadMins: 15 }),
  ).toEqual(['09:45']);
});

it('names the check, its due time and its site', () => {
  expect(planReminders(buildSource({ checks: buildChecks({}) }))).toMatchObject(
    [{ title: 'Fridge temperature is due at 10:00', body: 'Oakfield Primary' }],
  );
});

it('gives checks with the same dueAt one reminder', () => {
  const checks = buildChecks({ unitLabel: 'Dairy' }, { unitLabel: 'Meat' });

  expect(planReminders(buildSource({ checks }))).toMatchObject([
    {
      title: '2 checks are due at 10:00',
      body: 'Dairy, Meat · Oakfield Primary',
    },
  ]);
});

it('converts fireAt to a device clock that is an hour behind', () => {
  expect(
    planFireTimes({ checks: buildChecks({}), clockOffsetMs: 3_600_000 }),
  ).toEqual(['08:50']);
});

it.each<[string, Partial<CheckInstance>]>([
  ['recorded', { outcome: 'pass' }],
  ['cancelled', { cancelledAt: DEFAULT_DUE_AT }],
  ['started', { startedAt: DEFAULT_DUE_AT }],
  ['missed', { localTime: '07:00' }],
  ['ad-hoc', { scheduleId: null }],
])('plans nothing for a check that is %s', (_description, fields) => {
  expect(planFireTimes({ checks: buildChecks(fields) })).toEqual([]);
});

it('keeps a reminder whose fireAt has passed while its check is open', () => {
  expect(
    planFireTimes({ checks: buildChecks({}), now: DEFAULT_DUE_AT }),
  ).toEqual(['09:50']);
});

it('limits the lead time of a re-check to 10 minutes', () => {
  const checks = buildChecks({ recheckOfRecordId: createId() });

  expect(planFireTimes({ checks, reminderLeadMins: 30 })).toEqual(['09:50']);
});

it('keeps the earliest 48 reminders', () => {
  const instances = Array.from({ length: 60 }, (_, index) => ({
    dueAt: addMinutes(DEFAULT_DUE_AT, 59 - index),
  }));

  const fireTimes = planFireTimes({ checks: buildChecks(...instances) });

  expect(fireTimes).toHaveLength(48);
  expect(fireTimes.at(-1)).toBe('10:37');
});

it.each([
  [{}, ['11:20', '13:50']],
  [{ 45: 38 }, ['11:20', '13:50']],
  [{ 60: 20 }, ['13:50']],
  [{ 60: 4 }, []],
  [{ 90: 24 }, []],
])(
  'reminds a batch with readings %j at %j',
  (valuesByMinute, expectedTimes) => {
    const coolingDrafts = [buildCoolingDraft(valuesByMinute)];

    expect(planFireTimes({ coolingDrafts, reminderLeadMins: 30 })).toEqual(
      expectedTimes,
    );
  },
);
