const MEDIAN_LENGTH = 3;
/** About half a second of chunks. */
const MAX_MISSED_READING_COUNT = 10;
/** Readings further apart than this belong to different notes. */
const SAME_NOTE_CENTS = 40;
const SMOOTHING_FACTOR = 0.4;

function isSameNote(firstHz: number, secondHz: number): boolean {
  return Math.abs(1200 * Math.log2(firstHz / secondHz)) < SAME_NOTE_CENTS;
}

/**
 * Returns a function that turns consecutive detector readings into a steady value for display.
 * A note needs two consecutive readings to appear, and is held through a short gap.
 */
export function createPitchSmoother(): (
  readingHz: number | null,
) => number | null {
  let noteReadings: number[] = [];
  let smoothedHz: number | null = null;
  let missedReadingCount = 0;

  return readingHz => {
    if (readingHz === null) {
      noteReadings = [];
    } else if (noteReadings.some(hz => isSameNote(hz, readingHz))) {
      noteReadings = [...noteReadings, readingHz].slice(-MEDIAN_LENGTH);
    } else {
      noteReadings = [readingHz];
    }

    if (noteReadings.length < 2) {
      missedReadingCount++;
      smoothedHz =
        missedReadingCount > MAX_MISSED_READING_COUNT ? null : smoothedHz;
      return smoothedHz;
    }

    missedReadingCount = 0;
    const medianHz = [...noteReadings].sort((a, b) => a - b)[1];
    smoothedHz =
      smoothedHz !== null && isSameNote(smoothedHz, medianHz)
        ? smoothedHz + SMOOTHING_FACTOR * (medianHz - smoothedHz)
        : medianHz;
    return smoothedHz;
  };
}
