export const SEMITONES_PER_OCTAVE = 12;
export const NOTE_LETTERS = 'CDEFGAB';

/** Note names by pitch class, where C is 0. */
export const SHARP_NAMES = 'C C# D D# E F F# G G# A A# B'.split(' ');
export const FLAT_NAMES = 'C Db D Eb E F Gb G Ab A Bb B'.split(' ');

/** Semitones from the tonic to each degree of the major scale. */
const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];

const ACCIDENTAL_OFFSETS: Record<string, number | undefined> = {
  '#': 1,
  '♯': 1,
  b: -1,
  '♭': -1,
};

/** Reduces any integer number of semitones to the range 0 to 11. */
export function toPitchClass(semitones: number): number {
  const remainder = semitones % SEMITONES_PER_OCTAVE;
  return (remainder + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
}

/** Index in `NOTE_LETTERS` of the note that starts `name`. */
export function getLetterIndex(name: string): number {
  return NOTE_LETTERS.indexOf(name[0]);
}

/** Pitch class of the note that starts `name`: a note, a key or a chord. */
export function getPitchClass(name: string): number {
  const offset = ACCIDENTAL_OFFSETS[name.charAt(1)] ?? 0;
  return toPitchClass(MAJOR_SCALE[getLetterIndex(name)] + offset);
}

/**
 * Names `pitchClass` as an alteration of the letter at `letterIndex`.
 * Cb, Fb, E#, B# and double accidentals are simplified.
 */
export function spellNote(pitchClass: number, letterIndex: number): string {
  const natural = MAJOR_SCALE[letterIndex % NOTE_LETTERS.length];
  const isRaised = toPitchClass(pitchClass - natural) < 6;
  return (isRaised ? SHARP_NAMES : FLAT_NAMES)[pitchClass];
}
