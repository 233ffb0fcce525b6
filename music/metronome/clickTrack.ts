import type { Meter } from './tempo';

/** 8-bit mono at 8 kHz keeps four minutes under 2 MB, and places a click within 0.07 ms. */
const SAMPLE_RATE = 8000;
const SILENCE = 128;
const WAV_HEADER_LENGTH = 44;
const DEFAULT_DURATION_SECONDS = 240;
const CLICK_SECONDS = 0.04;
const CLICK_DECAY_SECONDS = 0.008;

export type ClickTrack = {
  /** A WAV file of whole bars, so that it can loop. The first click is at position 0. */
  wavBytes: Uint8Array;
  durationSeconds: number;
};

function createClick(frequencyHz: number, amplitude: number): Uint8Array {
  return Uint8Array.from(
    { length: CLICK_SECONDS * SAMPLE_RATE },
    (_, index) => {
      const seconds = index / SAMPLE_RATE;
      const envelope = amplitude * Math.exp(-seconds / CLICK_DECAY_SECONDS);
      return (
        SILENCE +
        Math.round(
          127 * envelope * Math.sin(2 * Math.PI * frequencyHz * seconds),
        )
      );
    },
  );
}

function createSilentWav(sampleCount: number): Uint8Array {
  const bytes = new Uint8Array(WAV_HEADER_LENGTH + sampleCount).fill(SILENCE);
  const view = new DataView(bytes.buffer);
  const writeText = (offset: number, text: string): void =>
    bytes.set(
      Array.from(text, character => character.charCodeAt(0)),
      offset,
    );

  writeText(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk length
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channels
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE, true); // Bytes per second
  view.setUint16(32, 1, true); // Bytes per frame
  view.setUint16(34, 8, true); // Bits per sample
  writeText(36, 'data');
  view.setUint32(40, sampleCount, true);
  return bytes;
}

/** Places each click by its sample position, with an accent on beat one. */
export function createClickTrack(
  { bpm, beatsPerBar }: Meter,
  minDurationSeconds: number = DEFAULT_DURATION_SECONDS,
): ClickTrack {
  const samplesPerBeat = (60 * SAMPLE_RATE) / bpm;
  const barCount = Math.ceil((minDurationSeconds * bpm) / 60 / beatsPerBar);
  const beatCount = barCount * beatsPerBar;
  // A RIFF chunk has an even length.
  const sampleCount = 2 * Math.round((beatCount * samplesPerBeat) / 2);

  const wavBytes = createSilentWav(sampleCount);
  const accentClick = createClick(1760, 1);
  const plainClick = createClick(1175, 0.7);
  for (let beatIndex = 0; beatIndex < beatCount; beatIndex++) {
    const click = beatIndex % beatsPerBar === 0 ? accentClick : plainClick;
    wavBytes.set(
      click,
      WAV_HEADER_LENGTH + Math.round(beatIndex * samplesPerBeat),
    );
  }
  return { wavBytes, durationSeconds: sampleCount / SAMPLE_RATE };
}
