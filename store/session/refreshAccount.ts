import { DAY_MS } from '../../model/dates';
import * as accountApi from '../../services/api/account';
import { persistAccount } from '../cache/thunks';
import { registerDevice } from '../notifications/thunks';
import { refreshTeams } from '../teams/thunks';
import type { AppThunk } from '../types';
import { tokenRenewed, userUpdated } from './slice';
import { TOKEN_KEY } from './thunks';

function renewToken(): AppThunk {
  return async (dispatch, _getState, { api, device }) => {
    const token = await accountApi.refreshToken(api);
    api.replaceToken(token);
    await device.keychain.setSecret(TOKEN_KEY, token);
    dispatch(tokenRenewed(Date.now()));
  };
}

function refreshUser(): AppThunk {
  return async (dispatch, getState, { api }) => {
    const userBeforeRequest = getState().session.user;
    const user = await accountApi.getUser(api);
    // A profile update that finished during the request is newer than `user`.
    const isCurrent = getState().session.user === userBeforeRequest;
    const hasChanged =
      JSON.stringify(user) !== JSON.stringify(userBeforeRequest);
    if (isCurrent && hasChanged) {
      dispatch(userUpdated(user));
      await dispatch(persistAccount());
    }
  };
}

/** Connects the socket, and syncs what belongs to the user and not to a team. */
export function refreshAccount(): AppThunk {
  return async (dispatch, getState, { socket }) => {
    const { user, tokenRenewedAt } = getState().session;
    if (!user) {
      return;
    }
    socket.connect();
    await dispatch(refreshTeams());
    await dispatch(refreshUser());
    await dispatch(registerDevice());
    if (Date.now() - tokenRenewedAt > DAY_MS) {
      await dispatch(renewToken());
    }
  };
}
