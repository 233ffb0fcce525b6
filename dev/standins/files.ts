import { PDF_MIME_TYPE, type FileStore } from '../../services/device/fileTypes';
import { getFileNames, getPathsUnder } from '../fakes/filePaths';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Files are entries of the Cache API, keyed by a URL that is never fetched. */
const ROOT_URL = 'https://files.invalid/';

function openCache(): Promise<Cache> {
  return caches.open('files');
}

async function listPaths(): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests.map(request => decodeURI(request.url.slice(ROOT_URL.length)));
}

async function readBlob(path: string): Promise<Blob> {
  const response = await (await openCache()).match(ROOT_URL + path);
  if (!response) {
    throw new Error(`path ${path} does not exist`);
  }
  return response.blob();
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await openCache()).put(ROOT_URL + path, new Response(blob));
}

export const files: FileStore = {
  exists: async path =>
    (await (await openCache()).match(ROOT_URL + path)) !== undefined,
  readBytes: async path =>
    new Uint8Array(await (await readBlob(path)).arrayBuffer()),
  listFiles: async directory => getFileNames(await listPaths(), directory),
  async move(sourcePath, destinationPath) {
    await writeBlob(destinationPath, await readBlob(sourcePath));
    await files.remove(sourcePath);
  },
  async remove(path) {
    const cache = await openCache();
    const removedPaths = getPathsUnder(await listPaths(), path);
    await Promise.all(
      removedPaths.map(removedPath => cache.delete(ROOT_URL + removedPath)),
    );
  },
  async createPdfForm(path) {
    const form = new FormData();
    form.append(
      'file',
      new File([await readBlob(path)], 'chart.pdf', { type: PDF_MIME_TYPE }),
    );
    return form;
  },
  async downloadPdf({ url, headers, path }) {
    const response = await fetch(url, {
      headers,
      cache: 'no-store',
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    const blob = await response.blob();
    const isSaved = response.status === 200 && blob.type === PDF_MIME_TYPE;
    if (isSaved) {
      await writeBlob(path, blob);
    }
    return {
      status: response.status,
      isSaved,
      body: response.ok ? '' : await blob.text(),
    };
  },
};
