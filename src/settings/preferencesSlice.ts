import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_REMINDER_LEAD_MINS,
  MAX_CACHED_SITES,
  removeDuplicates,
} from '@trivet/domain';
import { sessionEnded } from '../auth/sessionSlice';

/** Settings and measurements that belong to the device. Every change is persisted. */
export type Preferences = {
  reminderLeadMins: number;
  /** Most recently opened first. The first is the site on Today. */
  recentSiteIds: string[];
  /** The server's time at the last successful pull. */
  lastSyncAt: string | null;
  /** Added to the device's time. 0 unless the last pull measured an offset beyond the tolerance. */
  clockOffsetMs: number;
};

const initialState: Preferences = {
  reminderLeadMins: DEFAULT_REMINDER_LEAD_MINS,
  recentSiteIds: [],
  lastSyncAt: null,
  clockOffsetMs: 0,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
    siteOpened(state, action: PayloadAction<string>) {
      state.recentSiteIds = removeDuplicates([
        action.payload,
        ...state.recentSiteIds,
      ]).slice(0, MAX_CACHED_SITES);
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => {
      state.recentSiteIds = [];
    }),
});

export const { preferencesChanged, siteOpened } = preferencesSlice.actions;
