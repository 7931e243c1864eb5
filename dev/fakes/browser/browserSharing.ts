import type { Sharing } from '../../../src/services/Sharing';

/** Saves the file as a browser download. */
export const browserSharing: Sharing = {
  async shareFile({ name, uri }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name;
    link.click();
  },
};
