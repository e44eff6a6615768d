import {synthesizePluck} from './pluckedString';

/** Steps are sixteenth notes. The pick strikes `midiNotes` in order. */
type Stroke = [startStep: number, stepCount: number, velocity: number, midiNotes: number[]];

const TEMPO_BPM = 96;
const STEP_SECONDS = 60 / TEMPO_BPM / 4;
const LOOP_STEP_COUNT = 64;
const STRUM_INTERVAL_SECONDS = 0.011;
const TIMING_JITTER_SECONDS = 0.008;
const PICKUP_RESONANCE_HZ = 3000;
const PICKUP_Q = 1.4;
const PEAK_AMPLITUDE = 0.6;
const RANDOM_SEED = 20;

const E_MINOR_9 = [40, 47, 55, 62, 66];
const C_MAJOR_7 = [48, 52, 55, 59, 64];
const A_MINOR_7 = [45, 52, 55, 60, 64];
const B_MINOR_7 = [47, 54, 57, 62, 66];

// prettier-ignore
const STROKES: Stroke[] = [
  [0, 6, 0.9, E_MINOR_9],  [6, 2, 0.6, [66, 62, 55]],  [8, 8, 0.7, [40]],
  [10, 2, 0.7, [59]],      [12, 2, 0.75, [62]],        [14, 2, 0.8, [64]],
  [16, 6, 0.9, C_MAJOR_7], [22, 2, 0.6, [64, 59, 55]], [24, 8, 0.7, [48]],
  [26, 2, 0.8, [67]],      [28, 2, 0.7, [64]],         [30, 2, 0.7, [62]],
  [32, 6, 0.9, A_MINOR_7], [38, 2, 0.6, [64, 60, 55]], [40, 8, 0.7, [45]],
  [42, 2, 0.7, [57]],      [44, 2, 0.75, [60]],        [46, 2, 0.8, [64]],
  [48, 3, 0.9, B_MINOR_7], [51, 1, 0.5, [66, 62, 57]], [52, 4, 0.8, B_MINOR_7],
  [56, 2, 0.85, [52]],     [58, 1, 0.75, [50]],        [59, 1, 0.7, [47]],
  [60, 2, 0.85, [45]],     [62, 2, 0.9, [43]],
];

/** The Park-Miller generator. Values are between 0 and 1. */
function createRandomGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** The resonant low-pass of a magnetic pickup, as a trapezoidal state-variable filter. */
function applyPickupResponse(samples: Float32Array, sampleRate: number): Float32Array {
  const gain = Math.tan((Math.PI * PICKUP_RESONANCE_HZ) / sampleRate);
  let bandState = 0;
  let lowState = 0;
  return samples.map(sample => {
    const band = (bandState + gain * (sample - lowState)) / (1 + gain * (gain + 1 / PICKUP_Q));
    const low = lowState + gain * band;
    bandState = 2 * band - bandState;
    lowState = 2 * low - lowState;
    return low;
  });
}

/** Ten seconds of clean electric guitar that loop without a discontinuity. Deterministic. */
export function synthesizeGuitarRiff(sampleRate: number): Float32Array {
  const getRandom = createRandomGenerator(RANDOM_SEED);
  const loop = new Float32Array(Math.round(LOOP_STEP_COUNT * STEP_SECONDS * sampleRate));
  for (const [startStep, stepCount, velocity, midiNotes] of STROKES) {
    const strokeSeconds = startStep * STEP_SECONDS + TIMING_JITTER_SECONDS * getRandom();
    const stringGain = 1 / Math.sqrt(midiNotes.length);
    midiNotes.forEach((midiNote, stringIndex) => {
      const strumDelaySeconds = stringIndex * STRUM_INTERVAL_SECONDS;
      const startFrame = Math.round((strokeSeconds + strumDelaySeconds) * sampleRate);
      const durationSeconds = stepCount * STEP_SECONDS - strumDelaySeconds;
      const note = synthesizePluck({midiNote, durationSeconds, velocity}, sampleRate, getRandom);
      applyPickupResponse(note, sampleRate).forEach((sample, frame) => {
        loop[(startFrame + frame) % loop.length] += stringGain * sample;
      });
    });
  }
  const peak = loop.reduce((largest, sample) => Math.max(largest, Math.abs(sample)), 0);
  return loop.map(sample => (sample * PEAK_AMPLITUDE) / peak);
}
