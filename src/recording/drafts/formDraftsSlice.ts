import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CheckInstance } from '@trivet/domain';
import type { ReadingValues } from '../readingValues';
import type { CorrectiveActionValues } from '../useCorrectiveActionForm';

export type FormStep = 'reading' | 'correctiveAction';

/** Everything that reopens a record form as the user left it. */
export type FormContent = {
  recordId: string;
  instance: CheckInstance;
  items: string[];
  step: FormStep;
  readingValues: ReadingValues;
  actionValues: CorrectiveActionValues;
};

/** An unsaved form. It outlives the process and the session, until it is saved or discarded. */
export type FormDraft = FormContent & {
  /** When the temperature was last changed, or else when the draft was created. */
  startedAt: string;
};

/** Indexed by instance id. */
const initialState: Record<string, FormDraft> = {};

export const formDraftsSlice = createSlice({
  name: 'formDrafts',
  initialState,
  reducers: {
    formDraftsChanged(state, action: PayloadAction<FormDraft[]>) {
      for (const draft of action.payload) {
        state[draft.instance.id] = draft;
      }
    },
    formDraftRemoved(state, { payload: instanceId }: PayloadAction<string>) {
      delete state[instanceId];
    },
  },
});

export const { formDraftsChanged, formDraftRemoved } = formDraftsSlice.actions;
