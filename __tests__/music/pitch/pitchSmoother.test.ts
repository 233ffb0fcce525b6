import { createPitchSmoother } from '../../../music';

function smoothReadings(readings) {
  return readings.map(createPitchSmoother());
}

test('shows a note from its second reading', () => {
  expect(smoothReadings([440, 440])).toEqual([null, 440]);
});

test('ignores a single octave error', () => {
  expect(smoothReadings([440, 440, 220, 440, 440]).slice(1)).toEqual([
    440, 440, 440, 440,
  ]);
});

test('moves to a new note without gliding', () => {
  expect(smoothReadings([440, 440, 330, 330]).at(-1)).toBe(330);
});

test('moves part of the way toward a small change', () => {
  const smoothedHz = smoothReadings([440, 440, 442, 442]).at(-1);

  expect(smoothedHz).toBeGreaterThan(440);
  expect(smoothedHz).toBeLessThan(442);
});

test('holds the note through a short gap', () => {
  expect(smoothReadings([440, 440, null, null]).at(-1)).toBe(440);
});

test('clears the note after half a second of silence', () => {
  expect(smoothReadings([440, 440, ...Array(11).fill(null)]).at(-1)).toBeNull();
});
