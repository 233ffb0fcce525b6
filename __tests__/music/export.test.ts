import { exportChordPro, formatChartAsText, importSongs } from '../../music';
import type { SongFields } from '../../music';

const song: SongFields = {
  title: 'Dawn',
  author: 'Ann Lee',
  originalKey: 'G',
  bpm: 72,
  timeSig: '3/4',
  tags: ['hymn', 'slow, quiet'],
  youtubeUrl: 'https://youtu.be/abc',
  spotifyUrl: null,
  copyright: '2020 Ann Lee',
  ccliNumber: '123',
  chartText: '{Verse 1}\n[G]Light is [D/F#]rising\n\n{Chorus}\n[C]Sing',
};

describe('exportChordPro', () => {
  it('writes directives and the chart', () => {
    expect(exportChordPro([song])).toBe(`{title: Dawn}
{artist: Ann Lee}
{key: G}
{tempo: 72}
{time: 3/4}
{copyright: 2020 Ann Lee}
{ccli: 123}
{tag: hymn}
{tag: slow, quiet}
{meta: youtube https://youtu.be/abc}
{x_psalmkey_format: 1}

{comment: Verse 1}
[G]Light is [D/F#]rising

{comment: Chorus}
[C]Sing
`);
  });

  it('imports back with lines that resemble another syntax', () => {
    const chartText =
      '  Chorus:\nG  C\n# 1\n\n\nKey: A\n{new_song}\n{title: Other}';
    const songs = [{ ...song, chartText }, song];

    expect(importSongs(exportChordPro(songs), 'library.cho')).toMatchObject(
      songs,
    );
  });

  it('imports back after a change to CRLF', () => {
    const fileText = exportChordPro([song, song]).replace(/\n/g, '\r\n');

    expect(importSongs(fileText, 'library.cho')).toMatchObject([song, song]);
  });
});

describe('formatChartAsText', () => {
  it('writes the shapes for the key and capo above the lyrics', () => {
    expect(
      formatChartAsText(song, { key: 'B', capo: 2, accidentalPref: 'auto' }),
    ).toBe(`Dawn
Ann Lee
Key: B
Capo: 2

[Verse 1]
A        E/G#
Light is rising

[Chorus]
D
Sing

Copyright: 2020 Ann Lee
CCLI Song # 123`);
  });

  it('imports back to the same chart', () => {
    const text = formatChartAsText(song, {
      key: 'A',
      capo: 2,
      accidentalPref: 'auto',
    });

    expect(importSongs(text, 'shared.txt')[0]).toMatchObject({
      title: 'Dawn',
      author: 'Ann Lee',
      originalKey: 'G',
      copyright: '2020 Ann Lee',
      chartText: song.chartText,
    });
  });
});
