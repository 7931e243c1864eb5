import Share from 'react-native-share';
import {
  mockFiles,
  resetMockFileSystem,
} from '../../../__tests__/support/mockBlobUtil';
import { nativeSharing } from './nativeSharing';

jest.mock(
  'react-native-blob-util',
  () => require('../../../__tests__/support/mockBlobUtil').mockBlobUtil,
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const cachedFile = {
  name: 'sites.csv',
  uri: 'file:///cache/files/1/sites.csv',
};

beforeEach(resetMockFileSystem);

it('shares a cached file by its own URI', async () => {
  await nativeSharing.shareFile(cachedFile);

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: cachedFile.uri, type: 'text/csv' }),
  );
});

it('shares a saved report from a copy in the cache directory', async () => {
  mockFiles.set('/documents/report.pdf', Buffer.from('%PDF-'));

  await nativeSharing.shareFile({
    name: 'report.pdf',
    uri: 'file:///documents/report.pdf',
  });

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: expect.stringMatching(/^file:\/\/\/cache\/.+\/report\.pdf$/),
      type: 'application/pdf',
    }),
  );
});

it('resolves when the user dismisses the share sheet', async () => {
  (Share.open as jest.Mock).mockImplementationOnce(
    async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
    },
  );

  await expect(nativeSharing.shareFile(cachedFile)).resolves.toBeUndefined();
});
