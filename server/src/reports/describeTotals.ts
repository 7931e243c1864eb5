import { formatPercent, type Totals } from '@trivet/domain';
import { REPORT_COLORS } from './colors';
import { formatCount } from './describeRecord';
import {
  failsOnlyNewerLimits,
  isVoided,
  type ReportRecord,
} from './loadChecks';

export type HeadlineFigure = { label: string; value: string; color: string };

export function listHeadlineFigures(totals: Totals): HeadlineFigure[] {
  const { text, fail, late } = REPORT_COLORS;
  const buildCount = (label: string, count: number, color: string) => ({
    label,
    value: String(count),
    color: count > 0 ? color : text,
  });
  return [
    {
      label: 'On time',
      value: formatPercent(totals.completionPercent),
      color: text,
    },
    buildCount('Completed', totals.completedCount, text),
    buildCount('Missed', totals.missedCount, fail),
    buildCount('Overdue', totals.overdueCount, late),
    buildCount('Fails', totals.failedCount, fail),
  ];
}

/** Explains why more fails are listed than `failedCount`; null when there is no such reading. */
export function describeNewerLimitFails(
  records: ReportRecord[],
): string | null {
  const count = records.filter(
    record => failsOnlyNewerLimits(record) && !isVoided(record),
  ).length;
  return count === 0
    ? null
    : `Not counted above: ${formatCount(count, 'reading')} passed on a device with outdated limits but failed the newer limits in force. See the fails below.`;
}
