import { base64 } from '@scure/base';
import axios, { AxiosError, type AxiosAdapter } from 'axios';
import {
  getDownloadFailure,
  getMimeType,
  type DownloadFailure,
  type Files,
  type LocalFile,
} from '../../src/services/Files';
import { createMemoryStore } from './BackingStore';

/** A fake file holds its content in a data URI. */
function createFile(name: string, bytes: Uint8Array): LocalFile {
  return {
    name,
    uri: `data:${getMimeType(name)};base64,${base64.encode(bytes)}`,
  };
}

export function readFakeFileBase64({ uri }: LocalFile): string {
  return uri.slice(uri.indexOf(',') + 1);
}

function classifyRequestError(error: unknown): DownloadFailure {
  if (axios.isCancel(error)) {
    return { status: 'cancelled' };
  }
  const isTimeout =
    axios.isAxiosError(error) &&
    (error.code === AxiosError.ECONNABORTED ||
      error.code === AxiosError.ETIMEDOUT);
  return { status: isTimeout ? 'timeout' : 'unreachable' };
}

export function createFakeFiles(
  apiUrl: string,
  adapter: AxiosAdapter,
  store = createMemoryStore(),
): Files {
  const client = axios.create({
    baseURL: apiUrl,
    adapter,
    responseType: 'arraybuffer',
    validateStatus: null,
  });

  return {
    async downloadFile({ url, fileName, ...request }) {
      try {
        const response = await client.get<ArrayBuffer>(
          url.replace(apiUrl, ''),
          {
            headers: { Authorization: `Bearer ${request.accessToken}` },
            timeout: request.timeoutMs,
            signal: request.signal,
            onDownloadProgress: ({ loaded, total }) =>
              request.onProgress?.(loaded, total ?? null),
          },
        );
        const contentType = String(response.headers['content-type']);
        return (
          getDownloadFailure(fileName, response.status, contentType) ?? {
            status: 'downloaded',
            file: createFile(fileName, new Uint8Array(response.data)),
          }
        );
      } catch (error) {
        return classifyRequestError(error);
      }
    },
    writeTextFile: async (fileName, text) =>
      createFile(fileName, new TextEncoder().encode(text)),
    async saveLastReport(siteId, file) {
      await store.setValues({ [siteId]: JSON.stringify(file) });
      return file;
    },
    getLastReport: async siteId => JSON.parse(store.getValue(siteId) ?? 'null'),
    deleteReportsExcept: siteIds =>
      store.removeValues(store.getKeys().filter(id => !siteIds.includes(id))),
    deleteAllFiles: () => store.removeValues(store.getKeys()),
  };
}
