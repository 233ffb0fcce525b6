import { getTonic } from './keys';
import type { AccidentalPref } from './keys';
import {
  FLAT_NAMES,
  getLetterIndex,
  getPitchClass,
  NOTE_LETTERS,
  SHARP_NAMES,
  spellNote,
  toPitchClass,
} from './notes';
import { replaceNotes } from './symbols';

export type KeyChange = {
  sourceKey: string;
  targetKey: string;
  accidentalPref: AccidentalPref;
};

const SHARP_KEYS = ['G', 'D', 'A', 'E', 'B', 'F#'];
const FLAT_KEYS = ['F', 'Bb', 'Eb', 'Ab', 'Db'];

/** The note names that `keyChange` prescribes, or null to spell by letter distance. */
function getNoteNames({
  targetKey,
  accidentalPref,
}: KeyChange): string[] | null {
  if (accidentalPref !== 'auto') {
    return accidentalPref === 'sharp' ? SHARP_NAMES : FLAT_NAMES;
  }
  if (SHARP_KEYS.includes(targetKey)) {
    return SHARP_NAMES;
  }
  return FLAT_KEYS.includes(targetKey) ? FLAT_NAMES : null;
}

/** Builds the function that applies `keyChange` to a symbol. */
export function createTransposer(
  keyChange: KeyChange,
): (symbol: string) => string {
  const { sourceKey, targetKey, accidentalPref } = keyChange;
  const shift = toPitchClass(getTonic(targetKey) - getTonic(sourceKey));
  if (shift === 0 && accidentalPref === 'auto') {
    return symbol => symbol;
  }
  const noteNames = getNoteNames(keyChange);
  const letterShift =
    getLetterIndex(targetKey) - getLetterIndex(sourceKey) + NOTE_LETTERS.length;

  function transposeNote(note: string, digits: string): string {
    const pitchClass = toPitchClass(getPitchClass(note) + shift);
    const name = noteNames
      ? noteNames[pitchClass]
      : spellNote(pitchClass, getLetterIndex(note) + letterShift);
    return name + digits;
  }

  return symbol => replaceNotes(symbol, transposeNote);
}

/** Moves every root and bass note of `symbol`. A non-chord is returned unchanged. */
export function transposeSymbol(symbol: string, keyChange: KeyChange): string {
  return createTransposer(keyChange)(symbol);
}
