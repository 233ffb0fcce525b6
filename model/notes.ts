import { normalizeText } from './text';
import type { PersonalNote } from './types';

const MAX_SECTION_LABEL_LENGTH = 200;

/** The `sectionLabel` of a note on the section `label`; empty for the whole chart. */
export function toNoteLabel(label: string | null): string {
  return [...(label ?? '')].slice(0, MAX_SECTION_LABEL_LENGTH).join('').trim();
}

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
    label => label && normalizeText(toNoteLabel(label)),
  );
  const noteLabels = notes.map(note => normalizeText(note.sectionLabel));
  return {
    topNotes: notes.filter((_, index) => !labels.includes(noteLabels[index])),
    sectionNotes: labels.map(label =>
      notes.filter((_, index) => noteLabels[index] === label),
    ),
  };
}
