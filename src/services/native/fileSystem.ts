import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

export const { fs } = ReactNativeBlobUtil;

export function convertPathToUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

/** On iOS the library takes plain paths only. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));
}

/** The directory is left out of iOS backups, as the app's storage is. */
export async function ensureDirectory(path: string): Promise<void> {
  if (await fs.exists(path)) {
    return;
  }
  await fs.mkdir(path);
  if (Platform.OS === 'ios') {
    await ReactNativeBlobUtil.ios.excludeFromBackupKey(path);
  }
}

/** Deletes a file, or a directory with its contents, if it exists. */
export async function deletePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** Resolves the names in a directory, or none when it does not exist. */
export async function listDirectory(path: string): Promise<string[]> {
  return (await fs.exists(path)) ? fs.ls(path) : [];
}
