import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

/** Creates the parent directories if they are missing. */
export function writeOutputFile(path: string, content: string | Uint8Array) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}
