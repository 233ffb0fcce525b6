import { importSongs } from '../../music';

function importSong(lyrics: string[], elements = '') {
  const xml = `<?xml version="1.0" encoding="UTF-8"?>\n<song>${elements}<lyrics>${lyrics.join('\n')}</lyrics></song>`;
  return importSongs(xml, 'Dawn')[0];
}

describe('OpenSong', () => {
  it('reads the fields of a song', () => {
    const song = importSong(
      ['.D', ' Light'],
      '<title>Se&#241;or &amp; King</title><author>Ann Lee</author><key>D</key><ccli>007</ccli><time_sig>3/4</time_sig><theme>Hope; Light</theme><tempo></tempo>',
    );

    expect(song).toMatchObject({
      title: 'Señor & King',
      author: 'Ann Lee',
      originalKey: 'D',
      ccliNumber: '007',
      timeSig: '3/4',
      bpm: null,
      tags: ['Hope', 'Light'],
    });
  });

  it('reads [C] and [B] as sections', () => {
    expect(importSong(['[C]', ' Sing', '[B]', ' Rise']).chartText).toBe(
      '{Chorus}\nSing\n\n{Bridge}\nRise',
    );
  });

  it('removes underscore padding', () => {
    expect(importSong(['.Gmaj7 D', ' A_____men']).chartText).toBe(
      '[Gmaj7]A[D]men',
    );
  });

  it('gives each numbered verse the shared chord line', () => {
    const song = importSong([
      '[V]',
      '.G     C',
      '1Light comes',
      '2Night goes',
      '',
      '.D',
      '1now',
      '2then',
    ]);

    expect(song.chartText).toBe(
      '{Verse 1}\n[G]Light [C]comes\n[D]now\n\n{Verse 2}\n[G]Night [C]goes\n[D]then',
    );
  });

  it('breaks a line of lyrics at a bar', () => {
    expect(importSong(['.G     C', ' Light|comes']).chartText).toBe(
      '[G]Light\n[C]comes',
    );
  });

  it('keeps comments and chords that have no lyrics', () => {
    expect(importSong([';Slowly', '.G  C', '.D']).chartText).toBe(
      '[Slowly]\n[G] [C]\n[D]',
    );
  });
});

it('keeps a comment with the numbered verse above it', () => {
  expect(importSong(['[V]', '1one', '2two', ';softly']).chartText).toBe(
    '{Verse 1}\none\n\n{Verse 2}\ntwo\n[softly]',
  );
});
