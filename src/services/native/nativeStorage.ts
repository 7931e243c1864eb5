import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  assertValueLengths,
  type KeyValueStorage,
  MAX_TRANSACTION_KEYS,
} from '../KeyValueStorage';

// A named store is transactional SQLite; the default export is the legacy store.
const database = createAsyncStorage('trivet');

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  const batches: Item[][] = [];
  for (let index = 0; index < items.length; index += MAX_TRANSACTION_KEYS) {
    batches.push(items.slice(index, index + MAX_TRANSACTION_KEYS));
  }
  return batches;
}

export const nativeStorage: KeyValueStorage = {
  getAllKeys: () => database.getAllKeys(),

  async getMany(keys) {
    const values: Record<string, string | null> = {};
    for (const batch of splitIntoBatches(keys)) {
      const storedValues = await database.getMany(batch);
      for (const key of batch) {
        values[key] = storedValues[key] ?? null;
      }
    }
    return values;
  },

  async setMany(entries) {
    assertValueLengths(entries);
    for (const batch of splitIntoBatches(Object.entries(entries))) {
      await database.setMany(Object.fromEntries(batch));
    }
  },

  async removeMany(keys) {
    for (const batch of splitIntoBatches(keys)) {
      await database.removeMany(batch);
    }
  },
};
