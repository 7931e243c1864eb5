import type { KeyValueStorage } from '../services/KeyValueStorage';

/** Omits the keys that are missing. */
export async function readJsonValues<Value>(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Value[]> {
  const values = Object.values(await storage.getMany(keys));
  return values.flatMap(value => (value === null ? [] : [JSON.parse(value)]));
}

export async function readJsonValue<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | undefined> {
  const [value] = await readJsonValues<Value>(storage, [key]);
  return value;
}

export function writeJsonValues(
  storage: KeyValueStorage,
  valuesByKey: Record<string, unknown>,
): Promise<void> {
  const entries = Object.entries(valuesByKey).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return storage.setMany(Object.fromEntries(entries));
}

export async function listKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}
