import { downloadPdf, type PdfReference } from '../../services/api/pdf';
import {
  getObsoleteUploads,
  getPdfPath,
  getUnusedFileKeys,
  getUploadId,
} from '../../services/sync/pdfFiles';
import { deleteRow, putRow } from '../../services/sync/tables';
import { selectTeamTables } from '../cache/selectors';
import { commitChanges } from '../cache/thunks';
import { requireUserId } from '../session/selectors';
import type { AppThunk } from '../types';

/** Downloads a PDF unless its file is on the device. */
export function loadPdf(teamId: string, reference: PdfReference): AppThunk {
  return async (dispatch, getState, { api, device }) => {
    const { fileKey } = reference;
    const userId = requireUserId(getState());
    const path = getPdfPath(userId, teamId, fileKey);
    if (!(await device.files.exists(path))) {
      try {
        await downloadPdf(api, device.files, reference, path);
      } finally {
        // The user or the team may have left the device during the download.
        const { cache, session } = getState();
        if (session.user?.id !== userId || !cache[teamId]) {
          await device.files.remove(path);
        }
      }
    }
    await dispatch(
      commitChanges(teamId, tables =>
        tables.pdfFiles[fileKey] ? [] : [putRow('pdfFiles', fileKey, true)],
      ),
    );
  };
}

export function removeUnusedPdfs(teamId: string): AppThunk {
  return async (dispatch, getState, { device }) => {
    const userId = requireUserId(getState());
    await dispatch(
      commitChanges(teamId, tables =>
        getObsoleteUploads(tables).map(upload =>
          deleteRow('pdfUploads', getUploadId(upload)),
        ),
      ),
    );
    const fileKeys = getUnusedFileKeys(selectTeamTables(getState(), teamId));
    await dispatch(
      commitChanges(teamId, () =>
        fileKeys.map(fileKey => deleteRow('pdfFiles', fileKey)),
      ),
    );
    for (const fileKey of fileKeys) {
      await device.files.remove(getPdfPath(userId, teamId, fileKey));
    }
  };
}
