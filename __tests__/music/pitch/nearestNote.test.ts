import { getNearestNote } from '../../../music';

test.each([
  [440, 'A', 4],
  [261.63, 'C', 4],
  [246.94, 'B', 3],
  [30.87, 'B', 0],
])('names %d Hz as %s%d', (frequencyHz, name, octave) => {
  expect(getNearestNote(frequencyHz)).toMatchObject({ name, octave });
});

test('measures cents from the A4 reference', () => {
  expect(getNearestNote(440, 432).cents).toBeCloseTo(31.8, 1);
});

test('spells with flats when they are preferred', () => {
  expect(getNearestNote(466.16, 440, 'flat').name).toBe('Bb');
});
