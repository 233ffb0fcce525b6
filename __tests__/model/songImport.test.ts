import { groupImportEntries } from '../../model/songImport';

function buildEntry(title, author = null) {
  return {
    id: 0,
    fileName: 'song.cho',
    status: 'valid',
    song: { title, author },
  };
}

test('a title that differs only by case and punctuation is in the library', () => {
  const groups = groupImportEntries(
    [buildEntry('HOLY HOLY HOLY')],
    [{ title: 'Holy, Holy, Holy', author: 'Reginald Heber' }],
  );

  expect(groups.inLibrary).toHaveLength(1);
});

test('the same title by another author is a new song', () => {
  const groups = groupImportEntries(
    [buildEntry('Gloria', 'Ruth Torres')],
    [{ title: 'Gloria', author: 'Daniel Kim' }],
  );

  expect(groups.found).toHaveLength(1);
});

test('the second copy in one import is a repeat', () => {
  const entries = [buildEntry('Dawn'), buildEntry('Dawn')];

  expect(groupImportEntries(entries, [])).toMatchObject({
    found: [entries[0]],
    repeated: [entries[1]],
  });
});

test('another arrangement of a title in one import is a new song', () => {
  const entry = buildEntry('Dawn');
  const arrangement = {
    ...entry,
    song: { ...entry.song, chartText: '[D]Other' },
  };

  expect(groupImportEntries([entry, arrangement], []).found).toHaveLength(2);
});
