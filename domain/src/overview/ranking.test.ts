import { calculateTotals } from '../instances/totals';
import {
  compareSeverity,
  isDeviceSilent,
  needsAttention,
  rateDay,
} from './ranking';

const MONDAY_NOON = '2027-01-11T12:00:00Z';
const EMPTY_TOTALS = calculateTotals([], MONDAY_NOON);

function buildOverview(siteId, { percent = 100, today = {}, ...fields } = {}) {
  return {
    siteId,
    totals: { ...EMPTY_TOTALS, completionPercent: percent },
    todayTotals: { ...EMPTY_TOTALS, ...today },
    isDeviceSilent: false,
    openFailCount: 0,
    ...fields,
  };
}

const WORST_FIRST = [
  buildOverview('silent', { isDeviceSilent: true }),
  buildOverview('open fail', { openFailCount: 1 }),
  buildOverview('three missed', { today: { missedCount: 3 } }),
  buildOverview('one missed', { today: { missedCount: 1 } }),
  buildOverview('60%', { percent: 60 }),
  buildOverview('overdue', { today: { overdueCount: 2 } }),
  buildOverview('95%', { percent: 95 }),
  buildOverview('closed', { percent: null }),
];

it('sorts silence, fails and misses first, and a closed site last', () => {
  expect([...WORST_FIRST].reverse().sort(compareSeverity)).toEqual(WORST_FIRST);
});

it('needs no attention for a closed site or an earlier isolated miss', () => {
  const sites = WORST_FIRST.filter(site => !needsAttention(site));

  expect(sites.map(({ siteId }) => siteId)).toEqual(['95%', 'closed']);
});

it.each([
  [0, 0, 0, 'none'],
  [10, 0, 0, 'good'],
  [19, 1, 0, 'fair'],
  [10, 0, 1, 'fair'],
  [7, 3, 0, 'poor'],
])(
  'rates a day of %i completed, %i missed and %i failed as %s',
  (completedCount, missedCount, failedCount, expected) => {
    expect(rateDay({ completedCount, missedCount, failedCount })).toBe(
      expected,
    );
  },
);

it.each([
  ['2027-01-08T15:00:00Z', '2027-01-11T08:30:00Z', true],
  [null, '2027-01-11T08:30:00Z', true],
  ['2027-01-08T15:00:00Z', null, false],
  ['2027-01-08T15:00:00Z', '2027-01-08T10:30:00Z', false],
  ['2027-01-11T09:00:00Z', '2027-01-11T10:30:00Z', false],
  [null, null, false],
])(
  'with last contact %s and last miss %s, isDeviceSilent at Monday noon is %s',
  (lastContactAt, lastMissedAt, expected) => {
    expect(isDeviceSilent(lastContactAt, lastMissedAt, MONDAY_NOON)).toBe(
      expected,
    );
  },
);
