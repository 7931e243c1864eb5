import { resolveDateRange, toDateRangeChoice } from './dateRangeChoice';

it.each([
  ['last7Days', '2027-01-12', '2027-01-06', '2027-01-12'],
  ['last28Days', '2027-01-12', '2026-12-16', '2027-01-12'],
  ['lastWeek', '2027-01-11', '2027-01-04', '2027-01-10'],
  ['lastWeek', '2027-01-17', '2027-01-04', '2027-01-10'],
])('resolves %s on %s to %s through %s', (preset, today, from, to) => {
  expect(resolveDateRange(preset, today)).toEqual({ from, to });
});

it('converts a range to the preset that equals it', () => {
  const range = { from: '2027-01-06', to: '2027-01-12' };

  expect(toDateRangeChoice(range, '2027-01-12')).toBe('last7Days');
});
