import {
  convertToNashville,
  getGuitarFingering,
  listChords,
  parseChart,
  removeChords,
} from '../../music';

describe('convertToNashville', () => {
  it.each([
    ['G', 'G', '1'],
    ['Em', 'G', '6m'],
    ['D/F#', 'G', '5/7'],
    ['D7', 'G', '5⁷'],
    ['Csus4', 'G', '4sus4'],
    ['F', 'G', 'b7'],
    ['C#dim', 'G', '#4dim'],
    ['A#', 'F', '4'],
    ['C', 'Am', 'b3'],
    ['Chorus', 'G', 'Chorus'],
  ])('writes %s in %s as %s', (symbol, key, expected) => {
    const chart = convertToNashville(parseChart(`[${symbol}]`), key);

    expect(chart.sections[0].lines[0].chords[0].symbol).toBe(expected);
  });
});

describe('removeChords', () => {
  it('keeps the lyrics of each line without chord spacing', () => {
    const { sections } = removeChords(parseChart('[G] A[C]men  [D] amen'));

    expect(sections[0].lines).toEqual([
      { lineIndex: 0, lyrics: 'Amen amen', chords: [] },
    ]);
  });

  it('removes chord-only lines and the gaps around them', () => {
    const { sections } = removeChords(
      parseChart('[G]\n\nOne\n\n| [C] / |\n\nTwo\n\n[D]'),
    );

    expect(sections[0].lines.map(line => line.lyrics)).toEqual([
      'One',
      '',
      'Two',
    ]);
  });

  it('keeps the heading of an instrumental section', () => {
    const { sections } = removeChords(parseChart('{Intro}\n[G] [C]'));

    expect(sections).toMatchObject([{ label: 'Intro', lines: [] }]);
  });
});

describe('listChords', () => {
  it('lists each chord once, in order of first use', () => {
    const chart = parseChart(
      '[G]a [(C)]b [N.C.] [G//]c [D-Dsus] [| Em / C(add9)/E |]',
    );

    expect(listChords(chart)).toEqual([
      'G',
      'C',
      'D',
      'Dsus',
      'Em',
      'C(add9)/E',
    ]);
  });
});

describe('getGuitarFingering', () => {
  it('returns the open position of G', () => {
    expect(getGuitarFingering('G')).toEqual({
      name: 'G',
      frets: [3, 2, 0, 0, 0, 3],
      fingers: [2, 1, 0, 0, 0, 3],
      baseFret: 1,
      barres: [],
    });
  });

  it.each([
    ['A#m', 'Bbm'],
    ['Dsus', 'Dsus4'],
    ['CM7', 'Cmaj7'],
    ['C(add9)', 'Cadd9'],
    ['Amin7', 'Am7'],
    ['Bm7-5', 'Bm7b5'],
    ['F+', 'Faug'],
    ['C6/9', 'C69'],
    ['D/Gb', 'D/F#'],
  ])('gives %s the frets of %s', (name, canonicalName) => {
    expect(getGuitarFingering(name)?.frets).toHaveLength(6);
    expect(getGuitarFingering(name)?.frets).toEqual(
      getGuitarFingering(canonicalName)?.frets,
    );
  });

  it('puts the bass of a known slash chord on the lowest string', () => {
    expect(getGuitarFingering('D/F#')?.frets[0]).toBe(2);
  });

  it('names the plain chord when the bass is unknown', () => {
    expect(getGuitarFingering('Am7/Bb')?.name).toBe('Am7');
  });

  it.each(['N.C.', 'G13sus2b5'])('returns null for %s', name => {
    expect(getGuitarFingering(name)).toBeNull();
  });
});
