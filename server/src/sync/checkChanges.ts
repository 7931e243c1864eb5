import { getInstanceStatus, type SyncResponse } from '@trivet/domain';
import { sql } from 'kysely';
import { IS_ALERT_OPEN } from '../alerts/queries';
import { ALERT_COLUMNS, INSTANCE_COLUMNS } from '../database/columns';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import { listInstanceRecords } from '../records/queries';
import type { SyncPosition } from './cursor';
import { isChangedSince } from './isChangedSince';

export const INSTANCES_PER_PAGE = 1000;

type CheckFilter = SyncPosition & {
  /** Sites that the user may access. */
  siteIds: string[];
  /** The earliest `localDate` of a snapshot. */
  fromDate: string;
};

type CheckChanges = Pick<
  SyncResponse,
  'instances' | 'records' | 'alerts' | 'hasMore'
>;

function selectSnapshotIds({ siteIds, fromDate }: CheckFilter) {
  return sql`
    select id from instances
      where site_id = any(${siteIds}) and local_date >= ${fromDate}
    union select instance_id from alerts
      where site_id = any(${siteIds}) and ${IS_ALERT_OPEN}
  `;
}

function selectChangedIds({ siteIds, since }: CheckFilter) {
  return sql`
    select id from instances
      where site_id = any(${siteIds}) and ${isChangedSince('instances', since)}
    union select instance_id from records
      where site_id = any(${siteIds}) and ${isChangedSince('records', since)}
    union select instance_id from alerts
      where site_id = any(${siteIds}) and ${isChangedSince('alerts', since)}
  `;
}

async function listInstanceIds(
  transaction: Database,
  filter: CheckFilter,
): Promise<string[]> {
  const { since, paging } = filter;
  const candidates =
    since === null ? selectSnapshotIds(filter) : selectChangedIds(filter);
  const { rows } = await sql<{ id: string }>`
    select id from (${candidates}) as candidates
    where ${paging ? sql`id > ${paging.lastInstanceId}` : sql`true`}
    order by id limit ${INSTANCES_PER_PAGE + 1}
  `.execute(transaction);
  return rows.map(({ id }) => id);
}

/** A page includes each instance with all of its records and alerts, so that a device never holds part of a check. */
export async function loadCheckChanges(
  transaction: Database,
  filter: CheckFilter,
  now: string,
): Promise<CheckChanges> {
  const ids = await listInstanceIds(transaction, filter);
  if (ids.length === 0) {
    return { instances: [], records: [], alerts: [], hasMore: false };
  }
  const pageIds = ids.slice(0, INSTANCES_PER_PAGE);

  const instances = await transaction
    .selectFrom('instances')
    .select(INSTANCE_COLUMNS)
    .where('id', '=', matchAny(pageIds))
    .orderBy('id')
    .execute();
  const records = await listInstanceRecords(transaction, pageIds);
  const alerts = await transaction
    .selectFrom('alerts')
    .select(ALERT_COLUMNS)
    .where('instanceId', '=', matchAny(pageIds))
    .execute();

  return {
    instances: instances.map(instance => ({
      ...instance,
      status: getInstanceStatus(instance, now),
    })),
    records,
    alerts,
    hasMore: ids.length > INSTANCES_PER_PAGE,
  };
}
