import { getOpeningKeySetting } from '../../model/chartKey';

const unplayedPrefs = { fontSize: 21, scrollSpeed: 3, capo: 0, lastKey: null };
const playedPrefs = { ...unplayedPrefs, capo: 3, lastKey: 'Bb' };

describe('getOpeningKeySetting', () => {
  test('opens a song that was never played in its original key', () => {
    expect(getOpeningKeySetting('G', unplayedPrefs)).toEqual({
      key: 'G',
      capo: 0,
    });
  });

  test('opens from the library in the last key with its capo', () => {
    expect(getOpeningKeySetting('G', playedPrefs)).toEqual({
      key: 'Bb',
      capo: 3,
    });
  });

  test('opens in the service key without the capo of another key', () => {
    expect(getOpeningKeySetting('G', playedPrefs, 'E')).toEqual({
      key: 'E',
      capo: 0,
    });
  });

  test('restores the capo when the service key is the last key', () => {
    expect(getOpeningKeySetting('G', playedPrefs, 'A#').capo).toBe(3);
  });

  test('ignores a last key of the other mode', () => {
    expect(getOpeningKeySetting('Em', playedPrefs)).toEqual({
      key: 'Em',
      capo: 0,
    });
  });

  test('keeps the mode of the song when the service key has the other mode', () => {
    expect(getOpeningKeySetting('Em', unplayedPrefs, 'D').key).toBe('Dm');
  });
});
