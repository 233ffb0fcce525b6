import { ApiError, isRefusal } from '../../services/api/ApiError';
import type { Mutation } from '../../services/sync/mutations';
import {
  acknowledgeMutation,
  rejectMutation,
} from '../../services/sync/outcomes';
import { findSendableMutation } from '../../services/sync/queue';
import { sendMutation } from '../../services/sync/sendMutation';
import { selectTeamTables } from '../cache/selectors';
import { commitChanges } from '../cache/thunks';
import type { AppThunk } from '../types';

/** Sends `mutation` and stores the outcome. Resolves false to retry later. */
function deliverMutation(
  teamId: string,
  mutation: Mutation,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { api, device }) => {
    try {
      const savedRecord = await sendMutation(api, mutation);
      await dispatch(
        commitChanges(teamId, tables =>
          acknowledgeMutation(tables, mutation, savedRecord),
        ),
      );
    } catch (error) {
      if (error instanceof ApiError && error.status === 500) {
        return false;
      }
      if (!isRefusal(error)) {
        throw error;
      }
      await dispatch(
        commitChanges(teamId, tables =>
          rejectMutation(tables, mutation, error, () => device.generateUuid()),
        ),
      );
    }
    return true;
  };
}

/**
 * Sends a team's mutations in order. Rejects if no request can succeed now, and
 * resolves false if a server error deferred some of them.
 */
export function sendQueue(teamId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const deferredIds = new Set<string>();
    const findNext = (): Mutation | undefined =>
      findSendableMutation(selectTeamTables(getState(), teamId), deferredIds);

    for (let mutation = findNext(); mutation; mutation = findNext()) {
      if (!(await dispatch(deliverMutation(teamId, mutation)))) {
        deferredIds.add(mutation.id);
      }
    }
    return deferredIds.size === 0;
  };
}
