import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type OpenForm = { instanceId: string; sequenceNumber: number };

/** The sequence number of each instance's most recently opened form. */
const initialState: Record<string, number> = {};

export const openFormsSlice = createSlice({
  name: 'openForms',
  initialState,
  reducers: {
    formOpened(state, { payload }: PayloadAction<OpenForm>) {
      state[payload.instanceId] = payload.sequenceNumber;
    },
  },
});

export const { formOpened } = openFormsSlice.actions;
