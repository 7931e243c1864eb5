import { createStore, delMany, entries, setMany } from 'idb-keyval';
import { createMemoryStore, type BackingStore } from '../BackingStore';

/** Loads the database into memory and writes every change through to it. */
export async function openIndexedDbStore(name: string): Promise<BackingStore> {
  const database = createStore(`trivet-${name}`, name);
  const cache = createMemoryStore(await entries<string, string>(database));

  return {
    ...cache,
    async setValues(values) {
      await setMany(Object.entries(values), database);
      await cache.setValues(values);
    },
    async removeValues(keys) {
      await delMany(keys, database);
      await cache.removeValues(keys);
    },
  };
}
