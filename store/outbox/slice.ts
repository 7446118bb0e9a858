import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { endSession } from '@/store/session/slice';

import type { OutboxEntry } from './entry';

interface OutboxState {
  /** In ascending `sequence`. */
  entries: OutboxEntry[];
  /** Not stored: after a restart the entry is sent again, and the server ignores its key. */
  acknowledgedKeys: Record<string, true>;
  activeUpload: { key: string; fraction: number } | null;
}

const initialState: OutboxState = { entries: [], acknowledgedKeys: {}, activeUpload: null };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    appendEntries(state, action: PayloadAction<OutboxEntry[]>) {
      state.entries.push(...action.payload);
    },
    replaceEntry(state, { payload: replacement }: PayloadAction<OutboxEntry>) {
      const index = state.entries.findIndex((entry) => entry.sequence === replacement.sequence);
      if (index >= 0) state.entries[index] = replacement;
    },
    acknowledgeEntry(state, { payload: key }: PayloadAction<string>) {
      state.acknowledgedKeys[key] = true;
    },
    removeEntries(state, action: PayloadAction<string[]>) {
      const keys = new Set(action.payload);
      state.entries = state.entries.filter((entry) => !keys.has(entry.key));
      for (const key of keys) delete state.acknowledgedKeys[key];
    },
    setActiveUpload(state, action: PayloadAction<OutboxState['activeUpload']>) {
      state.activeUpload = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(endSession, () => initialState),
});

export const { appendEntries, replaceEntry, acknowledgeEntry, removeEntries, setActiveUpload } =
  outboxSlice.actions;
