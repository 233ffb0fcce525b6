import Fuse from 'fuse.js';
import { normalizeText } from './text';

export interface SearchableSong {
  title: string;
  author: string | null;
  tags: string[];
}

interface IndexEntry<Song> {
  song: Song;
  titleText: string;
  fullText: string;
}

/** Shorter words have too many neighbors at one edit's distance. */
const MIN_FUZZY_WORD_LENGTH = 4;
const FUZZY_THRESHOLD = 0.34;

/** Lowercases `text`, drops accents and apostrophes, and separates its words with one space. */
export function normalizeWords(text: string): string {
  return normalizeText(text)
    .replace(/['’]/g, '')
    .replace(/[\s!-/:-@[-`{-~¡¿«»\u2010-\u2027]+/g, ' ')
    .trim();
}

/** The leading space lets `includes(' ' + word)` test for the start of a word. */
function createIndexEntry<Song extends SearchableSong>(
  song: Song,
): IndexEntry<Song> {
  const titleText = ` ${normalizeWords(song.title)}`;
  const detailText = normalizeWords(
    [song.author ?? '', ...song.tags].join(' '),
  );
  return { song, titleText, fullText: `${titleText} ${detailText}` };
}

function createVocabulary(entries: IndexEntry<unknown>[]): Fuse<string> {
  const words = new Set(entries.flatMap(entry => entry.fullText.split(' ')));
  return new Fuse([...words], {
    threshold: FUZZY_THRESHOLD,
    ignoreLocation: true,
  });
}

/** Lower ranks sort first: title prefix, title words, title substrings, then author and tags. */
function getRank(titleText: string, spellingsByWord: string[][]): number {
  const phrase = spellingsByWord.map(spellings => spellings[0]).join(' ');
  if (titleText.startsWith(` ${phrase}`)) {
    return 0;
  }
  if (containsEveryWord(titleText, spellingsByWord, ' ')) {
    return 1;
  }
  return containsEveryWord(titleText, spellingsByWord) ? 2 : 3;
}

function containsEveryWord(
  text: string,
  spellingsByWord: string[][],
  prefix: string = '',
): boolean {
  return spellingsByWord.every(spellings =>
    spellings.some(spelling => text.includes(prefix + spelling)),
  );
}

/**
 * Returns a function that finds the `songs` whose title, author or tags hold
 * every word of a query, best first and otherwise in the order of `songs`.
 *
 * Fuzzy matching costs far more than a substring test, so Fuse runs only for a
 * word that no song contains, and over the distinct words rather than the songs.
 * Both indexes are built on first use.
 */
export function createSongSearch<Song extends SearchableSong>(
  songs: Song[],
): (query: string) => Song[] {
  let entries: IndexEntry<Song>[] | undefined;
  let vocabulary: Fuse<string> | undefined;

  function getEntries(): IndexEntry<Song>[] {
    entries ??= songs.map(createIndexEntry);
    return entries;
  }

  function getSpellings(word: string): string[] {
    if (
      word.length < MIN_FUZZY_WORD_LENGTH ||
      getEntries().some(entry => entry.fullText.includes(word))
    ) {
      return [word];
    }
    vocabulary ??= createVocabulary(getEntries());
    return vocabulary.search(word).map(result => result.item);
  }

  return function searchSongs(query: string): Song[] {
    const normalizedQuery = normalizeWords(query);
    if (normalizedQuery === '') {
      return songs;
    }
    const spellingsByWord = normalizedQuery.split(' ').map(getSpellings);
    const songsByRank: Song[][] = [[], [], [], []];
    for (const { song, titleText, fullText } of getEntries()) {
      if (containsEveryWord(fullText, spellingsByWord)) {
        songsByRank[getRank(titleText, spellingsByWord)].push(song);
      }
    }
    return songsByRank.flat();
  };
}
