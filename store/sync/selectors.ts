import { createSelector } from '@reduxjs/toolkit';
import { getValues } from '../../model/byId';
import type { SyncState } from '../../services/sync/mutations';
import { getSyncState } from '../../services/sync/queue';
import type { Tables } from '../../services/sync/tables';
import { selectMutationsByRecord, selectTables } from '../cache/selectors';
import type { RootState } from '../types';

export const selectIsOffline = (state: RootState): boolean =>
  state.sync.isOffline;

export const selectHasStorageFailed = (state: RootState): boolean =>
  state.sync.hasStorageFailed;

export const selectRevokedTeamName = (state: RootState): string | null =>
  state.sync.revocation?.teamName ?? null;

/** Counts the unsent edits that were deleted with the revoked team's cache. */
export const selectRevokedUnsentCount = (state: RootState): number =>
  state.sync.revocation?.unsentCount ?? 0;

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

function countUnsentRecords({ mutations, pdfUploads }: Tables): number {
  return new Set([
    ...getValues(mutations).map(mutation => mutation.record.id),
    ...getValues(pdfUploads).map(upload => upload.songId),
  ]).size;
}

/** Counts the active team's records that have unsent edits. */
export const selectTeamUnsentCount = createSelector(
  [selectTables],
  countUnsentRecords,
);

/** Counts the records, in all of the user's teams, that have unsent edits. */
export const selectUnsentCount = createSelector(
  [(state: RootState) => state.cache],
  (cache): number =>
    getValues(cache).reduce(
      (sum, tables) => sum + countUnsentRecords(tables),
      0,
    ),
);
