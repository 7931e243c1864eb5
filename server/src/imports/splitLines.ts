import { MAX_IMPORT_ROWS } from '@trivet/domain';
import { HttpError } from '../http/errors';

/** A quoted cell or a calendar's event takes several lines. */
const MAX_LINE_COUNT = 40 * MAX_IMPORT_ROWS;
/** Above a spreadsheet's limit for one cell. */
const MAX_ROW_LENGTH = 50_000;
const BLANK_ROW_CHARACTERS = new Set(' \t\r\n,;');

export function createRowError(
  code: string,
  rowNumber: number,
  problem: string,
): HttpError {
  return new HttpError(422, code, `Row ${rowNumber} ${problem}`, { rowNumber });
}

export function validateRowLength(text: string, rowNumber: number): void {
  if (text.length > MAX_ROW_LENGTH) {
    throw createRowError(
      'row_too_long',
      rowNumber,
      `exceeds the limit of ${MAX_ROW_LENGTH} characters`,
    );
  }
}

/** A spreadsheet with a formatted column saves a million blank rows. */
function trimBlankRows(text: string): string {
  let length = text.length;
  while (BLANK_ROW_CHARACTERS.has(text.charAt(length - 1))) {
    length -= 1;
  }
  return text.slice(0, length);
}

/** Throws a 422 for a file that would take a parser many times its size in memory. */
export function splitLines(text: string): string[] {
  const lines = trimBlankRows(text).split(/\r\n?|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) {
    throw new HttpError(
      422,
      'too_many_rows',
      `The file exceeds the limit of ${MAX_IMPORT_ROWS} rows or ${MAX_LINE_COUNT} lines`,
    );
  }
  lines.forEach((line, index) => validateRowLength(line, index + 1));
  return lines;
}
