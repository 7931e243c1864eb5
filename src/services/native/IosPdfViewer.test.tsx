import { fireEvent, render, screen } from '@testing-library/react-native';
import IosPdfViewer from './IosPdfViewer';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const file = { name: 'report.pdf', uri: 'file:///documents/report.pdf' };

function renderViewer(onError = jest.fn()) {
  render(
    <IosPdfViewer file={file} accessibilityLabel="Report" onError={onError} />,
  );
  return screen.getByLabelText('Report');
}

it('loads the file inside the WebView', () => {
  expect(renderViewer().props).toMatchObject({
    source: { uri: file.uri },
    originWhitelist: ['file://*'],
  });
});

it.each(['error', 'contentProcessDidTerminate'])(
  'reports the %s event as an Error',
  eventName => {
    const onError = jest.fn();

    fireEvent(renderViewer(onError), eventName, {
      nativeEvent: { description: 'Not found' },
    });

    expect(onError).toHaveBeenCalledWith(expect.any(Error));
  },
);
