import Share from 'react-native-share';
import { getMimeType } from '../Files';
import type { Sharing } from '../Sharing';
import { copyToCache, getCacheDirectory } from './fileCache';
import { convertPathToUri, convertUriToPath } from './fileSystem';

export const nativeSharing: Sharing = {
  async shareFile(file) {
    // The library's Android FileProvider does not serve the documents directory.
    const path = convertUriToPath(file.uri);
    const cachePath = path.startsWith(getCacheDirectory())
      ? path
      : await copyToCache(file);
    await Share.open({
      url: convertPathToUri(cachePath),
      type: getMimeType(file.name),
      failOnCancel: false,
    });
  },
};
