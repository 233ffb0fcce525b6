import { useCallback, useEffect, useState } from 'react';
import { toAppError } from '../../model/errors';
import type { SongSummary } from '../../model/types';
import { useAppDispatch, useAppSelector } from '../hooks';
import { selectIsOffline } from '../sync/selectors';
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
  const dispatch = useAppDispatch();
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const path = useAppSelector(state => selectPdfPath(state, fileKey ?? ''));
  const isOffline = useAppSelector(selectIsOffline);

  useEffect(() => {
    let isCurrent = true;
    setErrorCode(fileKey ? null : 'pdf_pending');
    if (fileKey) {
      dispatch(loadPdf(teamId, { songId, fileKey })).catch(error => {
        if (isCurrent) {
          setErrorCode(toAppError(error).code);
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, teamId, songId, fileKey, isOffline, retryCount]);

  const retry = useCallback(() => setRetryCount(count => count + 1), []);
  const status = path ? 'ready' : getMissingFileStatus(isOffline, errorCode);
  return { path, status, retry };
}
