import { importSongs } from '../../music';

function importSong(...lines: string[]) {
  return importSongs(lines.join('\n'), 'song.txt')[0];
}

describe('ChordPro', () => {
  it('reads the fields of a song', () => {
    const song = importSong(
      '# A comment',
      '{t:Dawn}',
      '{artist: Ann Lee}',
      '{composer Bo Chen}',
      '{key: D}',
      '{tempo: 72}',
      '{time: 3/4}',
      '{meta: tags hymn, morning}',
      '{copyright: Public domain}',
      '{ccli: 123}',
      '{textsize: 12}',
      '[D]Light',
    );

    expect(song).toEqual({
      title: 'Dawn',
      author: 'Ann Lee; Bo Chen',
      originalKey: 'D',
      isKeyGuessed: false,
      bpm: 72,
      timeSig: '3/4',
      tags: ['hymn', 'morning'],
      youtubeUrl: null,
      spotifyUrl: null,
      copyright: 'Public domain',
      ccliNumber: '123',
      chartText: '[D]Light',
      warnings: [],
    });
  });

  it('turns environments into headings and numbers the verses', () => {
    const song = importSong(
      '{sov}',
      'One',
      '{eov}',
      '{soc}',
      'Sing',
      '{eoc}',
      'Two',
      '{chorus}',
    );

    expect(song.chartText).toBe(
      '{Verse 1}\nOne\n\n{Chorus}\nSing\n\n{Verse 2}\nTwo\n\n{Chorus}',
    );
  });

  it.each([
    ['{start_of_chorus: Chorus 2}'],
    ['{start_of_chorus label="Chorus 2"}'],
    ['{c: Chorus 2}\n{soc}'],
    ['{soc}\n{c: Chorus 2}'],
  ])('gives %j one heading', opening => {
    expect(importSong(opening, 'Sing', '{eoc}').chartText).toBe(
      '{Chorus 2}\nSing',
    );
  });

  it('keeps a comment as an annotation', () => {
    expect(importSong('{c: A little slower}', '[G]Light').chartText).toBe(
      '[A little slower]\n[G]Light',
    );
  });

  it('reports an unknown directive', () => {
    expect(importSong('{mood: calm}', '[G]Light').warnings).toEqual([
      'Left out “mood: calm”.',
    ]);
  });

  it('keeps only the lyrics of sheet music, and says so', () => {
    const song = importSong(
      '{start_of_abc}',
      'K: G',
      '"G"GAB|',
      'w: Morn-ing light',
      '{end_of_abc}',
      '[G]Two',
    );

    expect(song).toMatchObject({
      chartText: 'Morning light\n[G]Two',
      warnings: ['Sheet music in this file was left out.'],
    });
  });

  it.each(['{new_song}\n', ''])('splits songs at %j and a title', separator => {
    const songs = importSongs(
      `{title: One}\n[G]a\n${separator}{title: Two}\n[D]b`,
      'songs.cho',
    );

    expect(songs).toMatchObject([
      { title: 'One', chartText: '[G]a' },
      { title: 'Two', chartText: '[D]b' },
    ]);
  });

  it('reads the bracket text of PDF extraction', () => {
    const chartText =
      '{Intro}\n[C] [G/B]\n\n{Verse 1}\nA [C]mighty\n\n{Tag}\n[F]A[C]men';

    expect(
      importSong('{title: Dawn}', '{key: C}', '', chartText),
    ).toMatchObject({ title: 'Dawn', chartText });
  });
});

describe('the original key', () => {
  it('is inferred and marked when the file states none', () => {
    expect(importSong('[D]a [G]b [A7]c [D]d')).toMatchObject({
      originalKey: 'D',
      isKeyGuessed: true,
    });
  });

  it('is the key of the chords when the file states the sounding key and a capo', () => {
    expect(importSong('{key: A}', '{capo: 2}', '[G]a [C]b [D]c')).toMatchObject(
      {
        originalKey: 'G',
        isKeyGuessed: true,
        chartText: '[G]a [C]b [D]c',
      },
    );
  });

  it('is the stated key when the chords are in it despite a capo', () => {
    expect(
      importSong('{key: Em}', '{capo: 2}', '[Em]a [D]b [C]c [B7]d'),
    ).toMatchObject({
      originalKey: 'Em',
      isKeyGuessed: false,
    });
  });

  it('is the stated key when there is no capo', () => {
    expect(importSong('{key: G}', '[Em]a [C]b [Em]c').originalKey).toBe('G');
  });
});

it.each([
  ['{transpose: 2}', 'Left out “transpose: 2”.'],
  ['{key: A}', 'Left out “key: A”.'],
  ['{flow: V1 C}', 'Left out “order: V1 C”.'],
])('warns that %s is left out', (directive, warning) => {
  expect(importSong('{key: G}', '[G]Light', directive).warnings).toEqual([
    warning,
  ]);
});
