import type { SongSummary } from '../../model/types';
import { isRefusal } from '../../services/api/ApiError';
import { getCharts, MAX_CHART_BATCH_SIZE } from '../../services/api/songs';
import { storeServerRecord } from '../../services/sync/serverRecords';
import {
  selectTables,
  selectTeamIds,
  withActiveTeam,
} from '../cache/selectors';
import { commitChanges } from '../cache/thunks';
import { loadPdf, removeUnusedPdfs } from '../pdf/downloads';
import { reportStorageFailure } from '../sync/thunks';
import type { AppThunk, RootState } from '../types';
import { selectSongsToKeep } from './selectors';

/**
 * Downloads the missing or outdated charts among `selectSongs`, which is
 * evaluated before each batch so that a new service overtakes the library.
 */
export function downloadCharts(
  teamId: string,
  selectSongs: (state: RootState) => SongSummary[],
): AppThunk {
  return async (dispatch, getState, { api }) => {
    // A song deleted meanwhile is absent from the response: ask for it once.
    const requestedIds = new Set<string>();
    const getNextBatch = (): string[] => {
      const state = withActiveTeam(getState(), teamId);
      const { songs, chartVersions } = selectTables(state);
      return selectSongs(state)
        .map(({ id }) => id)
        .filter(id => (chartVersions[id] ?? 0) < (songs[id]?.version ?? 0))
        .filter(id => !requestedIds.has(id))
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

function downloadPdfs(teamId: string): AppThunk {
  return async (dispatch, getState) => {
    const state = withActiveTeam(getState(), teamId);
    const { pdfFiles } = selectTables(state);
    for (const song of selectSongsToKeep(state)) {
      const { id: songId, chartType, pdfFileKey: fileKey } = song;
      if (chartType === 'pdf' && fileKey && !pdfFiles[fileKey]) {
        await dispatch(loadPdf(teamId, { songId, fileKey })).catch(error => {
          // A file that is not uploaded yet is announced by a later sync.
          if (!isRefusal(error)) {
            throw error;
          }
        });
      }
    }
  };
}

/** Downloads what every team needs offline. Rejects if a retry is needed. */
export function runDownloads(): AppThunk {
  return async (dispatch, getState) => {
    try {
      // Text goes first: all of it is smaller than one PDF can be.
      for (const teamId of selectTeamIds(getState())) {
        await dispatch(downloadCharts(teamId, selectSongsToKeep));
      }
      for (const teamId of selectTeamIds(getState())) {
        await dispatch(downloadPdfs(teamId));
        await dispatch(removeUnusedPdfs(teamId));
      }
    } catch (error) {
      dispatch(reportStorageFailure(error));
      throw error;
    }
  };
}
