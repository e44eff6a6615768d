export interface Pluck {
  midiNote: number;
  /** The time until the fretting hand damps the string. */
  durationSeconds: number;
  /** 0 to 1. A harder pluck is louder and brighter. */
  velocity: number;
}

/** Fractions of the string's length from the bridge. */
const PICK_POSITION = 0.13;
const PICKUP_POSITION = 0.21;

const PICK_NOISE_LEVEL = 0.12;
/** The time in which an undamped string falls by 60 dB. */
const DECAY_SECONDS = 4.5;
const RELEASE_SECONDS = 0.06;
const ATTACK_SECONDS = 0.001;

export function getNoteFrequencyHz(midiNote: number): number {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

/** One period of the string's velocity at the pickup, just after the pick leaves it. */
function createExcitation(
  frameCount: number,
  velocity: number,
  getRandom: () => number,
): Float32Array {
  const brightness = 0.15 + 0.45 * velocity;
  let smoothed = 0;
  const wave = Float32Array.from({length: frameCount}, (_, frame) => {
    const pulse = frame < PICK_POSITION * frameCount ? 1 : 0;
    smoothed += brightness * (pulse + PICK_NOISE_LEVEL * (2 * getRandom() - 1) - smoothed);
    return velocity * smoothed;
  });
  const pickupDelayFrames = Math.round(PICKUP_POSITION * frameCount);
  return wave.map((sample, frame) => sample - wave[(frame + pickupDelayFrames) % frameCount]);
}

/** Karplus-Strong synthesis, with an all-pass for the fractional part of the period. */
export function synthesizePluck(
  {midiNote, durationSeconds, velocity}: Pluck,
  sampleRate: number,
  getRandom: () => number,
): Float32Array {
  // The two-point average in the loop delays by half a frame.
  const loopFrames = sampleRate / getNoteFrequencyHz(midiNote) - 0.5;
  const delayFrames = Math.floor(loopFrames - 0.5);
  const fractionalFrames = loopFrames - delayFrames;
  const allPassCoefficient = (1 - fractionalFrames) / (1 + fractionalFrames);
  const loopGain = 0.001 ** (loopFrames / (DECAY_SECONDS * sampleRate));

  const delayLine = createExcitation(delayFrames, velocity, getRandom);
  const samples = new Float32Array(Math.round((durationSeconds + RELEASE_SECONDS) * sampleRate));
  let previousSample = 0;
  let previousAverage = 0;
  let allPassOutput = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    const sample = delayLine[frame % delayFrames];
    const average = (loopGain * (sample + previousSample)) / 2;
    allPassOutput = allPassCoefficient * (average - allPassOutput) + previousAverage;
    delayLine[frame % delayFrames] = allPassOutput;
    previousSample = sample;
    previousAverage = average;

    const attack = Math.min(1, frame / (ATTACK_SECONDS * sampleRate));
    const release = Math.min(1, (samples.length - frame) / (RELEASE_SECONDS * sampleRate));
    samples[frame] = sample * attack * release ** 2;
  }
  return samples;
}
