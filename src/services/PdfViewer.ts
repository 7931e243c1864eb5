import type { LocalFile } from './Files';

/** The viewer fills its parent. */
export interface PdfViewerProps {
  file: LocalFile;
  accessibilityLabel: string;
  onLoad?(): void;
  /** The file could not be displayed; it can still be shared. */
  onError(error: Error): void;
}
