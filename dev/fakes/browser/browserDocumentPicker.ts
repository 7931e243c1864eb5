import type { DocumentPicker } from '../../../src/services/DocumentPicker';

function selectFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument({ maxSizeBytes }) {
    const file = await selectFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    const { name, size: sizeBytes } = file;
    if (sizeBytes > maxSizeBytes) {
      return { status: 'too_large', name, sizeBytes };
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    return { status: 'picked', document: { name, sizeBytes, bytes } };
  },
};
