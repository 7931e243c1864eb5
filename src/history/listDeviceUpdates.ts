import {
  applyRecords,
  buildHistoryItem,
  type CheckInstance,
  type CheckRecord,
  type HistoryItem,
  type HistoryUpdate,
} from '@trivet/domain';

type DeviceData = {
  /** With the device's records applied. */
  instances: CheckInstance[];
  /** As the server last sent them. */
  cachedInstances: Record<string, CheckInstance>;
  recordsByInstanceId: Record<string, CheckRecord[]>;
};

function updateLoadedItem(
  item: HistoryItem,
  device: DeviceData,
  now: string,
): HistoryUpdate | undefined {
  const missingRecords = (device.recordsByInstanceId[item.id] ?? []).filter(
    record => !item.records.some(({ id }) => id === record.id),
  );
  if (missingRecords.length === 0) {
    return undefined;
  }
  const records = [...item.records, ...missingRecords];
  return {
    previous: item,
    current: buildHistoryItem(applyRecords(item, records), records, now),
  };
}

function updateUnloadedInstance(
  instance: CheckInstance,
  device: DeviceData,
  now: string,
): HistoryUpdate | undefined {
  const records = device.recordsByInstanceId[instance.id] ?? [];
  const cachedInstance = device.cachedInstances[instance.id];
  const isUnsyncedRecheck =
    instance.recheckOfRecordId !== null && !cachedInstance;
  if (!isUnsyncedRecheck && records.every(({ serverTime }) => serverTime)) {
    return undefined;
  }
  // The server generates scheduled instances itself, so it has counted this one as unrecorded.
  const generatedInstance =
    instance.scheduleId === null ? undefined : applyRecords(instance, []);
  return {
    previous: cachedInstance ?? generatedInstance,
    current: buildHistoryItem(instance, records, now),
  };
}

/** Lists what the device has recorded that the server's `loadedItems` and totals do not include. */
export function listDeviceUpdates(
  loadedItems: HistoryItem[],
  device: DeviceData,
  now: string,
): HistoryUpdate[] {
  const loadedIds = new Set(loadedItems.map(({ id }) => id));
  return [
    ...loadedItems.map(item => updateLoadedItem(item, device, now)),
    ...device.instances
      .filter(({ id }) => !loadedIds.has(id))
      .map(instance => updateUnloadedInstance(instance, device, now)),
  ].filter(update => update !== undefined);
}
