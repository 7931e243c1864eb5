import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { nativeSecureStorage } from './nativeSecureStorage';

const mockPasswords = new Map<string, string>();
const mockMarkers = new Map<string, string>();
const mockReadMarker = jest.fn();

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: key => mockReadMarker(key),
    setItem: async (key, value) => mockMarkers.set(key, value),
  }),
}));

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(
    async ({ service }) =>
      mockPasswords.has(service) && { password: mockPasswords.get(service) },
  ),
  setGenericPassword: jest.fn(async (_username, password, { service }) => {
    mockPasswords.set(service, password);
    return { service };
  }),
  resetGenericPassword: async ({ service }) => mockPasswords.delete(service),
}));

beforeEach(async () => {
  mockPasswords.clear();
  mockMarkers.clear();
  mockReadMarker.mockImplementation(async key => mockMarkers.get(key) ?? null);
  await nativeSecureStorage.setItem('refreshToken', 'secret');
});

it('stores each key separately', async () => {
  await nativeSecureStorage.setItem('codeVerifier', 'verifier');

  expect(await nativeSecureStorage.getItem('refreshToken')).toBe('secret');
});

it('stores items on this device only, without user authentication', () => {
  expect(setGenericPassword).toHaveBeenLastCalledWith(
    'refreshToken',
    'secret',
    {
      service: 'com.trivet.app.refreshToken',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    },
  );
});

it('resolves null for a removed item', async () => {
  await nativeSecureStorage.removeItem('refreshToken');

  expect(await nativeSecureStorage.getItem('refreshToken')).toBeNull();
});

it('discards an item left by a previous installation', async () => {
  mockMarkers.clear();

  expect(await nativeSecureStorage.getItem('refreshToken')).toBeNull();
  expect(mockPasswords.size).toBe(0);
});

it('keeps the item when its install marker cannot be read', async () => {
  mockReadMarker.mockRejectedValue(new Error('disk I/O error'));

  await expect(nativeSecureStorage.getItem('refreshToken')).rejects.toThrow(
    'disk I/O',
  );

  expect(mockPasswords.size).toBe(1);
});

it('retries a failed keychain read', async () => {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValueOnce({ code: 'E_STORAGE_ACCESS_ERROR' });

  expect(await nativeSecureStorage.getItem('refreshToken')).toBe('secret');
});

it('rejects when the keychain reports a failed write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(
    nativeSecureStorage.setItem('refreshToken', 'next'),
  ).rejects.toThrow('did not store refreshToken');
});
