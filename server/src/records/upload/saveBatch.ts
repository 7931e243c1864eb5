import { sql } from 'kysely';
import { buildInstanceAlert } from '../../alerts/buildInstanceAlert';
import {
  buildResolveAlertsQuery,
  createAlerts,
  resolveDeadlineAlerts,
} from '../../alerts/queries';
import { buildAuditQuery } from '../../audit/auditEntries';
import type { Database } from '../../database/connection';
import { buildSaveContactsQuery } from '../../sync/deviceContacts';
import { buildSaveInstancesQuery } from '../instanceQueries';
import { buildInsertRecordsQuery, type RecordRow } from '../queries';
import type { UploadBatch } from './uploadBatch';

/** One statement, because every new record needs each of these writes. */
async function saveCommonWrites(
  transaction: Database,
  { writes, uploader, deviceId, serverTime }: UploadBatch,
): Promise<void> {
  const instances = [...writes.recordedInstances.values()];
  const onTimeIds = instances
    .filter(({ isLate }) => !isLate)
    .map(({ id }) => id);
  const siteIds = instances.map(({ siteId }) => siteId);

  await sql`
    with saved_instances as (${buildSaveInstancesQuery(instances)}),
      new_records as (${buildInsertRecordsQuery(writes.newRecords)}),
      resolved_alerts as (${buildResolveAlertsQuery(onTimeIds, serverTime)}),
      contacts as (${buildSaveContactsQuery(deviceId, siteIds, serverTime)})
    ${buildAuditQuery(uploader, serverTime, writes.auditChanges)}
  `.execute(transaction);
}

async function updateRecords(
  transaction: Database,
  records: RecordRow[],
): Promise<void> {
  const edits = records.map(({ id, flags, photoUri }) => ({
    id,
    flags,
    photoUri,
  }));
  await sql`
    update records set flags = edit.flags, photo_uri = edit."photoUri"
    from json_to_recordset(${JSON.stringify(edits)})
      as edit (id uuid, flags text[], "photoUri" text)
    where records.id = edit.id
  `.execute(transaction);
}

/** A late check counts as missed, so it gets that alert even if it arrives before the alert job runs. */
async function saveAlerts(
  transaction: Database,
  { writes, serverTime }: UploadBatch,
): Promise<void> {
  const lateInstances = [...writes.recordedInstances.values()].filter(
    ({ isLate }) => isLate,
  );
  await createAlerts(transaction, [
    ...writes.alerts.values(),
    ...lateInstances.map(instance =>
      buildInstanceAlert('missed', instance, serverTime),
    ),
  ]);
  await resolveDeadlineAlerts(
    transaction,
    lateInstances.map(({ id }) => id),
    serverTime,
    ['overdue'],
  );
}

/** Runs at most one statement for each kind of write, whatever the size of `batch`. */
export async function saveBatch(
  transaction: Database,
  batch: UploadBatch,
): Promise<void> {
  const { writes } = batch;
  const correctiveActions = writes.newRecords.flatMap(
    record => record.correctiveActions,
  );

  await saveCommonWrites(transaction, batch);
  if (writes.editedRecords.size > 0) {
    await updateRecords(transaction, [...writes.editedRecords]);
  }
  if (correctiveActions.length > 0) {
    await transaction
      .insertInto('correctiveActions')
      .values(correctiveActions)
      .execute();
  }
  if (writes.recheckInstances.length > 0) {
    await transaction
      .insertInto('instances')
      .values(writes.recheckInstances)
      .onConflict(conflict => conflict.column('id').doNothing())
      .execute();
  }
  if (writes.photos.length > 0) {
    await transaction.insertInto('photos').values(writes.photos).execute();
  }
  await saveAlerts(transaction, batch);
}
