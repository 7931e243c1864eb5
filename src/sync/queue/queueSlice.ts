import {
  createSlice,
  current,
  freeze,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { QueueEntry } from './queueEntry';

/** Mirrors the stored queue. Every action here follows a completed storage write. */
type QueueState = {
  /** Oldest first. Each save copies and scans it, which is far quicker for an array than for an object. */
  orderedEntries: QueueEntry[];
  nextSequenceNumber: number;
  /** The storage keys of entries that cannot be parsed. */
  unreadableKeys: string[];
};

const initialState: QueueState = {
  orderedEntries: [],
  nextSequenceNumber: 1,
  unreadableKeys: [],
};

function omitEntries(
  entries: QueueEntry[],
  omittedEntries: QueueEntry[],
): QueueEntry[] {
  const omittedIds = new Set(omittedEntries.map(entry => entry.upload.id));
  return entries.filter(entry => !omittedIds.has(entry.upload.id));
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    entriesStored(state, action: PayloadAction<QueueEntry[]>) {
      const entries = omitEntries(current(state).orderedEntries, action.payload)
        .concat(action.payload)
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
      // Immer does not walk through a frozen value.
      state.orderedEntries = freeze(entries);
      state.nextSequenceNumber = Math.max(
        state.nextSequenceNumber,
        (entries.at(-1)?.sequenceNumber ?? 0) + 1,
      );
    },
    unreadableKeysChanged(state, action: PayloadAction<string[]>) {
      state.unreadableKeys = action.payload;
    },
    entriesRemoved(state, action: PayloadAction<QueueEntry[]>) {
      state.orderedEntries = freeze(
        omitEntries(current(state).orderedEntries, action.payload),
      );
    },
  },
});

export const { entriesStored, entriesRemoved, unreadableKeysChanged } =
  queueSlice.actions;
