import { getCharts, MAX_CHART_BATCH_SIZE } from '../../services/api/songs';
import { storeServerRecord } from '../../services/sync/serverRecords';
import {
  selectTables,
  selectTeamIds,
  withActiveTeam,
} from '../cache/selectors';
import { commitChanges } from '../cache/thunks';
import type { AppThunk } from '../types';
import { selectSongsToKeep } from './selectors';

function downloadCharts(teamId: string): AppThunk {
  return async (dispatch, getState, { api }) => {
    // A song deleted meanwhile is absent from the response: ask for it once.
    const requestedIds = new Set<string>();
    // Chosen anew each time, so that a new service overtakes the library.
    const getNextBatch = (): string[] => {
      const state = withActiveTeam(getState(), teamId);
      const { songs, chartVersions } = selectTables(state);
      return selectSongsToKeep(state)
        .map(({ id }) => id)
        .filter(
          id =>
            !requestedIds.has(id) &&
            (chartVersions[id] ?? 0) < (songs[id]?.version ?? 0),
        )
        .slice(0, MAX_CHART_BATCH_SIZE);
    };

    for (let ids = getNextBatch(); ids.length > 0; ids = getNextBatch()) {
      ids.forEach(id => requestedIds.add(id));
      const songs = await getCharts(api, teamId, ids);
      await dispatch(
        commitChanges(teamId, tables =>
          songs.flatMap(song => storeServerRecord(tables, 'songs', song)),
        ),
      );
    }
  };
}

/** Downloads what every team needs offline. Rejects if a retry is needed. */
export function runDownloads(): AppThunk {
  return async (dispatch, getState) => {
    for (const teamId of selectTeamIds(getState())) {
      await dispatch(downloadCharts(teamId));
    }
  };
}
