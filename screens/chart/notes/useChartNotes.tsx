import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { groupNotesBySection } from '../../../model/notes';
import { toSectionLabel } from '../../../model/sectionReference';
import type { PersonalNote } from '../../../model/types';
import type { ChartSection } from '../../../music';
import { useAppSelector } from '../../../store/hooks';
import { selectSongNotes } from '../../../store/notes/selectors';
import type { NoteEdit } from '../../../store/notes/thunks';
import { selectSettings } from '../../../store/preferences/selectors';
import { NoteCallout } from './NoteCallout';
import { NoteEditor } from './NoteEditor';

const NO_NOTES: PersonalNote[] = [];

export type ChartNotes = {
  /** Undefined while the layer is hidden. A null `sectionLabel` is the whole chart. */
  addNote: ((sectionLabel: string | null) => void) | undefined;
  topCallouts: ReactElement[];
  /** By section index. */
  sectionCallouts: ReactElement[][];
  /** The open editor, if any. */
  editor: ReactNode;
};

/** The layer of personal notes over `sections`. */
export function useChartNotes(
  songId: string,
  sections: ChartSection[],
): ChartNotes {
  const isVisible = useAppSelector(state => selectSettings(state).showNotes);
  const notes = useAppSelector(state =>
    isVisible ? selectSongNotes(state, songId) : NO_NOTES,
  );
  const [editedNote, setEditedNote] = useState<NoteEdit | null>(null);
  const { topNotes, sectionNotes } = useMemo(
    () =>
      groupNotesBySection(
        notes,
        sections.map(section => section.label),
      ),
    [notes, sections],
  );
  const addNote = useCallback(
    (label: string | null) =>
      setEditedNote({
        songId,
        sectionLabel: toSectionLabel(label),
        text: '',
        version: 0,
      }),
    [songId],
  );

  function renderCallouts(
    list: PersonalNote[],
    showsLabel: boolean,
  ): ReactElement[] {
    return list.map(note => (
      <NoteCallout
        key={note.id}
        note={note}
        showsLabel={showsLabel}
        onPress={setEditedNote}
      />
    ));
  }

  return {
    addNote: isVisible ? addNote : undefined,
    topCallouts: renderCallouts(topNotes, true),
    sectionCallouts: sectionNotes.map(list => renderCallouts(list, false)),
    editor: editedNote && (
      <NoteEditor note={editedNote} onClose={() => setEditedNote(null)} />
    ),
  };
}
