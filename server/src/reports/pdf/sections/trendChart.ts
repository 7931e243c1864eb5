import { formatLimit, formatReading, groupBy } from '@trivet/domain';
import { REPORT_COLORS } from '../../colors';
import { formatCount } from '../../describeRecord';
import { formatDay } from '../../formatPeriod';
import type { ReportCheck } from '../../loadChecks';
import type { ReportPeriod } from '../../loadReport';
import { type Block, buildTextBlock } from '../blocks';
import type { Canvas } from '../canvas';
import { drawLines, getLineHeight } from '../text';
import { CONTENT_RIGHT, TEXT_STYLES } from '../theme';
import {
  createScale,
  listLimits,
  listPoints,
  PLOT_HEIGHT,
  PLOT_LEFT,
  PLOT_WIDTH,
  type Point,
} from './trendPoints';

const DATE_AXIS_HEIGHT = 14;
const MAX_DATE_LABELS = 7;
/** With more points than this, only fails get a marker. */
const MAX_MARKED_POINTS = 100;

/** Shades the allowed range, with a step wherever the limits changed. */
function drawLimits(canvas: Canvas, points: Point[], top: number): void {
  const { pdf } = canvas;
  const getY = createScale(points, top);
  const steps = points.filter(
    ({ minC, maxC }, index) =>
      minC !== points[index - 1]?.minC || maxC !== points[index - 1]?.maxC,
  );

  steps.forEach((step, index) => {
    const left = index === 0 ? PLOT_LEFT : step.left;
    const right = steps[index + 1]?.left ?? CONTENT_RIGHT;
    const bandTop = step.maxC === null ? top : getY(step.maxC);
    const bandBottom = step.minC === null ? top + PLOT_HEIGHT : getY(step.minC);
    pdf
      .rect(left, bandTop, right - left, bandBottom - bandTop)
      .fill(REPORT_COLORS.passTint);
    for (const limitC of listLimits([step])) {
      pdf.moveTo(left, getY(limitC)).lineTo(right, getY(limitC));
    }
    pdf
      .lineWidth(0.5)
      .dash(2, { space: 2 })
      .stroke(REPORT_COLORS.pass)
      .undash();
  });
}

/** Labels the newest limits first, and omits a label that would overlap another. */
function drawLimitLabels(canvas: Canvas, points: Point[], top: number): void {
  const getY = createScale(points, top);
  const style = TEXT_STYLES.caption;
  const labelYs: number[] = [];
  for (const limitC of listLimits(points.toReversed())) {
    const y = getY(limitC) - getLineHeight(style) / 2;
    if (labelYs.every(labelY => Math.abs(labelY - y) >= style.size)) {
      const text = `${formatLimit(limitC)} °C`;
      drawLines(canvas, [{ text, style }], PLOT_LEFT - 5, y, 'right');
      labelYs.push(y);
    }
  }
}

function drawReadings({ pdf }: Canvas, points: Point[], top: number): void {
  const getY = createScale(points, top);
  const isDense = points.length > MAX_MARKED_POINTS;
  const markers = points.map(point => ({
    ...point,
    x: (point.left + point.right) / 2,
    y: getY(point.valueC),
  }));

  markers.forEach(({ x, y }, index) =>
    index === 0 ? pdf.moveTo(x, y) : pdf.lineTo(x, y),
  );
  pdf
    .lineWidth(isDense ? 0.5 : 1)
    .lineJoin('round')
    .stroke(REPORT_COLORS.secondaryText);
  for (const marker of markers) {
    if (marker.isFail) {
      pdf
        .circle(marker.x, marker.y, isDense ? 2.5 : 4)
        .fill(REPORT_COLORS.fail);
    } else if (!isDense) {
      pdf.circle(marker.x, marker.y, 2).fill(REPORT_COLORS.secondaryText);
    }
  }
}

function drawDates(
  canvas: Canvas,
  dates: string[],
  period: ReportPeriod,
  top: number,
): void {
  const interval = Math.ceil(dates.length / MAX_DATE_LABELS);
  const offset = Math.floor(interval / 2);
  dates.forEach((date, index) => {
    if (index % interval === offset && index + offset / 2 < dates.length) {
      const x = PLOT_LEFT + ((index + 0.5) * PLOT_WIDTH) / dates.length;
      const label = {
        text: formatDay(date, period),
        style: TEXT_STYLES.caption,
      };
      drawLines(canvas, [label], x, top, 'center');
    }
  });
}

function summarisePoints(points: Point[]): string {
  const values = points.map(({ valueC }) => valueC);
  const failCount = points.filter(point => point.isFail).length;
  return [
    formatCount(points.length, 'reading'),
    `lowest ${formatReading(Math.min(...values))} °C`,
    `highest ${formatReading(Math.max(...values))} °C`,
    failCount === 0
      ? 'all within the shaded limits'
      : `${failCount} outside the shaded limits`,
  ].join(' · ');
}

export function* buildTrendChart(
  canvas: Canvas,
  unitName: string,
  checks: ReportCheck[],
  period: ReportPeriod,
): Generator<Block> {
  const checksByDate = groupBy(checks, ({ instance }) => instance.localDate);
  const points = listPoints([...checksByDate.values()]);
  if (points.length === 0) {
    return;
  }
  yield {
    ...buildTextBlock(canvas, [unitName], TEXT_STYLES.subheading),
    marginTop: 12,
    keepWithNext: true,
  };
  yield {
    ...buildTextBlock(canvas, [summarisePoints(points)], TEXT_STYLES.caption),
    keepWithNext: true,
  };
  yield {
    height: PLOT_HEIGHT + DATE_AXIS_HEIGHT,
    marginTop: 4,
    draw(top) {
      drawLimits(canvas, points, top);
      drawLimitLabels(canvas, points, top);
      drawReadings(canvas, points, top);
      drawDates(
        canvas,
        [...checksByDate.keys()],
        period,
        top + PLOT_HEIGHT + 4,
      );
    },
  };
}
