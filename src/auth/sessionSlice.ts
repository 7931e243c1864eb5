import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@trivet/domain';
import type { SessionEndReason } from '../api/tokenManager';

type SessionState = {
  user: User | null;
  /** Why the server ended the previous session. Null after the user signs out. */
  endReason: SessionEndReason | null;
};

const initialState: SessionState = { user: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<User>) => ({
      user: action.payload,
      endReason: null,
    }),
    sessionEnded: (_state, action: PayloadAction<SessionEndReason | null>) => ({
      user: null,
      endReason: action.payload,
    }),
    userChanged(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
  },
});

export const { sessionStarted, sessionEnded, userChanged } =
  sessionSlice.actions;
