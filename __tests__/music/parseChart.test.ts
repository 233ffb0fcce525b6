import {
  abbreviateLabel,
  findChartProblems,
  inferKey,
  parseChart,
} from '../../music';

describe('parseChart', () => {
  it('places each chord at an offset in the lyrics', () => {
    const [section] = parseChart('[G]Hello [D/F#]world').sections;

    expect(section.lines).toEqual([
      {
        lineIndex: 0,
        lyrics: 'Hello world',
        chords: [
          { symbol: 'G', offset: 0 },
          { symbol: 'D/F#', offset: 6 },
        ],
      },
    ]);
  });

  it('starts a section at each heading', () => {
    const { sections } = parseChart(
      'Slowly\n{Verse 1}\nOne\r\n { Chorus } \rTwo',
    );

    expect(sections).toMatchObject([
      { label: null, lineIndex: 0, lines: [{ lyrics: 'Slowly' }] },
      {
        label: 'Verse 1',
        shortLabel: 'V1',
        lineIndex: 1,
        lines: [{ lyrics: 'One' }],
      },
      {
        label: 'Chorus',
        shortLabel: 'Ch',
        lineIndex: 3,
        lines: [{ lyrics: 'Two' }],
      },
    ]);
  });

  it('keeps one blank line between stanzas and none around them', () => {
    const [section] = parseChart('{Verse}\n\nOne\n\n\nTwo\n\n').sections;

    expect(section.lines.map(line => line.lyrics)).toEqual(['One', '', 'Two']);
  });

  it('keeps an unmatched bracket in the lyrics', () => {
    const [section] = parseChart('[G Hello [C]world').sections;

    expect(section.lines[0].lyrics).toBe('[G Hello world');
  });

  it('has no sections for blank text', () => {
    expect(parseChart(' \n').sections).toEqual([]);
  });
});

describe('abbreviateLabel', () => {
  it.each([
    ['VERSE 2', 'V2'],
    ['Pre-Chorus', 'Pre'],
    ['Chorus 2 (softly)', 'Ch2'],
    ['Final Chorus', 'FC'],
    ['Tag', 'Tag'],
    ['Estribillo', 'Est'],
    ['(Solo)', 'Solo'],
  ])('abbreviates %s as %s', (label, expected) => {
    expect(abbreviateLabel(label)).toBe(expected);
  });
});

describe('findChartProblems', () => {
  it('names each line with an unmatched [', () => {
    expect(findChartProblems('[G]One\n[C Two [D]three\nFour [')).toEqual([
      { lineNumber: 2, message: 'Line 2 has a [ without a closing ].' },
      { lineNumber: 3, message: 'Line 3 has a [ without a closing ].' },
    ]);
  });

  it('finds none in a valid chart', () => {
    expect(findChartProblems('{Verse}\n[G]One [N.C.]two')).toEqual([]);
  });
});

describe('inferKey', () => {
  it.each([
    ['[G][C][G][D][Em][D][G]', 'G'],
    ['[C][G][D][Em][C][D][G]', 'G'],
    ['[Em][C][G][D][Em][B7][Em]', 'Em'],
    ['[Gb][Cb][Db][Gb]', 'Gb'],
    ['[Chorus][Dmaj7][G][A7]', 'D'],
  ])('infers the key of %s as %s', (chartText, expected) => {
    expect(inferKey(parseChart(chartText))).toBe(expected);
  });

  it('returns null for a chart without chords', () => {
    expect(inferKey(parseChart('[N.C.]A lamp is lit'))).toBeNull();
  });
});
