import { createSelector } from '@reduxjs/toolkit';
import { getValues } from '../../model/byId';
import type { SyncState } from '../../services/sync/mutations';
import { getSyncState } from '../../services/sync/queue';
import { selectMutationsByRecord, selectTables } from '../cache/selectors';
import type { RootState } from '../types';

export type { SyncState };

export const selectIsOffline = (state: RootState): boolean =>
  state.sync.isOffline;

export const selectHasStorageFailed = (state: RootState): boolean =>
  state.sync.hasStorageFailed;

export const selectRevokedTeamName = (state: RootState): string | null =>
  state.sync.revokedTeamName;

/** Returns whether the active team's records have been downloaded once. */
export function selectFirstSyncStatus(
  state: RootState,
): 'loading' | 'failed' | 'done' {
  const teamId = state.session.activeTeamId ?? '';
  if (selectTables(state).syncStates[teamId]?.hasCompleted) {
    return 'done';
  }
  const { hasLastSyncFailed, isOffline } = state.sync;
  return hasLastSyncFailed || isOffline ? 'failed' : 'loading';
}

export const selectSyncState = (
  state: RootState,
  recordId: string,
): SyncState => getSyncState(selectMutationsByRecord(state)[recordId]);

/** Counts the records, in all of the user's teams, that have unsent edits. */
export const selectUnsentCount = createSelector(
  [(state: RootState) => state.cache],
  (cache): number => {
    const recordIds = getValues(cache).flatMap(({ mutations, pdfUploads }) => [
      ...getValues(mutations).map(mutation => mutation.record.id),
      ...getValues(pdfUploads).map(upload => upload.songId),
    ]);
    return new Set(recordIds).size;
  },
);
