// The protocol between the app and the pdf.js page in scripts/pdfViewer/.

/** Page to app: the page is listening for the document. */
export const READY_MESSAGE = 'ready';
/** Page to app: the first page is rendered. Any other message describes an error. */
export const LOADED_MESSAGE = 'loaded';
/** App to page: follows the document's last base64 chunk. It is not valid base64. */
export const END_MESSAGE = '.';

/** Android copies each message several times on the Java heap. A multiple of 4. */
const CHUNK_LENGTH = 1_000_000;

export function sendDocument(
  pdfBase64: string,
  postMessage: (message: string) => void,
): void {
  for (let index = 0; index < pdfBase64.length; index += CHUNK_LENGTH) {
    postMessage(pdfBase64.slice(index, index + CHUNK_LENGTH));
  }
  postMessage(END_MESSAGE);
}
