import {
  buildSchedule,
  buildSite,
  buildSiteClosure,
  buildTemplate,
} from '../../../__tests__/support/builders';
import type { GenerationSource } from '../instances/generation';
import {
  generateStoredInstances,
  reconcileSchedule,
  type StoredInstance,
} from './reconciliation';

const TODAY = '2027-01-11';
const TOMORROW = '2027-01-12';

/** A write at a UTC time of today. */
type Write = { at: string } & {
  [Key in keyof GenerationSource]?: Partial<GenerationSource[Key]>;
};

const closures = [buildSiteClosure({ startDate: TODAY, endDate: TODAY })];

/** Applies `writes` in order to a schedule that is due daily at 10:00 and 14:00. */
function applyWrites(
  writes: Write[],
  firstInstance: Partial<StoredInstance> = {},
) {
  let source: GenerationSource = {
    schedule: buildSchedule({ times: ['10:00', '14:00'] }),
    site: buildSite(),
    template: buildTemplate(),
    closures: [],
  };
  let instances = generateStoredInstances(source, {
    from: TODAY,
    to: TOMORROW,
  });
  Object.assign(instances[0], firstInstance);

  for (const write of writes) {
    const now = `${TODAY}T${write.at}:00.000Z`;
    const previousSource = source;
    source = {
      schedule: {
        ...source.schedule,
        ...(write.schedule && { ...write.schedule, effectiveFrom: now }),
      },
      site: { ...source.site, ...write.site },
      template: { ...source.template, ...write.template },
      closures: write.closures ?? source.closures,
    };
    const result = reconcileSchedule({
      previousSource,
      source,
      instances,
      now,
    });
    source.schedule.effectiveFrom = result.effectiveFrom;
    instances = instances
      .map(
        instance =>
          result.updatedInstances.find(({ id }) => id === instance.id) ??
          instance,
      )
      .concat(result.createdInstances);
  }
  return { source, instances };
}

function listTimes(instances: StoredInstance[], date: string): string {
  return instances
    .filter(({ localDate, cancelledAt }) => localDate === date && !cancelledAt)
    .map(({ localTime }) => localTime)
    .sort()
    .join(' ');
}

