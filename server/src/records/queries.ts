import { type CheckRecord, getSyncState, groupBy } from '@trivet/domain';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';

export const RECORD_COLUMNS = [
  'id',
  'instanceId',
  'siteId',
  'templateId',
  'templateVersion',
  'userId',
  'userName',
  'teamMemberId',
  'teamMemberName',
  'uploadedBy',
  'uploadedByName',
  'deviceId',
  'deviceTime',
  'serverTime',
  'itemResults',
  'valueC',
  'coolingReadings',
  'skipReason',
  'probe',
  'dishOrSupplier',
  'note',
  'photoUri',
  'outcome',
  'flags',
  'voidedAt',
  'voidedBy',
  'voidReason',
] as const;

export type RecordRow = Pick<CheckRecord, (typeof RECORD_COLUMNS)[number]>;

/** Completes `rows` in place with their `syncState` and corrective actions. */
async function hydrateRecords(
  database: Database,
  rows: RecordRow[],
): Promise<CheckRecord[]> {
  const actions = await database
    .selectFrom('correctiveActions')
    .selectAll()
    .where('recordId', '=', matchAny(rows.map(({ id }) => id)))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const actionsByRecordId = groupBy(actions, ({ recordId }) => recordId);
  return rows.map(row =>
    Object.assign(row, {
      syncState: getSyncState(row),
      correctiveActions: actionsByRecordId.get(row.id) ?? [],
    }),
  );
}

/** `instanceIds` come from a scoped query. Records are in `deviceTime` order. */
export async function listInstanceRecords(
  database: Database,
  instanceIds: string[],
): Promise<CheckRecord[]> {
  const rows = await database
    .selectFrom('records')
    .select(RECORD_COLUMNS)
    .where('instanceId', '=', matchAny(instanceIds))
    .orderBy('deviceTime')
    .orderBy('id')
    .execute();
  return hydrateRecords(database, rows);
}
