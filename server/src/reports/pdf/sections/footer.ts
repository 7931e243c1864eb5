import { formatDate, getLocalDate, getLocalTime } from '@trivet/domain';
import { formatShortRange } from '../../formatPeriod';
import type { Report } from '../../loadReport';
import type { Canvas } from '../canvas';
import { drawLines, measureHeight, wrapParagraphs } from '../text';
import {
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  FOOTER_BOTTOM,
  PAGE_MARGIN,
  TEXT_STYLES,
} from '../theme';

const PAGE_NUMBER_WIDTH = 76;
const MARGIN_TOP = 14;

export function buildFooter(
  canvas: Canvas,
  { site, period, createdAt, createdByName }: Report,
) {
  const style = TEXT_STYLES.caption;
  const date = formatDate(
    getLocalDate(createdAt, site.timezone),
    'shortWithYear',
  );
  const time = getLocalTime(createdAt, site.timezone);
  const lines = wrapParagraphs(
    canvas,
    [
      `${site.name} · ${formatShortRange(period)} · made ${date}, ${time} by ${createdByName}`,
    ],
    style,
    CONTENT_WIDTH - PAGE_NUMBER_WIDTH,
  );
  const top = FOOTER_BOTTOM - measureHeight(lines);

  return {
    contentBottom: top - MARGIN_TOP,
    draw(pageNumber: number, pageCount: number) {
      const text = `Page ${pageNumber} of ${pageCount}`;
      drawLines(canvas, lines, PAGE_MARGIN, top);
      drawLines(canvas, [{ text, style }], CONTENT_RIGHT, top, 'right');
    },
  };
}
