import { files } from '../../../../services/device/native/files';
import { contents, downloadFile, mkdir, writeFile } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));

const REQUEST = {
  url: 'https://api.example.org/songs/1/pdf',
  headers: { Authorization: 'Bearer abc' },
  path: 'team/a.pdf',
};

beforeEach(() => contents.clear());

function storeFile(path, text = '%PDF') {
  return writeFile(`/documents/files/${path}`, text);
}

async function readText(path) {
  return Buffer.from(await files.readBytes(path)).toString();
}

function mockDownload(getResponse) {
  downloadFile.mockImplementation(({ toFile }) => ({
    promise: writeFile(toFile, 'downloaded').then(getResponse),
  }));
}

test('refuses a path outside the store', async () => {
  await expect(files.remove('team/../..')).rejects.toThrow(
    'outside the file store',
  );
});

test('move replaces the destination', async () => {
  await storeFile('picked/file-0', 'new');
  await storeFile('team/a.pdf', 'old');

  await files.move('picked/file-0', 'team/a.pdf');

  expect(await readText('team/a.pdf')).toBe('new');
});

test('move creates the directory and excludes it from backups', async () => {
  await storeFile('picked/file-0');

  await files.move('picked/file-0', 'user/team/a.pdf');

  expect(mkdir).toHaveBeenCalledWith('/documents/files/user/team', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('move keeps the destination when the source is missing', async () => {
  await storeFile('team/a.pdf', 'old');

  await expect(files.move('picked/file-0', 'team/a.pdf')).rejects.toThrow(
    'does not exist',
  );

  expect(await readText('team/a.pdf')).toBe('old');
});

test('remove accepts a missing path', async () => {
  await expect(files.remove('team')).resolves.toBeUndefined();
});

test('listFiles omits subdirectories', async () => {
  await storeFile('team/a.pdf');
  await storeFile('team/pending/b.pdf');

  expect(await files.listFiles('team')).toEqual(['a.pdf']);
});

test('listFiles is empty for a missing directory', async () => {
  expect(await files.listFiles('team')).toEqual([]);
});

test('createPdfForm refers to the file by URI', async () => {
  const append = jest
    .spyOn(FormData.prototype, 'append')
    .mockImplementation(() => {});
  await storeFile('team/a.pdf');

  await files.createPdfForm('team/a.pdf');

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///documents/files/team/a.pdf',
    name: 'chart.pdf',
    type: 'application/pdf',
  });
});

describe('downloadPdf', () => {
  test('saves a PDF response at the path', async () => {
    mockDownload(() => ({
      statusCode: 200,
      headers: { 'Content-Type': 'application/pdf' },
    }));

    const result = await files.downloadPdf(REQUEST);

    expect(downloadFile.mock.lastCall[0]).toMatchObject({
      fromUrl: REQUEST.url,
      headers: REQUEST.headers,
    });
    expect(result).toEqual({ status: 200, isSaved: true, body: '' });
    expect(await readText('team/a.pdf')).toBe('downloaded');
  });

  test('rejects when iOS suspends an interrupted download', async () => {
    downloadFile.mockImplementation(({ resumable }) => {
      resumable();
      return { promise: new Promise(() => {}) };
    });

    await expect(files.downloadPdf(REQUEST)).rejects.toThrow('interrupted');
  });

  test('discards the page of a captive portal', async () => {
    mockDownload(() => ({
      statusCode: 200,
      headers: { 'content-type': 'text/html' },
    }));

    expect(await files.downloadPdf(REQUEST)).toMatchObject({ isSaved: false });
    expect(contents.size).toBe(0);
  });

  test('returns the body of an error response', async () => {
    mockDownload(() => ({ statusCode: 404, body: '{"code":"not_found"}' }));

    expect(await files.downloadPdf(REQUEST)).toEqual({
      status: 404,
      isSaved: false,
      body: '{"code":"not_found"}',
    });
  });

  test('leaves no partial file when the connection drops', async () => {
    mockDownload(() => Promise.reject(new Error('connection reset')));

    await expect(files.downloadPdf(REQUEST)).rejects.toThrow(
      'connection reset',
    );

    expect(contents.size).toBe(0);
  });
});
