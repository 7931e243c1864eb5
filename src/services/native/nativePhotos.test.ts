import {
  mockBlobUtil,
  mockFiles,
  resetMockFileSystem,
} from '../../../__tests__/support/mockBlobUtil';
import { importPhoto, nativePhotos } from './nativePhotos';

jest.mock(
  'react-native-blob-util',
  () => require('../../../__tests__/support/mockBlobUtil').mockBlobUtil,
);

function addPhoto() {
  mockFiles.set('/cache/capture.jpg', Buffer.from('jpeg'));
  return importPhoto('/cache/capture.jpg');
}

beforeEach(resetMockFileSystem);

it('derives the URI from the documents directory', () => {
  expect(nativePhotos.getUri('a.jpg')).toBe('file:///documents/photos/a.jpg');
});

it('reads a photo as base64', async () => {
  expect(await nativePhotos.readBase64(await addPhoto())).toBe('anBlZw==');
});

it('reads a missing photo as null', async () => {
  expect(await nativePhotos.readBase64('missing.jpg')).toBeNull();
});

it('rejects when an existing photo cannot be read', async () => {
  const photoName = await addPhoto();
  mockBlobUtil.fs.readFile.mockRejectedValueOnce(new Error('EIO'));

  await expect(nativePhotos.readBase64(photoName)).rejects.toThrow('EIO');
});

it('lists no photos before the first is taken', async () => {
  expect(await nativePhotos.listPhotoNames()).toEqual([]);
});

it('deletes only the named photo', async () => {
  const [firstName, secondName] = [await addPhoto(), await addPhoto()];

  await nativePhotos.deletePhoto(firstName);

  expect(await nativePhotos.listPhotoNames()).toEqual([secondName]);
});

it('excludes photos from iOS backups', async () => {
  await addPhoto();

  expect(mockBlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(
    '/documents/photos',
  );
});
