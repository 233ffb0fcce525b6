import { createDecimator } from './decimator';
import { findHarmonicSeries } from './harmonics';
import { createSpectrumAnalyzer, FRAME_LENGTH } from './spectrum';

/** At this rate a frame spans about 140 ms: four periods of B0. */
const MIN_ANALYSIS_RATE_HZ = 7200;
const MIN_FREQUENCY_HZ = 27;
/** The power of a sine at about -75 dBFS. */
const MIN_POWER = 2e-9;
/** The share of the signal's power that the harmonics must hold. */
const MIN_HARMONICITY = 0.65;

export type PitchDetector = {
  /** Takes consecutive chunks of any length. Returns Hz, or `null` without a clear pitch. */
  detectPitch(chunk: Float32Array): number | null;
};

/** Finds the peaks of the spectrum, then the fundamental whose harmonics they are. */
export function createPitchDetector(sampleRate: number): PitchDetector {
  const decimationFactor = Math.max(
    1,
    Math.floor(sampleRate / MIN_ANALYSIS_RATE_HZ),
  );
  const binWidthHz = sampleRate / decimationFactor / FRAME_LENGTH;
  const decimate = createDecimator(decimationFactor);
  const analyzeSpectrum = createSpectrumAnalyzer();
  const frame = new Float64Array(FRAME_LENGTH);
  let sampleCount = 0;

  function appendToFrame(samples: Float64Array): void {
    const newestSamples = samples.subarray(-FRAME_LENGTH);
    frame.copyWithin(0, newestSamples.length);
    frame.set(newestSamples, FRAME_LENGTH - newestSamples.length);
    sampleCount += samples.length;
  }

  function detectPitch(chunk: Float32Array): number | null {
    appendToFrame(decimate(chunk));
    if (sampleCount < FRAME_LENGTH) {
      return null;
    }
    const { peaks, signalPower } = analyzeSpectrum(frame);
    const series = findHarmonicSeries(peaks, MIN_FREQUENCY_HZ / binWidthHz);
    if (
      !series ||
      series.power < Math.max(MIN_POWER, signalPower * MIN_HARMONICITY)
    ) {
      return null;
    }
    return series.bin * binWidthHz;
  }

  return { detectPitch };
}
