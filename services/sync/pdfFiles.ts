import { getValues } from '../../model/byId';
import type { PdfReference } from '../api/pdf';
import type { Edit } from './mutations';
import { type Change, putRow, type Tables } from './tables';

/** A PDF that exists only on this device so far. */
export interface PdfUpload extends PdfReference {
  /** A final failure is retried only at the user's request. */
  failure: { message: string; isFinal: boolean } | null;
}

export const getUserDirectory = (userId: string): string => `users/${userId}`;

export const getTeamDirectory = (userId: string, teamId: string): string =>
  `${getUserDirectory(userId)}/teams/${teamId}`;

export const getPdfPath = (
  userId: string,
  teamId: string,
  fileKey: string,
): string => `${getTeamDirectory(userId, teamId)}/${fileKey}.pdf`;

export const getUploadId = ({ songId, fileKey }: PdfReference): string =>
  `${songId}:${fileKey}`;

export function putUpload(
  { songId, fileKey }: PdfReference,
  failure: PdfUpload['failure'] = null,
): Change {
  const upload = { songId, fileKey, failure };
  return putRow('pdfUploads', getUploadId(upload), upload);
}

/** On the server a file belongs to one song, so a copy of the song uploads it again. */
export function queueUploadForNewSong(
  tables: Tables,
  { collection, record }: Edit,
): Change[] {
  const isNewSong = collection === 'songs' && record.version === 0;
  return isNewSong && record.pdfFileKey && tables.pdfFiles[record.pdfFileKey]
    ? [putUpload({ songId: record.id, fileKey: record.pdfFileKey })]
    : [];
}

/** Returns the server's songs and those of queued edits. */
function listKnownSongs(
  tables: Tables,
): { id: string; pdfFileKey: string | null }[] {
  const queuedSongs = getValues(tables.mutations).flatMap(
    ({ collection, record }) => (collection === 'songs' ? [record] : []),
  );
  return [...getValues(tables.songs), ...queuedSongs];
}

/** Returns the uploads whose song is gone, or that were refused and replaced. */
export function getObsoleteUploads(tables: Tables): PdfUpload[] {
  const songs = listKnownSongs(tables);
  return getValues(tables.pdfUploads).filter(
    ({ songId, fileKey, failure }) =>
      !songs.some(
        song =>
          song.id === songId &&
          (song.pdfFileKey === fileKey || !failure?.isFinal),
      ),
  );
}

/** Returns the keys of stored files that no song, edit or upload refers to. */
export function getUnusedFileKeys(tables: Tables): string[] {
  const storedKeys = Object.keys(tables.pdfFiles);
  if (storedKeys.length === 0) {
    return [];
  }
  const songs = listKnownSongs(tables);
  const usedKeys = new Set([
    ...songs.map(song => song.pdfFileKey),
    ...getValues(tables.pdfUploads).map(upload => upload.fileKey),
  ]);
  return storedKeys.filter(key => !usedKeys.has(key));
}
