import { REPORT_COLORS } from '../colors';
import {
  type Block,
  buildContinuedHeading,
  buildHeading,
  fillBand,
} from './blocks';
import type { Canvas } from './canvas';
import {
  drawLines,
  getLineHeight,
  type Line,
  measureHeight,
  type Paragraph,
  wrapParagraphs,
} from './text';
import {
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  PAGE_MARGIN,
  TEXT_STYLES,
  type TextStyle,
} from './theme';

const CELL_PADDING_X = 6;
const HEADER_PADDING_Y = 6;
const HEADER_RULE_HEIGHT = 1.5;
const ROW_RULE_HEIGHT = 0.5;
/** A taller row is split into blocks of this many lines, so that it can continue on the next page. */
const LINES_PER_BLOCK = 10;

export type Row = {
  cells: Paragraph[][];
  /** Printed under the cells, across every column but the first. */
  notes?: Paragraph[];
  /** Printed above the first of the consecutive rows that share it, and again on each new page. */
  groupTitle?: string;
};

export type Table = Pick<Block, 'startsPage'> & {
  title: string;
  /** `weight` is the column's share of the width, relative to the others. */
  columns: { title: string; weight: number }[];
  rows: Iterable<Row>;
  style?: TextStyle;
};

/** The area of a column that holds text. */
type ColumnBox = { title: string; x: number; width: number };

function positionColumns(columns: Table['columns']): ColumnBox[] {
  const totalWeight = columns.reduce((total, { weight }) => total + weight, 0);
  let x = PAGE_MARGIN + CELL_PADDING_X;
  return columns.map(({ title, weight }) => {
    const outerWidth =
      ((CONTENT_WIDTH - CELL_PADDING_X) * weight) / totalWeight;
    const box = { title, x, width: outerWidth - CELL_PADDING_X };
    x += outerWidth;
    return box;
  });
}

function buildHeader(canvas: Canvas, boxes: ColumnBox[]): Block {
  const cells = boxes.map(({ title, x, width }) => ({
    x,
    lines: wrapParagraphs(
      canvas,
      [title.toUpperCase()],
      TEXT_STYLES.columnTitle,
      width,
    ),
  }));
  const panelHeight =
    Math.max(...cells.map(({ lines }) => measureHeight(lines))) +
    2 * HEADER_PADDING_Y;
  return {
    height: panelHeight + HEADER_RULE_HEIGHT,
    keepWithNext: true,
    draw(top) {
      fillBand(canvas, top, panelHeight, REPORT_COLORS.panel);
      fillBand(
        canvas,
        top + panelHeight,
        HEADER_RULE_HEIGHT,
        REPORT_COLORS.accent,
      );
      for (const { x, lines } of cells) {
        drawLines(canvas, lines, x, top + HEADER_PADDING_Y);
      }
    },
  };
}

function buildGroupHeader(canvas: Canvas, text: string): Block {
  const line: Line = { text, style: { ...TEXT_STYLES.body, font: 'bold' } };
  const height = 25;
  return {
    height,
    keepWithNext: true,
    draw(top) {
      drawLines(canvas, [line], PAGE_MARGIN + CELL_PADDING_X, top + 10);
      fillBand(
        canvas,
        top + height,
        ROW_RULE_HEIGHT,
        REPORT_COLORS.secondaryText,
      );
    },
  };
}

function* buildRowBlocks(
  canvas: Canvas,
  boxes: ColumnBox[],
  { cells, notes = [] }: Row,
  style: TextStyle,
): Generator<Block> {
  const cellLines = boxes.flatMap(({ x, width }, columnIndex) =>
    wrapParagraphs(canvas, cells[columnIndex] ?? [], style, width).map(
      (line, lineIndex) => ({ line, x, lineIndex }),
    ),
  );
  const cellLineCount = cellLines.reduce(
    (count, { lineIndex }) => Math.max(count, lineIndex + 1),
    1,
  );
  const notesX = boxes[1]?.x ?? PAGE_MARGIN;
  const notesWidth = CONTENT_RIGHT - CELL_PADDING_X - notesX;
  const noteLines = wrapParagraphs(canvas, notes, style, notesWidth).map(
    (line, index) => ({ line, x: notesX, lineIndex: cellLineCount + index }),
  );

  const lineCount = cellLineCount + noteLines.length;
  const lineHeight = getLineHeight(style);
  const paddingY = style.size / 2;
  for (let start = 0; start < lineCount; start += LINES_PER_BLOCK) {
    const end = Math.min(start + LINES_PER_BLOCK, lineCount);
    const isLast = end === lineCount;
    const paddingTop = start === 0 ? paddingY : 0;
    const height =
      paddingTop + (end - start) * lineHeight + (isLast ? paddingY : 0);
    yield {
      height,
      draw(top) {
        for (const { line, x, lineIndex } of [...cellLines, ...noteLines]) {
          if (lineIndex >= start && lineIndex < end) {
            drawLines(
              canvas,
              [line],
              x,
              top + paddingTop + (lineIndex - start) * lineHeight,
            );
          }
        }
        if (isLast) {
          fillBand(canvas, top + height, ROW_RULE_HEIGHT, REPORT_COLORS.border);
        }
      },
    };
  }
}

export function* buildTable(
  canvas: Canvas,
  { title, startsPage, columns, rows, style = TEXT_STYLES.body }: Table,
): Generator<Block> {
  const boxes = positionColumns(columns);
  const header = buildHeader(canvas, boxes);
  yield { ...buildHeading(canvas, title), startsPage };
  yield header;

  const tableHeaders = [buildContinuedHeading(canvas, title), header];
  let repeatedHeaders = tableHeaders;
  let groupTitle: string | undefined;
  for (const row of rows) {
    if (row.groupTitle && row.groupTitle !== groupTitle) {
      groupTitle = row.groupTitle;
      const groupHeader = buildGroupHeader(canvas, groupTitle);
      yield { ...groupHeader, repeatedHeaders: tableHeaders };
      repeatedHeaders = [...tableHeaders, groupHeader];
    }
    for (const block of buildRowBlocks(canvas, boxes, row, style)) {
      yield { ...block, repeatedHeaders };
    }
  }
}
