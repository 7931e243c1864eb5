import { calculateCompletionPercent, type Totals } from '../instances/totals';

type CountName = Exclude<keyof Totals, 'completionPercent'>;

function sumCount(totalsList: Totals[], name: CountName): number {
  return totalsList.reduce((sum, totals) => sum + totals[name], 0);
}

/** Sums each count of `added` less that of `subtracted`, to no less than 0. */
export function sumTotals(added: Totals[], subtracted: Totals[] = []): Totals {
  const getCount = (name: CountName) =>
    Math.max(sumCount(added, name) - sumCount(subtracted, name), 0);

  const counts = {
    completedCount: getCount('completedCount'),
    missedCount: getCount('missedCount'),
    lateCount: getCount('lateCount'),
    overdueCount: getCount('overdueCount'),
    openCount: getCount('openCount'),
    skippedCount: getCount('skippedCount'),
    adhocCount: getCount('adhocCount'),
    failedCount: getCount('failedCount'),
  };
  return { ...counts, completionPercent: calculateCompletionPercent(counts) };
}
