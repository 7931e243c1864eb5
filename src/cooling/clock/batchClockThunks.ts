import type { Services } from '../../services/Services';
import { readJsonValue, writeJsonValues } from '../../store/jsonStorage';
import type { AppThunk, StartListening } from '../../store/types';
import {
  type BatchClock,
  batchClockRestored,
  type ClockSample,
  clockSampled,
} from './batchClockSlice';

const BATCH_CLOCK_KEY = 'batchClock';
const SAMPLE_INTERVAL_MS = 5000;

export function readClockSample(services: Services): ClockSample {
  return {
    deviceTimeMs: services.clock.getCurrentTime().getTime(),
    uptimeMs: services.getUptimeMs(),
  };
}

/** Does nothing while no batch is open. */
export function sampleDeviceClock(): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    if (Object.keys(getState().coolingDrafts).length > 0) {
      dispatch(clockSampled(readClockSample(services)));
    }
  };
}

/** Returns the function that stops sampling. */
export function watchDeviceClock(): AppThunk<() => void> {
  return dispatch => {
    const interval = setInterval(
      () => dispatch(sampleDeviceClock()),
      SAMPLE_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  };
}

export function restoreBatchClock(): AppThunk {
  return async (dispatch, _getState, { services: { storage } }) => {
    dispatch(
      batchClockRestored(
        await readJsonValue<BatchClock>(storage, BATCH_CLOCK_KEY),
      ),
    );
  };
}

export function addBatchClockListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.batchClock !== previousState.batchClock,
    effect: (_action, { getState, extra }) =>
      writeJsonValues(extra.services.storage, {
        [BATCH_CLOCK_KEY]: getState().batchClock,
      }),
  });
}
