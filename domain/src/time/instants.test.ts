import { countWholeMinutes, isAfter } from './instants';

describe('isAfter', () => {
  it('returns false for one instant written with two offsets', () => {
    expect(isAfter('2027-06-01T11:00:00+01:00', '2027-06-01T10:00:00Z')).toBe(
      false,
    );
  });
});

describe('countWholeMinutes', () => {
  it.each([
    ['10:00:00', '11:30:59', 90],
    ['10:00:59', '11:31:00', 91],
    ['10:00:01', '10:00:59', 0],
  ])('counts from %s to %s as %d', (start, end, expected) => {
    expect(
      countWholeMinutes(`2027-01-11T${start}Z`, `2027-01-11T${end}Z`),
    ).toBe(expected);
  });
});
