import { createSelector } from '@reduxjs/toolkit';
import { listOriginalKeys, listTags } from '../../model/songFilters';
import { createSongSearch } from '../../model/songSearch';
import { selectSongs } from '../songs/selectors';

export const selectSongSearch = createSelector([selectSongs], songs =>
  createSongSearch(songs),
);

export const selectSongTags = createSelector([selectSongs], listTags);

export const selectOriginalKeys = createSelector(
  [selectSongs],
  listOriginalKeys,
);
