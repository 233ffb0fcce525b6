import { FLAT_NAMES, getPitchClass, SHARP_NAMES, toPitchClass } from './notes';

export type AccidentalPref = 'sharp' | 'flat' | 'auto';
export type KeyMode = 'major' | 'minor';

/** A key is a tonic with an optional `m`: `G`, `F#`, `Bbm`. */
export const KEY_PATTERN = /^[A-G][#b]?m?$/;

const KEYS: Record<KeyMode, Record<AccidentalPref, readonly string[]>> = {
  major: {
    sharp: SHARP_NAMES,
    flat: FLAT_NAMES,
    auto: 'C Db D Eb E F F# G Ab A Bb B'.split(' '),
  },
  minor: {
    sharp: SHARP_NAMES.map(name => `${name}m`),
    flat: FLAT_NAMES.map(name => `${name}m`),
    auto: 'Cm C#m Dm Ebm Em Fm F#m Gm G#m Am Bbm Bm'.split(' '),
  },
};

export function isValidKey(key: string): boolean {
  return KEY_PATTERN.test(key);
}

export function getKeyMode(key: string): KeyMode {
  return key.endsWith('m') ? 'minor' : 'major';
}

/** Pitch class of the tonic. Throws a `RangeError` for an invalid `key`. */
export function getTonic(key: string): number {
  if (!isValidKey(key)) {
    throw new RangeError(`key "${key}" does not match ${KEY_PATTERN}`);
  }
  return getPitchClass(key);
}

/** The 12 keys of `mode`, ascending from C. */
export function listKeys(
  mode: KeyMode,
  accidentalPref: AccidentalPref = 'auto',
): readonly string[] {
  return KEYS[mode][accidentalPref];
}

/** Moves `key` by `semitones` within its mode, spelled as in `listKeys`. */
export function stepKey(
  key: string,
  semitones: number,
  accidentalPref: AccidentalPref = 'auto',
): string {
  const keys = listKeys(getKeyMode(key), accidentalPref);
  return keys[toPitchClass(getTonic(key) + semitones)];
}

/** `key` as the user should read it. With `auto` it stays as written. */
export function spellKey(key: string, accidentalPref: AccidentalPref): string {
  return accidentalPref === 'auto' ? key : stepKey(key, 0, accidentalPref);
}

/** True when the keys have the same tonic pitch and mode, like F# and Gb. */
export function isSameKey(first: string, second: string): boolean {
  return (
    getTonic(first) === getTonic(second) &&
    getKeyMode(first) === getKeyMode(second)
  );
}
