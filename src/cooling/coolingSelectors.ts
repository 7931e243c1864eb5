import { createSelector } from '@reduxjs/toolkit';
import { compareInstants } from '@trivet/domain';
import type { RootState } from '../store/types';
import { selectQueueEntry } from '../sync/queue/queueSelectors';
import { type CoolingDraft, shiftDraft } from './coolingDraft';

/**
 * A draft is closed as soon as its record exists. Queueing the record is thus
 * the only write that closes a batch, and a crash cannot leave it half closed.
 */
export const selectClosedDrafts = createSelector(
  [
    (state: RootState) => state.coolingDrafts,
    (state: RootState) => state.queue,
    (state: RootState) => state.cache.records,
  ],
  (drafts, queue, records) =>
    Object.values(drafts).filter(
      ({ recordId }) =>
        selectQueueEntry({ queue }, recordId) || recordId in records,
    ),
);

/** The open drafts of the sites that the user can access, oldest first. The others wait for another user. */
export const selectOpenDrafts = createSelector(
  [
    (state: RootState) => state.coolingDrafts,
    selectClosedDrafts,
    (state: RootState) => state.cache.sites,
    (state: RootState) => state.batchClock.shifts,
  ],
  (drafts, closedDrafts, sites, shifts) =>
    Object.values(drafts)
      .filter(
        draft =>
          draft.instance.siteId in sites && !closedDrafts.includes(draft),
      )
      .map(draft => shiftDraft(draft, shifts[draft.recordId]?.shiftMs))
      .sort((first, second) =>
        compareInstants(first.readings[0].at, second.readings[0].at),
      ),
);

export function selectOpenDraft(
  state: RootState,
  instanceId: string,
): CoolingDraft | undefined {
  return selectOpenDrafts(state).find(
    draft => draft.instance.id === instanceId,
  );
}
