import type { CheckInstance } from '@trivet/domain';
import { sql } from 'kysely';
import { buildInstanceAlert } from '../../alerts/buildInstanceAlert';
import {
  alertInsert,
  buildCreateAlertsQuery,
  buildResolveAlertsQuery,
} from '../../alerts/queries';
import { auditInsert, buildAuditEntries } from '../../audit/auditEntries';
import type { Database } from '../../database/connection';
import { defineBulkInsert } from '../../database/defineBulkInsert';
import { defineStatement } from '../../database/defineStatement';
import { buildSaveContactsQuery } from '../../sync/deviceContacts';
import { buildSaveInstancesQuery, instanceInsert } from '../instanceQueries';
import { RECORD_COLUMNS } from '../queries';
import type { UploadBatch } from './uploadBatch';

const recordInsert = defineBulkInsert('records', RECORD_COLUMNS);
const actionInsert = defineBulkInsert('correctiveActions', [
  'id',
  'recordId',
  'action',
  'responsible',
  'recheckValueC',
  'recheckDueAt',
  'createdAt',
]);

function listInstances(
  { instancesById }: UploadBatch,
  ids: Set<string>,
): CheckInstance[] {
  return [...instancesById.values()].filter(({ id }) => ids.has(id));
}

function buildValues(batch: UploadBatch) {
  const { writes, uploader, deviceId, serverTime, changeXidsById } = batch;
  const { newRecords } = writes;
  const recordedInstances = listInstances(
    batch,
    new Set(newRecords.map(({ instanceId }) => instanceId)),
  );
  const lateInstances = recordedInstances.filter(({ isLate }) => isLate);
  const onTimeInstances = recordedInstances.filter(({ isLate }) => !isLate);
  // A late check counts as missed, so it gets that alert even if it arrives before the alert job runs.
  const missedAlerts = lateInstances.map(instance =>
    buildInstanceAlert('missed', instance, serverTime),
  );

  return {
    deviceId,
    serverTime,
    changeXidsById,
    siteIds: recordedInstances.map(({ siteId }) => siteId),
    lateIds: lateInstances.map(({ id }) => id),
    onTimeIds: onTimeInstances.map(({ id }) => id),
    instances: instanceInsert.serialiseRows(
      listInstances(batch, writes.instanceIds),
    ),
    records: recordInsert.serialiseRows(newRecords),
    edits: [...writes.editedRecords],
    actions: actionInsert.serialiseRows(
      newRecords.flatMap(record => record.correctiveActions),
    ),
    photos: writes.photos.map(photo => ({
      ...photo,
      content: photo.content.toString('base64'),
    })),
    alerts: alertInsert.serialiseRows([
      ...writes.alerts.values(),
      ...missedAlerts,
    ]),
    auditEntries: auditInsert.serialiseRows(
      buildAuditEntries(uploader, serverTime, writes.auditChanges),
    ),
  };
}

// The instances are the main statement, so their rows are checked and locked before any other.
const saveValues = defineStatement<ReturnType<typeof buildValues>>(
  bindValue => {
    const now = bindValue('serverTime');
    return sql`
    with
      new_records as (${recordInsert.buildQuery(bindValue('records'))}),
      edited_records as (
        update records set flags = edit.flags, photo_uri = edit."photoUri"
        from json_to_recordset(${bindValue('edits')})
          as edit (id uuid, flags text[], "photoUri" text)
        where records.id = edit.id
      ),
      new_actions as (${actionInsert.buildQuery(bindValue('actions'))}),
      new_photos as (
        insert into photos (record_id, content_type, content)
        select "recordId", "contentType", decode(content, 'base64')
        from json_to_recordset(${bindValue('photos')})
          as photo ("recordId" uuid, "contentType" text, content text)
      ),
      new_alerts as (${buildCreateAlertsQuery(bindValue('alerts'))}),
      on_time_alerts as (${buildResolveAlertsQuery(bindValue('onTimeIds'), now)}),
      late_alerts as (${buildResolveAlertsQuery(bindValue('lateIds'), now, ['overdue'])}),
      contacts as (${buildSaveContactsQuery(bindValue('deviceId'), bindValue('siteIds'), now)}),
      new_audit_entries as (${auditInsert.buildQuery(bindValue('auditEntries'))})
    ${buildSaveInstancesQuery(bindValue('instances'), bindValue('changeXidsById'))}
  `;
  },
);

/** Writes `batch` in one statement, and so in one transaction. It fails if one of its instances has changed since `loadBatch`. */
export async function saveBatch(
  database: Database,
  batch: UploadBatch,
): Promise<void> {
  await saveValues(database, buildValues(batch));
}
