import { evaluatePassFail, findItemResultsError } from './passFail';

const ITEMS = ['Floor', 'Sink'];

function buildItemResults(answers) {
  return Object.entries(answers).map(([item, result]) => ({ item, result }));
}

describe('evaluatePassFail', () => {
  it.each([
    [{ Floor: 'pass', Sink: 'na' }, 'pass'],
    [{ Floor: 'pass', Sink: 'fail' }, 'fail'],
  ])('evaluates %j as %s', (answers, expected) => {
    expect(evaluatePassFail(buildItemResults(answers))).toBe(expected);
  });
});

describe('findItemResultsError', () => {
  it.each([
    [{ Sink: 'na', Floor: 'pass' }, null],
    [{ Floor: 'na', Sink: 'na' }, 'all_not_applicable'],
    [{ Floor: 'pass' }, 'unanswered'],
    [{ Floor: 'pass', Oven: 'pass' }, 'unanswered'],
    [{ Floor: 'pass', Sink: 'pass', Oven: 'pass' }, 'invalid'],
  ])('given %j returns %s', (answers, expected) => {
    expect(findItemResultsError(buildItemResults(answers), ITEMS)).toBe(
      expected,
    );
  });
});
