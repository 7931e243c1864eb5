import { groupBy } from '../collections';
import { SCHOOL_WEEKDAYS } from '../schedules/schedule';
import { findClosure, type SiteClosure } from '../sites/siteClosure';
import {
  type DateRange,
  getIsoWeekday,
  getWeekStart,
  listDates,
} from '../time/dates';
import type { DailyTotals } from './history';
import { sumTotals } from './sumTotals';

export type BarInterval = 'day' | 'week' | 'month';

export type CompletionBar = {
  firstDate: string;
  /** Null when no check was completed or missed. */
  completionPercent: number | null;
  /** True when no check was due and every date is a weekend or a closure. */
  isClosed: boolean;
};

function getIntervalStart(date: string, interval: BarInterval): string {
  switch (interval) {
    case 'day':
      return date;
    case 'week':
      return getWeekStart(date);
    case 'month':
      return `${date.slice(0, 7)}-01`;
  }
}

/** Returns a bar for each calendar `interval` of the range. Without `siteId`, closures are ignored. */
export function buildCompletionBars(
  dailyTotals: DailyTotals[],
  { from, to, siteId }: DateRange & { siteId?: string },
  interval: BarInterval,
  closures: SiteClosure[],
): CompletionBar[] {
  const getFirstDate = (date: string) => {
    const intervalStart = getIntervalStart(date, interval);
    return intervalStart < from ? from : intervalStart;
  };
  const isWeekendOrClosure = (date: string) =>
    !SCHOOL_WEEKDAYS.includes(getIsoWeekday(date)) ||
    (siteId !== undefined && findClosure(closures, siteId, date) !== undefined);

  const totalsByFirstDate = groupBy(dailyTotals, day =>
    getFirstDate(day.localDate),
  );
  const datesByFirstDate = groupBy(listDates({ from, to }), getFirstDate);
  return [...datesByFirstDate].map(([firstDate, dates]) => {
    const { completionPercent, overdueCount, openCount } = sumTotals(
      totalsByFirstDate.get(firstDate) ?? [],
    );
    const hasChecks =
      completionPercent !== null || overdueCount + openCount > 0;
    const isClosed = !hasChecks && dates.every(isWeekendOrClosure);
    return { firstDate, completionPercent, isClosed };
  });
}
