import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiFailure } from '../api/apiFailure';
import { sessionEnded } from '../auth/sessionSlice';

type SyncState = {
  /** Drives the banner only. A sync is attempted whatever it says. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last sync failed. Null when it succeeded. */
  failure: ApiFailure | null;
};

const initialState: SyncState = {
  isOnline: true,
  isSyncing: false,
  failure: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      const hasReconnected = action.payload && !state.isOnline;
      state.isOnline = action.payload;
      if (hasReconnected) {
        // The failure dates from the time offline, and a new sync is starting.
        state.failure = null;
      }
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncFinished(state, action: PayloadAction<ApiFailure | null>) {
      state.isSyncing = false;
      state.failure = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => {
      state.failure = null;
    }),
  selectors: {
    selectIsOffline: state =>
      !state.isOnline || state.failure?.code === 'unreachable',
  },
});

export const { connectivityChanged, syncStarted, syncFinished } =
  syncSlice.actions;
export const { selectIsOffline } = syncSlice.selectors;
