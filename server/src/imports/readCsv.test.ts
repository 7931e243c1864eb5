import iconv from 'iconv-lite';
import { SITE_IMPORT_COLUMNS } from './planSites';
import { readCsv } from './readCsv';

const CLEAN_FILE =
  'name,reference\nSt Anne’s Primary,101\nYsgol Glan-y-Môr,102\n';

function readSites(text: string, encoding = 'utf8', addBOM = false) {
  return readCsv(iconv.encode(text, encoding, { addBOM }), SITE_IMPORT_COLUMNS);
}

const EXPECTED_ROWS = [
  { name: 'St Anne’s Primary', reference: '101' },
  { name: 'Ysgol Glan-y-Môr', reference: '102' },
];

it.each([
  ['utf8', false],
  ['utf8', true],
  ['utf16le', true],
  ['utf16le', false],
  ['utf16be', true],
  ['windows-1252', false],
])('decodes %s with addBOM %s', (encoding, addBOM) => {
  expect(readSites(CLEAN_FILE, encoding, addBOM)).toMatchObject(EXPECTED_ROWS);
});

it.each([
  ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['CRLF line ends', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['CR line ends', CLEAN_FILE.replaceAll('\n', '\r')],
  ['blank rows', CLEAN_FILE.replaceAll('\n', '\n\n,\n')],
  ['padded cells', CLEAN_FILE.replaceAll(',', ' , ')],
  [
    'a title with a comma above semicolons',
    `Schools, 2027\n\n${CLEAN_FILE.replaceAll(',', ';')}`,
  ],
  ['a title that is also a heading', `School\n${CLEAN_FILE}`],
  ['a repeated header', CLEAN_FILE.replace('Ysgol', 'name,reference\nYsgol')],
  [
    'reordered and extra columns in upper case',
    'TOWN,REFERENCE,SITE NAME\nYork,101,St Anne’s Primary\nRhyl,102,Ysgol Glan-y-Môr',
  ],
])('reads a file with %s as the clean file', (_variant, text) => {
  expect(readSites(text)).toMatchObject(EXPECTED_ROWS);
});

it('numbers rows as a spreadsheet does', () => {
  const rows = readSites(
    'Our schools\n\nname,address\nOak,"1 High St\nYork"\n\nElm,',
  );

  expect(rows.map(row => row.rowNumber)).toEqual([4, 6]);
});

it('accepts 5,000 rows', () => {
  expect(readSites(`name\n${'Oak\n'.repeat(5000)}`)).toHaveLength(5000);
});

it.each([
  ['The file is empty', ''],
  ['The file has no rows below its header', 'name,reference\n'],
  ['The file is a workbook', 'PK\x03\x04binary'],
  ['The header lacks these columns: name', 'title,reference\nOak,1'],
  ['The header repeats these columns: name', 'name,Name\nOak,Elm'],
  ['Row 2 has a quotation mark that is not closed', 'name\n"Oak\nElm\n'],
  [
    'Row 3 has more cells than the header',
    'name,reference\nOak,1\nSt Mary, York,2',
  ],
  ['The file exceeds the limit of 5000 rows', `name\n${'Oak\n'.repeat(5001)}`],
])('refuses with "%s"', (expectedMessage, text) => {
  expect(() => readSites(text)).toThrow(expectedMessage);
});

it.each(['utf8', 'windows-1252'])(
  'decodes %s that first differs from ASCII at the end of a large file',
  encoding => {
    const rows = readSites(
      `name\n${'The Oakfield Primary and Nursery School\n'.repeat(4000)}St Thérèse’s`,
      encoding,
    );

    expect(rows.at(-1).name).toBe('St Thérèse’s');
  },
);
