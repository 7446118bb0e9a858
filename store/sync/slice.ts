import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '@traklin/domain/error-codes';

import { endSession } from '@/store/session/slice';

interface SyncStatus {
  /** False when the latest request did not reach the server. */
  isOnline: boolean;
  isSocketConnected: boolean;
  isSyncing: boolean;
  isStorageFull: boolean;
  /** The server's clock minus the phone's. Zero until the first reply after a launch. */
  clockOffsetMs: number;
  /** Why the latest sync failed, or null when it succeeded. */
  errorCode: ErrorCode | null;
  /** Set while the pages of a full replacement arrive. */
  progress: { receivedCount: number; totalCount: number } | null;
}

const initialState: SyncStatus = {
  isOnline: true,
  isSocketConnected: false,
  isSyncing: false,
  isStorageFull: false,
  clockOffsetMs: 0,
  errorCode: null,
  progress: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    updateSyncStatus(state, action: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: (builder) => builder.addCase(endSession, () => initialState),
});

export const { updateSyncStatus } = syncSlice.actions;
