import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentRef,
} from 'react';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import type { PdfViewerProps } from '../PdfViewer';
import {
  LOADED_MESSAGE,
  READY_MESSAGE,
  sendDocument,
} from '../pdfViewerMessages';
import { convertUriToPath, fs } from './fileSystem';

/** Written by the Gradle task `generatePdfViewer`. */
const VIEWER_SOURCE = { uri: 'file:///android_asset/pdf-viewer.html' };
const LOAD_TIMEOUT_MS = 30_000;

const PdfJsWebView = ({
  file,
  accessibilityLabel,
  onLoad,
  onError,
}: PdfViewerProps) => {
  const webView = useRef<ComponentRef<typeof WebView>>(null);
  const [isLoading, setIsLoading] = useState(true);

  const reportError = (message: string) => {
    setIsLoading(false);
    onError(new Error(message));
  };

  // A WebView too old for pdf.js sends no message at all.
  const handleTimeout = useEffectEvent(() =>
    reportError(`The PDF did not load within ${LOAD_TIMEOUT_MS} ms`),
  );
  useEffect(() => {
    if (isLoading) {
      const timer = setTimeout(() => handleTimeout(), LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isLoading]);

  const sendFile = async () => {
    const pdfBase64 = await fs.readFile(convertUriToPath(file.uri), 'base64');
    sendDocument(pdfBase64, message => webView.current?.postMessage(message));
  };

  const handleMessage = ({ nativeEvent: { data } }: WebViewMessageEvent) => {
    if (data === READY_MESSAGE) {
      sendFile().catch(error => reportError(String(error)));
    } else if (data === LOADED_MESSAGE) {
      setIsLoading(false);
      onLoad?.();
    } else {
      reportError(data);
    }
  };

  return (
    <WebView
      ref={webView}
      accessibilityLabel={accessibilityLabel}
      source={VIEWER_SOURCE}
      originWhitelist={['file://*']}
      onMessage={handleMessage}
      onError={({ nativeEvent }) => reportError(nativeEvent.description)}
      onRenderProcessGone={() =>
        reportError('The WebView render process exited')
      }
    />
  );
};

/** Android's WebView cannot render a PDF, so a bundled pdf.js page does, one file per load. */
const AndroidPdfViewer = (props: PdfViewerProps) => (
  <PdfJsWebView key={props.file.uri} {...props} />
);

export default AndroidPdfViewer;
