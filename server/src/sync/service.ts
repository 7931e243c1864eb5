import {
  addDays,
  CACHED_DAY_COUNT,
  getLocalDate,
  type Site,
  type SyncQuery,
  type SyncResponse,
  type User,
} from '@trivet/domain';
import { sql } from 'kysely';
import type { UserContext } from '../context';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import { selectInScope } from '../database/scope';
import { loadCheckChanges } from './checkChanges';
import {
  loadOrganisationChanges,
  loadSiteChanges,
} from './configurationChanges';
import { decodeCursor, encodeCursor, type SyncPosition } from './cursor';
import { saveSyncContact } from './deviceContacts';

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

function getFirstCachedDate(
  sites: Pick<Site, 'timezone'>[],
  now: string,
): string {
  const [earliestToday = getLocalDate(now, 'UTC')] = sites
    .map(({ timezone }) => getLocalDate(now, timezone))
    .sort();
  return addDays(earliestToday, 1 - CACHED_DAY_COUNT);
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
  const siteIds = sites.map(({ id }) => id);

  const scope = { user, siteIds, databaseEpoch };
  const position = decodeCursor(query.since ?? '', scope, settings);
  const { since = null, paging } = position ?? {};

  const checks = await loadCheckChanges(
    transaction,
    { since, paging, siteIds, fromDate: getFirstCachedDate(sites, now) },
    now,
  );

  // The next pull starts from the first page's snapshot, so it includes whatever changed between pages.
  const firstPageSnapshot = paging?.firstPageSnapshot ?? snapshot;
  const lastInstanceId = checks.instances.at(-1)?.id;
  const nextPosition: SyncPosition =
    checks.hasMore && lastInstanceId
      ? { since, paging: { firstPageSnapshot, lastInstanceId } }
      : { since: firstPageSnapshot };
  // Configuration is not paged: a later page has only what changed after the first.
  const configurationSince = paging?.firstPageSnapshot ?? since;

  return {
    cursor: encodeCursor(nextPosition, scope, settings),
    isFullSnapshot: position === null,
    serverTime: now,
    user,
    organisation,
    ...(await loadOrganisationChanges(context, configurationSince)),
    ...(await loadSiteChanges(context, siteIds, configurationSince)),
    ...checks,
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
