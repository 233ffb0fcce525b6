import fc from 'fast-check';
import {
  convertPastedText,
  exportChordPro,
  findChartProblems,
  ImportError,
  importSongs,
  isValidKey,
} from '../../music';
import {
  formatSyllables,
  noteArbitrary,
  PROPERTY_OPTIONS,
  syllablesArbitrary,
} from './arbitraries';

const FRAGMENTS = [
  ...'\n\n\n\r\t  []{}():|_.;#<>&',
  ...'G D/F# [Am] N.C. Verse Chorus: Key: Capo 2 constructor __proto__'.split(
    ' ',
  ),
  ...'{title: {key: {capo: {meta: {c: {soc} {eoc} {ns} {chorus} {start_of_abc}'.split(
    ' ',
  ),
  '\n{x_psalmkey_format: 1}\n',
];

const fragmentsArbitrary = fc.string({
  unit: fc.oneof(
    { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 9 },
    { arbitrary: fc.string({ unit: 'binary', maxLength: 3 }), weight: 1 },
  ),
  maxLength: 60,
  size: 'max',
});

const fileArbitrary = fc.oneof(
  fragmentsArbitrary,
  fragmentsArbitrary.map(text => `<song>${text}`),
  fragmentsArbitrary.map(
    text => `<song><lyrics>${text.replace(/[<&]/g, '')}</lyrics></song>`,
  ),
);

/** The songs of `fileText`, or none when it is refused with an `ImportError`. */
function importOrRefuse(fileText: string) {
  try {
    return importSongs(fileText, 'song.txt');
  } catch (error) {
    if (error instanceof ImportError) {
      return [];
    }
    throw error;
  }
}

it('imports any text to songs with a title and key, or throws an ImportError', () => {
  fc.assert(
    fc.property(fileArbitrary, fileText => {
      const songs = importOrRefuse(fileText);

      expect(
        songs.filter(
          song => song.title === '' || !isValidKey(song.originalKey),
        ),
      ).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('converts any pasted text to a chart without problems', () => {
  fc.assert(
    fc.property(fragmentsArbitrary, text => {
      fc.pre(!text.includes('x_psalmkey'));

      expect(
        findChartProblems(convertPastedText(text)?.chartText ?? ''),
      ).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps every lyric among any other lines', () => {
  const lyricArbitrary = fc.nat().map(number => `A lyric${number} here`);
  const otherArbitrary = fc.constantFrom(
    '',
    'G    C',
    'Verse 1:',
    '{soc}',
    '{eoc}',
    '{chorus}',
    'Key: G',
    '{ns}',
  );
  fc.assert(
    fc.property(
      fc.array(fc.oneof(lyricArbitrary, otherArbitrary), { maxLength: 30 }),
      lines => {
        const fileText = lines.join('\n');

        const importedText = importOrRefuse(fileText)
          .flatMap(song => [
            song.title,
            song.author,
            song.chartText.replace(/\[.*?\]/g, ''),
          ])
          .join('\n');

        expect(importedText.match(/lyric\d+/g)).toEqual(
          fileText.match(/lyric\d+/g),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('imports an exported library to the same songs', () => {
  const textArbitrary = fc
    .string({ unit: 'grapheme', minLength: 1 })
    .map(text => `a${text}z`);
  const lineArbitrary = fc.oneof(
    syllablesArbitrary.map(formatSyllables),
    textArbitrary,
    fc.constantFrom(
      '',
      '{Verse 1}',
      '{ns}',
      '{key: A}',
      'G  C',
      'Chorus:',
      '# one',
    ),
  );
  const songArbitrary = fc.record({
    title: textArbitrary,
    author: fc.option(textArbitrary),
    originalKey: fc
      .tuple(noteArbitrary, fc.constantFrom('', 'm'))
      .map(parts => parts.join('')),
    bpm: fc.option(fc.integer({ min: 30, max: 250 })),
    timeSig: fc.constantFrom(null, '4/4', '12/8'),
    tags: fc.uniqueArray(textArbitrary, { maxLength: 3 }),
    youtubeUrl: fc.constantFrom(null, 'https://www.youtube.com/watch?v=a_b'),
    spotifyUrl: fc.constantFrom(null, 'https://open.spotify.com/track/1'),
    copyright: fc.option(textArbitrary),
    ccliNumber: fc.option(fc.nat().map(String)),
    chartText: fc.array(lineArbitrary).map(lines => lines.join('\n').trim()),
  });
  fc.assert(
    fc.property(
      fc.array(songArbitrary, { minLength: 1, maxLength: 3 }),
      songs => {
        expect(importSongs(exportChordPro(songs), 'library.cho')).toMatchObject(
          songs,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
