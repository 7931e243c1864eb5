import type { KeyValueStorage } from '../../services/KeyValueStorage';
import {
  listKeys,
  readJsonEntries,
  readJsonValue,
  writeJsonValues,
} from '../../store/jsonStorage';
import type { QueueEntry } from './queueEntry';

const QUEUE_PREFIX = 'queue/';
const DISMISSED_KEYS_KEY = 'dismissedQueueKeys';

function getEntryKey(entry: QueueEntry): string {
  return QUEUE_PREFIX + entry.upload.id;
}

async function readDismissedKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await readJsonValue<string[]>(storage, DISMISSED_KEYS_KEY)) ?? [];
}

export async function addDismissedKeys(
  storage: KeyValueStorage,
  keys: string[],
): Promise<void> {
  await writeJsonValues(storage, {
    [DISMISSED_KEYS_KEY]: [...(await readDismissedKeys(storage)), ...keys],
  });
}

/** `unreadableKeys` omits those whose notice a user has dismissed. */
export async function readQueue(
  storage: KeyValueStorage,
): Promise<{ entries: QueueEntry[]; unreadableKeys: string[] }> {
  const { entries, unreadableKeys } = await readJsonEntries<QueueEntry>(
    storage,
    await listKeys(storage, QUEUE_PREFIX),
  );
  const dismissedKeys = await readDismissedKeys(storage);
  return {
    entries: entries.map(([, entry]) => entry),
    unreadableKeys: unreadableKeys.filter(key => !dismissedKeys.includes(key)),
  };
}

export function writeQueueEntries(
  storage: KeyValueStorage,
  entries: QueueEntry[],
): Promise<void> {
  return writeJsonValues(
    storage,
    Object.fromEntries(entries.map(entry => [getEntryKey(entry), entry])),
  );
}

export function removeQueueEntries(
  storage: KeyValueStorage,
  entries: QueueEntry[],
): Promise<void> {
  return storage.removeMany(entries.map(getEntryKey));
}
