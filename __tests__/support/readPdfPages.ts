import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Returns each page's text on one line. pdf.js is an ES module that Jest cannot load, so a child process runs it. */
export function readPdfPages(pdf: Buffer): string[] {
  const script = path.join(__dirname, 'extractPdfText.mjs');
  const output = execFileSync(process.execPath, [script], {
    input: pdf,
    encoding: 'utf8',
  });
  // pdf.js prints its warnings to stdout, before the result.
  return JSON.parse(output.trim().split('\n').at(-1)!);
}
