import {
  getImportedFields,
  MAX_IMPORT_SONG_COUNT,
  type ImportEntry,
} from '../../model/songImport';
import { validateSong } from '../../model/songValidation';
import {
  decodeSongFile,
  ImportError,
  iterateSongs,
  MAX_SONG_FILE_BYTES,
  type ImportedSong,
} from '../../music';
import type { FileStore, PickedFile } from '../../services/device/fileTypes';

type TextSource = { text: string; fileName: string };

/** Picked song files, or text extracted from a PDF. */
export type ImportSource = { files: PickedFile[] } | TextSource;

export type ImportProgress = {
  fileCount: number;
  totalFileCount: number;
  songCount: number;
};

type ReadOptions = {
  files: FileStore;
  signal: AbortSignal;
  onProgress: (progress: ImportProgress) => void;
};

/** Parsing yields to the event loop after this long, so that the screen keeps responding. */
const TIME_SLICE_MS = 50;

const LIMIT_REASON =
  'One import takes up to 2,000 songs. Import the rest separately.';

async function readText(
  file: PickedFile | TextSource,
  files: FileStore,
): Promise<string> {
  if ('text' in file) {
    return file.text;
  }
  if (file.size > MAX_SONG_FILE_BYTES) {
    throw new ImportError('too_large');
  }
  return decodeSongFile(await files.readBytes(file.path));
}

function createSongEntry(
  id: number,
  fileName: string,
  song: ImportedSong,
): ImportEntry {
  const [reason] = Object.values(validateSong(getImportedFields(song)));
  return reason
    ? { id, fileName, status: 'invalid', song, reason }
    : { id, fileName, status: 'valid', song };
}

/** Resolves with one entry per song or unreadable file of `source`; never rejects. */
export async function readImportSource(
  source: ImportSource,
  { files, signal, onProgress }: ReadOptions,
): Promise<ImportEntry[]> {
  const sourceFiles = 'files' in source ? source.files : [source];
  const entries: ImportEntry[] = [];
  let songCount = 0;
  let sliceStartTime = Date.now();

  function addFailure(fileName: string, reason: string): void {
    entries.push({
      id: entries.length,
      fileName,
      status: 'unreadable',
      reason,
    });
  }

  async function yieldIfDue(fileCount: number): Promise<void> {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress({ fileCount, totalFileCount: sourceFiles.length, songCount });
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
  }

  for (const [fileIndex, file] of sourceFiles.entries()) {
    const fileName = 'text' in file ? file.fileName : file.name;
    try {
      for (const song of iterateSongs(await readText(file, files), fileName)) {
        if (signal.aborted) {
          return entries;
        }
        if (songCount === MAX_IMPORT_SONG_COUNT) {
          addFailure(fileName, LIMIT_REASON);
          break;
        }
        entries.push(createSongEntry(entries.length, fileName, song));
        songCount += 1;
        await yieldIfDue(fileIndex);
      }
    } catch (error) {
      addFailure(
        fileName,
        error instanceof ImportError
          ? error.message
          : "This file couldn't be read.",
      );
    }
    await yieldIfDue(fileIndex + 1);
  }
  return entries;
}
