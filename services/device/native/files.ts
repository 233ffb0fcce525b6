import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';

import { PDF_MIME_TYPE, type FileStore } from '../fileTypes';

const ROOT_DIRECTORY = `${DocumentDirectoryPath}/files`;
/** Applies to connecting and to each wait for data, not to the whole download. */
const DOWNLOAD_TIMEOUT_MS = 10_000;

let downloadCount = 0;

export function getAbsolutePath(path: string): string {
  if (path.split('/').includes('..')) {
    throw new Error(`path ${path} is outside the file store`);
  }
  return `${ROOT_DIRECTORY}/${path}`;
}

export async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

export async function moveIntoStore(
  absoluteSourcePath: string,
  path: string,
): Promise<void> {
  const destination = getAbsolutePath(path);
  await mkdir(destination.slice(0, destination.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
  // moveFile fails on iOS if the destination exists.
  await removeIfPresent(destination);
  await moveFile(absoluteSourcePath, destination);
}

function hasPdfContentType(headers: Record<string, string> = {}): boolean {
  return Object.entries(headers).some(
    ([name, value]) =>
      name.toLowerCase() === 'content-type' && value.startsWith(PDF_MIME_TYPE),
  );
}

export const files: FileStore = {
  exists: async path => exists(getAbsolutePath(path)),
  readBytes: async path =>
    toByteArray(await readFile(getAbsolutePath(path), 'base64')),
  async listFiles(directory) {
    const absolutePath = getAbsolutePath(directory);
    const entries = (await exists(absolutePath))
      ? await readDir(absolutePath)
      : [];
    return entries.filter(entry => entry.isFile()).map(entry => entry.name);
  },
  async move(sourcePath, destinationPath) {
    // Checked first so that a repeated move does not delete the destination.
    if (!(await files.exists(sourcePath))) {
      throw new Error(`sourcePath ${sourcePath} does not exist`);
    }
    await moveIntoStore(getAbsolutePath(sourcePath), destinationPath);
  },
  remove: async path => removeIfPresent(getAbsolutePath(path)),
  async createPdfForm(path) {
    // React Native would report a missing file as a network error.
    if (!(await files.exists(path))) {
      throw new Error(`path ${path} does not exist`);
    }
    const form = new FormData();
    form.append('file', {
      uri: encodeURI(`file://${getAbsolutePath(path)}`),
      name: 'chart.pdf',
      type: PDF_MIME_TYPE,
    });
    return form;
  },
  async downloadPdf({ url, headers, path }) {
    const temporaryPath = `${CachesDirectoryPath}/download-${downloadCount++}`;
    try {
      // This resolves for every HTTP status.
      const response = await new Promise<DownloadResultT>((resolve, reject) => {
        downloadFile({
          fromUrl: url,
          toFile: temporaryPath,
          headers,
          cacheable: false,
          connectionTimeout: DOWNLOAD_TIMEOUT_MS,
          readTimeout: DOWNLOAD_TIMEOUT_MS,
          // On iOS, an interruption that can be resumed does not settle `promise`.
          resumable: () =>
            reject(new Error(`Download of ${url} was interrupted`)),
        }).promise.then(resolve, reject);
      });
      const isSaved =
        response.statusCode === 200 && hasPdfContentType(response.headers);
      if (isSaved) {
        await moveIntoStore(temporaryPath, path);
      }
      return {
        status: response.statusCode,
        isSaved,
        body: response.body ?? '',
      };
    } finally {
      await removeIfPresent(temporaryPath);
    }
  },
};
