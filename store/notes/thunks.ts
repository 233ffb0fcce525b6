import type { PersonalNote } from '../../model/types';
import { queueEdits } from '../sync/thunks';
import type { AppThunk } from '../types';
import { selectNotesById } from './selectors';

/** `id` is omitted and `version` is 0 for a new note. */
export type NoteEdit = Omit<PersonalNote, 'id' | 'updatedAt'> & { id?: string };

export function saveNote(edit: NoteEdit): AppThunk {
  return (dispatch, _getState, { device }) => {
    const record: PersonalNote = {
      ...edit,
      id: edit.id ?? device.generateUuid(),
      updatedAt: new Date().toISOString(),
    };
    return dispatch(
      queueEdits(() => [{ action: 'save', collection: 'notes', record }]),
    );
  };
}

export function deleteNote(noteId: string): AppThunk {
  return queueEdits(state => {
    const record = selectNotesById(state)[noteId];
    return record ? [{ action: 'delete', collection: 'notes', record }] : [];
  });
}
