import {
  addDays,
  CACHED_DAY_COUNT,
  getLocalDate,
  isAlertOpen,
} from '@trivet/domain';
import type { AppThunk, RootState } from '../../store/types';
import { rowsEvicted } from './cacheSlice';
import { removeRows } from './cacheStorage';

/** A check stays, whatever its age, while it has an open alert or a queued record. */
function listExpiredInstances({ cache, queue }: RootState, serverTime: string) {
  const firstDateBySiteId = new Map(
    Object.values(cache.sites).map(({ id, timezone }) => [
      id,
      addDays(getLocalDate(serverTime, timezone), 1 - CACHED_DAY_COUNT),
    ]),
  );
  const retainedIds = new Set([
    ...Object.values(cache.alerts)
      .filter(isAlertOpen)
      .map(alert => alert.instanceId),
    ...queue.orderedEntries.map(entry => entry.upload.instance.id),
  ]);
  return Object.values(cache.instances).filter(
    ({ id, siteId, localDate }) =>
      localDate < (firstDateBySiteId.get(siteId) ?? localDate) &&
      !retainedIds.has(id),
  );
}

/** Takes the server's time, because no later pull would restore what a wrong device clock evicted. */
export function evictExpiredChecks(serverTime: string): AppThunk {
  return async (dispatch, getState, { services }) => {
    const instances = listExpiredInstances(getState(), serverTime);
    if (instances.length === 0) {
      return;
    }
    const instanceIds = new Set(instances.map(({ id }) => id));
    const isExpired = (row: { instanceId: string }) =>
      instanceIds.has(row.instanceId);
    const { records, alerts } = getState().cache;
    const rows = {
      instances,
      records: Object.values(records).filter(isExpired),
      alerts: Object.values(alerts).filter(isExpired),
    };
    await removeRows(services.storage, rows);
    dispatch(rowsEvicted(rows));
  };
}
