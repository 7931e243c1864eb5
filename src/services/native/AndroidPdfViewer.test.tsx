import {
  act,
  fireEventAsync,
  render,
  screen,
} from '@testing-library/react-native';
import {
  mockFiles,
  resetMockFileSystem,
} from '../../../__tests__/support/mockBlobUtil';
import {
  END_MESSAGE,
  LOADED_MESSAGE,
  READY_MESSAGE,
} from '../pdfViewerMessages';
import AndroidPdfViewer from './AndroidPdfViewer';

const mockPostMessage = jest.fn();

jest.mock(
  'react-native-blob-util',
  () => require('../../../__tests__/support/mockBlobUtil').mockBlobUtil,
);
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return createElement('WebView', props);
    },
  };
});

const file = { name: 'report.pdf', uri: 'file:///documents/report.pdf' };
const onLoad = jest.fn();
const onError = jest.fn();

function postFromPage(data: string) {
  return fireEventAsync(screen.getByLabelText('Report'), 'message', {
    nativeEvent: { data },
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  resetMockFileSystem();
  mockFiles.set('/documents/report.pdf', Buffer.from('%PDF-'));
  render(
    <AndroidPdfViewer
      file={file}
      accessibilityLabel="Report"
      onLoad={onLoad}
      onError={onError}
    />,
  );
});

it('sends the file as base64 once the page is ready', async () => {
  await postFromPage(READY_MESSAGE);

  expect(mockPostMessage.mock.calls).toEqual([['JVBERi0='], [END_MESSAGE]]);
});

it('calls onLoad when the first page is rendered', async () => {
  await postFromPage(LOADED_MESSAGE);

  expect(onLoad).toHaveBeenCalledTimes(1);
});

it('reports an error from the page', async () => {
  await postFromPage('InvalidPDFException');

  expect(onError).toHaveBeenCalledWith(new Error('InvalidPDFException'));
});

it('reports a missing file', async () => {
  mockFiles.clear();

  await postFromPage(READY_MESSAGE);

  expect(onError.mock.lastCall[0].message).toContain('ENOENT');
});

it('reports a timeout when the page never responds', () => {
  act(() => jest.advanceTimersByTime(30_000));

  expect(onError.mock.lastCall[0].message).toContain('did not load');
});

it('does not time out after loading', async () => {
  await postFromPage(LOADED_MESSAGE);

  act(() => jest.advanceTimersByTime(30_000));

  expect(onError).not.toHaveBeenCalled();
});
