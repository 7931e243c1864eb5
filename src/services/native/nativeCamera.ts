import { MAX_PHOTO_BYTES } from '@trivet/domain';
import { Platform } from 'react-native';
import { isCameraPresent } from 'react-native-device-info';
import { launchCamera, type CameraOptions } from 'react-native-image-picker';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { Camera, TakePhotoResult } from '../Camera';
import { convertUriToPath, deletePath, fs } from './fileSystem';
import { importPhoto } from './nativePhotos';

/** The library resizes only when both dimensions are set. */
const CAMERA_OPTIONS: CameraOptions = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.7,
  presentationStyle: 'fullScreen',
};

async function capturePhoto(): Promise<TakePhotoResult> {
  const { didCancel, errorCode, assets } = await launchCamera(CAMERA_OPTIONS);
  if (didCancel) {
    return { status: 'cancelled' };
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
  }
  const path = convertUriToPath(uri);
  // Android returns the original image when resizing fails.
  if ((await fs.stat(path)).size > MAX_PHOTO_BYTES) {
    await deletePath(path);
    return { status: 'too_large' };
  }
  return { status: 'taken', photoName: await importPhoto(path) };
}

/**
 * Android delegates to the camera app, which needs no permission while the
 * manifest omits CAMERA. On iOS the library never checks the permission.
 */
export const nativeCamera: Camera = {
  async canTakePhoto() {
    if (Platform.OS === 'android') {
      return isCameraPresent();
    }
    // DENIED means not yet requested; a refusal is BLOCKED.
    const permission = await check(PERMISSIONS.IOS.CAMERA);
    return permission === RESULTS.GRANTED || permission === RESULTS.DENIED;
  },

  async takePhoto() {
    const permission =
      Platform.OS === 'ios'
        ? await request(PERMISSIONS.IOS.CAMERA)
        : RESULTS.GRANTED;
    if (permission === RESULTS.GRANTED) {
      return capturePhoto();
    }
    return {
      status: permission === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied',
    };
  },
};
