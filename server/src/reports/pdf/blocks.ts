import type { Canvas } from './canvas';
import {
  drawLines,
  measureHeight,
  type Paragraph,
  wrapParagraphs,
} from './text';
import {
  CONTENT_WIDTH,
  PAGE_MARGIN,
  TEXT_STYLES,
  type TextStyle,
} from './theme';

/** A full-width part of the report that is measured first and drawn later, always on one page. */
export type Block = {
  height: number;
  draw(top: number): void | Promise<void>;
  /** Dropped at the top of a page. */
  marginTop?: number;
  keepWithNext?: boolean;
  /** Ignored when it would leave most of the current page blank. */
  startsPage?: boolean;
  /** Drawn above this block when it is the first of a page. */
  repeatedHeaders?: Block[];
};

const HEADING_MARGIN_TOP = 18;
const HEADING_PADDING_BOTTOM = 5;

export function buildTextBlock(
  canvas: Canvas,
  paragraphs: Paragraph[],
  style: TextStyle,
): Block {
  const lines = wrapParagraphs(canvas, paragraphs, style, CONTENT_WIDTH);
  return {
    height: measureHeight(lines),
    draw: top => drawLines(canvas, lines, PAGE_MARGIN, top),
  };
}

/** Also adds a bookmark for the section. */
export function buildHeading(canvas: Canvas, title: string): Block {
  const text = buildTextBlock(canvas, [title], TEXT_STYLES.heading);
  return {
    height: text.height + HEADING_PADDING_BOTTOM,
    marginTop: HEADING_MARGIN_TOP,
    keepWithNext: true,
    draw(top) {
      canvas.pdf.outline.addItem(title);
      return text.draw(top);
    },
  };
}

export function buildContinuedHeading(canvas: Canvas, title: string): Block {
  const text = buildTextBlock(
    canvas,
    [`${title}, continued`],
    TEXT_STYLES.subheading,
  );
  return { ...text, height: text.height + HEADING_PADDING_BOTTOM };
}

export function fillBand(
  { pdf }: Canvas,
  top: number,
  height: number,
  color: string,
): void {
  pdf.rect(PAGE_MARGIN, top, CONTENT_WIDTH, height).fill(color);
}
