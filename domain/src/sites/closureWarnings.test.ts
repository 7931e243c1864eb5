import { listClosureWarnings } from './closureWarnings';

const TODAY = '2027-01-11';

function buildPeriod(startDate: string, endDate: string) {
  return { name: 'Snow', startDate, endDate };
}

it.each([
  ['2027-01-11', '2027-01-12', []],
  ['2027-01-10', '2027-01-12', ['closes_past_days']],
  ['2027-01-11', '2028-01-12', ['too_long']],
])('for a new closure from %s to %s returns %j', (start, end, expected) => {
  expect(
    listClosureWarnings(buildPeriod(start, end), undefined, TODAY),
  ).toEqual(expected);
});

it.each([
  ['2027-01-05', '2027-01-07', []],
  ['2027-01-04', '2027-01-07', ['closes_past_days']],
  ['2027-01-05', '2027-01-08', ['closes_past_days']],
  ['2027-01-05', '2027-01-06', ['reopens_past_days']],
  ['2027-02-05', '2027-02-07', ['reopens_past_days']],
])(
  'for 5 to 7 January changed to %s to %s returns %j',
  (start, end, expected) => {
    const storedPeriod = buildPeriod('2027-01-05', '2027-01-07');

    expect(
      listClosureWarnings(buildPeriod(start, end), storedPeriod, TODAY),
    ).toEqual(expected);
  },
);
