import type { Song } from '../../model/types';
import { downloadCharts } from '../offline/thunks';
import { requireTeamId } from '../session/selectors';
import type { AppThunk } from '../types';
import { selectSongs } from './selectors';
import { loadChart } from './thunks';

/** Resolves with every song of the active team, downloading what is missing. */
export function loadAllCharts(): AppThunk<Promise<Song[]>> {
  return async (dispatch, getState) => {
    await dispatch(downloadCharts(requireTeamId(getState()), selectSongs));
    const songs: Song[] = [];
    for (const { id } of selectSongs(getState())) {
      songs.push(await dispatch(loadChart(id)));
    }
    return songs;
  };
}
