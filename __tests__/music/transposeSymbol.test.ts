import { transposeSymbol } from '../../music';

const upTwo = {
  sourceKey: 'C',
  targetKey: 'D',
  accidentalPref: 'auto',
} as const;

function transposeAuto(symbol: string, sourceKey: string, targetKey: string) {
  return transposeSymbol(symbol, {
    sourceKey,
    targetKey,
    accidentalPref: 'auto',
  });
}

describe('transposeSymbol', () => {
  it.each([
    ['D/F#', 'E/G#'],
    ['F6/9/A', 'G6/9/B'],
    ['Dm(add9)', 'Em(add9)'],
    ['F+', 'G+'],
    ['Am7b5', 'Bm7b5'],
    ['C2(no3)', 'D2(no3)'],
    ['CMAJ7', 'DMAJ7'],
    ['(A7)', '(B7)'],
    ['G*', 'A*'],
    ['C//', 'D//'],
    ['/F#', '/G#'],
    ['D-Dsus', 'E-Esus'],
    ['B♭/F♯', 'C/G#'],
    ['| G / C | D x2', '| A / D | E x2'],
    ['|:G|C:|', '|:A|D:|'],
    ['Intro: G C (Build)', 'Intro: A D (Build)'],
  ])('moves %s up 2 to %s', (symbol, expected) => {
    expect(transposeSymbol(symbol, upTwo)).toBe(expected);
  });

  it.each([
    'Chorus',
    'Bridge',
    'BRIDGE',
    'End',
    'Go',
    'N.C.',
    'x2',
    'A little slower',
    '',
  ])('returns the annotation "%s" unchanged', symbol => {
    expect(transposeSymbol(symbol, upTwo)).toBe(symbol);
  });

  it('moves Cbmaj7 up 1 to Cmaj7', () => {
    expect(transposeAuto('Cbmaj7', 'Gb', 'G')).toBe('Cmaj7');
  });

  it.each([
    ['sharp', 'A#/D'],
    ['flat', 'Bb/D'],
  ] as const)(
    'follows the %s preference in any key',
    (accidentalPref, expected) => {
      const keyChange = { sourceKey: 'G', targetKey: 'F', accidentalPref };

      expect(transposeSymbol('C/E', keyChange)).toBe(expected);
    },
  );

  it('respells without a shift when there is a preference', () => {
    expect(
      transposeSymbol('Bb', {
        sourceKey: 'F',
        targetKey: 'F',
        accidentalPref: 'sharp',
      }),
    ).toBe('A#');
  });

  it('throws for an invalid key', () => {
    expect(() => transposeAuto('G', 'H', 'C')).toThrow(RangeError);
  });

  describe('with auto spelling', () => {
    it('keeps the typed spelling when there is no shift', () => {
      expect(transposeAuto('Cb/A#', 'G', 'G')).toBe('Cb/A#');
    });

    it('uses sharps in a sharp key', () => {
      expect(transposeAuto('Ab', 'C', 'D')).toBe('A#');
    });

    it('uses flats in a flat key', () => {
      expect(transposeAuto('D/F#', 'C', 'Eb')).toBe('F/A');
      expect(transposeAuto('E/G#', 'C', 'F')).toBe('A/Db');
    });

    it.each([
      ['C', 'D', 'C', 'Bb'],
      ['E/G#', 'Am', 'Dm', 'A/C#'],
      ['F', 'Am', 'Dm', 'Bb'],
      ['G', 'C', 'Gb', 'Db'],
    ])(
      'keeps the letter distance of %s from %s to %s',
      (symbol, sourceKey, targetKey, expected) => {
        expect(transposeAuto(symbol, sourceKey, targetKey)).toBe(expected);
      },
    );

    it.each([
      ['Cb', 'F', 'Gb', 'B'],
      ['E#', 'E', 'C#', 'F'],
      ['F##', 'F#', 'C#', 'G'],
      ['Bbb', 'Eb', 'Gb', 'A'],
    ])('simplifies %s', (_name, symbol, targetKey, expected) => {
      expect(transposeAuto(symbol, 'C', targetKey)).toBe(expected);
    });
  });
});
