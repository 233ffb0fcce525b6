import { EMPTY_SONG_FIELDS } from '../../model/songs';
import { validateSong } from '../../model/songValidation';

function getErrors(overrides) {
  return validateSong({ ...EMPTY_SONG_FIELDS, title: 'Dawn', ...overrides });
}

test.each([
  ['title', 'x'.repeat(120)],
  ['originalKey', 'Bbm'],
  ['originalKey', 'F#'],
  ['bpm', 30],
  ['bpm', 250],
  ['timeSig', '12/8'],
  ['youtubeUrl', 'https://youtube.com/watch?v=1'],
  ['youtubeUrl', 'https://www.youtube.com/watch?v=1'],
  ['youtubeUrl', 'https://m.youtube.com/watch?v=1'],
  ['youtubeUrl', 'https://music.youtube.com/watch?v=1'],
  ['youtubeUrl', 'https://YouTu.be/1'],
  ['spotifyUrl', 'https://open.spotify.com/track/1'],
  ['chartText', 'x'.repeat(20_000)],
  ['chartText', '{Verse 1}\n[G]Hello [D/F#]world'],
])('accepts %s (case %#)', (field, value) => {
  expect(getErrors({ [field]: value })).toEqual({});
});

test.each([
  ['title', ''],
  ['title', 'x'.repeat(121)],
  ['author', 'x'.repeat(201)],
  ['originalKey', ''],
  ['originalKey', 'H'],
  ['originalKey', 'Gmaj'],
  ['bpm', 29],
  ['bpm', 251],
  ['bpm', 72.5],
  ['bpm', NaN],
  ['timeSig', '4/5'],
  ['tags', ['x'.repeat(41)]],
  ['tags', Array.from({ length: 21 }, (_, index) => `Tag ${index}`)],
  ['youtubeUrl', 'http://youtube.com/watch?v=1'],
  ['youtubeUrl', 'https://youtube.com.example.org/watch'],
  ['youtubeUrl', 'https://youtube.com@example.org/watch'],
  ['youtubeUrl', 'https://example.org/youtube.com'],
  ['youtubeUrl', 'https://youtube.com/two words'],
  ['spotifyUrl', 'https://spotify.com/track/1'],
  ['copyright', 'x'.repeat(301)],
  ['ccliNumber', '12a'],
  ['chartText', 'x'.repeat(20_001)],
])('rejects %s (case %#)', (field, value) => {
  expect(getErrors({ [field]: value })).toEqual({
    [field]: expect.any(String),
  });
});

test('names the first line with an unmatched bracket', () => {
  const errors = getErrors({ chartText: '[G]One\n[C Two\n[D Three' });

  expect(errors.chartText).toBe('Line 2 has a [ without a closing ].');
});

test('asks for https before it checks the host', () => {
  const errors = getErrors({ youtubeUrl: 'youtu.be/1' });

  expect(errors.youtubeUrl).toBe('Start the link with https://');
});
