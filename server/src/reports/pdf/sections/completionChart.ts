import {
  addDays,
  calculateTotals,
  findClosure,
  formatDate,
  getIsoWeekday,
  groupBy,
  listDates,
  rateCompletion,
  type Rating,
  SCHOOL_WEEKDAYS,
} from '@trivet/domain';
import { REPORT_COLORS } from '../../colors';
import { formatPercent } from '../../describeTotals';
import type { Report } from '../../loadReport';
import { type Block, buildHeading } from '../blocks';
import type { Canvas } from '../canvas';
import { drawLines, getLineHeight } from '../text';
import { CONTENT_WIDTH, PAGE_MARGIN, TEXT_STYLES } from '../theme';

const BAR_COLORS: Record<Rating, string> = {
  good: REPORT_COLORS.pass,
  fair: REPORT_COLORS.warning,
  poor: REPORT_COLORS.fail,
  none: REPORT_COLORS.border,
};
const MAX_BAR_HEIGHT = 52;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 28;
const LABEL_GAP = 4;
/** With more bars than this, labels are smaller and take two lines. */
const MAX_WIDE_BAR_COUNT = 9;

type Interval = {
  name: string;
  /** Dates that share a label share a bar. */
  getLabel(date: string): string;
};
type Bar = { label: string; percent: number | null; emptyText: string };

function chooseInterval(dayCount: number): Interval {
  if (dayCount <= 31) {
    return {
      name: 'day',
      getLabel: date =>
        formatDate(date, dayCount <= 14 ? 'weekdayAndDay' : 'short'),
    };
  }
  if (dayCount <= 26 * 7) {
    return {
      name: 'week',
      getLabel: date =>
        formatDate(addDays(date, 1 - getIsoWeekday(date)), 'short'),
    };
  }
  return { name: 'month', getLabel: date => formatDate(date, 'month') };
}

function* buildBars(
  { checks, closures, site, period, createdAt }: Report,
  interval: Interval,
): Generator<Bar> {
  const instancesByDate = groupBy(
    checks.map(({ instance }) => instance),
    ({ localDate }) => localDate,
  );
  for (const [label, dates] of groupBy(listDates(period), interval.getLabel)) {
    const instances = dates.flatMap(date => instancesByDate.get(date) ?? []);
    const isClosed = dates.every(
      date =>
        !SCHOOL_WEEKDAYS.includes(getIsoWeekday(date)) ||
        findClosure(closures, site.id, date),
    );
    const idleText = isClosed ? 'Closed' : 'No checks';
    yield {
      label,
      percent: calculateTotals(instances, createdAt).completionPercent,
      emptyText: instances.length === 0 ? idleText : '–',
    };
  }
}

export function* buildCompletionChart(
  canvas: Canvas,
  report: Report,
): Generator<Block> {
  const interval = chooseInterval(listDates(report.period).length);
  yield buildHeading(canvas, `Completed on time, by ${interval.name}`);

  const bars = [...buildBars(report, interval)];
  const isWide = bars.length <= MAX_WIDE_BAR_COUNT;
  const slotWidth = CONTENT_WIDTH / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.65);
  const style = {
    ...TEXT_STYLES.label,
    size: Math.min(isWide ? 10 : 8.5, slotWidth / 3),
  };
  const labelHeight = getLineHeight(style);
  const baselineOffset = labelHeight + LABEL_GAP + MAX_BAR_HEIGHT;

  yield {
    height: baselineOffset + LABEL_GAP + labelHeight * (isWide ? 1 : 2),
    draw(top) {
      const baseline = top + baselineOffset;
      bars.forEach(({ label, percent, emptyText }, index) => {
        const x = PAGE_MARGIN + (index + 0.5) * slotWidth;
        const drawLabel = (texts: string[], y: number) =>
          drawLines(
            canvas,
            texts.map(text => ({ text, style })),
            x,
            y,
            'center',
          );

        const height = Math.max(
          MIN_BAR_HEIGHT,
          ((percent ?? 0) / 100) * MAX_BAR_HEIGHT,
        );
        const radius = Math.min(barWidth / 5, height / 2);
        canvas.pdf
          .roundedRect(
            x - barWidth / 2,
            baseline - height,
            barWidth,
            height,
            radius,
          )
          .fill(BAR_COLORS[rateCompletion(percent)]);
        drawLabel(
          [percent === null && isWide ? emptyText : formatPercent(percent)],
          baseline - height - LABEL_GAP - labelHeight,
        );
        drawLabel(isWide ? [label] : label.split(' '), baseline + LABEL_GAP);
      });
    },
  };
}
