import { createLocalError } from '../../model/errors';
import type { Schemas, SongRevision } from '../../model/types';
import { listSongRevisions } from '../../services/api/songs';
import { selectSyncState } from '../sync/selectors';
import type { AppThunk } from '../types';
import { selectSong } from './selectors';
import { saveSong } from './thunks';

/**
 * Resolves with the revisions older than the one with the id `before`, newest
 * first. Sends the queue first, so that they include the user's own edits.
 */
export function fetchSongHistory(
  songId: string,
  before?: number,
): AppThunk<Promise<Schemas['SongRevisionPage']>> {
  return async (_dispatch, _getState, { api, tasks }) => {
    await tasks.sync.run();
    return listSongRevisions(api, songId, before);
  };
}

/** Saves the content of `revision` as its song's next version. */
export function restoreSongRevision(revision: SongRevision): AppThunk {
  return async (dispatch, getState) => {
    const { id, songId, kind, version, createdAt, createdBy, ...fields } =
      revision;
    const song = selectSong(getState(), songId);
    if (!song) {
      throw createLocalError('not_found');
    }
    // An unsent edit is not in the history yet, so a restore would erase it.
    if (selectSyncState(getState(), songId) !== 'synced') {
      throw createLocalError('unsent_edits');
    }
    await dispatch(saveSong({ id: songId, version: song.version, fields }));
  };
}
