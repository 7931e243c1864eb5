import { applySelection } from './DateTimePicker';

function confirmSelection(selection: string, value: string, props = {}) {
  return applySelection(selection, {
    mode: selection.includes(':') ? 'time' : 'date',
    value: new Date(value),
    timezone: 'Europe/London',
    ...props,
  } as any);
}

describe('applySelection', () => {
  it.each([
    ['a winter time', '09:30', '2027-01-12T10:00:45Z', '2027-01-12T09:30Z'],
    [
      "a time on the site's date",
      '00:10',
      '2027-06-01T23:30Z',
      '2027-06-01T23:10Z',
    ],
    [
      'a date across a clock change',
      '2027-03-29',
      '2027-03-26T10:00Z',
      '2027-03-29T09:00Z',
    ],
    [
      'an unchanged time in the repeated hour',
      '01:30',
      '2027-10-31T01:30Z',
      '2027-10-31T01:30Z',
    ],
  ])('applies %s', (_name, selection, value, expected) => {
    expect(confirmSelection(selection, value)).toEqual(new Date(expected));
  });

  it.each([
    ['minimumDate', '08:00'],
    ['maximumDate', '12:00'],
  ])('clamps to %s', (boundName, selection) => {
    const bound = new Date('2027-01-12T10:00Z');

    expect(
      confirmSelection(selection, '2027-01-12T10:00Z', { [boundName]: bound }),
    ).toEqual(bound);
  });
});
