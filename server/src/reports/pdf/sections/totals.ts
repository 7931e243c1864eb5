import { calculateTotals, type Totals } from '@trivet/domain';
import { REPORT_COLORS } from '../../colors';
import {
  describeNewerLimitFails,
  listHeadlineFigures,
} from '../../describeTotals';
import { listRecords } from '../../loadChecks';
import type { Report } from '../../loadReport';
import { type Block, buildHeading, buildTextBlock } from '../blocks';
import type { Canvas } from '../canvas';
import { drawLines, styleText } from '../text';
import { CONTENT_WIDTH, PAGE_MARGIN, TEXT_STYLES } from '../theme';

const TILE_HEIGHT = 60;
const TILE_GAP = 8;
const TILE_RADIUS = 10;

function buildTiles(canvas: Canvas, totals: Totals): Block {
  const figures = listHeadlineFigures(totals);
  const width = (CONTENT_WIDTH + TILE_GAP) / figures.length - TILE_GAP;
  return {
    height: TILE_HEIGHT,
    marginTop: 15,
    draw(top) {
      figures.forEach(({ value, label, color }, index) => {
        const x = PAGE_MARGIN + index * (width + TILE_GAP);
        canvas.pdf
          .roundedRect(x, top, width, TILE_HEIGHT, TILE_RADIUS)
          .lineWidth(1)
          .stroke(REPORT_COLORS.border);
        const lines = [
          { text: value, style: { ...TEXT_STYLES.title, size: 20, color } },
          { text: label, style: TEXT_STYLES.label },
        ];
        drawLines(canvas, lines, x + 12, top + 10);
      });
    },
  };
}

function describeOtherCounts(totals: Totals): string {
  const counts = {
    'Missed, then recorded late': totals.lateCount,
    'Not needed': totals.skippedCount,
    'Still to do': totals.openCount,
    'Ad-hoc checks': totals.adhocCount,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${label}: ${count}`)
    .join(' · ');
}

export function* buildTotals(
  canvas: Canvas,
  { checks, createdAt, site }: Report,
): Generator<Block> {
  const totals = calculateTotals(
    checks.map(({ instance }) => instance),
    createdAt,
  );
  yield buildTiles(canvas, totals);

  const notes = [
    styleText('fail', describeNewerLimitFails(listRecords(checks))),
    describeOtherCounts(totals),
    `Completed means recorded by the deadline, pass or fail. A check recorded late still counts as missed. Times are ${site.timezone}.`,
  ];
  yield { ...buildTextBlock(canvas, notes, TEXT_STYLES.caption), marginTop: 8 };
}

export function* buildEmptyNotice(canvas: Canvas): Generator<Block> {
  yield buildHeading(canvas, 'No checks in this period');
  yield buildTextBlock(
    canvas,
    ['No checks were scheduled or recorded at this site on these dates.'],
    TEXT_STYLES.body,
  );
}
