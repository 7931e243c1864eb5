import { WebView } from 'react-native-webview';
import type { PdfViewerProps } from '../PdfViewer';

/** WKWebView renders a PDF itself. */
const IosPdfViewer = ({
  file,
  accessibilityLabel,
  onLoad,
  onError,
}: PdfViewerProps) => (
  <WebView
    accessibilityLabel={accessibilityLabel}
    source={{ uri: file.uri }}
    originWhitelist={['file://*']}
    onLoad={() => onLoad?.()}
    onError={({ nativeEvent }) => onError(new Error(nativeEvent.description))}
    onContentProcessDidTerminate={() =>
      onError(new Error('The WebView content process terminated'))
    }
  />
);

export default IosPdfViewer;
