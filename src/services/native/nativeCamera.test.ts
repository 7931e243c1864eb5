import { MAX_PHOTO_BYTES } from '@trivet/domain';
import { Platform } from 'react-native';
import { isCameraPresent } from 'react-native-device-info';
import { launchCamera } from 'react-native-image-picker';
import { check, request } from 'react-native-permissions';
import {
  mockFiles,
  resetMockFileSystem,
} from '../../../__tests__/support/mockBlobUtil';
import { nativeCamera } from './nativeCamera';

jest.mock(
  'react-native-blob-util',
  () => require('../../../__tests__/support/mockBlobUtil').mockBlobUtil,
);
jest.mock('react-native-device-info', () => ({ isCameraPresent: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function mockCapture(sizeBytes: number) {
  mockFiles.set('/cache/capture.jpg', Buffer.alloc(sizeBytes));
  jest
    .mocked(launchCamera)
    .mockResolvedValue({ assets: [{ uri: 'file:///cache/capture.jpg' }] });
}

beforeEach(() => {
  resetMockFileSystem();
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(request).mockResolvedValue('granted');
});

describe('canTakePhoto', () => {
  it.each([
    ['granted', true],
    ['denied', true],
    ['blocked', false],
    ['unavailable', false],
  ] as const)(
    'maps the iOS permission %s to %p',
    async (permission, expected) => {
      jest.mocked(check).mockResolvedValue(permission);

      expect(await nativeCamera.canTakePhoto()).toBe(expected);
    },
  );

  it.each([true, false])(
    'follows isCameraPresent %p on Android',
    async isPresent => {
      jest.replaceProperty(Platform, 'OS', 'android');
      jest.mocked(isCameraPresent).mockResolvedValue(isPresent);

      expect(await nativeCamera.canTakePhoto()).toBe(isPresent);
    },
  );
});

describe('takePhoto', () => {
  it('moves a photo of the maximum size to the documents directory', async () => {
    mockCapture(MAX_PHOTO_BYTES);

    const { photoName } = await nativeCamera.takePhoto();

    expect([...mockFiles.keys()]).toEqual([`/documents/photos/${photoName}`]);
  });

  it('requests compression with both dimensions', async () => {
    mockCapture(1);

    await nativeCamera.takePhoto();

    expect(launchCamera).toHaveBeenCalledWith(
      expect.objectContaining({
        maxWidth: 1600,
        maxHeight: 1600,
        quality: 0.7,
      }),
    );
  });

  it('discards a photo over the maximum size', async () => {
    mockCapture(MAX_PHOTO_BYTES + 1);

    expect(await nativeCamera.takePhoto()).toEqual({ status: 'too_large' });
    expect(mockFiles.size).toBe(0);
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others' }, 'unavailable'],
  ] as const)('maps the response %j to %s', async (response, status) => {
    jest.mocked(launchCamera).mockResolvedValue(response);

    expect(await nativeCamera.takePhoto()).toEqual({ status });
  });

  it('does not open the camera when iOS permission is refused', async () => {
    jest.mocked(request).mockResolvedValue('blocked');

    expect(await nativeCamera.takePhoto()).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('requests no permission on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockCapture(1);

    await nativeCamera.takePhoto();

    expect(request).not.toHaveBeenCalled();
  });
});
