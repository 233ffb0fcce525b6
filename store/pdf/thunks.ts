import { createLocalError } from '../../model/errors';
import { extractText, type ProgressListener } from '../../services/api/pdf';
import { getPdfPath, putUpload } from '../../services/sync/pdfFiles';
import { putRow } from '../../services/sync/tables';
import { commitChanges } from '../cache/thunks';
import { requireTeamId, requireUserId } from '../session/selectors';
import { createSongRecord, type SongEdit } from '../songs/thunks';
import { queueEdits } from '../sync/thunks';
import type { AppThunk } from '../types';
import { selectPendingUpload } from './selectors';

/**
 * Saves a song whose chart is the PDF at the FileStore path `pickedPath`, and
 * resolves with its id once both are on the device. The upload follows.
 */
export function savePdfSong(
  edit: SongEdit,
  pickedPath: string,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { device }) => {
    const fileKey = device.generateUuid();
    const record = dispatch(
      createSongRecord({
        ...edit,
        fields: {
          ...edit.fields,
          chartType: 'pdf',
          chartText: null,
          pdfFileKey: fileKey,
        },
      }),
    );
    const path = getPdfPath(requireUserId(getState()), record.teamId, fileKey);

    await device.files.move(pickedPath, path).catch(() => {
      throw createLocalError('storage_failed');
    });
    try {
      await dispatch(
        queueEdits(
          () => [{ action: 'save', collection: 'songs', record }],
          [
            putRow('pdfFiles', fileKey, true),
            putUpload({ songId: record.id, fileKey }),
          ],
        ),
      );
    } catch (error) {
      // The caller retries with the same `pickedPath`.
      await device.files.move(path, pickedPath);
      throw error;
    }
    return record.id;
  };
}

export function retryPdfUpload(songId: string): AppThunk {
  return async (dispatch, getState, { tasks }) => {
    await dispatch(
      commitChanges(requireTeamId(getState()), () => {
        const upload = selectPendingUpload(getState(), songId);
        return upload ? [putUpload(upload)] : [];
      }),
    );
    tasks.sync.run().then(() => tasks.uploads.run());
  };
}

/** Resolves with the server's text guess for the PDF at `pickedPath`. */
export function extractPdfText(
  pickedPath: string,
  onProgress?: ProgressListener,
): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { api, device }) =>
    extractText(api, await device.files.createPdfForm(pickedPath), onProgress);
}
