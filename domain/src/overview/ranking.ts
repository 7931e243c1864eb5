import { calculateCompletionPercent } from '../instances/totals';
import { addMinutes, type Instant, isAfter } from '../time/instants';
import type { RecentDay, SiteOverview } from './overview';

/** Longer than a tablet sleeps between two rounds of checks. */
const SILENCE_THRESHOLD_MINS = 240;
const MIN_GOOD_PERCENT = 90;
const MIN_FAIR_PERCENT = 75;

export type Rating = 'good' | 'fair' | 'poor' | 'none';

/** Requires a check missed since the last contact, so that a weekend or a closure is not silence. */
export function isDeviceSilent(
  lastContactAt: string | null,
  lastMissedAt: string | null,
  now: Instant,
): boolean {
  if (lastMissedAt === null) {
    return false;
  }
  return (
    lastContactAt === null ||
    (isAfter(lastMissedAt, lastContactAt) &&
      isAfter(now, addMinutes(lastContactAt, SILENCE_THRESHOLD_MINS)))
  );
}

export function rateCompletion(completionPercent: number | null): Rating {
  if (completionPercent === null) {
    return 'none';
  }
  if (completionPercent >= MIN_GOOD_PERCENT) {
    return 'good';
  }
  return completionPercent >= MIN_FAIR_PERCENT ? 'fair' : 'poor';
}

/** A day with any miss or fail is at best `fair`, and one on which nothing was due is `none`. */
export function rateDay(day: RecentDay): Rating {
  const rating = rateCompletion(calculateCompletionPercent(day));
  const hasIncident = day.missedCount + day.failedCount > 0;
  return hasIncident && rating !== 'poor' ? 'fair' : rating;
}

/** Counts each kind of problem that needs attention, the most serious first. */
export function countProblems(site: SiteOverview) {
  const isOftenMissed =
    rateCompletion(site.totals.completionPercent) === 'poor';
  return [
    { name: 'silent', count: Number(site.isDeviceSilent) },
    { name: 'fails', count: site.openFailCount },
    { name: 'missed', count: site.todayTotals.missedCount },
    { name: 'oftenMissed', count: Number(isOftenMissed) },
    { name: 'overdue', count: site.todayTotals.overdueCount },
  ] as const;
}

export function needsAttention(site: SiteOverview): boolean {
  return countProblems(site).some(({ count }) => count > 0);
}

function buildSeverityKey(site: SiteOverview): number[] {
  const missedPercent = 100 - (site.totals.completionPercent ?? 100);
  const problemCounts = countProblems(site).map(({ count }) => count);
  return [...problemCounts, missedPercent, site.totals.failedCount];
}

/** Sorts the worst site first. */
export function compareSeverity(
  first: SiteOverview,
  second: SiteOverview,
): number {
  const firstKey = buildSeverityKey(first);
  const differences = buildSeverityKey(second).map(
    (value, index) => value - (firstKey[index] ?? 0),
  );
  return differences.find(difference => difference !== 0) ?? 0;
}
