import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import { isFailedEntry, type QueueEntry } from './queueEntry';

/** Also finds the entry of a site that the user cannot access. */
export function selectQueueEntry(
  { queue }: Pick<RootState, 'queue'>,
  recordId: string,
): QueueEntry | undefined {
  return queue.orderedEntries.find(entry => entry.upload.id === recordId);
}

/** The entries of the sites that the user can access, oldest first. The others wait for another user. */
export const selectQueueEntries = createSelector(
  [
    (state: RootState) => state.queue.orderedEntries,
    (state: RootState) => state.cache.sites,
  ],
  (entries, sites) =>
    entries.filter(entry => entry.upload.instance.siteId in sites),
);

export const selectFailedEntries = createSelector(
  [selectQueueEntries],
  entries => entries.filter(isFailedEntry),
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
