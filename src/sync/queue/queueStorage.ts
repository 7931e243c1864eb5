import type { KeyValueStorage } from '../../services/KeyValueStorage';
import {
  listKeys,
  readJsonValues,
  writeJsonValues,
} from '../../store/jsonStorage';
import type { QueueEntry } from './queueEntry';

const QUEUE_PREFIX = 'queue/';

function getEntryKey(entry: QueueEntry): string {
  return QUEUE_PREFIX + entry.upload.id;
}

export async function readQueueEntries(
  storage: KeyValueStorage,
): Promise<QueueEntry[]> {
  return readJsonValues(storage, await listKeys(storage, QUEUE_PREFIX));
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
