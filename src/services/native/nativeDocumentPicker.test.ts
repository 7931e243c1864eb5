import { keepLocalCopy, pick } from '@react-native-documents/picker';
import {
  mockBlobUtil,
  mockFiles,
  resetMockFileSystem,
} from '../../../__tests__/support/mockBlobUtil';
import { nativeDocumentPicker } from './nativeDocumentPicker';

jest.mock(
  'react-native-blob-util',
  () => require('../../../__tests__/support/mockBlobUtil').mockBlobUtil,
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

const UTF16_BYTES = Uint8Array.of(0xff, 0xfe, 0x6e, 0x00);
const TOO_LARGE = { status: 'too_large', name: 'sites.csv', sizeBytes: 4 };

function mockSelection(size: number | null) {
  (pick as jest.Mock).mockResolvedValue([
    { uri: 'content://documents/1', name: 'sites.csv', size },
  ]);
  (keepLocalCopy as jest.Mock).mockImplementation(async () => {
    mockFiles.set('/cache/copy 1/import', Buffer.from(UTF16_BYTES));
    return [{ status: 'success', localUri: 'file:///cache/copy%201/import' }];
  });
}

function pickDocument(maxSizeBytes = 4) {
  return nativeDocumentPicker.pickDocument({ maxSizeBytes });
}

beforeEach(resetMockFileSystem);

it("returns the file's exact bytes", async () => {
  mockSelection(4);

  expect(await pickDocument()).toEqual({
    status: 'picked',
    document: { name: 'sites.csv', sizeBytes: 4, bytes: UTF16_BYTES },
  });
});

it('deletes the local copy after reading it', async () => {
  mockSelection(4);

  await pickDocument();

  expect(mockFiles.size).toBe(0);
});

it('refuses a file over maxSizeBytes without copying it', async () => {
  mockSelection(4);

  expect(await pickDocument(3)).toEqual(TOO_LARGE);
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('refuses an oversized file of unreported size without reading it', async () => {
  mockSelection(null);

  expect(await pickDocument(3)).toEqual(TOO_LARGE);
  expect(mockBlobUtil.fs.readFile).not.toHaveBeenCalled();
});

it('resolves cancelled when the user closes the picker', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickDocument()).toEqual({ status: 'cancelled' });
});

it('rejects when the file cannot be copied', async () => {
  mockSelection(4);
  (keepLocalCopy as jest.Mock).mockResolvedValue([
    { status: 'error', copyError: 'offline' },
  ]);

  await expect(pickDocument()).rejects.toThrow('offline');
});
