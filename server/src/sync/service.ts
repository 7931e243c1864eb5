import type { SyncQuery, SyncResponse } from '@trivet/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { UserContext } from '../context';
import { matchAny } from '../database/expressions';
import { selectInScope } from '../database/scope';
import { decodeCursor, encodeCursor, type SyncPosition } from './cursor';
import { saveSyncContact } from './deviceContacts';
import { hasChanges } from './hasChanges';
import { type Changes, loadChanges, NO_CHANGES } from './loadChanges';

function selectRequestedSites(
  { database, user }: UserContext,
  { siteIds }: SyncQuery,
) {
  const query = selectInScope(database, user, 'sites').select([
    'id',
    'timezone',
  ]);
  return siteIds ? query.where('id', '=', matchAny(siteIds)) : query;
}

/** Reads the current snapshot and the user's scope, and decodes the cursor in that scope. */
async function readPageStart(context: UserContext, query: SyncQuery) {
  const { database, user, settings } = context;
  const { snapshot, databaseEpoch, sites, ...organisation } = await database
    .selectFrom('organisations')
    .select([
      'id',
      'name',
      'createdAt',
      jsonArrayFrom(selectRequestedSites(context, query)).as('sites'),
      sql<string>`pg_current_snapshot()`.as('snapshot'),
      // A physical restore or a failover changes the start time, and a logical restore the table's oid.
      sql<string>`concat(pg_postmaster_start_time(), tableoid)`.as(
        'databaseEpoch',
      ),
    ])
    .where('id', '=', user.orgId)
    .executeTakeFirstOrThrow();

  const scope = { user, siteIds: sites.map(({ id }) => id), databaseEpoch };
  const position = decodeCursor(query.since ?? '', scope, settings);
  return { snapshot, organisation, sites, scope, position };
}

type PageStart = Awaited<ReturnType<typeof readPageStart>>;

function buildSyncPage(
  { user, settings }: UserContext,
  { snapshot, organisation, scope, position }: PageStart,
  changes: Changes,
  now: string,
): SyncResponse {
  const { since = null, paging } = position ?? {};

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

async function readPage(
  context: UserContext,
  query: SyncQuery,
  now: string,
): Promise<SyncResponse> {
  const start = await readPageStart(context, query);
  const position = start.position ?? { since: null };
  const changes = await loadChanges(context, start.sites, position, now);
  return buildSyncPage(context, start, changes, now);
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

  // Most pulls end here. They need no transaction, because `hasChanges` sees at least what the snapshot does.
  const start = await readPageStart(context, query);
  const since = start.position?.since;
  if (since && !(await hasChanges(context, start.scope.siteIds, since))) {
    return buildSyncPage(context, start, NO_CHANGES, now);
  }
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(transaction =>
      readPage({ ...context, database: transaction }, query, now),
    );
}
