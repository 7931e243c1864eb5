import type { CheckRecord } from '@trivet/domain';
import { getBadge } from '../checks/checkBadges';
import type { BadgeProps } from '../components/Badge';
import { useAppSelector } from '../store/hooks';
import { selectQueueEntry } from './queue/queueSelectors';
import { useIsUploadDelayed } from './useIsUploadDelayed';

/** Returns the tag of a check whose `records` have not all reached the server. */
export function useSyncTags(records: CheckRecord[]): BadgeProps[] {
  const isRejected = useAppSelector(state =>
    records.some(
      ({ id }) => selectQueueEntry(state, id)?.status === 'rejected',
    ),
  );
  const isDelayed = useIsUploadDelayed(
    records.some(record => record.syncState === 'pending'),
  );

  if (isRejected) {
    return [getBadge('needsAttention')];
  }
  return isDelayed ? [getBadge('unsynced')] : [];
}
