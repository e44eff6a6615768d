export const SAMPLE_RATE = 48000;

/** Samples `getSample(timeSeconds)`. */
function createSignal(
  seconds: number,
  getSample: (timeSeconds: number) => number,
  sampleRate = SAMPLE_RATE,
) {
  return new Float32Array(Math.round(seconds * sampleRate)).map((_, frame) =>
    getSample(frame / sampleRate),
  );
}

export function createSine(
  frequencyHz: number,
  amplitude: number,
  seconds: number,
  sampleRate = SAMPLE_RATE,
) {
  return createSignal(
    seconds,
    time => amplitude * Math.sin(2 * Math.PI * frequencyHz * time),
    sampleRate,
  );
}

export function createConstant(value: number, seconds: number, sampleRate = SAMPLE_RATE) {
  return createSignal(seconds, () => value, sampleRate);
}

/** Uniform white noise from the Park-Miller generator, the same on every run. */
export function createNoise(amplitude: number, seconds: number, sampleRate = SAMPLE_RATE) {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return createSignal(
    seconds,
    () => {
      state = (state * 48271) % modulus;
      return amplitude * ((2 * state) / modulus - 1);
    },
    sampleRate,
  );
}

export function concatenateSignals(first: Float32Array, second: Float32Array) {
  const samples = new Float32Array(first.length + second.length);
  samples.set(first);
  samples.set(second, first.length);
  return samples;
}
