import {
  PUSHED_ALERT_KINDS,
  type PushedAlert,
  type User,
} from '@trivet/domain';
import { sql } from 'kysely';
import { loadNamedAlerts } from '../alerts/alertDetails';
import { IS_ALERT_OPEN } from '../alerts/queries';
import { ALERT_COLUMNS, USER_COLUMNS } from '../database/columns';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import { SITE_ROW_STAMPS } from '../sync/hasChanges';
import { isChangedSince } from '../sync/isChangedSince';

type ChangeSummary = {
  /** The `since` of the next read. */
  snapshot: string;
  /** Sites with a changed schedule, closure, team member, instance, record or alert. */
  changedSiteIds: string[];
  /** Sites whose own row changed. */
  editedSiteIds: string[];
  hasTemplateChanged: boolean;
};

export type OrganisationChanges = ChangeSummary & {
  newAlerts: PushedAlert[];
  activeUsers: User[];
};

export async function readCurrentSnapshot(database: Database): Promise<string> {
  const { snapshot } = await database
    .selectNoFrom(sql<string>`pg_current_snapshot()`.as('snapshot'))
    .executeTakeFirstOrThrow();
  return snapshot;
}

function summariseChanges(
  transaction: Database,
  orgId: string,
  since: string,
): Promise<ChangeSummary> {
  return transaction
    .selectNoFrom([
      sql<string>`pg_current_snapshot()`.as('snapshot'),
      sql<string[]>`array(
        select sites.id from sites cross join lateral (
          select from (${SITE_ROW_STAMPS}) as site_rows
          where site_id = sites.id and ${isChangedSince('siteRows', since)}
          limit 1
        ) as changed_row
        where org_id = ${orgId}
      )`.as('changedSiteIds'),
      sql<string[]>`array(
        select id from sites
        where org_id = ${orgId} and ${isChangedSince('sites', since)}
      )`.as('editedSiteIds'),
      sql<boolean>`exists(
        select from templates
        where org_id = ${orgId} and ${isChangedSince('templates', since)}
      )`.as('hasTemplateChanged'),
    ])
    .executeTakeFirstOrThrow();
}

/** An alert that changed and is open was created or reopened, since every other write closes it. */
async function listNewAlerts(
  transaction: Database,
  siteIds: string[],
  since: string,
): Promise<PushedAlert[]> {
  const alerts = await transaction
    .selectFrom('alerts')
    .select(ALERT_COLUMNS)
    .where('siteId', '=', matchAny(siteIds))
    .where(isChangedSince('alerts', since))
    .where('kind', 'in', PUSHED_ALERT_KINDS)
    .where(IS_ALERT_OPEN)
    .execute();
  const namedAlerts = await loadNamedAlerts(transaction, alerts);
  return namedAlerts.map(({ id, kind, refId, site, checkName, record }) => ({
    id,
    kind: kind as PushedAlert['kind'],
    refId,
    siteId: site.id,
    siteName: site.name,
    checkName,
    valueC: record?.valueC ?? null,
    deviceId: record?.deviceId ?? null,
  }));
}

/** Reads the changes and the users' access in one snapshot, so that no change after a revocation is delivered. */
export function readOrganisationChanges(
  database: Database,
  request: { orgId: string; since: string; userIds: string[] },
): Promise<OrganisationChanges> {
  const { orgId, since, userIds } = request;
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction => {
      const summary = await summariseChanges(transaction, orgId, since);
      const { changedSiteIds } = summary;
      return {
        ...summary,
        newAlerts: await listNewAlerts(transaction, changedSiteIds, since),
        activeUsers: await transaction
          .selectFrom('users')
          .select(USER_COLUMNS)
          .where('id', '=', matchAny(userIds))
          .where('active', '=', true)
          .execute(),
      };
    });
}
