import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CoolingDraft } from './coolingDraft';

/** Mirrors the stored drafts by `recordId`. Every action here follows a completed storage write. */
const initialState: Record<string, CoolingDraft> = {};

export const coolingSlice = createSlice({
  name: 'coolingDrafts',
  initialState,
  reducers: {
    coolingDraftsStored(state, action: PayloadAction<CoolingDraft[]>) {
      for (const draft of action.payload) {
        state[draft.recordId] = draft;
      }
    },
    coolingDraftsRemoved(state, action: PayloadAction<CoolingDraft[]>) {
      for (const draft of action.payload) {
        delete state[draft.recordId];
      }
    },
  },
});

export const { coolingDraftsStored, coolingDraftsRemoved } =
  coolingSlice.actions;
