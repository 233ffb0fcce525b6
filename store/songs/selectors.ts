import { createSelector } from '@reduxjs/toolkit';
import { getValues } from '../../model/byId';
import { sortByText } from '../../model/text';
import type { Song, SongSummary } from '../../model/types';
import {
  createRecordsSelector,
  selectMutationsByRecord,
  selectTables,
} from '../cache/selectors';
import type { RootState } from '../types';

export const selectSongsById = createRecordsSelector('songs');

export const selectSongs = createSelector(
  [selectSongsById],
  (songsById): SongSummary[] =>
    sortByText(getValues(songsById), song => song.title),
);

export const selectSong = (
  state: RootState,
  songId: string,
): SongSummary | undefined => selectSongsById(state)[songId];

/** Returns the song as the user's last unsent save left it. */
function selectQueuedSong(state: RootState, songId: string): Song | undefined {
  const mutation = selectMutationsByRecord(state)[songId]?.at(-1);
  return mutation?.collection === 'songs' && mutation.action === 'save'
    ? mutation.record
    : undefined;
}

/** Returns the one record to play, edit and export, if it is in memory. */
export function selectChart(
  state: RootState,
  songId: string,
): Song | undefined {
  return selectQueuedSong(state, songId) ?? selectTables(state).charts[songId];
}

export function selectIsChartOnDevice(
  state: RootState,
  songId: string,
): boolean {
  return (
    selectQueuedSong(state, songId) !== undefined ||
    songId in selectTables(state).chartVersions
  );
}
