import { isFail, isVoided, type ReportRecord } from '../../loadChecks';
import { type Block, buildHeading, buildTextBlock } from '../blocks';
import type { Canvas } from '../canvas';
import { buildTable, type Row, type Table } from '../table';
import { styleText } from '../text';
import { type Emphasis, TEXT_STYLES } from '../theme';

type TableSection<Item> = Omit<Table, 'rows'> & {
  items: Item[];
  buildRow(item: Item): Row;
  /** Printed when there are no `items`. Without it, an empty section is left out. */
  emptyText?: string;
};

export function* buildTableSection<Item>(
  canvas: Canvas,
  { items, buildRow, emptyText, ...table }: TableSection<Item>,
): Generator<Block> {
  // Lazy, so that a long table is built across many time slices.
  function* buildRows() {
    for (const item of items) {
      yield buildRow(item);
    }
  }

  if (items.length > 0) {
    yield* buildTable(canvas, { ...table, rows: buildRows() });
  } else if (emptyText) {
    yield buildHeading(canvas, table.title);
    yield buildTextBlock(
      canvas,
      [styleText('muted', emptyText)],
      TEXT_STYLES.body,
    );
  }
}

export function getResultEmphasis(record: ReportRecord): Emphasis | undefined {
  if (isVoided(record)) {
    return 'muted';
  }
  return isFail(record) ? 'fail' : undefined;
}
