import type { DocumentPicker } from '../../src/services/DocumentPicker';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Without a queued document, the user cancels the picker. */
  queueDocument(name: string, bytes: Uint8Array): void;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const queuedDocuments: { name: string; bytes: Uint8Array }[] = [];

  return {
    async pickDocument({ maxSizeBytes }) {
      const document = queuedDocuments.shift();
      if (!document) {
        return { status: 'cancelled' };
      }
      const sizeBytes = document.bytes.length;
      return sizeBytes > maxSizeBytes
        ? { status: 'too_large', name: document.name, sizeBytes }
        : { status: 'picked', document: { ...document, sizeBytes } };
    },
    queueDocument(name, bytes) {
      // axios sends a view's whole ArrayBuffer, which a Node Buffer shares with others.
      queuedDocuments.push({ name, bytes: new Uint8Array(bytes) });
    },
  };
}
