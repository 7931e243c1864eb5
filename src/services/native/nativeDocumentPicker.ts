import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { base64 } from '@scure/base';
import type { DocumentPicker } from '../DocumentPicker';
import { convertUriToPath, deletePath, fs } from './fileSystem';

const LOCAL_FILE_NAME = 'import';

async function selectDocument() {
  try {
    const [selection] = await pick();
    return selection;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Android returns a content:// URI, which may refer to a file in cloud storage. */
async function createLocalCopy(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return convertUriToPath(copy.localUri);
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument({ maxSizeBytes }) {
    const selection = await selectDocument();
    if (!selection) {
      return { status: 'cancelled' };
    }
    const name = selection.name ?? LOCAL_FILE_NAME;
    if (selection.size !== null && selection.size > maxSizeBytes) {
      return { status: 'too_large', name, sizeBytes: selection.size };
    }

    const path = await createLocalCopy(selection.uri);
    try {
      // Some Android providers report no size.
      const { size: sizeBytes } = await fs.stat(path);
      if (sizeBytes > maxSizeBytes) {
        return { status: 'too_large', name, sizeBytes };
      }
      const bytes = base64.decode(await fs.readFile(path, 'base64'));
      return { status: 'picked', document: { name, sizeBytes, bytes } };
    } finally {
      await deletePath(path);
    }
  },
};
