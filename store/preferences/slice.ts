import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@traklin/domain/account/session';

/** Settings of this device. They outlast a sign-out. */
export interface Preferences {
  language: 'system' | Language;
  appearance: 'system' | 'light' | 'dark';
  isAppLockEnabled: boolean;
  /** The project that a client with several projects last selected. */
  portalProjectId?: string;
  /** The options last used in the export sheet. */
  exportSettings: {
    format?: 'pdf' | 'xlsx' | 'csv';
    language?: Language;
    paper?: 'a4' | 'letter';
  };
}

const initialState: Preferences = {
  language: 'system',
  appearance: 'system',
  isAppLockEnabled: false,
  exportSettings: {},
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;
