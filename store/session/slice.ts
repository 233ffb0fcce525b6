import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../model/types';
import type { AccountRecord } from '../../services/sync/CacheStorage';

export type SessionStatus = 'starting' | 'signedOut' | 'signedIn';

interface SessionState {
  status: SessionStatus;
  user: User | null;
  activeTeamId: string | null;
  /** The email of the user whose session the server ended. */
  expiredEmail: string | null;
  /** When this process last renewed the token, in epoch milliseconds. */
  tokenRenewedAt: number;
  /** Set at start, while the cache holds only the rows that Home shows first. */
  isCachePartial: boolean;
}

const initialState: SessionState = {
  status: 'starting',
  user: null,
  activeTeamId: null,
  expiredEmail: null,
  tokenRenewedAt: 0,
  isCachePartial: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      { payload }: PayloadAction<AccountRecord & { isCachePartial?: boolean }>,
    ) => ({
      ...initialState,
      status: 'signedIn' as const,
      user: payload.user,
      activeTeamId: payload.activeTeamId,
      isCachePartial: payload.isCachePartial ?? false,
    }),
    cacheCompleted(state) {
      state.isCachePartial = false;
    },
    sessionEnded: (
      _state,
      { payload }: PayloadAction<{ expiredEmail: string | null }>,
    ) => ({ ...initialState, ...payload, status: 'signedOut' as const }),
    userUpdated(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    teamActivated(state, { payload }: PayloadAction<string | null>) {
      state.activeTeamId = payload;
    },
    tokenRenewed(state, { payload }: PayloadAction<number>) {
      state.tokenRenewedAt = payload;
    },
  },
});

export const {
  sessionStarted,
  cacheCompleted,
  sessionEnded,
  userUpdated,
  teamActivated,
  tokenRenewed,
} = sessionSlice.actions;
