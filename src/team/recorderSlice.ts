import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addMinutes, type Instant, isAfter } from '@trivet/domain';
import { sessionEnded } from '../auth/sessionSlice';

const IDLE_TIMEOUT_MINS = 15;

type RecorderSelection = {
  siteId: string;
  /** Null for the account holder. */
  teamMemberId: string | null;
  lastActiveAt: string;
};

/** Not persisted, so a restarted app asks again. */
type RecorderState = { selection: RecorderSelection | null };

const initialState: RecorderState = { selection: null };

export function isSelectionExpired(
  { lastActiveAt }: RecorderSelection,
  now: Instant,
): boolean {
  return !isAfter(addMinutes(lastActiveAt, IDLE_TIMEOUT_MINS), now);
}

export const recorderSlice = createSlice({
  name: 'recorder',
  initialState,
  reducers: {
    recorderSelected(state, action: PayloadAction<RecorderSelection>) {
      state.selection = action.payload;
    },
    /** Extends the selection from the given time. An expired one stays expired. */
    recorderActed({ selection }, { payload: now }: PayloadAction<string>) {
      if (selection && !isSelectionExpired(selection, now)) {
        selection.lastActiveAt = now;
      }
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { recorderSelected, recorderActed } = recorderSlice.actions;
