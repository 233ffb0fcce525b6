import { getTonic } from '../theory/keys';
import { getLetterIndex, getPitchClass, toPitchClass } from '../theory/notes';
import { replaceNotes } from '../theory/symbols';
import { mapSymbols } from './chartSymbols';
import type { Chart } from './types';

/** Scale degrees by semitones above the tonic. */
const FLAT_DEGREES = '1 b2 2 b3 3 4 b5 5 b6 6 b7 7'.split(' ');
const SHARP_DEGREES = '1 #1 2 #2 3 4 #4 5 #5 6 #6 7'.split(' ');
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

function getDegree(note: string, key: string): string {
  const interval = toPitchClass(getPitchClass(note) - getTonic(key));
  const letterDegree =
    ((getLetterIndex(note) - getLetterIndex(key) + 7) % 7) + 1;
  const isRaised = SHARP_DEGREES[interval] === `#${letterDegree}`;
  return (isRaised ? SHARP_DEGREES : FLAT_DEGREES)[interval];
}

/**
 * Writes the chords of `chart`, which is in `key`, as Nashville numbers. The
 * tonic is 1 in either mode. Digits after a number are raised: `D7` in G is `5⁷`.
 */
export function convertToNashville(chart: Chart, key: string): Chart {
  function convertNote(note: string, digits: string): string {
    const superscript = digits.replace(
      /\d/g,
      digit => SUPERSCRIPT_DIGITS[Number(digit)],
    );
    return getDegree(note, key) + superscript;
  }
  return mapSymbols(chart, symbol => replaceNotes(symbol, convertNote));
}
