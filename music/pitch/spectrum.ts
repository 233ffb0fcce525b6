import FFT from 'fft.js';

export const FRAME_LENGTH = 1024;
const BIN_COUNT = FRAME_LENGTH / 2;

/** The window is sin³: it separates B0's harmonics and leaks little at 31 Hz. */
const WINDOW_EXPONENT = 3;
const MAX_PEAK_COUNT = 16;
/** A peak's minimum power relative to the median bin and to the strongest bin. */
const MIN_PEAK_TO_NOISE = 25;
const MIN_PEAK_TO_STRONGEST = 0.001;
/** The decimator's passband ends here. */
const LAST_BIN = Math.floor(BIN_COUNT * 0.8);

export type Peak = {
  /** Fractional bin index. */
  bin: number;
  /** Power of the peak's main lobe. */
  power: number;
};

export type Spectrum = {
  /** Strongest first. */
  peaks: Peak[];
  /** Power of the passband, less that of its white noise floor. */
  signalPower: number;
};

/** Exact for a steady sinusoid under a sin^WINDOW_EXPONENT window. */
function interpolateBin(powers: Float64Array, bin: number): number {
  const direction = powers[bin + 1] > powers[bin - 1] ? 1 : -1;
  const ratio = Math.sqrt(powers[bin + direction] / powers[bin]);
  const halfExponent = WINDOW_EXPONENT / 2;
  return (
    bin +
    (direction * ((halfExponent + 1) * ratio - halfExponent)) / (1 + ratio)
  );
}

function findPeaks(powers: Float64Array, minPower: number): Peak[] {
  const peaks: Peak[] = [];
  for (let bin = 1; bin < LAST_BIN; bin++) {
    const power = powers[bin];
    if (
      power > minPower &&
      power > powers[bin - 1] &&
      power >= powers[bin + 1]
    ) {
      peaks.push({
        bin: interpolateBin(powers, bin),
        power: powers[bin - 1] + power + powers[bin + 1],
      });
    }
  }
  return peaks.sort((a, b) => b.power - a.power).slice(0, MAX_PEAK_COUNT);
}

/** Returns a function that finds the sinusoids in a frame of FRAME_LENGTH samples. */
export function createSpectrumAnalyzer(): (frame: Float64Array) => Spectrum {
  const fft = new FFT(FRAME_LENGTH);
  const window = Float64Array.from(
    { length: FRAME_LENGTH },
    (_, index) =>
      Math.sin((Math.PI * index) / FRAME_LENGTH) ** WINDOW_EXPONENT /
      FRAME_LENGTH,
  );
  const windowSum = window.reduce((sum, weight) => sum + weight, 0);
  const windowedFrame = new Float64Array(FRAME_LENGTH);
  const complexBins = new Float64Array(2 * FRAME_LENGTH);
  const powers = new Float64Array(LAST_BIN + 1);

  return frame => {
    let dcOffset = 0;
    for (let index = 0; index < FRAME_LENGTH; index++) {
      dcOffset += frame[index] * window[index];
    }
    dcOffset /= windowSum;
    for (let index = 0; index < FRAME_LENGTH; index++) {
      windowedFrame[index] = (frame[index] - dcOffset) * window[index];
    }
    fft.realTransform(complexBins, windowedFrame);

    let totalPower = 0;
    for (let bin = 0; bin <= LAST_BIN; bin++) {
      const real = complexBins[2 * bin];
      const imaginary = complexBins[2 * bin + 1];
      powers[bin] = real * real + imaginary * imaginary;
      totalPower += powers[bin];
    }
    const sortedPowers = powers.slice().sort();
    const medianPower = sortedPowers[Math.floor(LAST_BIN / 2)];
    const minPeakPower = Math.max(
      medianPower * MIN_PEAK_TO_NOISE,
      sortedPowers[LAST_BIN] * MIN_PEAK_TO_STRONGEST,
    );
    // Bin powers of white noise are exponentially distributed: the mean is the median / ln 2.
    const noisePower = (medianPower / Math.LN2) * powers.length;
    return {
      peaks: findPeaks(powers, minPeakPower),
      signalPower: totalPower - noisePower,
    };
  };
}
