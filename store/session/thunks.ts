import { createLocalError } from '../../model/errors';
import * as accountApi from '../../services/api/account';
import { listTeams } from '../../services/api/teams';
import { PICKED_DIRECTORY } from '../../services/device/fileTypes';
import { getUserDirectory } from '../../services/sync/pdfFiles';
import { putRow } from '../../services/sync/tables';
import { cacheLoaded } from '../cache/reducer';
import {
  persistAccount,
  persistDevice,
  writeInBackground,
} from '../cache/thunks';
import { syncAll } from '../sync/thunks';
import type { AppThunk } from '../types';
import { requireUserId } from './selectors';
import { sessionEnded, sessionStarted, userUpdated } from './slice';

export const TOKEN_KEY = 'token';

export function requestCode(email: string): AppThunk {
  return (_dispatch, _getState, { api }) => accountApi.requestCode(api, email);
}

/** Signs in, restoring the cache and queue that an expired session left. */
export function verifyCode(credentials: {
  email: string;
  code: string;
}): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const { api, cacheMutex, cacheStorage, device } = dependencies;
    const { token, user } = await accountApi.verifyCode(api, credentials);
    // The code is spent, so a failure here must not fail the sign-in.
    const teams = await listTeams(api, token).catch(() => []);

    await cacheMutex.runExclusive(async () => {
      for (const team of teams) {
        const change = putRow('teams', team.id, team);
        await cacheStorage.writeChanges(user.id, team.id, [change]);
      }
      const storedAccount = await cacheStorage.readAccount(user.id);
      const tablesByTeam = await cacheStorage.readTeams(user.id);
      await device.keychain.setSecret(TOKEN_KEY, token).catch(() => {
        throw createLocalError('storage_failed');
      });
      const onlyTeamId = teams.length === 1 ? teams[0].id : null;
      api.startSession(token);
      dispatch(cacheLoaded(tablesByTeam));
      dispatch(
        sessionStarted({
          user,
          activeTeamId: onlyTeamId ?? storedAccount?.activeTeamId ?? null,
          settings: storedAccount?.settings ?? {},
        }),
      );
    });
    await dispatch(persistAccount());
    await dispatch(persistDevice());
    dispatch(syncAll());
  };
}

export function updateProfile(fields: accountApi.ProfileFields): AppThunk {
  return async (dispatch, _getState, { api, tasks }) => {
    dispatch(userUpdated(await accountApi.updateUser(api, fields)));
    await dispatch(persistAccount());
    tasks.sync.run();
  };
}

function endSession(expiredEmail: string | null): AppThunk {
  return async (dispatch, _getState, { api, device, socket }) => {
    api.endSession();
    socket.disconnect();
    device.notifications.clear().catch(() => {});
    await dispatch(
      writeInBackground(() => {
        dispatch(sessionEnded({ expiredEmail }));
        return device.keychain.removeSecret(TOKEN_KEY);
      }),
    );
    await dispatch(persistDevice());
  };
}

/** Returns to Sign in, keeping the cache and queue for the user's return. */
export function expireSession(): AppThunk {
  return (dispatch, getState) =>
    dispatch(endSession(getState().session.user?.email ?? null));
}

/** Ends the session and deletes everything that the device holds of its user. */
function removeUser(): AppThunk {
  return async (dispatch, getState, { cacheStorage, device }) => {
    const userId = requireUserId(getState());
    await dispatch(endSession(null));
    await dispatch(
      writeInBackground(async () => {
        await cacheStorage.removeUser(userId);
        await device.files.remove(getUserDirectory(userId));
        await device.files.remove(PICKED_DIRECTORY);
      }),
    );
  };
}

/** Signs out at once, offline too. Unsent edits are deleted. */
export function signOut(): AppThunk {
  return (dispatch, _getState, { api }) => {
    accountApi.revokeToken(api).catch(() => {});
    return dispatch(removeUser());
  };
}

export function deleteAccount(): AppThunk {
  return (dispatch, _getState, { api, tasks }) =>
    // A concurrent sync would report the deletion as an expired session.
    tasks.sync.runExclusive(async () => {
      await accountApi.deleteUser(api);
      await dispatch(removeUser());
    });
}
