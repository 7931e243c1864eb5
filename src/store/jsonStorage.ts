import type { KeyValueStorage } from '../services/KeyValueStorage';

type JsonEntries<Value> = {
  entries: [key: string, value: Value][];
  /** The keys whose values cannot be parsed. They stay in storage. */
  unreadableKeys: string[];
};

/** Omits the keys that are missing. */
export async function readJsonEntries<Value>(
  storage: KeyValueStorage,
  keys: string[],
): Promise<JsonEntries<Value>> {
  const result: JsonEntries<Value> = { entries: [], unreadableKeys: [] };
  for (const [key, text] of Object.entries(await storage.getMany(keys))) {
    if (text === null) {
      continue;
    }
    try {
      result.entries.push([key, JSON.parse(text)]);
    } catch {
      result.unreadableKeys.push(key);
    }
  }
  return result;
}

/** Omits the values that are missing or cannot be parsed. */
export async function readJsonValues<Value>(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Value[]> {
  const { entries } = await readJsonEntries<Value>(storage, keys);
  return entries.map(([, value]) => value);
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
