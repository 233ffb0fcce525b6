import { getValues } from '../../model/byId';
import { hasErrorCode, toAppError } from '../../model/errors';
import { isRefusal } from '../../services/api/ApiError';
import { uploadPdf } from '../../services/api/pdf';
import {
  getPdfPath,
  getUploadId,
  type PdfUpload,
  putUpload,
} from '../../services/sync/pdfFiles';
import { deleteRow } from '../../services/sync/tables';
import { selectTeamIds, selectTeamTables } from '../cache/selectors';
import { commitChanges } from '../cache/thunks';
import { requireUserId } from '../session/selectors';
import type { AppThunk } from '../types';
import { activeUploadChanged } from './slice';

/** Sends `upload` and stores the outcome. Resolves false to retry later. */
function sendUpload(
  teamId: string,
  upload: PdfUpload,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { api, device }) => {
    const uploadId = getUploadId(upload);
    const path = getPdfPath(requireUserId(getState()), teamId, upload.fileKey);
    const reportProgress = (progress: number): void => {
      dispatch(activeUploadChanged({ uploadId, progress }));
    };

    reportProgress(0);
    try {
      const form = await device.files.createPdfForm(path);
      await uploadPdf(api, upload, form, reportProgress);
      await dispatch(
        commitChanges(teamId, () => [deleteRow('pdfUploads', uploadId)]),
      );
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'session_changed')) {
        throw error;
      }
      const { message } = toAppError(error);
      const failure = { message, isFinal: isRefusal(error) };
      await dispatch(commitChanges(teamId, () => [putUpload(upload, failure)]));
      return failure.isFinal;
    } finally {
      dispatch(activeUploadChanged(null));
    }
  };
}

/** Uploads each PDF whose song is on the server. Rejects if a retry is needed. */
export function runUploads(): AppThunk {
  return async (dispatch, getState) => {
    let failureCount = 0;
    for (const teamId of selectTeamIds(getState())) {
      const { pdfUploads, songs } = selectTeamTables(getState(), teamId);
      const uploads = getValues(pdfUploads).filter(
        ({ songId, failure }) => songs[songId] && !failure?.isFinal,
      );
      for (const upload of uploads) {
        failureCount += (await dispatch(sendUpload(teamId, upload))) ? 0 : 1;
      }
    }
    if (failureCount > 0) {
      throw new Error(`Uploads failed: failureCount ${failureCount}`);
    }
  };
}
