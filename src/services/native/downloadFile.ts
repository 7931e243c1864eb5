import ReactNativeBlobUtil from 'react-native-blob-util';
import {
  getDownloadFailure,
  type DownloadFailure,
  type DownloadRequest,
  type DownloadResult,
} from '../Files';
import { createCachePath, describeFile } from './fileCache';
import { deletePath, fs } from './fileSystem';

/** The five bytes `%PDF-`. */
const PDF_SIGNATURE = { byteCount: 5, base64: 'JVBERi0=' };

function getContentType(headers: Record<string, string> = {}): string {
  const header = Object.entries(headers).find(
    ([name]) => name.toLowerCase() === 'content-type',
  );
  return header?.[1] ?? '';
}

/** A web filter can replace the body and keep the headers. */
async function isInvalidPdf(path: string): Promise<boolean> {
  if (!path.endsWith('.pdf')) {
    return false;
  }
  const signaturePath = `${path}.signature`;
  await fs.slice(path, signaturePath, 0, PDF_SIGNATURE.byteCount);
  const signature = await fs.readFile(signaturePath, 'base64');
  await deletePath(signaturePath);
  return signature !== PDF_SIGNATURE.base64;
}

/** Writes the response body to `path`, whatever its HTTP status. */
async function requestFile(
  {
    url,
    accessToken,
    fileName,
    timeoutMs,
    signal,
    onProgress,
  }: DownloadRequest,
  path: string,
): Promise<DownloadFailure | null> {
  if (signal?.aborted) {
    return { status: 'cancelled' };
  }
  const task = ReactNativeBlobUtil.config({ path, timeout: timeoutMs }).fetch(
    'GET',
    url,
    {
      Authorization: `Bearer ${accessToken}`,
    },
  );
  task.progress((receivedBytes, totalBytes) =>
    onProgress?.(receivedBytes, totalBytes > 0 ? totalBytes : null),
  );

  let failure: DownloadFailure = { status: 'unreachable' };
  function cancelTask(status: 'cancelled' | 'timeout'): void {
    failure = { status };
    task.cancel();
  }
  const handleAbort = () => cancelTask('cancelled');
  signal?.addEventListener('abort', handleAbort);
  // On Android the library's timeout covers only connecting.
  const timer = setTimeout(() => cancelTask('timeout'), timeoutMs);

  try {
    const { status, headers } = (await task).info();
    return getDownloadFailure(fileName, status, getContentType(headers));
  } catch {
    return failure;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', handleAbort);
  }
}

export async function downloadFile(
  request: DownloadRequest,
): Promise<DownloadResult> {
  const path = await createCachePath(request.fileName);
  const failure = await requestFile(request, path);
  if (failure || (await isInvalidPdf(path))) {
    await deletePath(path);
    return failure ?? { status: 'unreachable' };
  }
  return { status: 'downloaded', file: describeFile(path) };
}
