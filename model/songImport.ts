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

/** The library's charts may not be on the device, so a song matches by title, unless the authors differ. */
function createLibraryMatcher(
  librarySongs: SongIdentity[],
): (song: SongIdentity) => boolean {
  const authorsByTitle = new Map<string, string[]>();
  for (const { title, author } of librarySongs) {
    const titleKey = normalizeWords(title);
    const authors = authorsByTitle.get(titleKey) ?? [];
    authors.push(normalizeWords(author ?? ''));
    authorsByTitle.set(titleKey, authors);
  }
  return ({ title, author }) => {
    const authorKey = normalizeWords(author ?? '');
    const authors = authorsByTitle.get(normalizeWords(title)) ?? [];
    return authors.some(other => !other || !authorKey || other === authorKey);
  };
}

function getContentKey({
  title,
  originalKey,
  chartText,
}: ImportedSong): string {
  return [normalizeWords(title), originalKey, chartText].join('\n');
}

export type ImportGroups = {
  found: ValidEntry[];
  inLibrary: ValidEntry[];
  /** Same title, key and chart as an earlier song of this import. */
  repeated: ValidEntry[];
  failed: FailedEntry[];
};

/** Returns `groups` with the entries of `entryIds` moved to `inLibrary`. */
export function moveToLibrary(
  { found, inLibrary, repeated, failed }: ImportGroups,
  entryIds: readonly number[],
): ImportGroups {
  const movedIds = new Set(entryIds);
  const isMoved = ({ id }: ValidEntry): boolean => movedIds.has(id);
  return {
    found: found.filter(entry => !isMoved(entry)),
    inLibrary: [...inLibrary, ...[...found, ...repeated].filter(isMoved)],
    repeated: repeated.filter(entry => !isMoved(entry)),
    failed,
  };
}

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
  const isInLibrary = createLibraryMatcher(librarySongs);
  const importedContents = new Set<string>();

  for (const entry of entries) {
    if (entry.status !== 'valid') {
      groups.failed.push(entry);
    } else if (isInLibrary(entry.song)) {
      groups.inLibrary.push(entry);
    } else if (importedContents.has(getContentKey(entry.song))) {
      groups.repeated.push(entry);
    } else {
      importedContents.add(getContentKey(entry.song));
      groups.found.push(entry);
    }
  }
  return groups;
}
