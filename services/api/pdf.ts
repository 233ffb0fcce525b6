import type { Song } from '../../model/types';
import type { FileStore } from '../device/fileTypes';
import type { ApiClient, ApiRequest } from './ApiClient';

/** Allows 15 MB at 50 kB/s. */
const UPLOAD_TIMEOUT_MS = 300_000;

/** Receives the fraction sent, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Names one immutable file of one song. */
export interface PdfReference {
  songId: string;
  fileKey: string;
}

function createUploadRequest(
  url: string,
  form: FormData,
  onProgress?: ProgressListener,
): ApiRequest {
  return {
    method: 'POST',
    url,
    data: form,
    // Android fails a FormData request that lacks this header.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  };
}

export function uploadPdf(
  api: ApiClient,
  { songId, fileKey }: PdfReference,
  form: FormData,
  onProgress: ProgressListener,
): Promise<Song> {
  form.append('fileKey', fileKey);
  return api.request({
    ...createUploadRequest(`/songs/${songId}/pdf`, form, onProgress),
    expectedProperty: 'version',
  });
}

export async function extractText(
  api: ApiClient,
  form: FormData,
  onProgress?: ProgressListener,
): Promise<string> {
  const { text } = await api.request<{ text: string }>({
    ...createUploadRequest('/pdf/extract', form, onProgress),
    expectedProperty: 'text',
  });
  return text;
}

/** Downloads natively, so that the bytes never pass through JavaScript. */
export async function downloadPdf(
  api: ApiClient,
  files: FileStore,
  { songId, fileKey }: PdfReference,
  path: string,
): Promise<void> {
  const url = api.getUrl({ url: `/songs/${songId}/pdf`, params: { fileKey } });
  await api.send(async headers => {
    const { status, isSaved, body } = await files.downloadPdf({
      url,
      headers,
      path,
    });
    return { status, data: isSaved ? { isSaved } : JSON.parse(body) };
  }, 'isSaved');
}
