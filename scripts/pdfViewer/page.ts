// Importing the worker module makes pdf.js run it on this thread: a file:// page
// cannot start a Worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import {
  getDocument,
  VerbosityLevel,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  END_MESSAGE,
  LOADED_MESSAGE,
  READY_MESSAGE,
} from '../../src/services/pdfViewerMessages';
import { colors, shadows } from '../../src/theme/colors';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

/** Text stays sharp up to this zoom level. A higher factor aliases when scaled down. */
const OVERSAMPLING_FACTOR = 2;
/** About 240 dpi across A4. */
const MAX_CANVAS_WIDTH_PX = 2000;

/** Pages render one at a time, so a fast scroll skips those that it has passed. */
let renderQueue = Promise.resolve();

function postToApp(message: unknown): void {
  window.ReactNativeWebView?.postMessage(String(message));
}

function getAspectRatio(page: PDFPageProxy): string {
  const { width, height } = page.getViewport({ scale: 1 });
  return `${width} / ${height}`;
}

function getCanvasWidth(section: HTMLElement): number {
  const widthPx =
    section.clientWidth * window.devicePixelRatio * OVERSAMPLING_FACTOR;
  // The width is 0 until the WebView has been laid out.
  return widthPx === 0
    ? MAX_CANVAS_WIDTH_PX
    : Math.min(widthPx, MAX_CANVAS_WIDTH_PX);
}

async function renderPage(page: PDFPageProxy, section: HTMLElement) {
  const scale = getCanvasWidth(section) / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  const canvasContext = canvas.getContext('2d');
  if (!canvasContext) {
    throw new Error(`No 2D context for page ${page.pageNumber}`);
  }
  await page.render({ canvasContext, viewport }).promise;

  // Screen readers announce a canvas's fallback content.
  const { items } = await page.getTextContent();
  canvas.textContent = items
    .map(item => ('str' in item ? item.str : ''))
    .join(' ');
  page.cleanup();
  section.style.aspectRatio = getAspectRatio(page);
  section.replaceChildren(canvas);
}

/** Only pages near the viewport hold a canvas: a year's report has hundreds. */
function renderWhileVisible(section: HTMLElement, render: () => Promise<void>) {
  let isVisible = false;

  async function updateSection(): Promise<void> {
    if (!isVisible) {
      section.replaceChildren();
    } else if (!section.hasChildNodes()) {
      await render();
    }
  }

  new IntersectionObserver(
    entries => {
      isVisible = entries.at(-1)?.isIntersecting ?? false;
      renderQueue = renderQueue.then(updateSection).catch(postToApp);
    },
    { root: document, rootMargin: '50% 0px' },
  ).observe(section);
}

function appendPageSection(aspectRatio: string): HTMLElement {
  const section = document.createElement('section');
  section.style.aspectRatio = aspectRatio;
  section.style.background = colors.surface;
  section.style.boxShadow = shadows.raised;
  return document.body.appendChild(section);
}

async function showDocument(base64Chunks: string[]): Promise<void> {
  const data = base64Chunks.map(chunk => atob(chunk)).join('');
  const pdf = await getDocument({
    data,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  const aspectRatio = getAspectRatio(await pdf.getPage(1));

  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const section = appendPageSection(aspectRatio);
    const render = async () =>
      renderPage(await pdf.getPage(pageNumber), section);
    if (pageNumber === 1) {
      await render();
    }
    renderWhileVisible(section, render);
  }
  postToApp(LOADED_MESSAGE);
}

const receivedChunks: string[] = [];

// On Android, react-native-webview dispatches the app's messages on `document`.
document.addEventListener('message', event => {
  const { data } = event as MessageEvent<string>;
  if (data === END_MESSAGE) {
    showDocument(receivedChunks.splice(0)).catch(postToApp);
  } else {
    receivedChunks.push(data);
  }
});

document.body.style.background = colors.control;
postToApp(READY_MESSAGE);
