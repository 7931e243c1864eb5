import { REPORT_COLORS } from '../../colors';
import { formatLongRange } from '../../formatPeriod';
import type { Report } from '../../loadReport';
import { type Block, fillBand } from '../blocks';
import type { Canvas } from '../canvas';
import { drawLines, measureHeight, wrapParagraphs } from '../text';
import {
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  PAGE_MARGIN,
  TEXT_STYLES,
  type TextStyle,
} from '../theme';

/** The path of assets/logo.svg, in a 48-unit square. */
const LOGO_PATH =
  'M10.7 26a13.3 13.3 0 1 0 26.6 0a13.3 13.3 0 1 0 -26.6 0M24 12.7V6M12.5 32.65L6.7 36M35.5 32.65L41.3 36M18.2 26.4l4 4l8 -8.4';
const LOGO_SCALE = 0.78;
const BRAND_WIDTH = 87;
const GAP = 12;
const RULE_HEIGHT = 2.5;

function drawBrand(canvas: Canvas, top: number): void {
  canvas.pdf
    .save()
    .translate(CONTENT_RIGHT - BRAND_WIDTH, top)
    .scale(LOGO_SCALE)
    .path(LOGO_PATH)
    .lineWidth(3.8)
    .lineCap('round')
    .lineJoin('round')
    .stroke(REPORT_COLORS.accent)
    .restore();
  const name = { text: 'Trivet', style: TEXT_STYLES.brand };
  drawLines(canvas, [name], CONTENT_RIGHT, top + 9, 'right');
}

export function buildTitle(
  canvas: Canvas,
  { organisationName, site, period }: Report,
): Block {
  const wrapText = (text: string, style: TextStyle) =>
    wrapParagraphs(canvas, [text], style, CONTENT_WIDTH - BRAND_WIDTH - GAP);
  const lines = [
    ...wrapText(`Food safety records · ${organisationName}`, TEXT_STYLES.label),
    ...wrapText(site.name, TEXT_STYLES.title),
    ...wrapText(formatLongRange(period), TEXT_STYLES.subtitle),
  ];
  const ruleOffset = measureHeight(lines) + GAP;

  return {
    height: ruleOffset + RULE_HEIGHT,
    draw(top) {
      drawLines(canvas, lines, PAGE_MARGIN, top);
      drawBrand(canvas, top + 9);
      fillBand(canvas, top + ruleOffset, RULE_HEIGHT, REPORT_COLORS.accent);
    },
  };
}
