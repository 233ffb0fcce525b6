import {
  PDF_MIME_TYPE,
  PICKED_DIRECTORY,
  type CopyProgressListener,
  type DocumentPicker,
  type PickedFile,
} from '../../services/device/fileTypes';
import { recordEvent } from './events';
import { files, writeBlob } from './files';

type InputOptions = { accept?: string; multiple?: boolean };

function chooseFiles(options: InputOptions): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      ...options,
    });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function pickIntoStore(
  options: InputOptions,
  onProgress?: CopyProgressListener,
): Promise<PickedFile[]> {
  const chosenFiles = await chooseFiles(options);
  if (chosenFiles.length > 0) {
    await files.remove(PICKED_DIRECTORY);
  }
  const pickedFiles: PickedFile[] = [];
  for (const file of chosenFiles) {
    onProgress?.(pickedFiles.length, chosenFiles.length);
    const path = `${PICKED_DIRECTORY}/${crypto.randomUUID()}`;
    await writeBlob(path, file);
    pickedFiles.push({ name: file.name, size: file.size, path });
  }
  return pickedFiles;
}

export const documentPicker: DocumentPicker = {
  pickPdf: async () =>
    (await pickIntoStore({ accept: PDF_MIME_TYPE }))[0] ?? null,
  pickFiles: onProgress => pickIntoStore({ multiple: true }, onProgress),
  async saveFile({ name, mimeType, text }) {
    recordEvent({ type: 'saveFile', name, text });
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    URL.revokeObjectURL(href);
    return true;
  },
};
