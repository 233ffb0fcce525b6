import { getKeyMode } from './keys';
import type { AccidentalPref, KeyMode } from './keys';
import { createTransposer } from './transposeSymbol';

/** Each list starts with the tonic, which is also the name of its key. */
const REFERENCE_CHORDS: Record<KeyMode, string[]> = {
  major: ['C', 'Dm', 'Em', 'F', 'G', 'Am', 'G/B'],
  minor: ['Am', 'C', 'Dm', 'Em', 'E', 'F', 'G'],
};

/**
 * The seven most played chords of `key`, in scale order. In place of the
 * diminished triad, a major key has V/7 and a minor key has the major V.
 */
export function getDiatonicChords(
  key: string,
  accidentalPref: AccidentalPref = 'auto',
): string[] {
  const chords = REFERENCE_CHORDS[getKeyMode(key)];
  return chords.map(
    createTransposer({ sourceKey: chords[0], targetKey: key, accidentalPref }),
  );
}
