import {
  type CoolingReading,
  getCoolingLimits,
  startInstance,
} from '@trivet/domain';
import { v4 as generateUuid } from 'uuid';
import { EMPTY_DETAILS } from '../recording/details/recordDetails';
import { captureRecordOrigin } from '../recording/recordOrigin';
import type { AppThunk, StartListening } from '../store/types';
import { syncStarted } from '../sync/syncSlice';
import { clockSampled } from './clock/batchClockSlice';
import { readClockSample } from './clock/batchClockThunks';
import type { CoolingDraft } from './coolingDraft';
import { selectClosedDrafts } from './coolingSelectors';
import { coolingDraftsRemoved, coolingDraftsStored } from './coolingSlice';
import { removeCoolingDrafts, writeCoolingDraft } from './coolingStorage';

type NewBatch = Pick<
  CoolingDraft,
  'instance' | 'template' | 'timezone' | 'dish'
>;

/** Resolves once `draft` is durable. If the write fails it rejects and the state is unchanged. */
export function storeCoolingDraft(draft: CoolingDraft): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await writeCoolingDraft(services.storage, draft);
    dispatch(coolingDraftsStored([draft]));
  };
}

/** `startedAt` is the time of saving, not `reading.at`: a backdated start cannot undo a missed check. */
export function startBatch(batch: NewBatch, reading: CoolingReading): AppThunk {
  return async (dispatch, _getState, { services, syncScheduler }) => {
    dispatch(clockSampled(readClockSample(services)));
    const origin = dispatch(captureRecordOrigin(batch.instance.siteId));
    const { coolingMaxMins } = getCoolingLimits(batch.template);
    await dispatch(
      storeCoolingDraft({
        ...batch,
        recordId: generateUuid(),
        instance: startInstance(
          batch.instance,
          origin.deviceTime,
          coolingMaxMins,
        ),
        origin,
        details: EMPTY_DETAILS,
        readings: [reading],
        shiftMs: 0,
      }),
    );
    syncScheduler.requestSync();
  };
}

/** Deletes closed drafts. A sync follows each save and each launch, so a failed deletion is retried. */
export function addClosedDraftListener(startListening: StartListening): void {
  startListening({
    actionCreator: syncStarted,
    effect: async (_action, { dispatch, getState, extra }) => {
      const drafts = selectClosedDrafts(getState());
      if (drafts.length > 0) {
        await removeCoolingDrafts(extra.services.storage, drafts);
        dispatch(coolingDraftsRemoved(drafts));
      }
    },
  });
}
