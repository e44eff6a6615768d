export function convertToDb(amplitudeRatio: number) {
  return 20 * Math.log10(amplitudeRatio);
}

export function measureRms(samples: Float32Array) {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

/** NaN if any sample is NaN, so that every comparison with the result fails. */
export function measurePeak(samples: Float32Array) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function measureMaxDifference(actual: Float32Array, expected: Float32Array) {
  if (actual.length !== expected.length) {
    throw new RangeError(`Signal lengths differ: ${actual.length} and ${expected.length}`);
  }
  return measurePeak(actual.map((sample, frame) => sample - expected[frame]));
}

/** The largest second difference. A click raises it far above that of a low sine. */
export function measureSecondDifference(samples: Float32Array) {
  return measurePeak(
    samples.subarray(2).map((sample, frame) => sample - 2 * samples[frame + 1] + samples[frame]),
  );
}
