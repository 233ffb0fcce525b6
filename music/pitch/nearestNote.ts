import type { AccidentalPref } from '../theory/keys';
import { FLAT_NAMES, SEMITONES_PER_OCTAVE, SHARP_NAMES } from '../theory/notes';

export const MIN_REFERENCE_HZ = 430;
export const MAX_REFERENCE_HZ = 450;
export const DEFAULT_REFERENCE_HZ = 440;

const A4_MIDI_NUMBER = 69;

export type NoteReading = {
  name: string;
  /** Scientific pitch notation: middle C is in octave 4. */
  octave: number;
  /** Distance from the note, from -50 to +50. */
  cents: number;
};

/** The equal-tempered note nearest to `frequencyHz`, with A4 at `referenceHz`. */
export function getNearestNote(
  frequencyHz: number,
  referenceHz: number = DEFAULT_REFERENCE_HZ,
  accidentalPref: AccidentalPref = 'auto',
): NoteReading {
  const exactMidiNumber =
    A4_MIDI_NUMBER +
    SEMITONES_PER_OCTAVE * Math.log2(frequencyHz / referenceHz);
  const midiNumber = Math.round(exactMidiNumber);
  const names = accidentalPref === 'flat' ? FLAT_NAMES : SHARP_NAMES;
  return {
    name: names[midiNumber % SEMITONES_PER_OCTAVE],
    octave: Math.floor(midiNumber / SEMITONES_PER_OCTAVE) - 1,
    cents: 100 * (exactMidiNumber - midiNumber),
  };
}
