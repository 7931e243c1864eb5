import type { SyntheticEvent } from 'react';
import type { PdfViewerProps } from '../../../src/services/PdfViewer';
import {
  LOADED_MESSAGE,
  sendDocument,
} from '../../../src/services/pdfViewerMessages';
import { readFakeFileBase64 } from '../createFakeFiles';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/** Hosts the page from `pdfViewerPlugin` as Android's WebView does. */
const IframePdfViewer = ({
  file,
  accessibilityLabel,
  onLoad,
  onError,
}: PdfViewerProps) => {
  const handleLoad = (event: SyntheticEvent<HTMLIFrameElement>) => {
    const { contentWindow } = event.currentTarget;
    if (!contentWindow) {
      return;
    }
    contentWindow.ReactNativeWebView = {
      postMessage: message =>
        message === LOADED_MESSAGE ? onLoad?.() : onError(new Error(message)),
    };
    sendDocument(readFakeFileBase64(file), data =>
      contentWindow.document.dispatchEvent(
        new MessageEvent('message', { data }),
      ),
    );
  };

  return (
    <iframe
      key={file.uri}
      title={accessibilityLabel}
      src="/pdf-viewer.html"
      onLoad={handleLoad}
      style={FRAME_STYLE}
    />
  );
};

export default IframePdfViewer;
