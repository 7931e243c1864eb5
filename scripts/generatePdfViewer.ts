// Run by the Gradle task of the same name.
import { join } from 'node:path';
import { buildPdfViewerHtml } from './pdfViewer/buildPdfViewerHtml';
import { writeOutputFile } from './writeOutputFile';

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) {
  throw new Error('Usage: generatePdfViewer.ts <outputDirectory>');
}
writeOutputFile(join(outputDirectory, 'pdf-viewer.html'), buildPdfViewerHtml());
