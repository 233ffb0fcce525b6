import type { ImportedSong } from '../music';
import { normalizeWords } from './songSearch';
import { EMPTY_SONG_FIELDS } from './songs';
import type { SongFields, SongSummary } from './types';

export const MAX_IMPORT_SONG_COUNT = 2000;

export type ImportEntry = {
  /** Position in the import. */
  id: number;
  fileName: string;
} & (
  | { status: 'valid'; song: ImportedSong }
  /** The song breaks a validation rule, which the editor can correct. */
  | { status: 'invalid'; song: ImportedSong; reason: string }
  | { status: 'unreadable'; reason: string }
);

export type ValidEntry = Extract<ImportEntry, { status: 'valid' }>;

export type FailedEntry = Exclude<ImportEntry, ValidEntry>;

type SongIdentity = Pick<SongSummary, 'title' | 'author'>;

export function getImportedFields(song: ImportedSong): SongFields {
  const { isKeyGuessed, warnings, ...fields } = song;
  return { ...EMPTY_SONG_FIELDS, ...fields };
}

/** What the user should check before saving `song`. */
export function listImportNotices(song: ImportedSong): string[] {
  return song.isKeyGuessed
    ? [
        `The key, ${song.originalKey}, is a guess from the chords.`,
        ...song.warnings,
      ]
    : song.warnings;
}

/** Two songs are the same if their titles match and their authors do not differ. */
class SongIdentitySet {
  private readonly authorsByTitle = new Map<string, string[]>();

  add({ title, author }: SongIdentity): void {
    const titleKey = normalizeWords(title);
    const authors = this.authorsByTitle.get(titleKey) ?? [];
    authors.push(normalizeWords(author ?? ''));
    this.authorsByTitle.set(titleKey, authors);
  }

  has({ title, author }: SongIdentity): boolean {
    const authorKey = normalizeWords(author ?? '');
    const authors = this.authorsByTitle.get(normalizeWords(title)) ?? [];
    return authors.some(other => !other || !authorKey || other === authorKey);
  }
}

export type ImportGroups = {
  found: ValidEntry[];
  inLibrary: ValidEntry[];
  /** Same as an earlier song of this import. */
  repeated: ValidEntry[];
  failed: FailedEntry[];
};

export function groupImportEntries(
  entries: ImportEntry[],
  librarySongs: SongIdentity[],
): ImportGroups {
  const groups: ImportGroups = {
    found: [],
    inLibrary: [],
    repeated: [],
    failed: [],
  };
  const library = new SongIdentitySet();
  const imported = new SongIdentitySet();
  librarySongs.forEach(song => library.add(song));
  for (const entry of entries) {
    if (entry.status !== 'valid') {
      groups.failed.push(entry);
    } else if (library.has(entry.song)) {
      groups.inLibrary.push(entry);
    } else if (imported.has(entry.song)) {
      groups.repeated.push(entry);
    } else {
      imported.add(entry.song);
      groups.found.push(entry);
    }
  }
  return groups;
}
