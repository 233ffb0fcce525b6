import { createSelector } from '@reduxjs/toolkit';
import { getValues, groupBy } from '../../model/byId';
import type { PersonalNote } from '../../model/types';
import { createRecordsSelector } from '../cache/selectors';
import type { RootState } from '../types';

const NO_NOTES: PersonalNote[] = [];

export const selectNotesById = createRecordsSelector('notes');

const selectNotesBySongId = createSelector([selectNotesById], notesById =>
  groupBy(
    getValues(notesById).sort(
      (left, right) => Date.parse(left.updatedAt) - Date.parse(right.updatedAt),
    ),
    note => note.songId,
  ),
);

/** Returns the user's notes on a song, the least recently edited first. */
export const selectSongNotes = (
  state: RootState,
  songId: string,
): PersonalNote[] => selectNotesBySongId(state)[songId] ?? NO_NOTES;
