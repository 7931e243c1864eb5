import type { KeyValueStorage } from '../services/KeyValueStorage';
import { readJsonValue, writeJsonValues } from './jsonStorage';

const FORMAT_VERSION_KEY = 'formatVersion';

/** A change to any stored value's shape needs a new version and a migration here. */
const FORMAT_VERSION = 1;

/** Stamps empty storage, and refuses storage in any other format so that it is never overwritten. */
export async function prepareStorageFormat(
  storage: KeyValueStorage,
): Promise<void> {
  const storedVersion = await readJsonValue<number>(
    storage,
    FORMAT_VERSION_KEY,
  );
  if (storedVersion === undefined) {
    await writeJsonValues(storage, { [FORMAT_VERSION_KEY]: FORMAT_VERSION });
  } else if (storedVersion !== FORMAT_VERSION) {
    throw new RangeError(
      `${FORMAT_VERSION_KEY} must be ${FORMAT_VERSION}, received ${storedVersion}`,
    );
  }
}
