import type { Files } from '../Files';
import { downloadFile } from './downloadFile';
import {
  copyToCache,
  createCachePath,
  describeFile,
  getCacheDirectory,
} from './fileCache';
import { deletePath, ensureDirectory, fs, listDirectory } from './fileSystem';

/** Holds one directory per site, each with one file. */
function getReportsDirectory(): string {
  return `${fs.dirs.DocumentDir}/reports`;
}

export const nativeFiles: Files = {
  downloadFile,

  async writeTextFile(fileName, text) {
    const path = await createCachePath(fileName);
    await fs.writeFile(path, text, 'utf8');
    return describeFile(path);
  },

  async saveLastReport(siteId, file) {
    // Copying first keeps the previous report when the disk is full.
    const copyPath = await copyToCache(file);
    const siteDirectory = `${getReportsDirectory()}/${siteId}`;
    const path = `${siteDirectory}/${describeFile(copyPath).name}`;
    await deletePath(siteDirectory);
    await ensureDirectory(siteDirectory);
    await fs.mv(copyPath, path);
    return describeFile(path);
  },

  async getLastReport(siteId) {
    const siteDirectory = `${getReportsDirectory()}/${siteId}`;
    const [fileName] = await listDirectory(siteDirectory);
    return fileName ? describeFile(`${siteDirectory}/${fileName}`) : null;
  },

  async deleteReportsExcept(siteIds) {
    for (const siteId of await listDirectory(getReportsDirectory())) {
      if (!siteIds.includes(siteId)) {
        await deletePath(getCacheDirectory());
        await deletePath(`${getReportsDirectory()}/${siteId}`);
      }
    }
  },

  async deleteAllFiles() {
    await deletePath(getReportsDirectory());
    await deletePath(getCacheDirectory());
  },
};
