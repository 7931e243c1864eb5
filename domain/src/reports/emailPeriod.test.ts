import { getLatestEmailPeriod } from './emailPeriod';

describe('getLatestEmailPeriod', () => {
  it.each([
    ['2027-01-12T16:59:59Z', '2027-01-11', '2027-01-11T17:00:00.000Z'],
    ['2027-01-12T17:00:00Z', '2027-01-12', '2027-01-12T17:00:00.000Z'],
    ['2027-03-28T16:00:00Z', '2027-03-28', '2027-03-28T16:00:00.000Z'],
    ['2027-10-31T16:30:00Z', '2027-10-30', '2027-10-30T16:00:00.000Z'],
  ])('at %s returns the daily email of %s', (now, date, dueAt) => {
    expect(getLatestEmailPeriod('daily', now, 'Europe/London')).toEqual({
      from: date,
      to: date,
      dueAt,
    });
  });

  it.each([
    ['2027-01-18T06:59:59Z', '2027-01-04', '2027-01-10'],
    ['2027-01-18T07:00:00Z', '2027-01-11', '2027-01-17'],
    ['2027-01-24T23:00:00Z', '2027-01-11', '2027-01-17'],
    ['2027-03-29T06:00:00Z', '2027-03-22', '2027-03-28'],
  ])('at %s returns the weekly email of %s to %s', (now, from, to) => {
    expect(getLatestEmailPeriod('weekly', now, 'Europe/London')).toMatchObject({
      from,
      to,
    });
  });
});
