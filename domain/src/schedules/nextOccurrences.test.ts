import {
  buildSchedule,
  buildSite,
  buildSiteClosure,
} from '../../../__tests__/support/builders';
import { listNextOccurrences } from './nextOccurrences';

const closures = [
  buildSiteClosure({ startDate: '2027-01-13', endDate: '2027-02-28' }),
];

it.each([
  ['skips passed deadlines and closed days', {}, ['2027-01-12', '2027-03-01']],
  [
    'includes closed days with runsWhenClosed',
    { runsWhenClosed: true },
    ['2027-01-12', '2027-01-13'],
  ],
  [
    'includes a time that is within its grace period',
    { graceMins: 60 },
    ['2027-01-11', '2027-01-12'],
  ],
  [
    'begins at a distant startDate',
    { startDate: '2029-01-01' },
    ['2029-01-01', '2029-01-02'],
  ],
])('%s', (_name, overrides, expectedDates) => {
  const occurrences = listNextOccurrences(
    buildSchedule(overrides),
    { site: buildSite(), closures, now: '2027-01-11T10:31:00.000Z' },
    2,
  );

  expect(occurrences.map(({ localDate }) => localDate)).toEqual(expectedDates);
});
