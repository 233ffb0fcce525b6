import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import { documentPicker } from '../../../../services/device/native/documentPicker';
import { files } from '../../../../services/device/native/files';
import { contents, readFile, writeFile } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'com.adobe.pdf', allFiles: 'public.item' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const DOCUMENT = {
  uri: 'content://documents/1',
  name: 'Dawn #1/2.pdf',
  size: null,
};
const TEXT_FILE = {
  name: 'Señor: A/B.cho',
  mimeType: 'application/octet-stream',
  text: '[G]Señor',
};

beforeEach(() => {
  jest.clearAllMocks();
  contents.clear();
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    await writeFile(`/caches/copy/${fileName}`, '%PDF');
    return [{ status: 'success', localUri: `file:///caches/copy/${fileName}` }];
  });
});

test('pickPdf copies the document into the store, with its name and measured size', async () => {
  pick.mockResolvedValue([DOCUMENT]);

  const file = await documentPicker.pickPdf();

  expect(pick).toHaveBeenCalledWith({ type: 'com.adobe.pdf' });
  expect(file).toMatchObject({ name: 'Dawn #1/2.pdf', size: 4 });
  expect(await files.exists(file.path)).toBe(true);
});

test('pickPdf resolves with null when the user cancels', async () => {
  pick.mockRejectedValue(CANCELLATION);

  expect(await documentPicker.pickPdf()).toBeNull();
});

test('pickPdf rejects for any other error', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pickPdf()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});

test('a pick removes the files of the previous one', async () => {
  pick.mockResolvedValue([DOCUMENT]);
  const firstFile = await documentPicker.pickPdf();

  await documentPicker.pickPdf();

  expect(await files.exists(firstFile.path)).toBe(false);
});

test('pickFiles continues after an unreadable document', async () => {
  pick.mockResolvedValue([DOCUMENT, DOCUMENT]);
  keepLocalCopy.mockResolvedValueOnce([
    { status: 'error', copyError: 'denied' },
  ]);

  const pickedFiles = await documentPicker.pickFiles();

  expect(pick).toHaveBeenCalledWith({
    type: 'public.item',
    allowMultiSelection: true,
  });
  expect(
    await Promise.all(pickedFiles.map(file => files.exists(file.path))),
  ).toEqual([false, true]);
});

test('pickFiles continues after a copy that rejects', async () => {
  pick.mockResolvedValue([DOCUMENT, DOCUMENT]);
  keepLocalCopy.mockRejectedValueOnce(new Error('disk full'));

  const [, secondFile] = await documentPicker.pickFiles();

  expect(await files.exists(secondFile.path)).toBe(true);
});

test('pickFiles reports its progress', async () => {
  pick.mockResolvedValue([DOCUMENT, DOCUMENT]);
  const onProgress = jest.fn();

  await documentPicker.pickFiles(onProgress);

  expect(onProgress.mock.calls).toEqual([
    [0, 2],
    [1, 2],
  ]);
});

test('pickFiles reports the size of a 2 GB document without copying it', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: 2e9 }]);

  expect(await documentPicker.pickFiles()).toMatchObject([{ size: 2e9 }]);
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('saveFile offers the text under a valid file name', async () => {
  let offeredText;
  saveDocuments.mockImplementation(async () => {
    offeredText = await readFile('/caches/Señor- A-B.cho', 'utf8');
    return [{ error: null }];
  });

  expect(await documentPicker.saveFile(TEXT_FILE)).toBe(true);

  expect(offeredText).toBe('[G]Señor');
  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: ['file:///caches/Se%C3%B1or-%20A-B.cho'],
    fileName: 'Señor- A-B.cho',
    mimeType: 'application/octet-stream',
    copy: true,
  });
});

test('saveFile resolves with false when the user cancels', async () => {
  saveDocuments.mockRejectedValue(CANCELLATION);

  expect(await documentPicker.saveFile(TEXT_FILE)).toBe(false);
});

test('saveFile rejects when the destination cannot be written', async () => {
  saveDocuments.mockResolvedValue([{ error: 'disk full' }]);

  await expect(documentPicker.saveFile(TEXT_FILE)).rejects.toThrow('disk full');
});
