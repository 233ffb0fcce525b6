import { diffSongs, listChangedFields } from '../../model/songDifferences';
import { buildSongFields } from '../support/factories';

test.each([
  ['Title', { title: 'Other' }],
  ['Author', { author: 'Other' }],
  ['Key', { originalKey: 'F#m' }],
  ['Tempo', { bpm: 199 }],
  ['Time', { timeSig: '7/8' }],
  ['Tags', { tags: ['Other'] }],
  ['YouTube link', { youtubeUrl: 'https://youtu.be/2' }],
  ['Spotify link', { spotifyUrl: 'https://open.spotify.com/2' }],
  ['Copyright', { copyright: 'Other' }],
  ['CCLI number', { ccliNumber: '2' }],
  ['Chart', { chartText: 'Other' }],
])('a change of %s is the only difference', (label, change) => {
  const fields = buildSongFields({ chartText: 'Words' });
  const changedFields = { ...fields, ...change };

  expect(diffSongs(fields, changedFields)).toMatchObject([{ label }]);
  expect(listChangedFields(fields, changedFields)).toEqual([label]);
});
