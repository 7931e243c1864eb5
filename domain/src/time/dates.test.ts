import {
  addDays,
  countDaysBetween,
  getIsoWeekday,
  getPreviousWeek,
  listDates,
} from './dates';

describe('addDays', () => {
  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-01', -1, '2027-02-28'],
    ['2027-03-27', 2, '2027-03-29'],
  ])('moves %s by %d days to %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });
});

describe('countDaysBetween', () => {
  it('counts whole days across a clock change', () => {
    expect(countDaysBetween('2027-10-30', '2027-11-01')).toBe(2);
  });
});

describe('listDates', () => {
  it('includes both ends', () => {
    expect(listDates({ from: '2027-01-31', to: '2027-02-01' })).toEqual([
      '2027-01-31',
      '2027-02-01',
    ]);
  });

  it('returns no date when to is before from', () => {
    expect(listDates({ from: '2027-01-31', to: '2027-01-01' })).toEqual([]);
  });
});

describe('getIsoWeekday', () => {
  it.each([
    ['2027-01-11', 1],
    ['2027-01-17', 7],
  ])('numbers %s as %d', (date, expected) => {
    expect(getIsoWeekday(date)).toBe(expected);
  });
});

describe('getPreviousWeek', () => {
  it.each(['2027-01-11', '2027-01-17'])(
    'returns 4 to 10 January for %s',
    date => {
      expect(getPreviousWeek(date)).toEqual({
        from: '2027-01-04',
        to: '2027-01-10',
      });
    },
  );
});
