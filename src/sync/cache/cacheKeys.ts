// A row's key is cache/<site id or "organisation">/<table>/<group id>, followed by /<row id> for a
// record or an alert. Their group is their instance's, so the keys of one check share a group id.

import { groupBy } from '@trivet/domain';
import { MAX_TRANSACTION_KEYS } from '../../services/KeyValueStorage';
import { type CacheRows, getRowId, listRows } from './cacheTables';

export const CACHE_PREFIX = 'cache/';
export const METADATA_KEY = `${CACHE_PREFIX}metadata`;
export const ORGANISATION_PARTITION = 'organisation';

export function parseRowKey(key: string) {
  const [, partition = '', tableName = '', groupId = ''] = key.split('/');
  return { partition, tableName, groupId };
}

export function mapRowsToKeys(pages: CacheRows[]): Record<string, unknown> {
  return Object.fromEntries(
    listRows(pages).map(({ tableName, row }) => {
      const partition = 'siteId' in row ? row.siteId : ORGANISATION_PARTITION;
      const rowPath =
        'instanceId' in row ? `${row.instanceId}/${row.id}` : getRowId(row);
      return [`${CACHE_PREFIX}${partition}/${tableName}/${rowPath}`, row];
    }),
  );
}

/** Keeps each group in one transaction, so that an interruption never leaves part of a check. */
export function splitIntoTransactions(keys: string[]): string[][] {
  const transactions: string[][] = [];
  for (const group of groupBy(keys, key => parseRowKey(key).groupId).values()) {
    const transaction = transactions.at(-1);
    if (
      transaction &&
      transaction.length + group.length <= MAX_TRANSACTION_KEYS
    ) {
      transaction.push(...group);
    } else {
      transactions.push(group);
    }
  }
  return transactions;
}
