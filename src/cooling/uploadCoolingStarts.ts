import { isScheduled } from '@trivet/domain';
import { toApiFailure } from '../api/apiFailure';
import { postInstanceStart } from '../api/instancesApi';
import type { AppThunk, RootState } from '../store/types';
import type { CoolingDraft } from './coolingDraft';
import { selectOpenDrafts } from './coolingSelectors';

/** A start that the server refuses must not fail the sync: the batch's record is judged by itself. */
const REFUSAL_STATUSES: (number | null)[] = [404, 422];

/** A start is pending until a pull shows its instance as started or recorded. */
function selectPendingStarts(state: RootState): CoolingDraft[] {
  return selectOpenDrafts(state).filter(({ instance }) => {
    const cachedInstance = state.cache.instances[instance.id];
    return (
      isScheduled(instance) &&
      !cachedInstance?.startedAt &&
      !cachedInstance?.outcome
    );
  });
}

/** Tells the server which scheduled checks have begun, so that it does not report them as missed. */
export function uploadCoolingStarts(signal: AbortSignal): AppThunk {
  return async (_dispatch, getState, { apiClient }) => {
    for (const { instance, origin } of selectPendingStarts(getState())) {
      try {
        await postInstanceStart(apiClient, instance, origin.deviceTime, signal);
      } catch (error) {
        if (!REFUSAL_STATUSES.includes(toApiFailure(error).status)) {
          throw error;
        }
      }
    }
  };
}
