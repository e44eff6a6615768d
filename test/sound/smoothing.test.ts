import {createConstant, createSine, SAMPLE_RATE} from '../signal/generators';
import {convertToDb, measureMaxDifference, measureSecondDifference} from '../signal/levels';
import {ADDRESSES, createEngine, renderMono} from './engineHarness';

const LEVEL = 0.05;
const DEPTH = ADDRESSES['tremolo.depth'];

function createRunningEngine(effect, values = {}) {
  const engine = createEngine(effect, values);
  renderMono(engine, new Float32Array(101));
  return engine;
}

/** With a constant input and no effect, the output shows the smoothed input gain at each frame. */
function traceGainDb(engine, seconds) {
  return renderMono(engine, createConstant(LEVEL, seconds)).map(x => convertToDb(x / LEVEL));
}

function applyOnePole(samples, timeConstantMs) {
  const pole = Math.exp(-1000 / (timeConstantMs * SAMPLE_RATE));
  let state = 0;
  return samples.map(sample => (state = sample + pole * (state - sample)));
}

test.each([0, 5, 22.7, 80, 500])(
  'a step follows a %d ms pole and then the 5 ms pole',
  smoothingMs => {
    const engine = createRunningEngine('tremolo', {bypass: 1});
    engine.set(ADDRESSES.inputGain, 10, smoothingMs);
    const expected = applyOnePole(applyOnePole(createConstant(10, 1), smoothingMs), 5);
    expect(measureMaxDifference(traceGainDb(engine, 1), expected)).toBeLessThan(1e-4);
  },
);

test.each([0, 1, 37, 4800])('a ramp of %d frames is linear before the 5 ms pole', frameCount => {
  const engine = createRunningEngine('tremolo', {bypass: 1});
  engine.ramp(ADDRESSES.inputGain, 10, frameCount);
  const ramp = createConstant(10, 0.2).map((x, frame) => x * Math.min((frame + 1) / frameCount, 1));
  expect(measureMaxDifference(traceGainDb(engine, 0.2), applyOnePole(ramp, 5))).toBeLessThan(1e-4);
});

test('a ramp starts from a value that was set on the same frame', () => {
  const engine = createRunningEngine('tremolo', {bypass: 1});
  engine.set(ADDRESSES.inputGain, 10);
  engine.ramp(ADDRESSES.inputGain, 0, 4800);
  const ramp = createConstant(10, 0.1).map((x, frame) => x * (1 - (frame + 1) / 4800));
  expect(measureMaxDifference(traceGainDb(engine, 0.1), applyOnePole(ramp, 5))).toBeLessThan(1e-4);
});

test('a set value replaces a ramp in progress', () => {
  const engine = createRunningEngine('tremolo', {bypass: 1});
  engine.ramp(ADDRESSES.inputGain, 20, SAMPLE_RATE);
  traceGainDb(engine, 0.1);
  engine.set(ADDRESSES.inputGain, -6);
  expect(traceGainDb(engine, 0.1).at(-1)).toBeCloseTo(-6, 3);
});

test.each([
  ['tremolo', {'tremolo.depth': 1, 'tremolo.rateHz': 20}],
  ['flanger', {'flanger.mix': 1, 'flanger.feedback': -0.9, 'flanger.depthMs': 4}],
  ['phaser', {'phaser.mix': 1, 'phaser.feedback': 0.9, 'phaser.rateHz': 10}],
  ['ringmod', {'ringmod.mix': 1, 'ringmod.carrierHz': 110}],
  ['autowah', {'autowah.cutoffHz': 2000, 'autowah.resonanceQ': 0.5}],
] as const)('%s does not click on steps at smoothing 0', (effect, values) => {
  const events = [{frame: 7777, values}];
  const output = renderMono(createEngine(effect), createSine(196, 0.25, 0.3), {events});
  expect(measureSecondDifference(output.subarray(4800))).toBeLessThan(0.004);
});

describe('the live value', () => {
  test('is the smoothed value at the end of the last block', () => {
    const engine = createRunningEngine('tremolo', {'tremolo.depth': 0});
    engine.set(DEPTH, 1, 80);
    renderMono(engine, createConstant(0, 0.05));
    const expected = applyOnePole(applyOnePole(createConstant(1, 0.05), 80), 5).at(-1);
    expect(engine.getLiveValue(DEPTH)).toBeCloseTo(expected, 5);
  });

  test('stays where it is until the next block', () => {
    const engine = createRunningEngine('tremolo', {'tremolo.depth': 0});
    engine.set(DEPTH, 1, 80);
    expect(engine.getLiveValue(DEPTH)).toBe(0);
  });

  test('arrives at the set value exactly', () => {
    const engine = createRunningEngine('tremolo');
    engine.set(DEPTH, 0, 80);
    renderMono(engine, createConstant(0, 2));
    expect(engine.getLiveValue(DEPTH)).toBe(0);
  });

  test('of an inactive effect is its set value', () => {
    const engine = createRunningEngine('flanger');
    engine.set(DEPTH, 1, 500);
    expect(engine.getLiveValue(DEPTH)).toBe(1);
  });

  test('of an effect that was left during a glide is its set value', () => {
    const engine = createRunningEngine('tremolo');
    const events = [{frame: 0, values: {'tremolo.depth': 1, effect: 1}, smoothingMs: 500}];
    renderMono(engine, createConstant(0, 0.05), {events});
    expect(engine.getLiveValue(DEPTH)).toBe(1);
  });
});
