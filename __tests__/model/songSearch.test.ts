import { createSongSearch } from '../../model/songSearch';

const songs = [
  { title: 'Amazing Grace', author: 'John Newton', tags: ['Hymn'] },
  { title: 'Glorious Things', author: 'John Newton', tags: ['Grace'] },
  { title: 'Grace Greater Than Our Sin', author: 'Julia Johnston', tags: [] },
  { title: 'Rise! O Morning', author: null, tags: ['Opener'] },
  { title: 'Señor', author: null, tags: ['Communion'] },
  { title: "'Tis So Sweet, It's True", author: null, tags: [] },
  { title: '주 하나님', author: null, tags: [] },
];

function findTitles(query) {
  return createSongSearch(songs)(query).map(song => song.title);
}

test('ignores punctuation between words', () => {
  expect(findTitles('rise o morning')).toEqual(['Rise! O Morning']);
});

test('ignores accents', () => {
  expect(findTitles('senor')).toEqual(['Señor']);
});

test('ignores apostrophes', () => {
  expect(findTitles('its true')).toEqual(["'Tis So Sweet, It's True"]);
});

test('finds a song by its author', () => {
  expect(findTitles('newton')).toEqual(['Amazing Grace', 'Glorious Things']);
});

test('finds a song by a tag', () => {
  expect(findTitles('commun')).toEqual(['Señor']);
});

test('finds a title in a non-Latin script', () => {
  expect(findTitles('하나님')).toEqual(['주 하나님']);
});

test('requires every word, in any field and order', () => {
  expect(findTitles('newton amazing')).toEqual(['Amazing Grace']);
});

test('tolerates a misspelled word', () => {
  expect(findTitles('amazng grace')).toEqual(['Amazing Grace']);
});

test('ranks a title prefix above a title word above a tag', () => {
  expect(findTitles('grace')).toEqual([
    'Grace Greater Than Our Sin',
    'Amazing Grace',
    'Glorious Things',
  ]);
});

test('returns every song for a blank query', () => {
  expect(findTitles('  ')).toHaveLength(songs.length);
});

test('returns no song for an unrelated query', () => {
  expect(findTitles('xylophone')).toEqual([]);
});
