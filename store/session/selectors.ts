import { createLocalError } from '../../model/errors';
import type { User } from '../../model/types';
import type { RootState } from '../types';
import type { SessionStatus } from './slice';

export const selectSessionStatus = (state: RootState): SessionStatus =>
  state.session.status;

export const selectIsCachePartial = (state: RootState): boolean =>
  state.session.isCachePartial;

export const selectUser = (state: RootState): User | null => state.session.user;

export const selectExpiredEmail = (state: RootState): string | null =>
  state.session.expiredEmail;

/** For thunks: returns the user's id, or throws if nobody is signed in. */
export function requireUserId({ session }: RootState): string {
  if (!session.user) {
    throw createLocalError('session_changed');
  }
  return session.user.id;
}

/** For thunks: returns the active team's id, or throws if there is none. */
export function requireTeamId({ session }: RootState): string {
  if (!session.activeTeamId) {
    throw createLocalError('session_changed');
  }
  return session.activeTeamId;
}
