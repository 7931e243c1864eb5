// The child process of readPdfPages: reads a PDF from stdin and prints each page's text as JSON.
import { buffer } from 'node:stream/consumers';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, stopAtErrors: true }).promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
  pages.push(
    items
      .map(({ str }) => str)
      .join(' ')
      .replace(/\s+/g, ' '),
  );
}
console.log(JSON.stringify(pages));
