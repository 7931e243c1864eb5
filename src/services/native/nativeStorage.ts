import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { splitIntoBatches } from '@trivet/domain';
import {
  assertValueLengths,
  type KeyValueStorage,
  MAX_TRANSACTION_KEYS,
} from '../KeyValueStorage';

// A named store is transactional SQLite; the default export is the legacy store.
const database = createAsyncStorage('trivet');

export const nativeStorage: KeyValueStorage = {
  getAllKeys: () => database.getAllKeys(),

  async getMany(keys) {
    const values: Record<string, string | null> = {};
    for (const batch of splitIntoBatches(keys, MAX_TRANSACTION_KEYS)) {
      const storedValues = await database.getMany(batch);
      for (const key of batch) {
        values[key] = storedValues[key] ?? null;
      }
    }
    return values;
  },

  async setMany(entries) {
    assertValueLengths(entries);
    const pairs = Object.entries(entries);
    for (const batch of splitIntoBatches(pairs, MAX_TRANSACTION_KEYS)) {
      await database.setMany(Object.fromEntries(batch));
    }
  },

  async removeMany(keys) {
    for (const batch of splitIntoBatches(keys, MAX_TRANSACTION_KEYS)) {
      await database.removeMany(batch);
    }
  },
};
