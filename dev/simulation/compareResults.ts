import type { CheckRecord } from '@trivet/domain';
import { isDeepStrictEqual } from 'node:util';
import { selectAlerts, selectRecords } from '../../src/sync/localDataSelectors';
import type { Simulation } from './events';
import type { SavedRecord } from './saveRandomRecords';
import { AppCrashError, type SimulatedDevice } from './startSimulatedDevice';

type StoredRecord = SavedRecord &
  Pick<CheckRecord, 'flags'> & {
    alertCount: number;
    actionCount: number;
    creationCount: number;
  };

const STORED_RECORDS_SQL = `
  select id, user_id as "userId", value_c::float8 as "valueC", outcome, flags,
    exists (select from photos where record_id = records.id) as "hasPhoto",
    coalesce(alert_count, 0)::int as "alertCount",
    coalesce(action_count, 0)::int as "actionCount",
    coalesce(creation_count, 0)::int as "creationCount"
  from records
  left join (
    select ref_id as id, count(*) as alert_count from alerts where kind = 'fail' group by 1
  ) as fail_alerts using (id)
  left join (
    select record_id as id, count(*) as action_count from corrective_actions group by 1
  ) as actions using (id)
  left join (
    select entity_id as id, count(*) as creation_count from audit_entries where action = 'create' group by 1
  ) as creations using (id)
`;

const SITE_ROWS_SQL = `
  select concat(id, outcome, array_to_string(flags, ','), photo_uri) as summary from records where site_id = $1
  union all select concat(id, outcome, completed_record_id) from instances where site_id = $1
  union all select concat(id, kind) from alerts where site_id = $1
`;

async function isDeviceInSync(
  { server }: Simulation,
  device: SimulatedDevice,
): Promise<boolean> {
  const state = device.getStore().getState();
  const deviceRows = [
    ...selectRecords(state).map(row => [
      row.id,
      row.outcome,
      row.flags,
      row.photoUri,
    ]),
    ...Object.values(state.cache.instances).map(row => [
      row.id,
      row.outcome,
      row.completedRecordId,
    ]),
    ...selectAlerts(state).map(row => [row.id, row.kind]),
  ];
  const { rows } = await server.database.query(SITE_ROWS_SQL, [device.site.id]);
  return isDeepStrictEqual(
    deviceRows.map(fields => fields.join('')).sort(),
    rows.map(({ summary }) => summary).sort(),
  );
}

function countMatches<Item>(
  items: Item[],
  isMatch: (item: Item) => boolean,
): number {
  return items.filter(isMatch).length;
}

function hasExpectedAlerts({
  outcome,
  flags,
  alertCount,
}: StoredRecord): boolean {
  if (outcome === 'fail') {
    return alertCount === 1;
  }
  // A pass raises an alert when it is outside newer limits.
  return alertCount <= (flags.includes('limits_changed') ? 1 : 0);
}

/** Compares what the apps saved with the database and with each device. Every count in `defects` must be 0. */
export async function compareResults(simulation: Simulation) {
  const { server, devices, savedRecords } = simulation;
  const { rows } =
    await server.database.query<StoredRecord>(STORED_RECORDS_SQL);
  const storedIds = new Set(rows.map(({ id }) => id));
  const savedById = new Map(savedRecords.map(record => [record.id, record]));
  const syncResults: boolean[] = [];
  for (const device of devices) {
    syncResults.push(await isDeviceInSync(simulation, device));
  }

  return {
    totals: {
      savedCount: savedRecords.length,
      storedCount: rows.length,
      failCount: countMatches(rows, row => row.outcome === 'fail'),
      photoCount: countMatches(rows, row => row.hasPhoto),
      conflictCount: countMatches(rows, row => row.flags.includes('conflict')),
    },
    defects: {
      lostCount: countMatches(savedRecords, ({ id }) => !storedIds.has(id)),
      duplicatedCount: countMatches(
        rows,
        row =>
          !savedById.has(row.id) ||
          row.creationCount > 1 ||
          row.actionCount > 1,
      ),
      alteredCount: countMatches(
        rows,
        ({ id, userId, valueC, outcome, hasPhoto }) =>
          !isDeepStrictEqual(savedById.get(id), {
            id,
            userId,
            valueC,
            outcome,
            hasPhoto,
          }),
      ),
      incompleteCount: countMatches(
        rows,
        row =>
          row.creationCount === 0 ||
          (row.outcome === 'fail' && row.actionCount === 0),
      ),
      alertMismatchCount: countMatches(rows, row => !hasExpectedAlerts(row)),
      outOfSyncDeviceCount: countMatches(syncResults, isInSync => !isInSync),
    },
    appErrors: devices
      .flatMap(({ services }) => services.crashReporter.recordedErrors)
      .filter(error => !(error instanceof AppCrashError)),
  };
}
