import { useEffect } from 'react';
import { useGetRecordQuery } from '../api/recordsApi';
import { useAppSelector } from '../store/hooks';
import { isReadingStored } from '../sync/queue/queueEntry';
import { selectQueueEntry } from '../sync/queue/queueSelectors';
import { type LinkedRecord, selectLinkedRecord } from './recordSelectors';

/** Returns the server's copy of a record when it is up to date, and otherwise the device's. */
export function useRecordDetail(recordId: string, now: string) {
  const localRecord = useAppSelector(state =>
    selectLinkedRecord(state, recordId, now),
  );
  const queueEntry = useAppSelector(state => selectQueueEntry(state, recordId));
  const isQueued = queueEntry !== undefined;
  const isOnlyOnDevice = isQueued && !isReadingStored(queueEntry);
  const query = useGetRecordQuery(recordId, { skip: isOnlyOnDevice });
  const { currentData: serverRecord, refetch } = query;

  // A photo leaves the queue after its sync's pull, so nothing else would load its photoUri.
  useEffect(() => {
    if (!isQueued) {
      refetch();
    }
  }, [isQueued, refetch]);

  // Only the device holds a re-check or a second record that it has not uploaded.
  const hasUnsyncedLinks = [
    ...(localRecord?.otherRecords ?? []),
    ...(localRecord?.recheck?.records ?? []),
  ].some(({ serverTime }) => serverTime === null);
  const isServerCopyOutdated = hasUnsyncedLinks || query.isError;
  const record: LinkedRecord | undefined = isServerCopyOutdated
    ? (localRecord ?? serverRecord)
    : (serverRecord ?? localRecord);

  return {
    record,
    auditEntries: serverRecord?.auditEntries,
    isOnlyOnDevice,
    error: query.isFetching ? undefined : query.error,
    refetch,
  };
}
