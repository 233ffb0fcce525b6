import type { TeamRole } from '../../model/types';
import type { ApiClient } from '../../services/api/ApiClient';
import * as teamsApi from '../../services/api/teams';
import { requireTeamId, requireUserId } from '../session/selectors';
import { sendQueue } from '../sync/sendQueue';
import type { AppThunk } from '../types';
import { removeTeam } from './thunks';

/** Sends `request` for the active team, then pulls everything that it changed. */
function changeTeam(
  request: (api: ApiClient, teamId: string) => Promise<unknown>,
): AppThunk {
  return async (_dispatch, getState, { api, tasks }) => {
    await request(api, requireTeamId(getState()));
    await tasks.sync.run();
  };
}

export function updateTeam(fields: teamsApi.TeamFields): AppThunk {
  return changeTeam((api, teamId) => teamsApi.updateTeam(api, teamId, fields));
}

export function regenerateInviteCode(): AppThunk {
  return changeTeam(teamsApi.regenerateInviteCode);
}

export function setMemberRole(userId: string, role: TeamRole): AppThunk {
  return changeTeam((api, teamId) =>
    teamsApi.setMemberRole(api, teamId, userId, role),
  );
}

export function removeMember(userId: string): AppThunk {
  return changeTeam((api, teamId) =>
    teamsApi.removeMember(api, teamId, userId),
  );
}

/** Sends the queued edits, then leaves the active team. */
export function leaveTeam(): AppThunk {
  return async (dispatch, getState, { api, tasks }) => {
    const teamId = requireTeamId(getState());
    const userId = requireUserId(getState());
    // A concurrent sync would report the departure as a removal.
    await tasks.sync.runExclusive(async () => {
      await dispatch(sendQueue(teamId));
      await teamsApi.removeMember(api, teamId, userId);
      await dispatch(removeTeam(teamId));
    });
  };
}
