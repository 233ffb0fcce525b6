import {
  addWhiteNoise,
  applyHighPass,
  CHUNK_LENGTH,
  createTone,
  createWhiteNoise,
  splitIntoChunks,
} from '../../../bench/support/audio';
import { createPitchDetector, getNearestNote } from '../../../music';

const SAMPLE_RATE = 44_100;
const WARM_UP_CHUNK_COUNT = 2;

function detectPitches(samples, sampleRate = SAMPLE_RATE) {
  const { detectPitch } = createPitchDetector(sampleRate);
  return splitIntoChunks(samples).map(detectPitch).slice(WARM_UP_CHUNK_COUNT);
}

function getNoteName(frequencyHz) {
  if (frequencyHz === null) {
    return null;
  }
  const { name, octave } = getNearestNote(frequencyHz);
  return `${name}${octave}`;
}

function detectDistinctNotes(samples) {
  return [...new Set(detectPitches(samples).map(getNoteName))];
}

describe.each([44_100, 48_000])('at %d Hz', sampleRate => {
  test.each([31, 41.2, 82.41, 110, 261.63, 440, 880, 1319])(
    'reads a %d Hz sine within 0.5 cent',
    frequencyHz => {
      const readings = detectPitches(
        createTone(frequencyHz, sampleRate),
        sampleRate,
      );

      const errors = readings.map(hz =>
        Math.abs(1200 * Math.log2(hz / frequencyHz)),
      );
      expect(Math.max(...errors)).toBeLessThan(0.5);
    },
  );
});

test('reads 110 Hz with a louder 220 Hz harmonic as A2', () => {
  expect(
    detectDistinctNotes(createTone(110, SAMPLE_RATE, [0.15, 0.6])),
  ).toEqual(['A2']);
});

test('reads a note whose fundamental is missing', () => {
  expect(
    detectDistinctNotes(createTone(55, SAMPLE_RATE, [0, 0.2, 0.2, 0.2, 0.1])),
  ).toEqual(['A1']);
});

test('reads a low string through a 150 Hz high-pass and noise at 10 dB SNR', () => {
  const tone = createTone(41.2, SAMPLE_RATE, [0.4, 0.2, 0.13, 0.1, 0.08, 0.06]);

  const samples = addWhiteNoise(applyHighPass(tone, 150, SAMPLE_RATE), 10, 7);

  expect(detectDistinctNotes(samples)).toEqual(['E1']);
});

test('ignores a DC offset', () => {
  const samples = createTone(440, SAMPLE_RATE, [0.01]).map(
    sample => sample + 0.2,
  );

  expect(detectDistinctNotes(samples).at(-1)).toBe('A4');
});

test('gives no reading for silence', () => {
  expect(detectDistinctNotes(new Float32Array(SAMPLE_RATE))).toEqual([null]);
});

test('gives no reading for white noise', () => {
  const noise = createWhiteNoise(3 * SAMPLE_RATE, 3).map(
    sample => sample * 0.2,
  );

  expect(detectDistinctNotes(noise)).toEqual([null]);
});

test('reads a new note within 200 ms', () => {
  const { detectPitch } = createPitchDetector(SAMPLE_RATE);
  splitIntoChunks(createTone(440, SAMPLE_RATE)).forEach(detectPitch);
  const chunkCount = Math.floor((0.2 * SAMPLE_RATE) / CHUNK_LENGTH);

  const readings = splitIntoChunks(createTone(82.41, SAMPLE_RATE))
    .slice(0, chunkCount)
    .map(detectPitch);

  expect(getNoteName(readings.at(-1))).toBe('E2');
});

test('accepts chunks of varying length', () => {
  const { detectPitch } = createPitchDetector(SAMPLE_RATE);
  const tone = createTone(440, SAMPLE_RATE);
  const boundaries = [0, 0, 1, 7, 1000, 12_000, 12_003, 13_777];

  const readings = boundaries
    .slice(1)
    .map((end, index) => detectPitch(tone.subarray(boundaries[index], end)));

  expect(readings.at(-1)).toBeCloseTo(440, 1);
});
