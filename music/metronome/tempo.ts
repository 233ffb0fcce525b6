export const MIN_BPM = 30;
export const MAX_BPM = 250;
export const MIN_BEATS_PER_BAR = 2;
export const MAX_BEATS_PER_BAR = 12;

const DEFAULT_BEATS_PER_BAR = 4;
const MAX_TAP_COUNT = 8;
/** Somewhat longer than one beat at MIN_BPM. */
const MAX_TAP_INTERVAL_MS = 2500;

export type Meter = { bpm: number; beatsPerBar: number };

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** The numerator of a time signature such as "6/8", or 4 without one. */
export function getBeatsPerBar(timeSignature: string | null): number {
  const numerator = parseInt(timeSignature ?? '', 10) || DEFAULT_BEATS_PER_BAR;
  return clampValue(numerator, MIN_BEATS_PER_BAR, MAX_BEATS_PER_BAR);
}

/** The beat of the bar, from 0, that sounds `positionSeconds` after the first click. */
export function getBeatIndex(
  positionSeconds: number,
  { bpm, beatsPerBar }: Meter,
): number {
  return Math.floor((positionSeconds * bpm) / 60) % beatsPerBar;
}

/** Adds a tap to the latest tap times. A pause starts a new series. */
export function appendTap(
  tapTimesMs: readonly number[],
  timeMs: number,
): number[] {
  const lastTapMs = tapTimesMs[tapTimesMs.length - 1] ?? -Infinity;
  return timeMs - lastTapMs > MAX_TAP_INTERVAL_MS
    ? [timeMs]
    : [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/** The mean tempo of the taps in whole BPM, or `null` before the second tap. */
export function getTappedBpm(tapTimesMs: readonly number[]): number | null {
  const intervalCount = tapTimesMs.length - 1;
  if (intervalCount < 1) {
    return null;
  }
  const meanIntervalMs =
    (tapTimesMs[intervalCount] - tapTimesMs[0]) / intervalCount;
  return clampValue(Math.round(60_000 / meanIntervalMs), MIN_BPM, MAX_BPM);
}
