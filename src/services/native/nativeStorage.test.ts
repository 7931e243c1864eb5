import { MAX_STORAGE_VALUE_LENGTH } from '../KeyValueStorage';
import { nativeStorage } from './nativeStorage';

const mockRows = new Map<string, string>();

const mockBindKeys = jest.fn((keys: string[]) => {
  if (keys.length > 999) {
    throw new Error('too many SQL variables');
  }
  return keys;
});

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getAllKeys: async () => [...mockRows.keys()],
    getMany: async keys =>
      Object.fromEntries(
        mockBindKeys(keys)
          .filter(key => mockRows.has(key))
          .map(key => [key, mockRows.get(key)]),
      ),
    setMany: async entries =>
      mockBindKeys(Object.keys(entries)).forEach(key =>
        mockRows.set(key, entries[key]),
      ),
    removeMany: async keys =>
      mockBindKeys(keys).forEach(key => mockRows.delete(key)),
  }),
}));

function buildEntries(entryCount: number) {
  return Object.fromEntries(
    Array.from({ length: entryCount }, (_, index) => [
      `record/${index}`,
      `${index}`,
    ]),
  );
}

beforeEach(() => {
  mockRows.clear();
  mockBindKeys.mockClear();
});

it('reads back more entries than SQLite has variables', async () => {
  const entries = buildEntries(2500);

  await nativeStorage.setMany(entries);

  expect(await nativeStorage.getMany(Object.keys(entries))).toEqual(entries);
});

it('removes more keys than SQLite has variables', async () => {
  const entries = buildEntries(2500);
  await nativeStorage.setMany({ ...entries, session: '{}' });

  await nativeStorage.removeMany(Object.keys(entries));

  expect(await nativeStorage.getAllKeys()).toEqual(['session']);
});

it('writes 500 entries in one transaction', async () => {
  await nativeStorage.setMany(buildEntries(500));

  expect(mockBindKeys).toHaveBeenCalledTimes(1);
});

it('maps a missing key to null', async () => {
  expect(await nativeStorage.getMany(['missing'])).toEqual({ missing: null });
});

it('rejects when a read fails', async () => {
  mockBindKeys.mockImplementationOnce(() => {
    throw new Error('disk I/O error');
  });

  await expect(nativeStorage.getMany(['queue'])).rejects.toThrow('disk I/O');
});

it('writes nothing when one value is too long to read back', async () => {
  const entries = {
    ...buildEntries(600),
    cache: 'x'.repeat(MAX_STORAGE_VALUE_LENGTH + 1),
  };

  await expect(nativeStorage.setMany(entries)).rejects.toThrow(RangeError);

  expect(mockRows.size).toBe(0);
});
