export interface PickedDocument {
  name: string;
  sizeBytes: number;
  bytes: Uint8Array;
}

export interface PickDocumentOptions {
  /** A larger file is refused before it is read. */
  maxSizeBytes: number;
}

export type PickDocumentResult =
  | { status: 'picked'; document: PickedDocument }
  | { status: 'too_large'; name: string; sizeBytes: number }
  | { status: 'cancelled' };

export interface DocumentPicker {
  /**
   * Offers files of every type, because providers label CSV and iCalendar files
   * inconsistently. Rejects when the chosen file cannot be read.
   */
  pickDocument(options: PickDocumentOptions): Promise<PickDocumentResult>;
}
