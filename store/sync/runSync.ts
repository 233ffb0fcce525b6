import { hasErrorCode } from '../../model/errors';
import { getSyncPage } from '../../services/api/teams';
import { applySyncPage } from '../../services/sync/applySyncPage';
import { selectTeamIds, selectTeamTables } from '../cache/selectors';
import { commitChanges } from '../cache/thunks';
import { reconcileReminders } from '../notifications/reminders';
import {
  requestNotificationPermission,
  showNotifications,
} from '../notifications/thunks';
import { requireUserId } from '../session/selectors';
import { revokeTeam } from '../teams/thunks';
import type { AppThunk } from '../types';
import { sendQueue } from './sendQueue';
import { syncFinished } from './slice';
import { reportStorageFailure } from './thunks';

function pullChanges(teamId: string): AppThunk {
  return async (dispatch, getState, { api }) => {
    let hasMore = true;
    while (hasMore) {
      const { syncStates } = selectTeamTables(getState(), teamId);
      const page = await getSyncPage(api, teamId, syncStates[teamId]?.cursor);
      await dispatch(
        commitChanges(teamId, tables =>
          applySyncPage(tables, requireUserId(getState()), page),
        ),
      );
      hasMore = page.hasMore;
    }
  };
}

/** Resolves with whether the team is in sync. Rejects only when offline. */
function syncTeam(teamId: string): AppThunk<Promise<boolean>> {
  return async dispatch => {
    try {
      const isQueueSent = await dispatch(sendQueue(teamId));
      await dispatch(pullChanges(teamId));
      await dispatch(showNotifications(teamId));
      return isQueueSent;
    } catch (error) {
      if (hasErrorCode(error, 'offline')) {
        throw error;
      }
      if (hasErrorCode(error, 'not_a_member')) {
        await dispatch(revokeTeam(teamId));
        return true;
      }
      dispatch(reportStorageFailure(error));
      return false;
    }
  };
}

/** Syncs every team of the user. Rejects if a retry is needed. */
export function runSync(): AppThunk {
  return async (dispatch, getState, { tasks }) => {
    dispatch(requestNotificationPermission());
    const failedTeamIds = new Set(selectTeamIds(getState()));
    try {
      for (const teamId of [...failedTeamIds]) {
        if (await dispatch(syncTeam(teamId))) {
          failedTeamIds.delete(teamId);
        }
      }
    } finally {
      dispatch(reconcileReminders());
      dispatch(syncFinished({ hasFailed: failedTeamIds.size > 0 }));
    }
    tasks.downloads.runUnlessBackingOff();
    tasks.uploads.runUnlessBackingOff();
    if (failedTeamIds.size > 0) {
      throw new Error(`Sync failed for team ids ${[...failedTeamIds]}`);
    }
  };
}
