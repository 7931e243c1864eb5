import type { Camera, TakePhotoResult } from '../../src/services/Camera';
import type { FakePhotos } from './createFakePhotos';

/** A valid JPEG of 8 by 8 grey pixels. */
const SAMPLE_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

export interface FakeCamera extends Camera {
  /** Sets the result of every later photo; `denied` and `unavailable` hide the option. */
  setResultStatus(status: TakePhotoResult['status']): void;
}

export function createFakeCamera(
  photos: FakePhotos,
  captureJpegBase64 = () => SAMPLE_JPEG_BASE64,
): FakeCamera {
  let status: TakePhotoResult['status'] = 'taken';

  return {
    canTakePhoto: async () => status !== 'denied' && status !== 'unavailable',
    takePhoto: async () =>
      status === 'taken'
        ? { status, photoName: await photos.addPhoto(captureJpegBase64()) }
        : { status },
    setResultStatus(nextStatus) {
      status = nextStatus;
    },
  };
}
