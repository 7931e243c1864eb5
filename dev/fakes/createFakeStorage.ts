import {
  assertValueLengths,
  type KeyValueStorage,
} from '../../src/services/KeyValueStorage';
import { createMemoryStore } from './BackingStore';

export interface FakeStorage extends KeyValueStorage {
  failNextRead(): void;
  /** Fails the next write that has a key starting with `keyPrefix`. */
  failNextWrite(keyPrefix?: string): void;
  getWrittenByteCount(): number;
}

export function createFakeStorage(store = createMemoryStore()): FakeStorage {
  let shouldFailRead = false;
  let failingKeyPrefix: string | null = null;
  let writtenByteCount = 0;

  function throwInjectedReadError(): void {
    if (shouldFailRead) {
      shouldFailRead = false;
      throw new Error('Injected storage read failure');
    }
  }

  function throwInjectedWriteError(keys: string[]): void {
    const keyPrefix = failingKeyPrefix;
    if (keyPrefix !== null && keys.some(key => key.startsWith(keyPrefix))) {
      failingKeyPrefix = null;
      throw new Error('Injected storage write failure');
    }
  }

  return {
    async getAllKeys() {
      throwInjectedReadError();
      return store.getKeys();
    },
    async getMany(keys) {
      throwInjectedReadError();
      return Object.fromEntries(keys.map(key => [key, store.getValue(key)]));
    },
    async setMany(entries) {
      assertValueLengths(entries);
      throwInjectedWriteError(Object.keys(entries));
      await store.setValues(entries);
      writtenByteCount += new TextEncoder().encode(
        Object.values(entries).join(''),
      ).length;
    },
    async removeMany(keys) {
      throwInjectedWriteError(keys);
      await store.removeValues(keys);
    },
    failNextRead() {
      shouldFailRead = true;
    },
    failNextWrite(keyPrefix = '') {
      failingKeyPrefix = keyPrefix;
    },
    getWrittenByteCount: () => writtenByteCount,
  };
}
