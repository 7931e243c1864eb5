import {
  applyRecords,
  type CheckInstance,
  type CheckRecord,
  groupBy,
} from '@trivet/domain';
import type { CoolingDraft } from '../cooling/coolingDraft';
import {
  getEntryRows,
  isFailedEntry,
  isReadingStored,
  type QueueEntry,
} from './queue/queueEntry';

type RecordSources = { cachedRecords: CheckRecord[]; entries: QueueEntry[] };

type InstanceSources = {
  generatedInstances: CheckInstance[];
  entries: QueueEntry[];
  cachedInstances: CheckInstance[];
  coolingDrafts: CoolingDraft[];
};

/** Keeps the last row for each id. */
export function mergeById<Row extends { id: string }>(rows: Row[]): Row[] {
  return [...new Map(rows.map(row => [row.id, row])).values()];
}

/**
 * A queued record takes precedence over the server's copy until its readings
 * are stored. From then on a manager can edit or void it, while its photo waits.
 */
export function mergeRecords({
  cachedRecords,
  entries,
}: RecordSources): CheckRecord[] {
  const recordsById = new Map(cachedRecords.map(record => [record.id, record]));
  for (const entry of entries) {
    const cachedRecord = recordsById.get(entry.upload.id);
    recordsById.set(
      entry.upload.id,
      cachedRecord && isReadingStored(entry)
        ? { ...cachedRecord, syncState: 'pending' }
        : getEntryRows(entry).record,
    );
  }
  return [...recordsById.values()];
}

/** Merges only the records of `instanceIds`. */
export function groupInstanceRecords(
  instanceIds: string[],
  { cachedRecords, entries }: RecordSources,
): Map<string, CheckRecord[]> {
  const ids = new Set(instanceIds);
  const records = mergeRecords({
    cachedRecords: cachedRecords.filter(record => ids.has(record.instanceId)),
    entries: entries.filter(entry => ids.has(entry.upload.instance.id)),
  });
  return groupBy(records, record => record.instanceId);
}

export function mergeInstances(
  sources: InstanceSources,
  isIncluded: (instance: CheckInstance) => boolean,
): CheckInstance[] {
  // A fail can also bring a re-check, on a later date than its own instance's.
  const queuedInstances = sources.entries
    .filter(entry => isIncluded(entry.upload.instance) || isFailedEntry(entry))
    .flatMap(entry => getEntryRows(entry).instances);
  const instances = [
    ...sources.generatedInstances,
    ...queuedInstances,
    ...sources.cachedInstances,
    ...sources.coolingDrafts.map(draft => draft.instance),
  ];
  return mergeById(instances.filter(isIncluded));
}

export function applyLocalRecords(
  instance: CheckInstance,
  records: CheckRecord[] | undefined,
): CheckInstance {
  return records ? applyRecords(instance, records) : instance;
}
