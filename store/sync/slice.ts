import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from '../session/slice';

interface SyncStatus {
  isOffline: boolean;
  hasLastSyncFailed: boolean;
  /** Whether a write that no screen awaited has failed. */
  hasStorageFailed: boolean;
  /** The name of a team that the user was removed from. */
  revokedTeamName: string | null;
}

const initialState: SyncStatus = {
  isOffline: false,
  hasLastSyncFailed: false,
  hasStorageFailed: false,
  revokedTeamName: null,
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
    membershipRevoked(state, { payload }: PayloadAction<string>) {
      state.revokedTeamName = payload;
    },
    revocationDismissed(state) {
      state.revokedTeamName = null;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {
  connectionChanged,
  syncFinished,
  storageFailed,
  storageFailureDismissed,
  membershipRevoked,
  revocationDismissed,
} = syncSlice.actions;
