/** Holds a fake's data: in memory for tests, in IndexedDB for the preview. */
export interface BackingStore {
  getKeys(): string[];
  getValue(key: string): string | null;
  setValues(entries: Record<string, string>): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
}

export function createMemoryStore(
  initialEntries: [string, string][] = [],
): BackingStore {
  const values = new Map(initialEntries);
  return {
    getKeys: () => [...values.keys()],
    getValue: key => values.get(key) ?? null,
    async setValues(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeValues(keys) {
      keys.forEach(key => values.delete(key));
    },
  };
}
