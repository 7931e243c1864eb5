import { type ApiFailure, toApiFailure } from '../api/apiFailure';
import { endSession } from '../auth/sessionThunks';
import { uploadCoolingStarts } from '../cooling/uploadCoolingStarts';
import type { AppThunk } from '../store/types';
import { loadRemainingSites } from './cache/loadRemainingSites';
import { pullChanges } from './pull';
import type { SyncSignals } from './syncScheduler';
import { syncFinished, syncStarted } from './syncSlice';
import { uploadNextPhoto, uploadReadings } from './upload';

function runStep(step: AppThunk): AppThunk<Promise<ApiFailure | null>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await dispatch(step);
      return null;
    } catch (error) {
      const failure = toApiFailure(error);
      if (failure.code === 'unexpected') {
        services.crashReporter.recordError(error);
      }
      return failure;
    }
  };
}

function runSteps({
  signal,
  transferSignal,
}: SyncSignals): AppThunk<Promise<ApiFailure | null>> {
  return async dispatch => {
    await dispatch(loadRemainingSites());
    const uploadFailure =
      (await dispatch(runStep(uploadReadings(signal)))) ??
      (await dispatch(runStep(uploadCoolingStarts(signal))));
    const pullFailure = await dispatch(runStep(pullChanges(signal)));
    if (pullFailure?.status === 403) {
      // Not awaited, because ending the session waits for this sync.
      dispatch(endSession('deactivated'));
    }
    return (
      uploadFailure ??
      pullFailure ??
      dispatch(runStep(uploadNextPhoto(transferSignal)))
    );
  };
}

/** One sync: readings and cooling starts, then the pull even if the upload failed, then a photo. Resolves true on success. */
export function runSync(signals: SyncSignals): AppThunk<Promise<boolean>> {
  return async dispatch => {
    dispatch(syncStarted());
    const failure = await dispatch(runSteps(signals));
    dispatch(syncFinished(failure));
    return failure === null;
  };
}
