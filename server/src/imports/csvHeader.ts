import Papa from 'papaparse';
import { HttpError } from '../http/errors';

const MAX_HEADER_LINE_NUMBER = 50;

export type ColumnDefinition<Column extends string> = {
  column: Column;
  /** Accepted headings in order of preference, in lower case with only letters and digits. */
  headings: string[];
  isRequired: boolean;
};

export type CsvHeader<Column extends string> = {
  lineIndex: number;
  delimiter: string;
  cells: string[];
  /** Omits the columns that the file lacks. */
  indexByColumn: Map<Column, number>;
};

function normaliseHeading(heading: string): string {
  return heading.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function parseHeaderLine<Column extends string>(
  line: string,
  lineIndex: number,
  definitions: ColumnDefinition<Column>[],
): CsvHeader<Column> {
  const { data, meta } = Papa.parse<string[]>(line);
  const cells = data[0] ?? [];
  const fileHeadings = cells.map(normaliseHeading);

  const indexByColumn = new Map<Column, number>();
  for (const { column, headings } of definitions) {
    const heading = headings.find(candidate =>
      fileHeadings.includes(candidate),
    );
    if (heading) {
      indexByColumn.set(column, fileHeadings.indexOf(heading));
    }
  }
  return { lineIndex, delimiter: meta.delimiter, cells, indexByColumn };
}

function requireUniqueHeadings({
  cells,
  indexByColumn,
}: CsvHeader<string>): void {
  const headings = cells.map(normaliseHeading);
  const columns = [...indexByColumn]
    .filter(
      ([, index]) => headings.lastIndexOf(headings[index] ?? '') !== index,
    )
    .map(([column]) => column);
  if (columns.length > 0) {
    throw new HttpError(
      422,
      'duplicate_columns',
      `The header repeats these columns: ${columns.join(', ')}`,
      { columns },
    );
  }
}

/** The header is the first line that has the most known headings, so a title above it is skipped. */
export function findHeader<Column extends string>(
  lines: string[],
  definitions: ColumnDefinition<Column>[],
): CsvHeader<Column> {
  const header = lines
    .slice(0, MAX_HEADER_LINE_NUMBER)
    .map((line, lineIndex) => parseHeaderLine(line, lineIndex, definitions))
    .reduce((best, candidate) =>
      candidate.indexByColumn.size > best.indexByColumn.size ? candidate : best,
    );

  const columns = definitions
    .filter(
      ({ column, isRequired }) =>
        isRequired && !header.indexByColumn.has(column),
    )
    .map(({ column }) => column);
  if (columns.length > 0) {
    throw new HttpError(
      422,
      'missing_columns',
      `The header lacks these columns: ${columns.join(', ')}`,
      { columns },
    );
  }
  requireUniqueHeadings(header);
  return header;
}
