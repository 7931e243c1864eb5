import { buildSync } from 'esbuild';
import { readFileSync } from 'node:fs';

/**
 * Returns the viewer as one HTML document with pdf.js inlined, because a file://
 * page cannot load modules. Paths are relative to the repository root.
 */
export function buildPdfViewerHtml(): string {
  const { outputFiles } = buildSync({
    entryPoints: ['scripts/pdfViewer/page.ts'],
    bundle: true,
    minify: true,
    format: 'iife',
    // The oldest version that pdf.js's legacy build supports.
    target: 'chrome103',
    write: false,
  });
  const script = outputFiles.map(file => file.text).join('');
  const template = readFileSync('scripts/pdfViewer/page.html', 'utf8');
  return template.replace(
    '<script></script>',
    () => `<script>${script}</script>`,
  );
}
