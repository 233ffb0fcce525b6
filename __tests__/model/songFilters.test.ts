import { filterSongs, getIndexLetter, listTags } from '../../model/songFilters';

const songs = [
  { title: 'Dawn', originalKey: 'G', tags: ['Opener', 'Hymn'] },
  { title: 'Dusk', originalKey: 'D', tags: ['hymn'] },
  { title: 'Noon', originalKey: 'G', tags: [] },
];

function filterTitles(filters) {
  return filterSongs(songs, { originalKey: '', tags: [], ...filters }).map(
    song => song.title,
  );
}

test('filters by original key', () => {
  expect(filterTitles({ originalKey: 'G' })).toEqual(['Dawn', 'Noon']);
});

test('filters by tag, ignoring case', () => {
  expect(filterTitles({ tags: ['Hymn'] })).toEqual(['Dawn', 'Dusk']);
});

test('requires every selected tag', () => {
  expect(filterTitles({ tags: ['Hymn', 'Opener'] })).toEqual(['Dawn']);
});

test('lists each tag once, most used first', () => {
  expect(listTags(songs)).toEqual(['Hymn', 'Opener']);
});

test.each([
  ['amazing Grace', 'A'],
  ['Él vive', 'E'],
  ["'Tis So Sweet", 'T'],
  ['10,000 Reasons', '#'],
  ['???', '#'],
])('lists %s under %s', (title, letter) => {
  expect(getIndexLetter(title)).toBe(letter);
});
