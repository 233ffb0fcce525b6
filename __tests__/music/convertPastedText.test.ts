import { convertPastedText } from '../../music';

describe('convertPastedText', () => {
  it('converts chords over lyrics', () => {
    expect(convertPastedText('Verse 1:\nG     C\nLight comes')?.chartText).toBe(
      '{Verse 1}\n[G]Light [C]comes',
    );
  });

  it('converts ChordPro and reads its fields', () => {
    expect(
      convertPastedText('{title: Dawn}\n{soc}\n[G]Light\n{eoc}'),
    ).toMatchObject({
      title: 'Dawn',
      chartText: '{Chorus}\n[G]Light',
    });
  });

  it('keeps the first line of a fragment in the chart', () => {
    expect(convertPastedText('Night goes\nG\nLight')).toMatchObject({
      title: '',
      chartText: 'Night goes\n[G]Light',
    });
  });

  it.each(['', 'A lamp is lit\nin the window', '{Verse 1}\n[G]Light [C]comes'])(
    'returns null for %j',
    text => {
      expect(convertPastedText(text)).toBeNull();
    },
  );
});

it('turns the title of a second pasted song into a heading', () => {
  const pastedText =
    '{title: Dawn}\n[G]Light\n{new_song}\n{title: Dusk}\n[C]Rest';

  expect(convertPastedText(pastedText)?.chartText).toBe(
    '[G]Light\n\n{Dusk}\n[C]Rest',
  );
});
