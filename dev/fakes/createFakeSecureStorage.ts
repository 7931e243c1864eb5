import type { SecureStorage } from '../../src/services/SecureStorage';
import { createMemoryStore } from './BackingStore';

export function createFakeSecureStorage(
  store = createMemoryStore(),
): SecureStorage {
  return {
    getItem: async key => store.getValue(key),
    setItem: (key, value) => store.setValues({ [key]: value }),
    removeItem: key => store.removeValues([key]),
  };
}
