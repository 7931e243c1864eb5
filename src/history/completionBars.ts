import {
  addDays,
  type DailyTotals,
  findClosure,
  formatDate,
  getIsoWeekday,
  groupBy,
  type HistoryFilter,
  listDates,
  type SiteClosure,
  sumTotals,
} from '@trivet/domain';

const DAYS_PER_WEEK = 7;
const MAX_DAILY_BAR_COUNT = 14;
const SATURDAY = 6;

export type CompletionBar = {
  firstDate: string;
  label: string;
  /** Null when no check was completed or missed. */
  completionPercent: number | null;
  isClosed: boolean;
};

/** Returns one bar a day, or one for each Monday to Sunday of a long range. */
export function buildCompletionBars(
  dailyTotals: DailyTotals[],
  filter: HistoryFilter,
  closures: SiteClosure[],
): { bars: CompletionBar[]; isWeekly: boolean } {
  const dates = listDates(filter);
  const isWeekly = dates.length > MAX_DAILY_BAR_COUNT;
  const labelStyle = dates.length > DAYS_PER_WEEK ? 'short' : 'weekday';

  const getFirstDate = (date: string) => {
    const firstDate = isWeekly ? addDays(date, 1 - getIsoWeekday(date)) : date;
    return firstDate < filter.from ? filter.from : firstDate;
  };
  const isWeekendOrClosure = (date: string) =>
    getIsoWeekday(date) >= SATURDAY ||
    (filter.siteId !== undefined &&
      findClosure(closures, filter.siteId, date) !== undefined);

  const totalsByFirstDate = groupBy(dailyTotals, day =>
    getFirstDate(day.localDate),
  );
  const bars = [...groupBy(dates, getFirstDate)].map(
    ([firstDate, barDates]) => {
      const { completionPercent, overdueCount, openCount } = sumTotals(
        totalsByFirstDate.get(firstDate) ?? [],
      );
      const hasChecks =
        completionPercent !== null || overdueCount + openCount > 0;
      return {
        firstDate,
        label: formatDate(firstDate, labelStyle),
        completionPercent,
        isClosed: !hasChecks && barDates.every(isWeekendOrClosure),
      };
    },
  );
  return { bars, isWeekly };
}
