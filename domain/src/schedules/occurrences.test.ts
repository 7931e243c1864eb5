import fc from 'fast-check';
import { buildSchedule, buildSite } from '../../../__tests__/support/builders';
import { addDays } from '../time/dates';
import { listOccurrences } from './occurrences';

const MONDAY = { from: '2027-01-11', to: '2027-01-11' };

function listJanuaryDays(schedule, to) {
  return listOccurrences(buildSchedule(schedule), buildSite(), {
    from: MONDAY.from,
    to,
  }).map(({ localDate }) => Number(localDate.slice(-2)));
}

describe('listOccurrences', () => {
  it.each([
    [{ frequency: 'daily', weekdays: [1] }, [11, 12, 13, 14, 15, 16, 17]],
    [{ frequency: 'daily', startDate: '2027-01-16' }, [16, 17]],
    [{ frequency: 'weekdays', weekdays: [1, 3, 7] }, [11, 13, 17]],
    [{ frequency: 'weekly', weekdays: [5] }, [15]],
  ])(
    'given %j selects days %j of the week from Monday 11',
    (schedule, expected) => {
      expect(listJanuaryDays(schedule, '2027-01-17')).toEqual(expected);
    },
  );

  it.each([
    ['2027-01-11', [11, 25]],
    ['2027-01-12', [18]],
  ])('counts intervalWeeks from startDate %s', (startDate, expected) => {
    const schedule = {
      frequency: 'weekly',
      weekdays: [1],
      intervalWeeks: 2,
      startDate,
    };

    expect(listJanuaryDays(schedule, '2027-01-31')).toEqual(expected);
  });

  it('uses each distinct service time for per_service', () => {
    const schedule = buildSchedule({ frequency: 'per_service', weekdays: [1] });
    const site = buildSite({
      mealServices: [
        { name: 'Lunch', time: '12:00' },
        { name: 'Nursery lunch', time: '12:00' },
        { name: 'Breakfast', time: '08:00' },
      ],
    });

    expect(listOccurrences(schedule, site, MONDAY)).toMatchObject([
      { localTime: '08:00' },
      { localTime: '12:00' },
    ]);
  });

  it.each([
    ['keeps', 'equals', '2027-01-11T10:30:00.000Z', 1],
    ['omits', 'precedes', '2027-01-11T10:30:01.000Z', 0],
  ])(
    '%s an occurrence whose deadline %s effectiveFrom',
    (_verb, _relation, effectiveFrom, expectedCount) => {
      expect(
        listOccurrences(buildSchedule({ effectiveFrom }), buildSite(), MONDAY),
      ).toHaveLength(expectedCount);
    },
  );

  it('lists a repeated local time once', () => {
    const occurrences = listOccurrences(
      buildSchedule({ times: ['01:30'] }),
      buildSite(),
      { from: '2027-10-31', to: '2027-10-31' },
    );

    expect(occurrences).toMatchObject([{ dueAt: '2027-10-31T00:30:00.000Z' }]);
  });

  it('returns the same occurrences wherever a range is split', () => {
    const scheduleArbitrary = fc.record({
      frequency: fc.constantFrom('daily', 'weekdays', 'weekly'),
      weekdays: fc.tuple(fc.integer({ min: 1, max: 7 })),
      intervalWeeks: fc.integer({ min: 1, max: 4 }),
    });
    fc.assert(
      fc.property(scheduleArbitrary, fc.nat(29), (schedule, dayCount) => {
        const listRange = (from, to) =>
          listOccurrences(buildSchedule(schedule), buildSite(), { from, to });
        const splitDate = addDays('2027-03-01', dayCount);

        expect([
          ...listRange('2027-03-01', splitDate),
          ...listRange(addDays(splitDate, 1), '2027-03-31'),
        ]).toEqual(listRange('2027-03-01', '2027-03-31'));
      }),
      { seed: 1 },
    );
  });
});
