import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Studio, User } from '@traklin/domain/account/records';

/** The user and studio as of sign-in. Their synced records take precedence. */
export interface Account {
  user: User;
  studio: Studio;
}

interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn';
  /** Kept in memory after a sign-out, because screens render once more before they unmount. */
  account: Account | null;
  /** True when the server, not the user, ended the last session. */
  wasRevoked: boolean;
}

const initialState: SessionState = { status: 'starting', account: null, wasRevoked: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, action: PayloadAction<Account>): SessionState => ({
      status: 'signedIn',
      account: action.payload,
      wasRevoked: false,
    }),
    endSession: (_state, action: PayloadAction<Omit<SessionState, 'status'>>): SessionState => ({
      status: 'signedOut',
      ...action.payload,
    }),
  },
});

export const { startSession, endSession } = sessionSlice.actions;
