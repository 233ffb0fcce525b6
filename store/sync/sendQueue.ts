import { ApiError, isRefusal } from '../../services/api/ApiError';
import type { Mutation } from '../../services/sync/mutations';
import {
  acknowledgeMutation,
  rejectMutation,
} from '../../services/sync/outcomes';
import { getSendableBatch } from '../../services/sync/queue';
import { sendMutation } from '../../services/sync/sendMutation';
import {
  combineTransactions,
  type Transaction,
} from '../../services/sync/tables';
import { selectTeamTables } from '../cache/selectors';
import { commitChanges } from '../cache/thunks';
import type { AppThunk } from '../types';

/** Resolves with the outcome of `mutation`, or null after a server error. */
function deliverMutation(
  mutation: Mutation,
): AppThunk<Promise<Transaction | null>> {
  return async (_dispatch, _getState, { api, device }) => {
    try {
      const savedRecord = await sendMutation(api, mutation);
      return tables => acknowledgeMutation(tables, mutation, savedRecord);
    } catch (error) {
      if (isRefusal(error)) {
        return tables =>
          rejectMutation(tables, mutation, error, () => device.generateUuid());
      }
      if (error instanceof ApiError && error.status === 500) {
        return null;
      }
      throw error;
    }
  };
}

/**
 * Sends a team's mutations in order. Rejects if no request can succeed now, and
 * resolves false if a server error deferred some of them.
 */
export function sendQueue(teamId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const userId = getState().session.user?.id;
    const deferredIds = new Set<string>();
    const getNextBatch = (): Mutation[] =>
      getSendableBatch(selectTeamTables(getState(), teamId), deferredIds);

    for (let batch = getNextBatch(); batch.length > 0; batch = getNextBatch()) {
      const outcomes: Transaction[] = [];
      try {
        for (const mutation of batch) {
          const outcome = await dispatch(deliverMutation(mutation));
          if (outcome) {
            outcomes.push(outcome);
          } else {
            deferredIds.add(mutation.id);
          }
        }
      } finally {
        // An outcome that is not stored is replayed by its idempotency key.
        if (getState().session.user?.id === userId) {
          await dispatch(commitChanges(teamId, combineTransactions(outcomes)));
        }
      }
    }
    return deferredIds.size === 0;
  };
}
