import {
  buildInstance,
  buildSchedule,
  buildSite,
  buildSiteClosure,
  buildTemplate,
  createId,
  DEFAULT_DUE_AT,
} from '../../../__tests__/support/builders';
import { deriveId } from '../ids';
import {
  buildAdhocInstance,
  buildRecheckInstance,
  generateInstances,
} from './generation';

function generateThreeDays(overrides = {}) {
  return generateInstances(
    {
      schedule: buildSchedule(),
      site: buildSite(),
      template: buildTemplate(),
      closures: [],
      ...overrides,
    },
    { from: '2027-01-10', to: '2027-01-12' },
  );
}

function listCancelledDates(instances) {
  return instances
    .filter(({ cancelledAt }) => cancelledAt !== null)
    .map(({ localDate }) => localDate);
}

describe('generateInstances', () => {
  it('derives the id from the schedule, local date and local time', () => {
    const [instance] = generateThreeDays();

    expect(instance.id).toBe(
      deriveId(buildSchedule().id, '2027-01-10', '10:00'),
    );
  });

  it('copies unitLabel, graceMins and the template version', () => {
    const [instance] = generateThreeDays({
      schedule: buildSchedule({ unitLabel: 'Dairy fridge', graceMins: 45 }),
      template: buildTemplate({ version: 3 }),
    });

    expect(instance).toMatchObject({
      unitLabel: 'Dairy fridge',
      graceMins: 45,
      missedAfter: '2027-01-10T10:45:00.000Z',
      templateVersion: 3,
    });
  });

  it.each([
    ['an inactive schedule', { schedule: buildSchedule({ active: false }) }],
    ['an inactive site', { site: buildSite({ active: false }) }],
    ['a retired template', { template: buildTemplate({ status: 'retired' }) }],
    ['a draft template', { template: buildTemplate({ status: 'draft' }) }],
  ])('generates nothing for %s', (_, overrides) => {
    expect(generateThreeDays(overrides)).toEqual([]);
  });

  it('cancels the instances from startDate to endDate of a closure', () => {
    const closure = buildSiteClosure({
      startDate: '2027-01-11',
      endDate: '2027-01-12',
    });

    const instances = generateThreeDays({ closures: [closure] });

    expect(listCancelledDates(instances)).toEqual(['2027-01-11', '2027-01-12']);
  });

  it.each([
    ['that is deleted', { deletedAt: DEFAULT_DUE_AT }, {}],
    ['of another site', { siteId: createId() }, {}],
    ['when runsWhenClosed is set', {}, { runsWhenClosed: true }],
  ])('ignores a closure %s', (_, closure, schedule) => {
    const instances = generateThreeDays({
      closures: [buildSiteClosure(closure)],
      schedule: buildSchedule(schedule),
    });

    expect(listCancelledDates(instances)).toEqual([]);
  });
});

describe('buildAdhocInstance', () => {
  it('takes localDate and localTime from the timezone', () => {
    const details = buildInstance({ dueAt: '2027-06-01T23:30:00.000Z' });

    expect(buildAdhocInstance(details, 'Europe/London')).toMatchObject({
      localDate: '2027-06-02',
      localTime: '00:30',
    });
  });
});

describe('buildRecheckInstance', () => {
  it('links the same unit to the failed record with 30 minutes of grace', () => {
    const recordId = createId();

    const recheck = buildRecheckInstance(
      buildInstance({ unitLabel: 'Dairy fridge' }),
      { recordId, dueAt: '2027-01-11T10:35:00.000Z' },
      'Europe/London',
    );

    expect(recheck).toMatchObject({
      id: deriveId('recheck', recordId),
      recheckOfRecordId: recordId,
      scheduleId: null,
      unitLabel: 'Dairy fridge',
      missedAfter: '2027-01-11T11:05:00.000Z',
    });
  });
});
