import { getKeyMode, getTonic, spellKey, stepKey } from './keys';
import type { AccidentalPref, KeyMode } from './keys';
import { toPitchClass } from './notes';

export const MAX_CAPO = 11;

const MAX_SUGGESTED_CAPO = 5;
const MAX_SUGGESTION_COUNT = 2;

/** Keys that a guitarist plays with open chords, easiest first. */
const OPEN_SHAPE_KEYS: Record<KeyMode, string[]> = {
  major: ['G', 'C', 'D', 'A', 'E'],
  minor: ['Em', 'Am', 'Dm'],
};

/** The key of the shapes that sound in `soundingKey` with a capo on fret `capo`. */
export function getCapoShapeKey(
  soundingKey: string,
  capo: number,
  accidentalPref: AccidentalPref = 'auto',
): string {
  return capo === 0
    ? spellKey(soundingKey, accidentalPref)
    : stepKey(soundingKey, -capo, accidentalPref);
}

/** One or two capo positions (0 is none) that give open shapes, easiest first. */
export function getEasiestCapoPositions(soundingKey: string): number[] {
  return OPEN_SHAPE_KEYS[getKeyMode(soundingKey)]
    .map(shapeKey => toPitchClass(getTonic(soundingKey) - getTonic(shapeKey)))
    .filter(capo => capo <= MAX_SUGGESTED_CAPO)
    .slice(0, MAX_SUGGESTION_COUNT);
}
