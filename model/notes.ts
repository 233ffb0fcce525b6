import { toSectionLabel } from './sectionReference';
import { normalizeText } from './text';
import type { PersonalNote } from './types';

export type NoteGroups = {
  /** Notes on the whole chart, and those whose section is gone. */
  topNotes: PersonalNote[];
  /** One list per element of `sectionLabels`. */
  sectionNotes: PersonalNote[][];
};

/** Puts each note on every section with its label, ignoring case. */
export function groupNotesBySection(
  notes: PersonalNote[],
  sectionLabels: (string | null)[],
): NoteGroups {
  if (notes.length === 0) {
    return { topNotes: [], sectionNotes: [] };
  }
  const labels = sectionLabels.map(
    label => label && normalizeText(toSectionLabel(label)),
  );
  const noteLabels = notes.map(note => normalizeText(note.sectionLabel));
  return {
    topNotes: notes.filter((_, index) => !labels.includes(noteLabels[index])),
    sectionNotes: labels.map(label =>
      notes.filter((_, index) => noteLabels[index] === label),
    ),
  };
}
