import { useMemo } from 'react';
import type { SongSummary } from '../../model/types';
import { useAppSelector } from '../hooks';
import { selectIsOffline } from '../sync/selectors';
import { useLoader } from '../useLoader';
import { loadPdf } from './downloads';
import { selectPdfPath } from './selectors';

/** `pending`: the device that picked the file has not uploaded it yet. */
export type PdfFileStatus =
  'ready' | 'downloading' | 'pending' | 'offline' | 'failed';

export interface PdfFileResult {
  /** A FileStore path, once `status` is `ready`. */
  path: string | null;
  status: PdfFileStatus;
  retry: () => void;
}

function getMissingFileStatus(
  isOffline: boolean,
  errorCode: string | null,
): PdfFileStatus {
  if (isOffline) {
    return 'offline';
  }
  if (errorCode === 'pdf_pending') {
    return 'pending';
  }
  return errorCode && errorCode !== 'offline' ? 'failed' : 'downloading';
}

/** Loads the file of a PDF chart, and again on reconnect. */
export function usePdfFile({
  id: songId,
  teamId,
  pdfFileKey: fileKey,
}: Pick<SongSummary, 'id' | 'teamId' | 'pdfFileKey'>): PdfFileResult {
  const path = useAppSelector(state => selectPdfPath(state, fileKey ?? ''));
  const isOffline = useAppSelector(selectIsOffline);
  const load = useMemo(
    () => (fileKey ? loadPdf(teamId, { songId, fileKey }) : null),
    [teamId, songId, fileKey],
  );
  const { errorCode, retry } = useLoader(load);
  const status = path
    ? 'ready'
    : getMissingFileStatus(isOffline, fileKey ? errorCode : 'pdf_pending');
  return { path, status, retry };
}
