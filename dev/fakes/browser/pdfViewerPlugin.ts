import type { Plugin } from 'vite';
import { buildPdfViewerHtml } from '../../../scripts/pdfViewer/buildPdfViewerHtml';

const FILE_NAME = 'pdf-viewer.html';

/** Serves the page that the Android build packages as an asset. */
export const pdfViewerPlugin: Plugin = {
  name: 'pdf-viewer-page',
  configureServer(server) {
    server.middlewares.use(`/${FILE_NAME}`, (_request, response) => {
      response.setHeader('Content-Type', 'text/html');
      response.end(buildPdfViewerHtml());
    });
  },
  generateBundle() {
    this.emitFile({
      type: 'asset',
      fileName: FILE_NAME,
      source: buildPdfViewerHtml(),
    });
  },
};
