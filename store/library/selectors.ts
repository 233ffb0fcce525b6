import { createSelector } from '@reduxjs/toolkit';
import { listOriginalKeys, listTags } from '../../model/songFilters';
import { createSongSearch, normalizeWords } from '../../model/songSearch';
import { getSongUsage } from '../../model/songUsage';
import { selectSongServices } from '../services/selectors';
import { selectSongs } from '../songs/selectors';
import { selectTimeZone } from '../teams/selectors';
import type { RootState } from '../types';

export const selectSongSearch = createSelector([selectSongs], songs =>
  createSongSearch(songs),
);

export const selectSongTags = createSelector([selectSongs], listTags);

export const selectOriginalKeys = createSelector(
  [selectSongs],
  listOriginalKeys,
);

const selectNormalizedTitles = createSelector(
  [selectSongs],
  songs => new Set(songs.map(song => normalizeWords(song.title))),
);

export function selectHasSongTitle(state: RootState, title: string): boolean {
  return (
    title !== '' && selectNormalizedTitles(state).has(normalizeWords(title))
  );
}

export const selectSongUsage = createSelector(
  [selectSongServices, (state: RootState) => state.clock, selectTimeZone],
  getSongUsage,
);
