import type { SyncQuery, SyncResponse, User } from '@trivet/domain';
import { sql } from 'kysely';
import type { UserContext } from '../context';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import { selectInScope } from '../database/scope';
import { decodeCursor, encodeCursor, type SyncPosition } from './cursor';
import { saveSyncContact } from './deviceContacts';
import { loadChanges } from './loadChanges';

async function readSnapshot(transaction: Database, { orgId }: User) {
  const { snapshot, databaseEpoch, ...organisation } = await transaction
    .selectFrom('organisations')
    .select([
      'id',
      'name',
      'createdAt',
      sql<string>`pg_current_snapshot()`.as('snapshot'),
      // A physical restore or a failover changes the start time, and a logical restore the table's oid.
      sql<string>`concat(pg_postmaster_start_time(), tableoid)`.as(
        'databaseEpoch',
      ),
    ])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return { snapshot, databaseEpoch, organisation };
}

function listRequestedSites(
  transaction: Database,
  user: User,
  siteIds: string[] | undefined,
) {
  const query = selectInScope(transaction, user, 'sites').select([
    'id',
    'timezone',
  ]);
  return (
    siteIds ? query.where('id', '=', matchAny(siteIds)) : query
  ).execute();
}

async function readPage(
  context: UserContext,
  query: SyncQuery,
  now: string,
): Promise<SyncResponse> {
  const { database: transaction, user, settings } = context;
  const { snapshot, databaseEpoch, organisation } = await readSnapshot(
    transaction,
    user,
  );
  const sites = await listRequestedSites(transaction, user, query.siteIds);

  const scope = { user, siteIds: sites.map(({ id }) => id), databaseEpoch };
  const position = decodeCursor(query.since ?? '', scope, settings);
  const { since = null, paging } = position ?? {};

  const changes = await loadChanges(context, sites, { since, paging }, now);

  // The next pull starts from the first page's snapshot, so it includes whatever changed between pages.
  const firstPageSnapshot = paging?.firstPageSnapshot ?? snapshot;
  const lastInstanceId = changes.instances.at(-1)?.id;
  const nextPosition: SyncPosition =
    changes.hasMore && lastInstanceId
      ? { since, paging: { firstPageSnapshot, lastInstanceId } }
      : { since: firstPageSnapshot };

  return {
    cursor: encodeCursor(nextPosition, scope, settings),
    isFullSnapshot: position === null,
    serverTime: now,
    user,
    organisation,
    ...changes,
  };
}

export async function getSyncPage(
  context: UserContext,
  query: SyncQuery,
): Promise<SyncResponse> {
  const { database, clock, user } = context;
  const { deviceId, activeSiteId } = query;
  const now = clock.getCurrentTime().toISOString();

  if (deviceId && activeSiteId) {
    await saveSyncContact(
      database,
      user,
      { deviceId, siteId: activeSiteId },
      now,
    );
  }
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(transaction =>
      readPage({ ...context, database: transaction }, query, now),
    );
}
