import { createLocalError } from '../../model/errors';
import type { Team } from '../../model/types';
import { updateHomeIndex } from '../../services/sync/homeIndex';
import {
  type Change,
  combineTransactions,
  putRowIfChanged,
  type Transaction,
} from '../../services/sync/tables';
import { requireUserId } from '../session/selectors';
import { storageFailed } from '../sync/slice';
import type { AppThunk } from '../types';
import { cacheChanged } from './reducer';
import { selectTeamTables } from './selectors';

function writeThenDispatch(teamId: string, changes: Change[]): AppThunk {
  return async (dispatch, getState, { cacheStorage }) => {
    if (changes.length > 0) {
      const userId = requireUserId(getState());
      await cacheStorage.writeChanges(userId, teamId, changes);
      dispatch(cacheChanged({ teamId, changes }));
    }
  };
}

/**
 * Runs one transaction on a team's cache. The store changes only after storage
 * has, so whatever a screen shows as saved survives a kill.
 */
export function commitChanges(
  teamId: string,
  getChanges: Transaction,
): AppThunk {
  return (dispatch, getState, { cacheMutex }) =>
    cacheMutex.runExclusive(async () => {
      const tables = getState().cache[teamId];
      if (!tables) {
        throw createLocalError('session_changed');
      }
      const transaction = combineTransactions([
        getChanges,
        changedTables => updateHomeIndex(changedTables, teamId, Date.now()),
      ]);
      await dispatch(writeThenDispatch(teamId, transaction(tables)));
    });
}

/** Stores `team`, creating its cache if it has none. */
export function commitTeam(team: Team): AppThunk {
  return (dispatch, getState, { cacheMutex }) =>
    cacheMutex.runExclusive(() => {
      const tables = selectTeamTables(getState(), team.id);
      const changes = putRowIfChanged(tables, 'teams', team.id, team);
      return dispatch(writeThenDispatch(team.id, changes));
    });
}

/** Runs `write` in order with the transactions; reports a failure as state. */
export function writeInBackground(write: () => Promise<void>): AppThunk {
  return (dispatch, _getState, { cacheMutex }) =>
    cacheMutex.runExclusive(write).catch(() => {
      dispatch(storageFailed());
    });
}

/** Applies `change` to the active team at once, and persists it afterwards. */
export function applyLocalChange(change: Change): AppThunk {
  return async (dispatch, getState, { cacheStorage }) => {
    const { user, activeTeamId: teamId } = getState().session;
    if (!user || !teamId) {
      return;
    }
    dispatch(cacheChanged({ teamId, changes: [change] }));
    await dispatch(
      writeInBackground(async () => {
        // Sign-out or revocation may have removed the cache in the meantime.
        if (getState().cache[teamId]) {
          await cacheStorage.writeChanges(user.id, teamId, [change]);
        }
      }),
    );
  };
}

/** Persists the current user, active team, settings and revocation notice. */
export function persistAccount(): AppThunk {
  return (dispatch, getState, { cacheStorage }) =>
    dispatch(
      writeInBackground(async () => {
        const { user, activeTeamId } = getState().session;
        const { settings } = getState().preferences;
        const { revocation } = getState().sync;
        if (user) {
          await cacheStorage.writeAccount({
            user,
            activeTeamId,
            settings,
            revocation,
          });
        }
      }),
    );
}

/** Persists the theme and which user is signed in. */
export function persistDevice(): AppThunk {
  return (dispatch, getState, { cacheStorage }) =>
    dispatch(
      writeInBackground(() =>
        cacheStorage.writeDevice({
          userId: getState().session.user?.id ?? null,
          themeName: getState().preferences.themeName,
        }),
      ),
    );
}
