import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Session } from '@/lib/session';

interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** The route that a signed-out user tried to open, to be opened after sign-in. */
  pendingPath: string | null;
}

const initialState: SessionState = { isRestored: false, session: null, pendingPath: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, action: PayloadAction<Session>) {
      state.isRestored = true;
      state.session = action.payload;
    },
    sessionEnded: () => ({ ...initialState, isRestored: true }),
    pendingPathSet(state, action: PayloadAction<string>) {
      state.pendingPath = action.payload;
    },
  },
  selectors: {
    selectIsSessionRestored: (state) => state.isRestored,
    selectSession: (state) => state.session,
    selectPendingPath: (state) => state.pendingPath,
  },
});

export const { sessionStarted, sessionEnded, pendingPathSet } = sessionSlice.actions;
export const { selectIsSessionRestored, selectSession, selectPendingPath } = sessionSlice.selectors;
