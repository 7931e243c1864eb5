import type { Alert, AuditEntry, StoredInstance } from '@trivet/domain';
import type { ServerControls } from './serverControls';

/** Includes cancelled instances, in order of local date and time. */
export function listStoredInstances(server: ServerControls, siteId: string) {
  return server.queryRows<StoredInstance>(
    'select * from instances where site_id = $1 order by local_date, local_time',
    [siteId],
  );
}

/** Returns "YYYY-MM-DD HH:mm" for each instance that is not cancelled. */
export async function listDueTimes(server: ServerControls, siteId: string) {
  const instances = await listStoredInstances(server, siteId);
  return instances
    .filter(({ cancelledAt }) => cancelledAt === null)
    .map(({ localDate, localTime }) => `${localDate} ${localTime}`);
}

export function listStoredAlerts(server: ServerControls, siteId: string) {
  return server.queryRows<Alert>(
    'select * from alerts where site_id = $1 order by created_at, kind',
    [siteId],
  );
}

/** Oldest first. */
export function listAuditEntries(server: ServerControls, entityId: string) {
  return server.queryRows<AuditEntry>(
    'select * from audit_entries where entity_id = $1 order by sequence_number',
    [entityId],
  );
}
