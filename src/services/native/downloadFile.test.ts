import {
  mockFiles,
  resetMockFileSystem,
  waitForDownloadTask,
} from '../../../__tests__/support/mockBlobUtil';
import { downloadFile } from './downloadFile';

jest.mock(
  'react-native-blob-util',
  () => require('../../../__tests__/support/mockBlobUtil').mockBlobUtil,
);

const request = {
  url: 'https://api.example.com/reports',
  accessToken: 'access',
  fileName: 'report.pdf',
  timeoutMs: 120_000,
};

async function startDownload(overrides = {}) {
  const pendingTask = waitForDownloadTask();
  const result = downloadFile({ ...request, ...overrides });
  return { result, task: await pendingTask };
}

beforeEach(() => {
  resetMockFileSystem();
  jest.useFakeTimers();
});

afterEach(() => jest.clearAllTimers());

it('sends the access token', async () => {
  const { task } = await startDownload();

  expect(task.requestHeaders).toEqual({ Authorization: 'Bearer access' });
});

it.each([
  ['report.pdf', { 'Content-Type': 'application/pdf' }, '%PDF-1.3'],
  ['report.csv', { 'content-type': 'text/csv; charset=utf-8' }, 'Date,Check'],
])('downloads %s', async (fileName, headers, body) => {
  const { result, task } = await startDownload({ fileName });

  task.respond(200, headers, body);

  const { file } = await result;
  expect(file.name).toBe(fileName);
  expect(String(mockFiles.get(file.uri.replace('file://', '')))).toBe(body);
});

it.each([
  [401, 'application/json', { status: 'http_error', httpStatus: 401 }],
  [
    422,
    'application/json; charset=utf-8',
    { status: 'http_error', httpStatus: 422 },
  ],
  [200, 'text/html', { status: 'unreachable' }],
  [403, 'text/html', { status: 'unreachable' }],
  [200, 'application/pdf', { status: 'unreachable' }],
])(
  'discards a %i %s response that is not a PDF',
  async (httpStatus, contentType, expected) => {
    const { result, task } = await startDownload();

    task.respond(httpStatus, { 'Content-Type': contentType }, 'Blocked');

    expect(await result).toEqual(expected);
    expect(mockFiles.size).toBe(0);
  },
);

it('discards an interrupted download', async () => {
  const { result, task } = await startDownload();

  task.interrupt();

  expect(await result).toEqual({ status: 'unreachable' });
  expect(mockFiles.size).toBe(0);
});

it('cancels a stalled download after timeoutMs', async () => {
  const { result } = await startDownload();

  jest.advanceTimersByTime(request.timeoutMs);

  expect(await result).toEqual({ status: 'timeout' });
});

it('cancels the download when the signal aborts', async () => {
  const controller = new AbortController();
  const { result } = await startDownload({ signal: controller.signal });

  controller.abort();

  expect(await result).toEqual({ status: 'cancelled' });
});

it('does not start when the signal has already aborted', async () => {
  const result = await downloadFile({
    ...request,
    signal: AbortSignal.abort(),
  });

  expect(result).toEqual({ status: 'cancelled' });
});

it.each([
  [400, 400],
  [-1, null],
])('reports a total of %i bytes as %p', async (totalBytes, expected) => {
  const onProgress = jest.fn();
  const { task } = await startDownload({ onProgress });

  task.emitProgress(100, totalBytes);

  expect(onProgress).toHaveBeenCalledWith(100, expected);
});
