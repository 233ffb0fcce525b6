import {
  advanceScrollOffset,
  getAutoScrollSpeed,
} from '../../model/autoScroll';

function scrollForFrames(frameDurations: number[], maxOffset = Infinity) {
  const speed = getAutoScrollSpeed(1, 14);
  return frameDurations.reduce(
    (offset, elapsedMs) =>
      advanceScrollOffset(offset, speed, elapsedMs, maxOffset),
    0,
  );
}

test.each([30, 60, 120])(
  'speed 1 at 14 pt scrolls 210 px in 60 s at %i frames a second',
  frameRate => {
    const frameDurations = Array(60 * frameRate).fill(1000 / frameRate);

    expect(scrollForFrames(frameDurations)).toBeCloseTo(210);
  },
);

test('a dropped frame loses no distance', () => {
  expect(scrollForFrames([16, 968, 16])).toBeCloseTo(3.5);
});

test('scrolling stops at the end of the chart', () => {
  expect(scrollForFrames([60_000], 100)).toBe(100);
});
