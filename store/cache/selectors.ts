import { createSelector } from '@reduxjs/toolkit';
import type { ById, Collection, SyncedRecords } from '../../model/types';
import {
  applyQueuedEdits,
  groupMutationsByRecord,
} from '../../services/sync/queue';
import { EMPTY_TABLES, type Tables } from '../../services/sync/tables';
import type { RootState } from '../types';

export const selectTeamTables = (state: RootState, teamId: string): Tables =>
  state.cache[teamId] ?? EMPTY_TABLES;

/** Returns the active team's tables, which are empty without one. */
export const selectTables = (state: RootState): Tables =>
  selectTeamTables(state, state.session.activeTeamId ?? '');

/** Returns the ids of the user's teams, the active one first. */
export function selectTeamIds({ cache, session }: RootState): string[] {
  const teamIds = Object.keys(cache);
  return [
    ...teamIds.filter(teamId => teamId === session.activeTeamId),
    ...teamIds.filter(teamId => teamId !== session.activeTeamId),
  ];
}

/** Returns a state in which the active team's selectors read `teamId`. */
export function withActiveTeam(state: RootState, teamId: string): RootState {
  return { ...state, session: { ...state.session, activeTeamId: teamId } };
}

export const selectMutationsByRecord = createSelector(
  [(state: RootState) => selectTables(state).mutations],
  groupMutationsByRecord,
);

/** Creates a selector of the active team's `collection`, with queued edits. */
export function createRecordsSelector<Name extends Collection>(
  collection: Name,
): (state: RootState) => ById<SyncedRecords[Name]> {
  const selectServerRecords = (state: RootState): ById<SyncedRecords[Name]> =>
    selectTables(state)[collection] as ById<SyncedRecords[Name]>;
  return createSelector(
    [selectServerRecords, selectMutationsByRecord],
    (serverRecords, mutationsByRecord) =>
      applyQueuedEdits(collection, serverRecords, mutationsByRecord),
    { devModeChecks: { identityFunctionCheck: 'never' } },
  );
}
