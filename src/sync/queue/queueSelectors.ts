import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import type { QueueEntry } from './queueEntry';

/** The entries of the sites that the user can access, oldest first. The others wait for another user. */
export const selectQueueEntries = createSelector(
  [
    (state: RootState) => state.queue.entries,
    (state: RootState) => state.cache.sites,
  ],
  (entries, sites) =>
    Object.values(entries)
      .filter(entry => entry.upload.instance.siteId in sites)
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber),
);

export const selectEntriesByStatus = createSelector(
  [
    selectQueueEntries,
    (_state: RootState, status: QueueEntry['status']) => status,
  ],
  (entries, status) => entries.filter(entry => entry.status === status),
);

/** Counts the entries that no sync will resolve without the user. */
export function selectAttentionCount(state: RootState): number {
  return (
    selectEntriesByStatus(state, 'rejected').length +
    state.queue.unreadableKeys.length
  );
}
