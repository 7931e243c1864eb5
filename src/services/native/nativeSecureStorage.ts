import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../SecureStorage';

/**
 * The iOS keychain survives an uninstall and this store does not, so an item
 * without a marker here belongs to a previous installation.
 */
const installMarkers = createAsyncStorage('trivet-keychain-markers');

function getItemOptions(key: string) {
  return { service: `com.trivet.app.${key}` };
}

async function readItem(key: string): Promise<string | null> {
  if ((await installMarkers.getItem(key)) === null) {
    await resetGenericPassword(getItemOptions(key));
    return null;
  }
  const credentials = await getGenericPassword(getItemOptions(key));
  return credentials ? credentials.password : null;
}

export const nativeSecureStorage: SecureStorage = {
  // Keystore access fails transiently on some Android devices, so a read is retried once.
  getItem: key => readItem(key).catch(() => readItem(key)),

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      ...getItemOptions(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store ${key}`);
    }
    await installMarkers.setItem(key, 'installed');
  },

  async removeItem(key) {
    await resetGenericPassword(getItemOptions(key));
  },
};
