import fc from 'fast-check';
import { layoutChart, parseChart, transposeSymbol } from '../../music';
import { getPitchClass } from '../../music/theory/notes';
import { parseChords } from '../../music/theory/symbols';
import {
  formatSyllables,
  noteArbitrary,
  PROPERTY_OPTIONS,
  syllablesArbitrary,
  symbolArbitrary,
} from './arbitraries';

const widthArbitrary = fc.integer({ min: 12, max: 60 });

function describePitches(symbol: string) {
  return parseChords(symbol).map(({ root, suffix, bass }) => ({
    root: getPitchClass(root),
    suffix,
    bass: bass && getPitchClass(bass),
  }));
}

function layoutRows(chartText: string, maxLineLength: number) {
  return layoutChart(parseChart(chartText), { maxLineLength }).sections.flatMap(
    section => section.rows,
  );
}

function removePadding(text: string) {
  return text.replace(/[\s-]/g, '');
}

it('keeps every pitch and suffix when transposing there and back', () => {
  fc.assert(
    fc.property(
      symbolArbitrary,
      noteArbitrary,
      noteArbitrary,
      fc.constantFrom('', 'm'),
      fc.constantFrom('sharp', 'flat', 'auto'),
      (symbol, firstTonic, secondTonic, mode, accidentalPref) => {
        const [first, second] = [firstTonic + mode, secondTonic + mode];

        const there = transposeSymbol(symbol, {
          sourceKey: first,
          targetKey: second,
          accidentalPref,
        });
        const back = transposeSymbol(there, {
          sourceKey: second,
          targetKey: first,
          accidentalPref,
        });

        expect(describePitches(back)).toHaveLength(1);
        expect(describePitches(back)).toEqual(describePitches(symbol));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('keeps every chord above the first letter of its syllable', () => {
  fc.assert(
    fc.property(syllablesArbitrary, widthArbitrary, (syllables, width) => {
      const expected = syllables.flatMap(({ symbol }, index) => {
        const textBefore = syllables
          .slice(0, index)
          .map(({ text }) => text)
          .join('');
        return symbol
          ? [{ symbol, textBefore, letter: syllables[index].text[0] }]
          : [];
      });

      const rows = layoutRows(formatSyllables(syllables), width);

      const actual = rows.flatMap((row, rowIndex) => {
        const rowsAbove = rows
          .slice(0, rowIndex)
          .map(({ lyrics }) => lyrics)
          .join('');
        return [...row.chords.matchAll(/\S+/g)].map(match => ({
          symbol: match[0],
          textBefore: removePadding(
            rowsAbove + row.lyrics.slice(0, match.index),
          ),
          letter: row.lyrics[match.index],
        }));
      });
      expect(actual).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps every row within maxLineLength', () => {
  fc.assert(
    fc.property(syllablesArbitrary, widthArbitrary, (syllables, width) => {
      const rows = layoutRows(formatSyllables(syllables), width);

      const lengths = rows.flatMap(row => [
        row.chords.length,
        row.lyrics.length,
      ]);
      expect(Math.max(...lengths)).toBeLessThanOrEqual(width);
    }),
    PROPERTY_OPTIONS,
  );
});

it('loses no lyric of any text at any width', () => {
  const unit = fc.oneof(
    fc.constantFrom(
      ' ',
      '\n',
      '[',
      ']',
      '[G]',
      '[Repeat twice]',
      '主',
      '\u0303',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 60 }),
      fc.nat(40),
      (chartText, width) => {
        const lines = parseChart(chartText).sections.flatMap(
          section => section.lines,
        );

        const rows = layoutRows(chartText, width);

        expect(removePadding(rows.map(row => row.lyrics).join(''))).toBe(
          removePadding(lines.map(line => line.lyrics).join('')),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
