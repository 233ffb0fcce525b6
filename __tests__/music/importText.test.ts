import { importSongs } from '../../music';

function importSong(fileText: string) {
  return importSongs(fileText, 'morning_song.txt')[0];
}

function importChart(body: string) {
  return importSong(`Title: Dawn\n\n${body}`).chartText;
}

const SONG = [
  'Dawn',
  'Ann Lee',
  'Key: [G]',
  '',
  'VERSE 1',
  'G       C',
  'Light is rising',
  '        D',
  'over the hills',
];

describe('chords over lyrics', () => {
  it.each([
    ['LF', SONG.join('\n')],
    ['CRLF', SONG.join('\r\n')],
    ['CR', SONG.join('\r')],
    ['a BOM', `\ufeff${SONG.join('\n')}`],
    ['tabs', SONG.join('\n').replace(/ {7,8}/g, '\t')],
    ['non-breaking spaces', SONG.join('\n').replace(/ /g, '\u00a0')],
    ['a blank line after every line', SONG.join('\n\n')],
  ])('reads a song saved with %s', (_variant, fileText) => {
    expect(importSong(fileText)).toMatchObject({
      title: 'Dawn',
      author: 'Ann Lee',
      originalKey: 'G',
      isKeyGuessed: false,
      chartText: '{Verse 1}\n[G]Light is[C] rising\nover the[D] hills',
      warnings: [],
    });
  });

  it('reads "A lamp is lit" as lyrics', () => {
    expect(importChart('G\nA lamp is lit')).toBe('[G]A lamp is lit');
  });

  it('reads "N.C.  Em  C" as a chord line', () => {
    expect(importChart('N.C.  Em  C\nLight and day')).toBe(
      '[N.C.]Light [Em]and [C]day',
    );
  });

  it('keeps chords past the end of the lyrics', () => {
    expect(importChart('G       C  D (let ring)\nAmen')).toBe(
      '[G]Amen [C] [D] [(let ring)]',
    );
  });

  it('counts a wide character as two columns', () => {
    expect(importChart('G   C\n主は光')).toBe('[G]主は[C]光');
  });

  it('merges bracket chords that are spread above the lyrics', () => {
    expect(importChart('[G]      [C]\nLight is rising')).toBe(
      '[G]Light is [C]rising',
    );
  });

  it('joins chords and lyrics across a stray blank line', () => {
    expect(importChart('G     C\n\nLight is')).toBe('[G]Light [C]is');
  });

  it('keeps the chords of an intro apart from the lyrics after a blank line', () => {
    expect(importChart('Intro: G C\n\nLight is')).toBe(
      '{Intro}\n[G] [C]\n\nLight is',
    );
  });

  it('keeps bars in one bracket', () => {
    expect(importChart('| G / / | C / / | x2')).toBe('[| G / / | C / / | x2]');
  });

  it('converts a bare chord line in a bracket chart', () => {
    expect(importChart('G  C\n[D]Light')).toBe('[G] [C]\n[D]Light');
  });

  it.each(['E|--0--3--|', 'Tuning: E A D G B E'])(
    'keeps "%s" as text',
    line => {
      expect(importChart(line)).toBe(line);
    },
  );

  it('keeps a first line of lyrics that has chords above it', () => {
    expect(importSong('G\nLight is rising')).toMatchObject({
      title: 'Morning Song',
      chartText: '[G]Light is rising',
    });
  });

  it('keeps a first stanza of lyrics without chords', () => {
    expect(importSong('One\nTwo\n\nThree\nFour')).toMatchObject({
      chartText: 'One\nTwo\n\nThree\nFour',
      warnings: ['No chords were found.'],
    });
  });

  it('replaces an unmatched bracket and says so', () => {
    expect(importSong('[G]Light [C is')).toMatchObject({
      chartText: '[G]Light (C is',
      warnings: ['A [ without a closing ] was changed to (.'],
    });
  });
});

describe('headings', () => {
  it.each([
    ['Verse 1:', 'Verse 1'],
    ['{c: Verse 1}', 'Verse 1'],
    ['{Verse 1}', 'Verse 1'],
    ['[Verse 1]', 'Verse 1'],
    ['VERSE II', 'Verse II'],
    ['V2:', 'Verse 2'],
    ['(Chorus)', 'Chorus'],
    ['** Chorus **', 'Chorus'],
    ['pre-chorus x2', 'Pre-Chorus x2'],
    ['Bridge (softly)', 'Bridge (softly)'],
    ['Estribillo', 'Estribillo'],
    ['Women only:', 'Women only'],
    ['{Key Change}', 'Key Change'],
    ['{Tag}', 'Tag'],
  ])('reads %s as {%s}', (line, label) => {
    expect(importChart(`${line}\n[G]Light`)).toBe(`{${label}}\n[G]Light`);
  });

  it.each([
    'Bridge over the water',
    'And the angel said to them:',
    '#1 in my heart',
  ])('keeps "%s" as lyrics', line => {
    expect(importChart(`${line}\n[G]Light`)).toBe(`${line}\n[G]Light`);
  });
});

describe('metadata in text', () => {
  it('reads a header line and a footer', () => {
    const fileText = [
      'Dawn',
      'Key - Bb | Tempo - 72 | Time - 6/8',
      '[Bb]Light',
      'CCLI Song # 123456',
      '© 2020 Ann Lee',
      'CCLI License # 99',
    ].join('\n');

    expect(importSong(fileText)).toMatchObject({
      title: 'Dawn',
      originalKey: 'Bb',
      bpm: 72,
      timeSig: '6/8',
      ccliNumber: '123456',
      copyright: '© 2020 Ann Lee',
      chartText: '[Bb]Light',
    });
  });

  it.each([
    ['E minor', 'Em'],
    ['B♭ major', 'Bb'],
    ['f#m', 'F#m'],
  ])('reads the key "%s" as %s', (value, expected) => {
    expect(importSong(`Key: ${value}\nLight`).originalKey).toBe(expected);
  });

  it('reports a value that it cannot read', () => {
    expect(importSong('Tempo: Medium\n[G]Light').warnings).toEqual([
      'Left out “tempo: Medium”.',
    ]);
  });

  it('keeps a lyric that resembles a header field', () => {
    expect(importChart('[G]Light\nMusic: the sound of heaven')).toContain(
      'Music: the sound of heaven',
    );
  });
});

describe('a chord line with words', () => {
  it.each([
    ['Em  C  x 2', '[Em] [C] [x 2]'],
    ['G   C   D  repeat', '[G] [C] [D] [repeat]'],
  ])('reads %j as chords', (line, expected) => {
    expect(importChart(line)).toBe(expected);
  });

  it.each(['Am I A soldier', 'A A men'])('reads %j as lyrics', line => {
    expect(importChart(line)).toBe(line);
  });
});

it('reads the authors in a SongSelect footer', () => {
  const song = importSong(
    'Title: Dawn\n\nG\nLight\n\nCCLI Song # 22025\nAnn Lee | Bo Chen\n© Public Domain',
  );

  expect(song).toMatchObject({
    author: 'Ann Lee | Bo Chen',
    chartText: '[G]Light',
  });
});
