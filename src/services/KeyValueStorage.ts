/**
 * Android writes a row of over 2 MB but cannot read it back. A UTF-16 code unit
 * takes at most 3 bytes in UTF-8, so a value of this length is always readable.
 */
export const MAX_STORAGE_VALUE_LENGTH = 500_000;

/** The most keys that one transaction writes or removes. SQLite before Android 12 binds 999 variables. */
export const MAX_TRANSACTION_KEYS = 500;

/** Durable storage. A failed read rejects: it never resolves as empty. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** A missing key maps to `null`. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Up to `MAX_TRANSACTION_KEYS` entries are one transaction; more are written in key insertion order. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export function assertValueLengths(entries: Record<string, string>): void {
  for (const [key, value] of Object.entries(entries)) {
    if (value.length > MAX_STORAGE_VALUE_LENGTH) {
      throw new RangeError(
        `The value of ${key} must be at most ${MAX_STORAGE_VALUE_LENGTH} characters, received ${value.length}`,
      );
    }
  }
}
