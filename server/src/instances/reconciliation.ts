import {
  addDays,
  getLocalDate,
  groupBy,
  reconcileSchedule,
  type Reconciliation,
  removeDuplicates,
  splitIntoBatches,
  type StoredInstance,
} from '@trivet/domain';
import { INSTANCE_COLUMNS } from '../database/columns';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import type { WriteContext } from '../transactions';
import { generateMissingInstances } from './generation';
import { loadSources, type ScheduleFilter, type StoredSource } from './sources';
import { insertInstances, updateInstances } from './writes';

/** Bounds memory when a closure reaches far into the past of many sites. */
const SCHEDULES_PER_BATCH = 200;

/** `fromDate` is the first local date that a closure's change affects. */
type AffectedSchedules = ScheduleFilter & { fromDate?: string };

/** Locks the current instances of `sources`, and the unrecorded ones from `fromDate`. */
function lockInstances(
  { database, now }: WriteContext,
  sources: StoredSource[],
  fromDate: string | undefined,
): Promise<StoredInstance[]> {
  // No timezone's date is more than a day behind UTC's.
  const earliestToday = addDays(getLocalDate(now, 'UTC'), -1);
  const siteIds = removeDuplicates(sources.map(({ site }) => site.id));
  const scheduleIds = sources.map(({ schedule }) => schedule.id);
  return database
    .selectFrom('instances')
    .select([...INSTANCE_COLUMNS, 'cancelReason'])
    .where('siteId', '=', matchAny(siteIds))
    .where('scheduleId', '=', matchAny(scheduleIds))
    .where(eb =>
      eb('localDate', '>=', earliestToday).or(
        eb('localDate', '>=', fromDate ?? earliestToday).and(
          'outcome',
          'is',
          null,
        ),
      ),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Runs one statement for each distinct value, of which there are few. */
async function updateScheduleColumn(
  transaction: Database,
  column: 'effectiveFrom' | 'generatedThrough',
  results: (Reconciliation & { source: StoredSource })[],
): Promise<void> {
  for (const [value, group] of groupBy(results, result => result[column])) {
    await transaction
      .updateTable('schedules')
      .set(column, value)
      .where('id', '=', matchAny(group.map(({ source }) => source.schedule.id)))
      .execute();
  }
}

async function reconcileBatch(
  context: WriteContext,
  sources: StoredSource[],
  previousSourcesById: Map<string, StoredSource>,
  fromDate: string | undefined,
): Promise<void> {
  const { database, now } = context;
  const instances = await lockInstances(context, sources, fromDate);
  const instancesByScheduleId = groupBy(instances, row => row.scheduleId);
  const results = sources.map(source => {
    const { id } = source.schedule;
    const result = reconcileSchedule({
      source,
      previousSource: previousSourcesById.get(id) ?? source,
      instances: instancesByScheduleId.get(id) ?? [],
      now,
    });
    return { ...result, source };
  });

  await insertInstances(
    database,
    results.flatMap(result => result.createdInstances),
  );
  await updateInstances(
    database,
    results.flatMap(result => result.updatedInstances),
    now,
  );
  await updateScheduleColumn(
    database,
    'effectiveFrom',
    results.filter(
      result => result.effectiveFrom !== result.source.schedule.effectiveFrom,
    ),
  );
  await updateScheduleColumn(
    database,
    'generatedThrough',
    results.filter(
      result => result.generatedThrough !== result.source.generatedThrough,
    ),
  );
}

/**
 * Runs `write`, which changes a schedule, site, template or closure, and
 * reconciles the instances of the `affected` schedules with it. Call it
 * inside `changeConfiguration`.
 */
export async function writeAndReconcile<Result>(
  context: WriteContext,
  affected: AffectedSchedules,
  write: () => Promise<Result>,
): Promise<Result> {
  const previousSources = await loadSources(context.database, affected);
  // Dates that the job has not reached yet belong to the previous configuration.
  await generateMissingInstances(context, previousSources);

  const result = await write();

  const previousSourcesById = new Map(
    previousSources.map(source => [source.schedule.id, source]),
  );
  const sources = await loadSources(context.database, affected);
  for (const batch of splitIntoBatches(sources, SCHEDULES_PER_BATCH)) {
    await reconcileBatch(
      context,
      batch,
      previousSourcesById,
      affected.fromDate,
    );
  }
  return result;
}
