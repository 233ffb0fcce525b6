import type { AccountRecord } from '../../services/sync/CacheStorage';
import { cacheLoaded } from '../cache/reducer';
import { themeChanged } from '../preferences/slice';
import { storageFailed } from '../sync/slice';
import type { AppThunk } from '../types';
import { cacheCompleted, sessionEnded, sessionStarted } from './slice';
import { TOKEN_KEY } from './thunks';

/** Starts the session on Home's rows if the active team has an index of them, then loads the rest. */
function loadCache(account: AccountRecord): AppThunk {
  return async (dispatch, _getState, { cacheStorage }) => {
    const userId = account.user.id;
    const teamId = account.activeTeamId ?? '';
    const homeTables = await cacheStorage.readHomeRows(userId, teamId);
    const canShowHome = homeTables[teamId]?.teams[teamId] !== undefined;
    if (canShowHome) {
      dispatch(cacheLoaded(homeTables));
      dispatch(sessionStarted({ ...account, isCachePartial: true }));
    }
    dispatch(cacheLoaded(await cacheStorage.readTeams(userId)));
    dispatch(canShowHome ? cacheCompleted() : sessionStarted(account));
  };
}

/** Loads the signed-in user's cache. Awaits no request and never rejects. */
export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { api, cacheStorage, device }) => {
    try {
      const deviceRecord = await cacheStorage.readDevice();
      if (deviceRecord) {
        dispatch(themeChanged(deviceRecord.themeName));
      }
      // The iOS keychain outlives an uninstall, so a token alone is no session.
      if (deviceRecord?.userId) {
        const [token, account] = await Promise.all([
          device.keychain.getSecret(TOKEN_KEY),
          cacheStorage.readAccount(deviceRecord.userId),
        ]);
        if (token && account) {
          api.startSession(token);
          await dispatch(loadCache(account));
          return;
        }
      }
      dispatch(sessionEnded({ expiredEmail: null }));
    } catch {
      api.endSession();
      dispatch(sessionEnded({ expiredEmail: null }));
      dispatch(storageFailed());
    }
  };
}
