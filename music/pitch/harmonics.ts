import type { Peak } from './spectrum';

/** The strongest peak is tried as each of these many harmonics. */
const MAX_HARMONIC_NUMBER = 12;
/** A peak matches a harmonic within both limits: of its own frequency, and of the fundamental. */
const MAX_RELATIVE_DEVIATION = 0.02;
const MAX_FUNDAMENTAL_DEVIATION = 0.15;
/** A lower fundamental matches more peaks by chance, so it must match this much more amplitude. */
const MIN_SCORE_GAIN = 1.12;

export type HarmonicSeries = {
  /** The fundamental, as a fractional bin index. It need not be among the peaks. */
  bin: number;
  /** Summed power of the matched peaks. */
  power: number;
  /** Summed amplitude of the matched peaks, so that weak harmonics count too. */
  score: number;
};

function matchHarmonics(peaks: Peak[], fundamentalBin: number): HarmonicSeries {
  let weightedBinSum = 0;
  let power = 0;
  let score = 0;
  for (const peak of peaks) {
    const ratio = peak.bin / fundamentalBin;
    const harmonicNumber = Math.round(ratio);
    const maxDeviation = Math.min(
      harmonicNumber * MAX_RELATIVE_DEVIATION,
      MAX_FUNDAMENTAL_DEVIATION,
    );
    if (Math.abs(ratio - harmonicNumber) < maxDeviation) {
      weightedBinSum += (peak.bin / harmonicNumber) * peak.power;
      power += peak.power;
      score += Math.sqrt(peak.power);
    }
  }
  return { bin: weightedBinSum / power, power, score };
}

/** The harmonic series, at or above `minBin`, that best explains `peaks` (strongest first). */
export function findHarmonicSeries(
  peaks: Peak[],
  minBin: number,
): HarmonicSeries | null {
  const audiblePeaks = peaks.filter(peak => peak.bin >= minBin);
  if (audiblePeaks.length === 0) {
    return null;
  }
  const strongestBin = audiblePeaks[0].bin;
  const lastHarmonicNumber = Math.min(
    MAX_HARMONIC_NUMBER,
    Math.floor(strongestBin / minBin),
  );
  let bestSeries = matchHarmonics(audiblePeaks, strongestBin);
  for (
    let harmonicNumber = 2;
    harmonicNumber <= lastHarmonicNumber;
    harmonicNumber++
  ) {
    const series = matchHarmonics(audiblePeaks, strongestBin / harmonicNumber);
    if (series.score > bestSeries.score * MIN_SCORE_GAIN) {
      bestSeries = series;
    }
  }
  return bestSeries;
}
