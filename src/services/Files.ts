/** A file on this device. Do not persist `uri`: it changes on an iOS update. */
export interface LocalFile {
  name: string;
  uri: string;
}

export interface DownloadRequest {
  /** The absolute URL, with its query string. */
  url: string;
  accessToken: string;
  /** Ends in `.pdf` or `.csv`, which sets the expected content type. */
  fileName: string;
  /** Applies to the whole download. */
  timeoutMs: number;
  signal?: AbortSignal;
  /** `totalBytes` is `null` when the response has no Content-Length. */
  onProgress?(receivedBytes: number, totalBytes: number | null): void;
}

export type DownloadFailure =
  | { status: 'http_error'; httpStatus: number }
  | { status: 'cancelled' | 'timeout' | 'unreachable' };

export type DownloadResult =
  { status: 'downloaded'; file: LocalFile } | DownloadFailure;

export interface Files {
  /** Downloads to the cache directory. The caller refreshes the token on 401. */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  /** Writes UTF-8 text to the cache directory. */
  writeTextFile(fileName: string, text: string): Promise<LocalFile>;
  /** Copies `file` to the documents directory, replacing the site's previous report. */
  saveLastReport(siteId: string, file: LocalFile): Promise<LocalFile>;
  getLastReport(siteId: string): Promise<LocalFile | null>;
  /** Deletes the saved report of each site outside `siteIds`, and with it the downloads. */
  deleteReportsExcept(siteIds: string[]): Promise<void>;
  /** Deletes every download and saved report, as sign-out requires. */
  deleteAllFiles(): Promise<void>;
}

export function getMimeType(fileName: string): string {
  if (fileName.endsWith('.ics')) {
    return 'text/calendar';
  }
  return fileName.endsWith('.pdf') ? 'application/pdf' : 'text/csv';
}

/**
 * Returns `null` when the response is the requested file. Only a JSON body is
 * the API's own error; any other comes from a proxy or a captive portal.
 */
export function getDownloadFailure(
  fileName: string,
  httpStatus: number,
  contentType: string,
): DownloadFailure | null {
  if (httpStatus === 200 && contentType.startsWith(getMimeType(fileName))) {
    return null;
  }
  return httpStatus >= 400 && contentType.startsWith('application/json')
    ? { status: 'http_error', httpStatus }
    : { status: 'unreachable' };
}
