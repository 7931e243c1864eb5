import type { KeyValueStorage } from '../../services/KeyValueStorage';
import {
  listKeys,
  readJsonValue,
  readJsonValues,
  writeJsonValues,
} from '../../store/jsonStorage';
import type { Pull, RestoredCache } from './cacheSlice';
import {
  type CacheMetadata,
  type CacheRows,
  getRowId,
  listRows,
  TABLE_NAMES,
  type TableName,
} from './cacheTables';

// Each row has its own key: cache/<site id or "organisation">/<table>/<row id>.
const CACHE_PREFIX = 'cache/';
const METADATA_KEY = `${CACHE_PREFIX}metadata`;
const ORGANISATION_PARTITION = 'organisation';

function getTablePrefix(partition: string, tableName: TableName): string {
  return `${CACHE_PREFIX}${partition}/${tableName}/`;
}

function mapRowsToKeys(pages: CacheRows[]): Record<string, unknown> {
  return Object.fromEntries(
    listRows(pages).map(({ tableName, row }) => {
      const partition = 'siteId' in row ? row.siteId : ORGANISATION_PARTITION;
      return [getTablePrefix(partition, tableName) + getRowId(row), row];
    }),
  );
}

export async function readPartitions(
  storage: KeyValueStorage,
  partitions: string[],
): Promise<CacheRows> {
  const keys = await listKeys(storage, CACHE_PREFIX);
  const tables = TABLE_NAMES.map(async tableName => {
    const prefixes = partitions.map(partition =>
      getTablePrefix(partition, tableName),
    );
    const tableKeys = keys.filter(key =>
      prefixes.some(prefix => key.startsWith(prefix)),
    );
    return [tableName, await readJsonValues(storage, tableKeys)];
  });
  return Object.fromEntries(await Promise.all(tables));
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
  return {
    metadata,
    rows: await readPartitions(
      storage,
      siteId ? [ORGANISATION_PARTITION, siteId] : [ORGANISATION_PARTITION],
    ),
    unloadedSiteIds: metadata.siteIds.filter(id => id !== siteId),
  };
}

export function writeRows(
  storage: KeyValueStorage,
  rows: CacheRows,
): Promise<void> {
  return writeJsonValues(storage, mapRowsToKeys([rows]));
}

/** Writes the cursor last, so that an interrupted write causes the same pull again. */
export async function writePull(
  storage: KeyValueStorage,
  { pages, metadata, isFullSnapshot }: Pull,
): Promise<void> {
  const rowsByKey = mapRowsToKeys(pages);
  await writeJsonValues(storage, rowsByKey);
  if (isFullSnapshot) {
    // The stored cursor no longer describes the rows once any are removed.
    await writeJsonValues(storage, {
      [METADATA_KEY]: { ...metadata, cursor: null },
    });
    const keys = await listKeys(storage, CACHE_PREFIX);
    await storage.removeMany(
      keys.filter(key => key !== METADATA_KEY && !(key in rowsByKey)),
    );
  }
  await writeJsonValues(storage, { [METADATA_KEY]: metadata });
}

export async function removeCache(storage: KeyValueStorage): Promise<void> {
  await storage.removeMany([METADATA_KEY]);
  await storage.removeMany(await listKeys(storage, CACHE_PREFIX));
}
