import { detect } from 'chardet';
import iconv from 'iconv-lite';
import { HttpError } from '../http/errors';

/** The first bytes of a ZIP container (.xlsx, .ods, .numbers) and of an OLE container (.xls). */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

const BLOCK_BYTES = 32 * 1024;

/** chardet takes half a second a megabyte, so it gets only the two blocks in which plain ASCII first ends. */
function getSample(bytes: Buffer): Buffer {
  const index = Math.max(
    bytes.findIndex(byte => byte === 0 || byte > 0x7f),
    0,
  );
  const start = index - (index % BLOCK_BYTES);
  return bytes.subarray(start, start + 2 * BLOCK_BYTES);
}

export function decodeText(bytes: Buffer): string {
  if (bytes.length === 0) {
    throw new HttpError(422, 'empty_file', 'The file is empty');
  }
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))) {
    throw new HttpError(
      422,
      'workbook_file',
      'The file is a workbook or an archive. Save it as CSV',
    );
  }
  const encoding = String(detect(getSample(bytes)));
  if (!iconv.encodingExists(encoding)) {
    throw new HttpError(
      422,
      'unknown_encoding',
      'The file is not text in a known encoding. Save it as UTF-8',
    );
  }
  return iconv.decode(bytes, encoding);
}
