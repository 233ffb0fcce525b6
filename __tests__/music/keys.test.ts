import {
  getCapoShapeKey,
  getDiatonicChords,
  getEasiestCapoPositions,
  isSameKey,
  listKeys,
  spellKey,
  stepKey,
} from '../../music';

describe('keys', () => {
  it.each([
    ['major', 'auto', 'C Db D Eb E F F# G Ab A Bb B'],
    ['major', 'sharp', 'C C# D D# E F F# G G# A A# B'],
    ['minor', 'flat', 'Cm Dbm Dm Ebm Em Fm Gbm Gm Abm Am Bbm Bm'],
  ] as const)(
    'lists the %s keys with %s spelling',
    (mode, accidentalPref, expected) => {
      expect(listKeys(mode, accidentalPref).join(' ')).toBe(expected);
    },
  );

  it.each([
    ['B', 1, 'C'],
    ['C', -1, 'B'],
    ['Am', 1, 'Bbm'],
    ['Cb', 1, 'C'],
  ])('steps %s by %i to %s', (key, semitones, expected) => {
    expect(stepKey(key, semitones)).toBe(expected);
  });

  it.each([
    ['auto', 'Gb'],
    ['sharp', 'F#'],
  ] as const)(
    'spells Gb with the %s preference as %s',
    (accidentalPref, expected) => {
      expect(spellKey('Gb', accidentalPref)).toBe(expected);
    },
  );

  it.each([
    ['F#', 'Gb', true],
    ['A', 'Am', false],
    ['C', 'Am', false],
  ])('compares %s and %s as the same key: %s', (first, second, expected) => {
    expect(isSameKey(first, second)).toBe(expected);
  });

  it.each([
    ['G', 'G Am Bm C D Em D/F#'],
    ['Eb', 'Eb Fm Gm Ab Bb Cm Bb/D'],
    ['Dm', 'Dm F Gm Am A Bb C'],
  ])('lists the chords of %s', (key, expected) => {
    expect(getDiatonicChords(key).join(' ')).toBe(expected);
  });
});

describe('capo', () => {
  it.each([
    ['Bb', 3, 'G'],
    ['G', 2, 'F'],
    ['F#m', 2, 'Em'],
    ['Gb', 0, 'Gb'],
  ])('plays %s at capo %i with %s shapes', (key, capo, expected) => {
    expect(getCapoShapeKey(key, capo)).toBe(expected);
  });

  it('suggests G shapes, then A shapes, for Bb', () => {
    expect(getEasiestCapoPositions('Bb')).toEqual([3, 1]);
  });

  it('has a suggestion for every key', () => {
    const keys = [...listKeys('major'), ...listKeys('minor')];

    expect(
      keys.filter(key => getEasiestCapoPositions(key).length === 0),
    ).toEqual([]);
  });
});
