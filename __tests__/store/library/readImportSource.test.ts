import { MAX_IMPORT_SONG_COUNT } from '../../../model/songImport';
import { MAX_SONG_FILE_BYTES } from '../../../music';
import { readImportSource } from '../../../store/library/readImportSource';

function buildSongbook(songCount) {
  const text = Array.from(
    { length: songCount },
    (_, index) => `{title: Song ${index}}\n[G]Words`,
  ).join('\n{new_song}\n');
  return { text, fileName: 'book.cho' };
}

function readSource(source, options = {}) {
  return readImportSource(source, {
    files: { readBytes: () => Promise.reject(new Error('ENOENT')) },
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });
}

afterEach(() => jest.restoreAllMocks());

test('a file over the size limit is refused without being read', async () => {
  const size = MAX_SONG_FILE_BYTES + 1;

  const entries = await readSource({
    files: [{ name: 'a.cho', size, path: 'a' }],
  });

  expect(entries).toMatchObject([
    { status: 'unreadable', reason: expect.stringContaining('10 MB') },
  ]);
});

test('the songs past the limit are reported', async () => {
  const entries = await readSource(buildSongbook(MAX_IMPORT_SONG_COUNT + 5));

  expect(entries).toHaveLength(MAX_IMPORT_SONG_COUNT + 1);
  expect(entries.at(-1).reason).toContain('up to 2,000 songs');
});

test('a slow read reports progress between songs and stops when aborted', async () => {
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
  const controller = new AbortController();

  const entries = await readSource(buildSongbook(10), {
    signal: controller.signal,
    onProgress: ({ songCount }) => songCount === 3 && controller.abort(),
  });

  expect(entries).toHaveLength(3);
});
