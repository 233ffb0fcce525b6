import {
  CachesDirectoryPath,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
  type DocumentPickerOptions,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';

import {
  PICKED_DIRECTORY,
  type CopyProgressListener,
  type DocumentPicker,
  type PickedFile,
} from '../fileTypes';
import {
  files,
  getAbsolutePath,
  moveIntoStore,
  removeIfPresent,
} from './files';

/** Keeps a mistakenly picked video from being copied. */
const MAX_COPY_SIZE = 50 * 1024 * 1024;
const MAX_FILE_NAME_LENGTH = 80;

let pickedFileCount = 0;

/** Resolves with null if the user cancels `operation`. */
async function catchCancellation<Result>(
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function copyIntoStore({
  uri,
  name,
  size,
}: DocumentPickerResponse): Promise<PickedFile> {
  // The original name may contain characters that are not valid in a path.
  const fileName = `file-${pickedFileCount++}`;
  const file = {
    name: name ?? 'Untitled',
    size: size ?? 0,
    path: `${PICKED_DIRECTORY}/${fileName}`,
  };
  if (file.size > MAX_COPY_SIZE) {
    return file;
  }
  try {
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      return file;
    }
    await moveIntoStore(decodeURI(copy.localUri), file.path);
    // Some Android providers report no size.
    return { ...file, size: (await stat(getAbsolutePath(file.path))).size };
  } catch {
    // The caller reports the file when it fails to read `file.path`.
    return file;
  }
}

async function pickIntoStore(
  options: DocumentPickerOptions,
  onProgress?: CopyProgressListener,
): Promise<PickedFile[]> {
  const documents = await catchCancellation(pick(options));
  if (!documents) {
    return [];
  }
  await files.remove(PICKED_DIRECTORY);
  const pickedFiles: PickedFile[] = [];
  for (const pickedDocument of documents) {
    onProgress?.(pickedFiles.length, documents.length);
    pickedFiles.push(await copyIntoStore(pickedDocument));
  }
  return pickedFiles;
}

/** Truncates from the start, which keeps the extension. */
function sanitizeFileName(name: string): string {
  return [...name.replace(/[\\/:*?"<>|#%]/g, '-')]
    .slice(-MAX_FILE_NAME_LENGTH)
    .join('');
}

export const documentPicker: DocumentPicker = {
  pickPdf: async () => (await pickIntoStore({ type: types.pdf }))[0] ?? null,
  pickFiles: onProgress =>
    pickIntoStore(
      { type: types.allFiles, allowMultiSelection: true },
      onProgress,
    ),
  async saveFile({ name, mimeType, text }) {
    // iOS takes the name from the source file, and Android from fileName.
    const fileName = sanitizeFileName(name);
    const temporaryPath = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(temporaryPath, text, 'utf8');
    try {
      const results = await catchCancellation(
        saveDocuments({
          sourceUris: [encodeURI(`file://${temporaryPath}`)],
          fileName,
          mimeType,
          copy: true,
        }),
      );
      if (results?.[0].error) {
        throw new Error(
          `saveDocuments failed for ${fileName}: ${results[0].error}`,
        );
      }
      return results !== null;
    } finally {
      await removeIfPresent(temporaryPath);
    }
  },
};
