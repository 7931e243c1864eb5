import { buildSiteClosure } from '../../../__tests__/support/builders';
import { buildCompletionBars } from './completionBars';
import { sumTotals } from './sumTotals';

const closure = buildSiteClosure({
  startDate: '2027-01-11',
  endDate: '2027-01-11',
});

function buildDay(localDate: string, counts = {}) {
  return { ...sumTotals([]), ...counts, localDate };
}

function buildBars(dailyTotals, from: string, to = from, interval = 'day') {
  return buildCompletionBars(
    dailyTotals,
    { siteId: closure.siteId, from, to },
    interval,
    [closure],
  );
}

it.each([
  ['a closure', buildDay('2027-01-11'), null, true],
  ['a Saturday without checks', buildDay('2027-01-09'), null, true],
  ['a weekday without checks', buildDay('2027-01-12'), null, false],
  [
    'a Saturday with an open check',
    buildDay('2027-01-09', { openCount: 1 }),
    null,
    false,
  ],
  [
    'a closure with a missed check',
    buildDay('2027-01-11', { missedCount: 1 }),
    0,
    false,
  ],
])('builds the bar of %s', (_name, day, completionPercent, isClosed) => {
  expect(buildBars([day], day.localDate)).toMatchObject([
    { completionPercent, isClosed },
  ]);
});

it('sums by week, starting each later week on Monday', () => {
  const dailyTotals = [
    buildDay('2027-01-11', { completedCount: 9 }),
    buildDay('2027-01-17', { missedCount: 1 }),
  ];

  expect(
    buildBars(dailyTotals, '2027-01-06', '2027-01-20', 'week'),
  ).toMatchObject([
    { firstDate: '2027-01-06', completionPercent: null },
    { firstDate: '2027-01-11', completionPercent: 90 },
    { firstDate: '2027-01-18', completionPercent: null },
  ]);
});

it('sums by calendar month', () => {
  const dailyTotals = [buildDay('2027-02-26', { completedCount: 1 })];

  expect(
    buildBars(dailyTotals, '2027-01-20', '2027-02-28', 'month'),
  ).toMatchObject([
    { firstDate: '2027-01-20', completionPercent: null },
    { firstDate: '2027-02-01', completionPercent: 100 },
  ]);
});
