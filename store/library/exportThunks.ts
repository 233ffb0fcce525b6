import type { Song } from '../../model/types';
import { exportChordPro, formatChartAsText } from '../../music';
import { selectUser } from '../session/selectors';
import { loadChart } from '../songs/thunks';
import { selectActiveTeam } from '../teams/selectors';
import type { AppThunk } from '../types';

/** Android appends ".txt" to the name of a text/plain file. */
const CHORDPRO_MIME_TYPE = 'application/octet-stream';

function toTextSong(song: Song): Song & { chartText: string } {
  return { ...song, chartText: song.chartText ?? '' };
}

/** Resolves with false if the user cancels the Save dialog. */
function saveChordProFile(
  baseName: string,
  songs: Song[],
): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { device }) =>
    device.documentPicker.saveFile({
      name: `${baseName}.cho`,
      mimeType: CHORDPRO_MIME_TYPE,
      text: exportChordPro(songs.map(toTextSong)),
    });
}

export function exportSong(songId: string): AppThunk<Promise<boolean>> {
  return async dispatch => {
    const song = await dispatch(loadChart(songId));
    return dispatch(saveChordProFile(song.title, [song]));
  };
}

/** Exports the text charts among `songs` in one file, named after the active team. */
export function exportLibrary(songs: Song[]): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    return dispatch(
      saveChordProFile(
        `${selectActiveTeam(getState())?.name ?? 'Team'} songs`,
        songs.filter(song => song.chartType === 'text'),
      ),
    );
  };
}

/** Opens the share sheet with the chart as chords over lyrics, in its original key. */
export function shareSongAsText(songId: string): AppThunk {
  return async (dispatch, getState, { device }) => {
    const song = await dispatch(loadChart(songId));
    const text = formatChartAsText(toTextSong(song), {
      key: song.originalKey,
      capo: 0,
      accidentalPref: selectUser(getState())?.accidentalPref ?? 'auto',
    });
    await device.shareSheet.shareText(text, song.title);
  };
}
