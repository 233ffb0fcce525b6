import { normalizeWords } from './songSearch';
import type { SongSummary } from './types';

export type SongFilters = {
  /** An empty string matches every key. */
  originalKey: string;
  /** A song must have all of them. */
  tags: string[];
};

export const NO_SONG_FILTERS: SongFilters = { originalKey: '', tags: [] };

/** Tags compare case-insensitively. */
export function hasTag(tags: string[], tag: string): boolean {
  return tags.some(other => other.toLowerCase() === tag.toLowerCase());
}

export function filterSongs(
  songs: SongSummary[],
  { originalKey, tags }: SongFilters,
): SongSummary[] {
  return songs.filter(
    song =>
      (originalKey === '' || song.originalKey === originalKey) &&
      tags.every(tag => hasTag(song.tags, tag)),
  );
}

/** Returns the distinct tags of `songs`, most used first. */
export function listTags(songs: SongSummary[]): string[] {
  const usages = new Map<string, { tag: string; songCount: number }>();
  for (const tag of songs.flatMap(song => song.tags)) {
    const usage = usages.get(tag.toLowerCase()) ?? { tag, songCount: 0 };
    usage.songCount += 1;
    usages.set(tag.toLowerCase(), usage);
  }
  return [...usages.values()]
    .sort((first, second) => second.songCount - first.songCount)
    .map(usage => usage.tag);
}

export function listOriginalKeys(songs: SongSummary[]): string[] {
  return [...new Set(songs.map(song => song.originalKey))].sort();
}

/** Returns the letter that `title` is listed under, or `#` if it starts with a digit. */
export function getIndexLetter(title: string): string {
  const [character = '0'] = normalizeWords(title);
  return /\d/.test(character) ? '#' : character.toUpperCase();
}
