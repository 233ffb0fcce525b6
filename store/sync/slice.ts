import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Revocation } from '../../services/sync/CacheStorage';
import { sessionEnded, sessionStarted } from '../session/slice';

interface SyncStatus {
  isOffline: boolean;
  hasLastSyncFailed: boolean;
  /** Whether a write that no screen awaited has failed. */
  hasStorageFailed: boolean;
  revocation: Revocation | null;
}

const initialState: SyncStatus = {
  isOffline: false,
  hasLastSyncFailed: false,
  hasStorageFailed: false,
  revocation: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectionChanged(
      state,
      { payload }: PayloadAction<{ isOffline: boolean }>,
    ) {
      state.isOffline = payload.isOffline;
    },
    syncFinished(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasLastSyncFailed = payload.hasFailed;
    },
    storageFailed(state) {
      state.hasStorageFailed = true;
    },
    storageFailureDismissed(state) {
      state.hasStorageFailed = false;
    },
    membershipRevoked(state, { payload }: PayloadAction<Revocation>) {
      state.revocation = payload;
    },
    revocationDismissed(state) {
      state.revocation = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        state.revocation = payload.revocation ?? null;
      })
      .addCase(sessionEnded, () => initialState),
});

export const {
  connectionChanged,
  syncFinished,
  storageFailed,
  storageFailureDismissed,
  membershipRevoked,
  revocationDismissed,
} = syncSlice.actions;
