import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueueEntry } from './queueEntry';

/** Mirrors the stored queue. Every action here follows a completed storage write. */
type QueueState = {
  entries: Record<string, QueueEntry>;
  nextSequenceNumber: number;
  /** The storage keys of entries that cannot be parsed. */
  unreadableKeys: string[];
};

const initialState: QueueState = {
  entries: {},
  nextSequenceNumber: 1,
  unreadableKeys: [],
};

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    entriesStored(state, action: PayloadAction<QueueEntry[]>) {
      for (const entry of action.payload) {
        state.entries[entry.upload.id] = entry;
        state.nextSequenceNumber = Math.max(
          state.nextSequenceNumber,
          entry.sequenceNumber + 1,
        );
      }
    },
    unreadableKeysChanged(state, action: PayloadAction<string[]>) {
      state.unreadableKeys = action.payload;
    },
    entriesRemoved(state, action: PayloadAction<QueueEntry[]>) {
      for (const entry of action.payload) {
        delete state.entries[entry.upload.id];
      }
    },
  },
});

export const { entriesStored, entriesRemoved, unreadableKeysChanged } =
  queueSlice.actions;
