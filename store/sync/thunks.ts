import { hasErrorCode } from '../../model/errors';
import type { Edit } from '../../services/sync/mutations';
import { enqueueEdits } from '../../services/sync/queue';
import type { Change } from '../../services/sync/tables';
import { commitChanges } from '../cache/thunks';
import { requireTeamId } from '../session/selectors';
import type { AppThunk, RootState } from '../types';
import { connectionChanged, storageFailed } from './slice';

/** Syncs the account and every team now, ending any backoff. Never rejects. */
export function syncAll(): AppThunk {
  return async (_dispatch, _getState, { tasks }) => {
    tasks.downloads.run();
    tasks.uploads.run();
    await Promise.all([tasks.sync.run(), tasks.account.run()]);
  };
}

export function reportReachability(isReachable: boolean): AppThunk<void> {
  return (dispatch, getState, { tasks }) => {
    if (getState().sync.isOffline === isReachable) {
      dispatch(connectionChanged({ isOffline: !isReachable }));
    }
    if (!isReachable) {
      // The retry doubles as the probe that ends the offline state.
      tasks.sync.scheduleRetry();
    }
  };
}

/** Tells the user if `error`, from a background task, is a storage failure. */
export function reportStorageFailure(error: unknown): AppThunk<void> {
  return dispatch => {
    if (hasErrorCode(error, 'storage_failed')) {
      dispatch(storageFailed());
    }
  };
}

/**
 * Queues edits in the active team and resolves once they are persisted.
 * `getEdits` runs inside the transaction, so it sees every earlier edit.
 */
export function queueEdits(
  getEdits: (state: RootState) => Edit[],
  otherChanges: Change[] = [],
): AppThunk {
  return async (dispatch, getState, { device, tasks }) => {
    await dispatch(
      commitChanges(requireTeamId(getState()), tables => [
        ...enqueueEdits(tables, getEdits(getState()), () =>
          device.generateUuid(),
        ),
        ...otherChanges,
      ]),
    );
    tasks.sync.run();
  };
}
