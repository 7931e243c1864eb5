import { MAX_IMPORT_ROWS } from '@trivet/domain';
import { isDeepStrictEqual } from 'node:util';
import Papa from 'papaparse';
import { HttpError } from '../http/errors';
import { type ColumnDefinition, findHeader } from './csvHeader';
import { decodeText } from './decodeText';
import { createRowError, splitLines, validateRowLength } from './splitLines';

/** A column that the file lacks reads as blank. */
export type CsvRow<Column extends string> = Record<Column, string> & {
  rowNumber: number;
};

function hasText(cells: string[]): boolean {
  return cells.some(cell => cell.trim() !== '');
}

/** Returns the rows below the header, without blank rows and repeats of the header. */
export function readCsv<Column extends string>(
  bytes: Buffer,
  definitions: ColumnDefinition<Column>[],
): CsvRow<Column>[] {
  const lines = splitLines(decodeText(bytes));
  const header = findHeader(lines, definitions);
  const rows: CsvRow<Column>[] = [];
  let rowNumber = header.lineIndex;

  function addRow({
    data: cells,
    errors,
  }: Papa.ParseStepResult<string[]>): void {
    rowNumber += 1;
    if (errors.length > 0) {
      throw createRowError(
        'unclosed_quote',
        rowNumber,
        'has a quotation mark that is not closed',
      );
    }
    validateRowLength(cells.join(), rowNumber);
    if (!hasText(cells) || isDeepStrictEqual(cells, header.cells)) {
      return;
    }
    if (hasText(cells.slice(header.cells.length))) {
      throw createRowError(
        'extra_cells',
        rowNumber,
        'has more cells than the header',
      );
    }
    if (rows.length === MAX_IMPORT_ROWS) {
      throw new HttpError(
        422,
        'too_many_rows',
        `The file exceeds the limit of ${MAX_IMPORT_ROWS} rows`,
      );
    }
    const values = definitions.map(({ column }) => [
      column,
      cells[header.indexByColumn.get(column) ?? -1]?.trim() ?? '',
    ]);
    rows.push({ ...Object.fromEntries(values), rowNumber });
  }

  Papa.parse(lines.slice(header.lineIndex).join('\n'), {
    delimiter: header.delimiter,
    newline: '\n',
    step: addRow,
  });
  if (rows.length === 0) {
    throw new HttpError(
      422,
      'empty_file',
      'The file has no rows below its header',
    );
  }
  return rows;
}
