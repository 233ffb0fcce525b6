import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

export const noteArbitrary = fc
  .tuple(fc.constantFrom(...'ABCDEFG'), fc.constantFrom('', '#', 'b'))
  .map(parts => parts.join(''));

export const suffixArbitrary = fc.constantFrom(
  '',
  ...'m 7 maj7 m7b5 sus4 add9 2(no3) 6/9 + dim7 7#9 M7'.split(' '),
);

export const symbolArbitrary = fc
  .tuple(noteArbitrary, suffixArbitrary, fc.option(noteArbitrary))
  .map(([root, suffix, bass]) => root + suffix + (bass ? `/${bass}` : ''));

/** A syllable, the chord on it if any, and whether it ends its word. */
export const syllableArbitrary = fc.record({
  text: fc.stringMatching(/^[a-z]{1,5}$/),
  symbol: fc.option(symbolArbitrary, { freq: 2 }),
  endsWord: fc.boolean(),
});

export const syllablesArbitrary = fc.array(syllableArbitrary, {
  minLength: 1,
  maxLength: 20,
});

export function formatSyllables(
  syllables: { text: string; symbol: string | null; endsWord: boolean }[],
) {
  return syllables
    .map(
      ({ text, symbol, endsWord }) =>
        `${symbol ? `[${symbol}]` : ''}${text}${endsWord ? ' ' : ''}`,
    )
    .join('')
    .trimEnd();
}
