import { createSelector } from '@reduxjs/toolkit';
import {
  getPdfPath,
  getUploadId,
  type PdfUpload,
} from '../../services/sync/pdfFiles';
import { selectTables } from '../cache/selectors';
import { selectSong } from '../songs/selectors';
import type { RootState } from '../types';

export type PdfUploadState =
  | { status: 'waiting' }
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; message: string };

/** Returns the FileStore path of a PDF, or null if it is not on the device. */
export function selectPdfPath(
  state: RootState,
  fileKey: string,
): string | null {
  const { user, activeTeamId } = state.session;
  return user && activeTeamId && selectTables(state).pdfFiles[fileKey]
    ? getPdfPath(user.id, activeTeamId, fileKey)
    : null;
}

export function selectPendingUpload(
  state: RootState,
  songId: string,
): PdfUpload | undefined {
  const fileKey = selectSong(state, songId)?.pdfFileKey;
  return fileKey
    ? selectTables(state).pdfUploads[getUploadId({ songId, fileKey })]
    : undefined;
}

/** Returns the state of the song's PDF upload, or null if none is pending. */
export const selectPdfUpload = createSelector(
  [selectPendingUpload, (state: RootState) => state.activeUpload],
  (upload, activeUpload): PdfUploadState | null => {
    if (!upload) {
      return null;
    }
    if (activeUpload?.uploadId === getUploadId(upload)) {
      return { status: 'uploading', progress: activeUpload.progress };
    }
    return upload.failure
      ? { status: 'failed', message: upload.failure.message }
      : { status: 'waiting' };
  },
);
