import { v4 as generateUuid } from 'uuid';
import type { LocalFile } from '../Files';
import {
  convertPathToUri,
  convertUriToPath,
  ensureDirectory,
  fs,
} from './fileSystem';

const MAX_BASE_NAME_LENGTH = 120;

export function getCacheDirectory(): string {
  return `${fs.dirs.CacheDir}/files`;
}

/** WKWebView and some share targets need a plain ASCII name. */
function sanitizeFileName(fileName: string): string {
  const extensionIndex = fileName.lastIndexOf('.');
  const baseName = fileName
    .slice(0, extensionIndex)
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/\W+/g, '-')
    .slice(0, MAX_BASE_NAME_LENGTH);
  return baseName + fileName.slice(extensionIndex);
}

export function describeFile(path: string): LocalFile {
  return {
    name: path.slice(path.lastIndexOf('/') + 1),
    uri: convertPathToUri(path),
  };
}

/** Each file has its own directory, so it never overwrites one that is open or being shared. */
export async function createCachePath(fileName: string): Promise<string> {
  const directory = `${getCacheDirectory()}/${generateUuid()}`;
  await ensureDirectory(directory);
  return `${directory}/${sanitizeFileName(fileName)}`;
}

/** Resolves the path of the copy. */
export async function copyToCache(file: LocalFile): Promise<string> {
  const path = await createCachePath(file.name);
  await fs.cp(convertUriToPath(file.uri), path);
  return path;
}
