import {
  type BarInterval,
  buildCompletionBars,
  calculateDailyTotals,
  type CompletionBar,
  formatDate,
  formatPercent,
  listDates,
  rateCompletion,
  type Rating,
} from '@trivet/domain';
import { REPORT_COLORS } from '../../colors';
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

type ChartScale = {
  interval: BarInterval;
  dateStyle: 'weekdayAndDay' | 'short' | 'month';
};

function chooseScale(dayCount: number): ChartScale {
  if (dayCount <= 14) {
    return { interval: 'day', dateStyle: 'weekdayAndDay' };
  }
  if (dayCount <= 31) {
    return { interval: 'day', dateStyle: 'short' };
  }
  return dayCount <= 26 * 7
    ? { interval: 'week', dateStyle: 'short' }
    : { interval: 'month', dateStyle: 'month' };
}

export function* buildCompletionChart(
  canvas: Canvas,
  { checks, closures, site, period, createdAt }: Report,
): Generator<Block> {
  const { interval, dateStyle } = chooseScale(listDates(period).length);
  yield buildHeading(canvas, `Completed on time, by ${interval}`);

  const instances = checks.map(({ instance }) => instance);
  const bars = buildCompletionBars(
    calculateDailyTotals(instances, createdAt),
    { ...period, siteId: site.id },
    interval,
    closures,
  );
  const isWide = bars.length <= MAX_WIDE_BAR_COUNT;
  const slotWidth = CONTENT_WIDTH / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.65);
  const style = {
    ...TEXT_STYLES.label,
    size: Math.min(isWide ? 10 : 8.5, slotWidth / 3),
  };
  const labelHeight = getLineHeight(style);
  const baselineOffset = labelHeight + LABEL_GAP + MAX_BAR_HEIGHT;

  function drawLabel(texts: string[], x: number, top: number): void {
    const lines = texts.map(text => ({ text, style }));
    drawLines(canvas, lines, x, top, 'center');
  }

  function drawBar(bar: CompletionBar, x: number, baseline: number): void {
    const { firstDate, completionPercent: percent, isClosed } = bar;
    const height = Math.max(
      MIN_BAR_HEIGHT,
      ((percent ?? 0) / 100) * MAX_BAR_HEIGHT,
    );
    const barTop = baseline - height;
    const radius = Math.min(barWidth / 5, height / 2);
    canvas.pdf
      .roundedRect(x - barWidth / 2, barTop, barWidth, height, radius)
      .fill(BAR_COLORS[rateCompletion(percent)]);

    const valueLabel = isClosed && isWide ? 'Closed' : formatPercent(percent);
    drawLabel([valueLabel], x, barTop - LABEL_GAP - labelHeight);

    const dateLabel = formatDate(firstDate, dateStyle);
    const dateLines = isWide ? [dateLabel] : dateLabel.split(' ');
    drawLabel(dateLines, x, baseline + LABEL_GAP);
  }

  yield {
    height: baselineOffset + LABEL_GAP + labelHeight * (isWide ? 1 : 2),
    draw(top) {
      bars.forEach((bar, index) => {
        const x = PAGE_MARGIN + (index + 0.5) * slotWidth;
        drawBar(bar, x, top + baselineOffset);
      });
    },
  };
}
