import { EXPORT_MARKER } from '../export/exportChordPro';
import { buildSong } from './buildSong';
import { checkFileType } from './fileChecks';
import { capitalizeWords } from './headings';
import { ImportError } from './ImportError';
import { readExportedSong } from './readExportedSong';
import { isXml, readOpenSong } from './readOpenSong';
import { readTextSongs } from './readTextSongs';
import type { ImportedSong } from './types';
import { collapseSpaces, normalizeWhitespace } from './whitespace';

const SONG_SEPARATOR = /^[ \t]*\{(?:new_song|ns)\}[ \t]*$/im;

/** `amazing_grace.txt` and `amazing-grace.txt` are `Amazing Grace`. A name with spaces keeps its hyphens. */
export function getTitleFromFileName(fileName: string): string {
  const baseName = fileName.split(/[/\\]/).at(-1) ?? '';
  const stem = baseName.replace(/\.[a-z]{2,8}$/i, '');
  const separator = /[_ ]/.test(stem) ? /_/g : /-/g;
  const title = collapseSpaces(stem.replace(separator, ' '));
  return capitalizeWords(title) || 'Untitled';
}

/**
 * NUL is UTF-16 read as UTF-8, and U+FFFD is what a lenient decoder leaves. In
 * an export, U+FFFD is a character that the song already had.
 */
function isMisdecoded(fileText: string): boolean {
  return (
    fileText.includes('\0') ||
    (fileText.includes('\ufffd') && !fileText.includes(EXPORT_MARKER))
  );
}

function* readSongs(fileText: string): Generator<ImportedSong> {
  if (isXml(fileText)) {
    yield buildSong(readOpenSong(normalizeWhitespace(fileText)));
    return;
  }
  for (const songText of fileText.split(SONG_SEPARATOR)) {
    const exportedSong = readExportedSong(songText);
    if (exportedSong !== null) {
      yield exportedSong;
      continue;
    }
    for (const parsedSong of readTextSongs(normalizeWhitespace(songText))) {
      yield buildSong(parsedSong);
    }
  }
}

/**
 * Like `importSongs`, but parses a song only when it is requested, so that a
 * caller can yield to the UI between the songs of a large file.
 */
export function* iterateSongs(
  fileText: string,
  fileName: string,
): Generator<ImportedSong> {
  checkFileType(fileText, fileText.length);
  if (isMisdecoded(fileText)) {
    throw new ImportError('encoding');
  }
  let songCount = 0;
  for (const song of readSongs(fileText.replace(/^\ufeff/, ''))) {
    if (song.chartText !== '' || song.title !== '') {
      songCount++;
      yield { ...song, title: song.title || getTitleFromFileName(fileName) };
    }
  }
  if (songCount === 0) {
    throw new ImportError('empty');
  }
}

/**
 * The songs of a ChordPro, OnSong, OpenSong or plain text file. The format is
 * recognized by content; `fileName` only supplies a missing title.
 * Throws an `ImportError` when the file holds no readable song.
 */
export function importSongs(
  fileText: string,
  fileName: string,
): ImportedSong[] {
  return [...iterateSongs(fileText, fileName)];
}