const CASES: {
  name: string;
  writes: Write[];
  today: string;
  tomorrow: string;
}[] = [
  {
    name: 'new times before any is due',
    writes: [{ at: '10:00', schedule: { times: ['11:00', '14:00'] } }],
    today: '11:00 14:00',
    tomorrow: '11:00 14:00',
  },
  {
    name: 'a new time whose deadline has passed',
    writes: [{ at: '09:00', schedule: { times: ['08:00', '14:00'] } }],
    today: '14:00',
    tomorrow: '08:00 14:00',
  },
  {
    name: 'new times after one has passed',
    writes: [{ at: '10:01', schedule: { times: ['11:00'] } }],
    today: '10:00 14:00',
    tomorrow: '11:00',
  },
  {
    name: 'another edit while new times are deferred',
    writes: [
      { at: '10:01', schedule: { times: ['11:00'] } },
      { at: '10:02', schedule: { graceMins: 45 } },
    ],
    today: '10:00 14:00',
    tomorrow: '11:00',
  },
  {
    name: 'a removed time, then deferred times',
    writes: [
      { at: '09:00', schedule: { times: ['10:00'] } },
      { at: '10:01', schedule: { times: ['11:00'] } },
    ],
    today: '10:00',
    tomorrow: '11:00',
  },
  {
    name: 'a deactivation undone while new times are deferred',
    writes: [
      { at: '10:01', schedule: { times: ['11:00'], active: false } },
      { at: '10:02', schedule: { active: true } },
    ],
    today: '10:00 14:00',
    tomorrow: '11:00',
  },
  {
    name: "the removal of today's weekday",
    writes: [
      { at: '11:00', schedule: { frequency: 'weekdays', weekdays: [2] } },
    ],
    today: '10:00',
    tomorrow: '10:00 14:00',
  },
  {
    name: 'a schedule deactivation',
    writes: [{ at: '10:01', schedule: { active: false } }],
    today: '10:00',
    tomorrow: '',
  },
  {
    name: 'a retirement undone after a due time',
    writes: [
      { at: '09:00', template: { status: 'retired' } },
      { at: '10:01', template: { status: 'published' } },
    ],
    today: '14:00',
    tomorrow: '10:00 14:00',
  },
  {
    name: 'a schedule reactivation at an inactive site',
    writes: [
      { at: '09:00', schedule: { active: false }, site: { active: false } },
      { at: '09:01', schedule: { active: true } },
    ],
    today: '',
    tomorrow: '',
  },
  {
    name: 'a closure entered afterwards',
    writes: [{ at: '16:00', closures }],
    today: '',
    tomorrow: '10:00 14:00',
  },
  {
    name: 'a closure deleted afterwards',
    writes: [
      { at: '09:00', closures },
      { at: '16:00', closures: [] },
    ],
    today: '10:00 14:00',
    tomorrow: '10:00 14:00',
  },
  {
    name: 'the deletion of one of two overlapping closures',
    writes: [
      { at: '09:00', closures: [...closures, buildSiteClosure()] },
      { at: '11:00', closures },
    ],
    today: '',
    tomorrow: '10:00 14:00',
  },
  {
    name: 'a closure deleted after a deactivation',
    writes: [
      { at: '09:00', closures },
      { at: '11:00', schedule: { active: false } },
      { at: '16:00', closures: [] },
    ],
    today: '10:00',
    tomorrow: '',
  },
  {
    name: 'a closure of a schedule that runs when closed',
    writes: [
      { at: '09:00', schedule: { runsWhenClosed: true } },
      { at: '11:00', closures },
    ],
    today: '10:00 14:00',
    tomorrow: '10:00 14:00',
  },
  {
    name: 'runsWhenClosed cleared after a miss on a closed day',
    writes: [
      { at: '09:00', schedule: { runsWhenClosed: true }, closures },
      { at: '11:00', schedule: { runsWhenClosed: false } },
    ],
    today: '10:00',
    tomorrow: '10:00 14:00',
  },
  {
    name: 'runsWhenClosed set during a closed day',
    writes: [
      { at: '09:00', closures },
      { at: '11:00', schedule: { runsWhenClosed: true } },
    ],
    today: '14:00',
    tomorrow: '10:00 14:00',
  },
];

describe('reconcileSchedule', () => {
  it.each(CASES)(
    'after $name leaves [$today] today and [$tomorrow] tomorrow',
    ({ writes, today, tomorrow }) => {
      const { instances } = applyWrites(writes);

      expect(listTimes(instances, TODAY)).toBe(today);
      expect(listTimes(instances, TOMORROW)).toBe(tomorrow);
    },
  );

  it.each(CASES)(
    'after $name has every instance that a device generates',
    ({ writes }) => {
      const { source, instances } = applyWrites(writes);

      const generated = generateStoredInstances(source, {
        from: TODAY,
        to: TOMORROW,
      });

      expect(instances.map(({ id }) => id)).toEqual(
        expect.arrayContaining(generated.map(({ id }) => id)),
      );
    },
  );

  it.each([
    { outcome: 'pass' as const },
    { startedAt: `${TODAY}T09:30:00.000Z` },
  ])(
    'defers new times and leaves unchanged an instance with %j',
    firstInstance => {
      const { instances } = applyWrites(
        [{ at: '09:45', schedule: { times: ['11:00'], graceMins: 5 } }],
        firstInstance,
      );

      expect(listTimes(instances, TODAY)).toBe('10:00 14:00');
      expect(instances[0].graceMins).toBe(30);
    },
  );

  it('moves cancelled instances of later dates to a new version', () => {
    const { instances } = applyWrites([
      { at: '08:00', site: { active: false } },
      { at: '09:00', template: { version: 2 } },
    ]);

    expect(instances.map(instance => instance.templateVersion)).toEqual([
      1, 1, 2, 2,
    ]);
  });

  it('keeps a dueAt that a new timezone would move into the past', () => {
    const { instances } = applyWrites([
      { at: '09:45', site: { timezone: 'Europe/Paris' } },
    ]);

    expect(instances[0].dueAt).toBe(`${TODAY}T10:00:00.000Z`);
    expect(instances[1].dueAt).toBe(`${TODAY}T13:00:00.000Z`);
  });
});
