import type { KeyValueStorage } from '../../services/KeyValueStorage';
import {
  listKeys,
  readJsonEntries,
  readJsonValue,
  writeJsonValues,
} from '../../store/jsonStorage';
import {
  CACHE_PREFIX,
  mapRowsToKeys,
  METADATA_KEY,
  ORGANISATION_PARTITION,
  parseRowKey,
  splitIntoTransactions,
} from './cacheKeys';
import type { Pull, RestoredCache } from './cacheSlice';
import type { CacheMetadata, CacheRow, CacheRows } from './cacheTables';

/** An unreadable row omits its whole check, and clears the cursor so that a snapshot replaces it. */
export async function readPartitions(
  storage: KeyValueStorage,
  metadata: CacheMetadata,
  partitions: string[],
): Promise<{ metadata: CacheMetadata; rows: CacheRows }> {
  const keys = await storage.getAllKeys();
  const prefixes = partitions.map(name => `${CACHE_PREFIX}${name}/`);
  const { entries, unreadableKeys } = await readJsonEntries<CacheRow>(
    storage,
    keys.filter(key => prefixes.some(prefix => key.startsWith(prefix))),
  );
  const unreadableGroupIds = new Set(
    unreadableKeys.map(key => parseRowKey(key).groupId),
  );

  const rows: Record<string, CacheRow[]> = {};
  for (const [key, row] of entries) {
    const { tableName, groupId } = parseRowKey(key);
    if (!unreadableGroupIds.has(groupId)) {
      (rows[tableName] ??= []).push(row);
    }
  }
  return {
    metadata:
      unreadableKeys.length > 0 ? { ...metadata, cursor: null } : metadata,
    rows,
  };
}

/** Reads the organisation's rows and one site's, so that start-up does not slow with each cached site. */
export async function readCache(
  storage: KeyValueStorage,
  siteId: string | undefined,
): Promise<RestoredCache> {
  const metadata = await readJsonValue<CacheMetadata>(storage, METADATA_KEY);
  if (!metadata) {
    return { metadata: null, rows: {}, unloadedSiteIds: [] };
  }
  const partitions = siteId
    ? [ORGANISATION_PARTITION, siteId]
    : [ORGANISATION_PARTITION];
  return {
    ...(await readPartitions(storage, metadata, partitions)),
    unloadedSiteIds: metadata.siteIds.filter(id => id !== siteId),
  };
}

async function writeRowsByKey(
  storage: KeyValueStorage,
  rowsByKey: Record<string, unknown>,
): Promise<void> {
  for (const keys of splitIntoTransactions(Object.keys(rowsByKey))) {
    await writeJsonValues(
      storage,
      Object.fromEntries(keys.map(key => [key, rowsByKey[key]])),
    );
  }
}

async function removeRowKeys(
  storage: KeyValueStorage,
  rowKeys: string[],
): Promise<void> {
  for (const keys of splitIntoTransactions(rowKeys)) {
    await storage.removeMany(keys);
  }
}

export function writeRows(
  storage: KeyValueStorage,
  rows: CacheRows,
): Promise<void> {
  return writeRowsByKey(storage, mapRowsToKeys([rows]));
}

export function removeRows(
  storage: KeyValueStorage,
  rows: CacheRows,
): Promise<void> {
  return removeRowKeys(storage, Object.keys(mapRowsToKeys([rows])));
}

/** Writes the cursor last, so that an interrupted write causes the same pull again. */
export async function writePull(
  storage: KeyValueStorage,
  { pages, metadata, isFullSnapshot }: Pull,
): Promise<void> {
  const rowsByKey = mapRowsToKeys(pages);
  await writeRowsByKey(storage, rowsByKey);
  if (isFullSnapshot) {
    // The stored cursor no longer describes the rows once any are removed.
    await writeJsonValues(storage, {
      [METADATA_KEY]: { ...metadata, cursor: null },
    });
    const keys = await listKeys(storage, CACHE_PREFIX);
    await removeRowKeys(
      storage,
      keys.filter(key => key !== METADATA_KEY && !(key in rowsByKey)),
    );
  }
  await writeJsonValues(storage, { [METADATA_KEY]: metadata });
}

export async function removeCache(storage: KeyValueStorage): Promise<void> {
  await storage.removeMany([METADATA_KEY]);
  await storage.removeMany(await listKeys(storage, CACHE_PREFIX));
}
