import { createLocalError } from '../../model/errors';
import { getSongFields } from '../../model/songs';
import type { Edit, SyncState } from '../../services/sync/mutations';
import { queueUploadForNewSong } from '../../services/sync/pdfFiles';
import {
  copyAsNewRecord,
  deleteMutations,
  enqueueEdits,
  getRecordMutations,
} from '../../services/sync/queue';
import { commitChanges } from '../cache/thunks';
import { requireTeamId } from '../session/selectors';
import { selectIsOffline, selectSyncState } from '../sync/selectors';
import type { AppThunk } from '../types';
import { type FailedEdit, selectFailedEdit } from './selectors';

const SYNC_WAIT_TIMEOUT_MS = 2000;

/** Replaces a record's failed mutations with `getEdits`, in one transaction. */
function resolveFailure(
  recordId: string,
  getEdits: (failedEdit: FailedEdit, lastEdit: Edit) => Edit[],
): AppThunk {
  return async (dispatch, getState, { device, tasks }) => {
    await dispatch(
      commitChanges(requireTeamId(getState()), tables => {
        const failedEdit = selectFailedEdit(getState(), recordId);
        if (!failedEdit) {
          throw createLocalError('already_resolved');
        }
        const mutations = getRecordMutations(tables, recordId);
        const edits = getEdits(failedEdit, mutations[mutations.length - 1]);
        return [
          ...deleteMutations(mutations),
          ...enqueueEdits(tables, edits, () => device.generateUuid()),
          ...edits.flatMap(edit => queueUploadForNewSong(tables, edit)),
        ];
      }),
    );
    tasks.sync.run();
  };
}

/** Sends the user's edit again, over the server's version in a conflict. */
export function keepMine(recordId: string): AppThunk {
  return resolveFailure(recordId, ({ theirs }, lastEdit) => {
    if (!theirs) {
      return [lastEdit];
    }
    const record = { ...lastEdit.record, version: theirs.version };
    return [{ ...lastEdit, record } as Edit];
  });
}

/** Drops the user's edit. A song that lost a conflict goes to its history. */
export function discardMine(recordId: string): AppThunk {
  return (dispatch, _getState, { device }) =>
    dispatch(
      resolveFailure(recordId, ({ kind }, edit) => {
        const isSongSave =
          edit.collection === 'songs' && edit.action === 'save';
        if (kind !== 'conflict' || !isSongSave) {
          return [];
        }
        const record = {
          id: device.generateUuid(),
          songId: recordId,
          fields: getSongFields(edit.record),
        };
        return [{ action: 'send', collection: 'revisions', record }];
      }),
    );
}

/** Saves the user's edit of a deleted record under a new id, and returns it. */
export function saveAsNew(recordId: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { device }) => {
    const newId = device.generateUuid();
    await dispatch(
      resolveFailure(recordId, (_failedEdit, lastEdit) =>
        copyAsNewRecord(lastEdit, newId, () => device.generateUuid()),
      ),
    );
    return newId;
  };
}

/** Resolves with a record's state after the next sync, without waiting long. */
export function waitForSyncState(
  recordId: string,
): AppThunk<Promise<SyncState>> {
  return async (_dispatch, getState, { tasks }) => {
    if (!selectIsOffline(getState())) {
      await new Promise<void>(resolve => {
        const timer = setTimeout(resolve, SYNC_WAIT_TIMEOUT_MS);
        tasks.sync.run().then(() => {
          clearTimeout(timer);
          resolve();
        });
      });
    }
    return selectSyncState(getState(), recordId);
  };
}
