import type { Team } from '../../model/types';
import * as teamsApi from '../../services/api/teams';
import { getTeamDirectory } from '../../services/sync/pdfFiles';
import { teamCacheRemoved } from '../cache/reducer';
import { withActiveTeam } from '../cache/selectors';
import { commitTeam, persistAccount, writeInBackground } from '../cache/thunks';
import { reconcileReminders } from '../notifications/reminders';
import { requireUserId } from '../session/selectors';
import { teamActivated } from '../session/slice';
import { selectTeamUnsentCount } from '../sync/selectors';
import { membershipRevoked, revocationDismissed } from '../sync/slice';
import type { AppThunk } from '../types';
import { selectActiveTeam } from './selectors';

export function switchTeam(teamId: string | null): AppThunk {
  return (dispatch, _getState, { tasks }) => {
    dispatch(teamActivated(teamId));
    tasks.sync.run();
    return dispatch(persistAccount());
  };
}

function enterTeam(team: Team): AppThunk<Promise<Team>> {
  return async dispatch => {
    await dispatch(commitTeam(team));
    await dispatch(switchTeam(team.id));
    return team;
  };
}

export function createTeam({
  name,
}: {
  name: string;
}): AppThunk<Promise<Team>> {
  return async (dispatch, _getState, { api, device }) => {
    const timeZone = device.getTimeZone();
    const team = await teamsApi.createTeam(api, { name, timeZone });
    return dispatch(enterTeam(team));
  };
}

export function joinTeam(code: string): AppThunk<Promise<Team>> {
  return async (dispatch, _getState, { api }) =>
    dispatch(enterTeam(await teamsApi.joinTeam(api, code)));
}

/** Adds the teams that the user joined on another device. */
export function refreshTeams(): AppThunk {
  return async (dispatch, getState, { api, tasks }) => {
    const newTeams = (await teamsApi.listTeams(api)).filter(
      team => !getState().cache[team.id],
    );
    for (const team of newTeams) {
      await dispatch(commitTeam(team));
      tasks.sync.run();
    }
  };
}

/** Deletes everything that the device holds of a team. */
export function removeTeam(teamId: string): AppThunk {
  return async (dispatch, getState, { cacheStorage, device }) => {
    const userId = requireUserId(getState());
    if (getState().session.activeTeamId === teamId) {
      dispatch(teamActivated(null));
    }
    await dispatch(
      writeInBackground(async () => {
        dispatch(teamCacheRemoved(teamId));
        await device.files.remove(getTeamDirectory(userId, teamId));
        await cacheStorage.removeTeam(userId, teamId);
      }),
    );
    await dispatch(reconcileReminders());
    await dispatch(persistAccount());
  };
}

/** Removes a team that no longer has the user as a member, and says so. */
export function revokeTeam(teamId: string): AppThunk {
  return async (dispatch, getState) => {
    const state = withActiveTeam(getState(), teamId);
    const team = selectActiveTeam(state);
    if (team) {
      const unsentCount = selectTeamUnsentCount(state);
      dispatch(membershipRevoked({ teamName: team.name, unsentCount }));
    }
    await dispatch(removeTeam(teamId));
  };
}

export function dismissRevocation(): AppThunk {
  return dispatch => {
    dispatch(revocationDismissed());
    return dispatch(persistAccount());
  };
}
