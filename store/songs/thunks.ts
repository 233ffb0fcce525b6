import {
  AppError,
  createLocalError,
  hasErrorCode,
  toAppError,
} from '../../model/errors';
import { describeUpcomingUse } from '../../model/services';
import type { Song, SongFields } from '../../model/types';
import { getSong } from '../../services/api/songs';
import { storeServerRecord } from '../../services/sync/serverRecords';
import { deleteRow, putRow } from '../../services/sync/tables';
import { cacheChanged } from '../cache/reducer';
import { selectTeamTables } from '../cache/selectors';
import { commitChanges } from '../cache/thunks';
import { selectUpcomingUseCount } from '../services/selectors';
import { requireTeamId, requireUserId } from '../session/selectors';
import { storageFailed } from '../sync/slice';
import { queueEdits } from '../sync/thunks';
import type { AppThunk } from '../types';
import { selectChart, selectSong } from './selectors';

/** CacheStorage writes up to 500 rows atomically, including any that the commit adds. */
const MAX_SONGS_PER_TRANSACTION = 400;

/** `saveSongs` failed after it had persisted the first `savedCount` songs. */
export class PartialSaveError extends AppError {
  constructor(
    readonly savedCount: number,
    totalCount: number,
    { code, message }: AppError,
  ) {
    super(code, `Imported ${savedCount} of ${totalCount} songs. ${message}`);
  }
}

export interface SongEdit {
  /** Omitted for a new song. */
  id?: string;
  /** The version that the editor opened; 0 for a new song. */
  version: number;
  fields: SongFields;
}

export function createSongRecord(edit: SongEdit): AppThunk<Song> {
  return (_dispatch, getState, { device }) => ({
    ...edit.fields,
    id: edit.id ?? device.generateUuid(),
    teamId: requireTeamId(getState()),
    version: edit.version,
    updatedAt: new Date().toISOString(),
    updatedBy: requireUserId(getState()),
  });
}

function queueSongs(records: Song[]): AppThunk {
  return async (dispatch, getState) => {
    // A notification tap can switch the team between two batches of an import.
    if (records[0].teamId !== requireTeamId(getState())) {
      throw createLocalError('session_changed');
    }
    await dispatch(
      queueEdits(() =>
        records.map(record => ({
          action: 'save',
          collection: 'songs',
          record,
        })),
      ),
    );
  };
}

/** Resolves with the song's id once the edit is persisted on the device. */
export function saveSong(edit: SongEdit): AppThunk<Promise<string>> {
  return async dispatch => {
    const record = dispatch(createSongRecord(edit));
    await dispatch(queueSongs([record]));
    return record.id;
  };
}

/** Creates songs in order. Rejects with a PartialSaveError if only some were persisted. */
export function saveSongs(fieldsList: readonly SongFields[]): AppThunk {
  return async dispatch => {
    const records = fieldsList.map(fields =>
      dispatch(createSongRecord({ version: 0, fields })),
    );
    let savedCount = 0;
    try {
      while (savedCount < records.length) {
        const batch = records.slice(
          savedCount,
          savedCount + MAX_SONGS_PER_TRANSACTION,
        );
        await dispatch(queueSongs(batch));
        savedCount += batch.length;
      }
    } catch (error) {
      throw savedCount === 0
        ? error
        : new PartialSaveError(savedCount, records.length, toAppError(error));
    }
  };
}

export function deleteSong(songId: string): AppThunk {
  return queueEdits(state => {
    const useCount = selectUpcomingUseCount(state, songId);
    if (useCount > 0) {
      throw new AppError('song_in_use', describeUpcomingUse(useCount));
    }
    const record = selectSong(state, songId);
    return record ? [{ action: 'delete', collection: 'songs', record }] : [];
  });
}

/** Brings a stored chart into memory. Does nothing if none is stored. */
function readStoredChart(teamId: string, songId: string): AppThunk {
  return (dispatch, getState, { cacheMutex, cacheStorage }) =>
    cacheMutex.runExclusive(async () => {
      const { charts, chartVersions } = selectTeamTables(getState(), teamId);
      if (charts[songId] || !chartVersions[songId]) {
        return;
      }
      const userId = requireUserId(getState());
      const song = await cacheStorage.readChart(userId, teamId, songId);
      // An unreadable chart counts as not stored, so it is downloaded again.
      const change = song
        ? putRow('charts', songId, song)
        : deleteRow('chartVersions', songId);
      dispatch(cacheChanged({ teamId, changes: [change] }));
    });
}

function downloadChart(teamId: string, songId: string): AppThunk {
  return async (dispatch, _getState, { api }) => {
    const song = await getSong(api, songId);
    try {
      await dispatch(
        commitChanges(teamId, tables =>
          storeServerRecord(tables, 'songs', song),
        ),
      );
    } catch (error) {
      if (!hasErrorCode(error, 'storage_failed')) {
        throw error;
      }
      // A full disk must not keep the chart from the player.
      const changes = [putRow('charts', songId, song)];
      dispatch(cacheChanged({ teamId, changes }));
      dispatch(storageFailed());
    }
  };
}

/**
 * Resolves with the newest chart that is available: the stored one if it is
 * current or the download fails, otherwise the server's.
 */
export function loadChart(songId: string): AppThunk<Promise<Song>> {
  return async (dispatch, getState) => {
    const teamId = requireTeamId(getState());
    await dispatch(readStoredChart(teamId, songId));

    const storedSong = selectChart(getState(), songId);
    const latestVersion = selectSong(getState(), songId)?.version ?? 0;
    if (storedSong && storedSong.version >= latestVersion) {
      return storedSong;
    }
    try {
      await dispatch(downloadChart(teamId, songId));
    } catch (error) {
      if (!storedSong) {
        throw error;
      }
    }
    const song = selectChart(getState(), songId);
    if (!song) {
      throw createLocalError('not_found');
    }
    return song;
  };
}
