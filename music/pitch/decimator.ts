const TAPS_PER_OUTPUT_SAMPLE = 6;

/** Hamming-windowed sinc with unit gain, cut off at 40% of the output sample rate. */
function createLowPassKernel(factor: number): Float64Array {
  const tapCount = TAPS_PER_OUTPUT_SAMPLE * factor;
  const kernel = Float64Array.from({ length: tapCount }, (_, index) => {
    // tapCount is even, so offset is never 0.
    const offset = index - (tapCount - 1) / 2;
    const sinc = Math.sin((0.8 * Math.PI * offset) / factor) / offset;
    return sinc * (0.54 + 0.46 * Math.cos((2 * Math.PI * offset) / tapCount));
  });
  const gain = kernel.reduce((sum, tap) => sum + tap, 0);
  return kernel.map(tap => tap / gain);
}

/** Returns a function that low-pass filters consecutive chunks and keeps one sample in `factor`. */
export function createDecimator(
  factor: number,
): (chunk: Float32Array) => Float64Array {
  const kernel = createLowPassKernel(factor);
  const tapCount = kernel.length;
  let unreadSamples = new Float32Array(tapCount - 1);

  return chunk => {
    const input = new Float32Array(unreadSamples.length + chunk.length);
    input.set(unreadSamples);
    input.set(chunk, unreadSamples.length);

    const output = new Float64Array(
      Math.floor((input.length - tapCount) / factor) + 1,
    );
    for (let outputIndex = 0; outputIndex < output.length; outputIndex++) {
      // The kernel is symmetric, so each tap serves two samples.
      let left = outputIndex * factor;
      let right = left + tapCount - 1;
      let sum = 0;
      for (let tapIndex = 0; left < right; tapIndex++) {
        sum += kernel[tapIndex] * (input[left++] + input[right--]);
      }
      output[outputIndex] = sum;
    }
    unreadSamples = input.subarray(output.length * factor);
    return output;
  };
}
