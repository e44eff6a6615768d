/** Textbook forms of the effects in double precision. They share no code with the engine. */

function computeLfo(rateHz: number, frame: number, sampleRate: number) {
  return Math.sin((2 * Math.PI * rateHz * frame) / sampleRate);
}

export function renderTremolo(input: Float32Array, sampleRate: number, {rateHz, depth}) {
  return input.map(
    (dry, frame) => dry * (1 - (depth * (1 - computeLfo(rateHz, frame, sampleRate))) / 2),
  );
}

export function renderRingModulator(input: Float32Array, sampleRate: number, {carrierHz, mix}) {
  return input.map(
    (dry, frame) => (1 - mix) * dry + mix * dry * computeLfo(carrierHz, frame, sampleRate),
  );
}

function interpolateLagrange(samples: number[], position: number) {
  const nodes = [-2, -1, 0, 1, 2, 3].map(offset => Math.floor(position) + offset);
  let sum = 0;
  for (const node of nodes) {
    let weight = 1;
    for (const other of nodes) {
      weight *= other === node ? 1 : (position - other) / (node - other);
    }
    sum += weight * (samples[node] ?? 0);
  }
  return sum;
}

export function renderFlanger(
  input: Float32Array,
  sampleRate: number,
  {rateHz, depthMs, feedback, mix},
) {
  const minDelayFrames = Math.max(0.00025 * sampleRate, 6);
  const delayLine: number[] = [];
  return input.map((dry, frame) => {
    const sweepMs = (depthMs * (1 + computeLfo(rateHz, frame, sampleRate))) / 2;
    const wet = interpolateLagrange(
      delayLine,
      frame - minDelayFrames - (sweepMs * sampleRate) / 1000,
    );
    delayLine.push(dry + feedback * wet);
    return (1 - mix) * dry + mix * wet;
  });
}

export function renderPhaser(
  input: Float32Array,
  sampleRate: number,
  {rateHz, stageCount, feedback, mix},
) {
  // The engine reaches each coefficient on the last frame of a 16-frame tick.
  const sweepDelayFrames = 15;
  const stages = Array.from({length: stageCount}, () => ({input: 0, output: 0}));
  let wet = 0;
  return input.map((dry, frame) => {
    const lfo = computeLfo(rateHz, Math.max(frame - sweepDelayFrames, 0), sampleRate);
    const tangent = Math.tan((Math.PI * 200 * 16 ** ((lfo + 1) / 2)) / sampleRate);
    const coefficient = (tangent - 1) / (tangent + 1);
    wet = dry + feedback * wet;
    for (const stage of stages) {
      stage.output = coefficient * (wet - stage.output) + stage.input;
      stage.input = wet;
      wet = stage.output;
    }
    return (1 - mix) * dry + mix * wet;
  });
}

/** The biquad band-pass with a peak gain of 1, from the bilinear transform of s/Q / (s² + s/Q + 1). */
export function renderBandPass(input: Float32Array, sampleRate: number, {centerHz, q}) {
  const angle = (2 * Math.PI * centerHz) / sampleRate;
  const alpha = Math.sin(angle) / (2 * q);
  let history = [0, 0];
  return input.map((sample, frame) => {
    const forward = alpha * (sample - (input[frame - 2] ?? 0));
    const recursive = 2 * Math.cos(angle) * history[0] - (1 - alpha) * history[1];
    history = [(forward + recursive) / (1 + alpha), history[0]];
    return history[0];
  });
}
