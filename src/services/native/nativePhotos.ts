import { v4 as generateUuid } from 'uuid';
import type { Photos } from '../Photos';
import {
  convertPathToUri,
  deletePath,
  ensureDirectory,
  fs,
  listDirectory,
} from './fileSystem';

function getPhotosDirectory(): string {
  return `${fs.dirs.DocumentDir}/photos`;
}

function getPhotoPath(photoName: string): string {
  return `${getPhotosDirectory()}/${photoName}`;
}

/** Moves a JPEG out of the purgeable directory where the camera left it. Resolves its name. */
export async function importPhoto(temporaryPath: string): Promise<string> {
  const photoName = `${generateUuid()}.jpg`;
  await ensureDirectory(getPhotosDirectory());
  await fs.mv(temporaryPath, getPhotoPath(photoName));
  return photoName;
}

export const nativePhotos: Photos = {
  getUri: photoName => convertPathToUri(getPhotoPath(photoName)),
  async readBase64(photoName) {
    const path = getPhotoPath(photoName);
    return (await fs.exists(path)) ? fs.readFile(path, 'base64') : null;
  },
  deletePhoto: photoName => deletePath(getPhotoPath(photoName)),
  listPhotoNames: () => listDirectory(getPhotosDirectory()),
};
