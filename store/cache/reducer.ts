import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { TablesByTeam } from '../../services/sync/CacheStorage';
import {
  applyChanges,
  type Change,
  EMPTY_TABLES,
} from '../../services/sync/tables';
import { sessionEnded } from '../session/slice';

export const cacheLoaded = createAction<TablesByTeam>('cache/loaded');
export const cacheChanged = createAction<{
  teamId: string;
  changes: Change[];
}>('cache/changed');
export const teamCacheRemoved = createAction<string>('cache/teamRemoved');

/** A plain reducer: Immer would deep-freeze thousands of rows at start. */
export function cacheReducer(
  state: TablesByTeam = {},
  action: UnknownAction,
): TablesByTeam {
  if (cacheLoaded.match(action)) {
    return action.payload;
  }
  if (cacheChanged.match(action)) {
    const { teamId, changes } = action.payload;
    const tables = applyChanges(state[teamId] ?? EMPTY_TABLES, changes);
    return { ...state, [teamId]: tables };
  }
  if (teamCacheRemoved.match(action)) {
    const { [action.payload]: removedTables, ...otherTeams } = state;
    return otherTeams;
  }
  return sessionEnded.match(action) ? {} : state;
}
