export const MIN_SCROLL_SPEED = 1;
export const MAX_SCROLL_SPEED = 10;

/** Returns points per second for a `scrollSpeed` from 1 to 10. */
export function getAutoScrollSpeed(
  scrollSpeed: number,
  fontSize: number,
): number {
  return scrollSpeed * fontSize * 0.25;
}

/** The offset after `elapsedMs` at `pointsPerSecond`. It is not rounded, so slow speeds add up. */
export function advanceScrollOffset(
  offset: number,
  pointsPerSecond: number,
  elapsedMs: number,
  maxOffset: number,
): number {
  'worklet';
  return Math.min(maxOffset, offset + (pointsPerSecond * elapsedMs) / 1000);
}
