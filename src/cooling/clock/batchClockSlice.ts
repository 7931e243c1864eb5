// Moving the app's time back would shorten a batch's elapsed time and could turn a fail into a pass.
// The batch's readings therefore move back with it. Where the cause of a change is unknown, the
// interpretation with the longer elapsed time applies.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { exceedsClockTolerance } from '@trivet/domain';
import { coolingDraftsRemoved, coolingDraftsStored } from '../coolingSlice';

/** The two clocks of a sample are not read at exactly the same instant. */
const MIN_ROLLBACK_MS = 1000;

export type ClockSample = { deviceTimeMs: number; uptimeMs: number };

type BatchShift = {
  /** Added to the times at which the batch started and was read. Never positive. */
  shiftMs: number;
  /** `shiftMs` after the first pull since the start. Null until then. */
  confirmedShiftMs: number | null;
};

export type BatchClock = {
  sample: ClockSample;
  /** Indexed by `recordId`. */
  shifts: Record<string, BatchShift>;
};

const initialState: BatchClock = {
  sample: { deviceTimeMs: 0, uptimeMs: 0 },
  shifts: {},
};

/** A lower bound, because uptime pauses while the device sleeps and restarts at a reboot. */
function measureRollbackMs(
  previous: ClockSample,
  current: ClockSample,
): number {
  const minElapsedMs = Math.max(current.uptimeMs - previous.uptimeMs, 0);
  return minElapsedMs - (current.deviceTimeMs - previous.deviceTimeMs);
}

export const batchClockSlice = createSlice({
  name: 'batchClock',
  initialState,
  reducers: {
    batchClockRestored: (
      state,
      action: PayloadAction<BatchClock | undefined>,
    ) => action.payload ?? state,
    clockSampled(state, { payload: sample }: PayloadAction<ClockSample>) {
      const rollbackMs = measureRollbackMs(state.sample, sample);
      Object.assign(state.sample, sample);
      if (rollbackMs >= MIN_ROLLBACK_MS) {
        for (const shift of Object.values(state.shifts)) {
          shift.shiftMs -= rollbackMs;
        }
      }
    },
    /** A pull has changed `clockOffsetMs` by `offsetChangeMs`, so the app's time is now the server's. */
    clockConfirmed(state, { payload: offsetChangeMs }: PayloadAction<number>) {
      for (const shift of Object.values(state.shifts)) {
        if (shift.confirmedShiftMs === null) {
          // The clock may already have been wrong at the start.
          shift.shiftMs = Math.min(shift.shiftMs + offsetChangeMs, 0);
          shift.confirmedShiftMs = shift.shiftMs;
        } else if (
          exceedsClockTolerance(shift.shiftMs - shift.confirmedShiftMs)
        ) {
          shift.shiftMs = shift.confirmedShiftMs;
        }
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(coolingDraftsStored, ({ shifts }, { payload: drafts }) => {
        for (const { recordId, shiftMs } of drafts) {
          shifts[recordId] ??= { shiftMs, confirmedShiftMs: null };
        }
      })
      .addCase(coolingDraftsRemoved, ({ shifts }, { payload: drafts }) => {
        for (const { recordId } of drafts) {
          delete shifts[recordId];
        }
      }),
});

export const { batchClockRestored, clockSampled, clockConfirmed } =
  batchClockSlice.actions;
