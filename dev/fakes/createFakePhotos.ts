import { v4 as generateUuid } from 'uuid';
import type { Photos } from '../../src/services/Photos';
import { createMemoryStore } from './BackingStore';

export interface FakePhotos extends Photos {
  /** Resolves the new photo's name. */
  addPhoto(jpegBase64: string): Promise<string>;
}

export function createFakePhotos(store = createMemoryStore()): FakePhotos {
  return {
    getUri: photoName =>
      `data:image/jpeg;base64,${store.getValue(photoName) ?? ''}`,
    readBase64: async photoName => store.getValue(photoName),
    deletePhoto: photoName => store.removeValues([photoName]),
    listPhotoNames: async () => store.getKeys(),
    async addPhoto(jpegBase64) {
      const photoName = `${generateUuid()}.jpg`;
      await store.setValues({ [photoName]: jpegBase64 });
      return photoName;
    },
  };
}
