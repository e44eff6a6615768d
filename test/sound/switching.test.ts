import fc from 'fast-check';
import {EFFECT_TYPES} from '@/config/parameterTable';
import {concatenateSignals, createConstant, createNoise, createSine} from '../signal/generators';
import {measureMaxDifference, measurePeak, measureSecondDifference} from '../signal/levels';
import {createEngine, renderMono} from './engineHarness';

const CLICK_THRESHOLD = 0.004;
const CROSSFADE_FRAMES = 960;
const SWITCH_FRAME = 6000;

const tone = createSine(196, 0.25, 0.4);

function measureClick(effect, values, events) {
  const output = renderMono(createEngine(effect, values), tone, {events});
  return measureSecondDifference(output.subarray(SWITCH_FRAME - 2));
}

/** Tries the switch at eight phases of the tone. */
function measureWorstClick(effect, initialValues, values) {
  const frames = Array.from({length: 8}, (_, index) => SWITCH_FRAME + 275 * index);
  return Math.max(...frames.map(frame => measureClick(effect, initialValues, [{frame, values}])));
}

describe.each(EFFECT_TYPES)('%s', effect => {
  test.each(EFFECT_TYPES.filter(type => type !== effect))('changes to %s without a click', next => {
    const values = {effect: EFFECT_TYPES.indexOf(next)};
    expect(measureWorstClick(effect, {}, values)).toBeLessThan(CLICK_THRESHOLD);
  });

  test.each([
    ['bypass', 1],
    ['bypass', 0],
    ['hostBypass', 1],
    ['hostBypass', 0],
  ])('changes %s to %d without a click', (key, value) => {
    expect(measureWorstClick(effect, {[key]: 1 - value}, {[key]: value})).toBeLessThan(
      CLICK_THRESHOLD,
    );
  });

  test('returns without its old tail', () => {
    const input = concatenateSignals(createNoise(0.5, 0.1), createConstant(0, 0.1));
    const events = [
      {frame: 2400, values: {bypass: 1}},
      {frame: 4800, values: {bypass: 0}},
    ];
    expect(measurePeak(renderMono(createEngine(effect), input, {events}).subarray(4800))).toBe(0);
  });
});

describe.each([
  ['tremolo', 'tremolo.shape', 0, 1],
  ['tremolo', 'tremolo.shape', 1, 0],
  ['phaser', 'phaser.stages', 0, 3],
  ['phaser', 'phaser.stages', 2, 1],
] as const)('%s: %s from %d to %d', (effect, key, from, to) => {
  test('does not click', () => {
    expect(measureWorstClick(effect, {[key]: from}, {[key]: to})).toBeLessThan(CLICK_THRESHOLD);
  });

  test('ignores the smoothing time', () => {
    const renderSwitch = smoothingMs =>
      renderMono(createEngine(effect, {[key]: from}), tone, {
        events: [{frame: SWITCH_FRAME, values: {[key]: to}, smoothingMs}],
      });
    expect(measureMaxDifference(renderSwitch(500), renderSwitch(0))).toBe(0);
  });
});

describe('switches that interrupt each other', () => {
  const switchValues = fc.oneof(
    fc.record({effect: fc.nat(4)}),
    fc.record({'tremolo.shape': fc.nat(1)}),
    fc.record({'phaser.stages': fc.nat(3)}),
    fc.record({bypass: fc.nat(1)}),
    fc.record({hostBypass: fc.nat(1)}),
  );
  const switchFrame = fc.integer({min: SWITCH_FRAME, max: SWITCH_FRAME + 3 * CROSSFADE_FRAMES});
  const bursts = fc
    .array(fc.record({frame: switchFrame, values: switchValues}), {minLength: 2, maxLength: 12})
    .map(events => events.sort((a, b) => a.frame - b.frame));
  const effects = fc.constantFrom(...EFFECT_TYPES);

  test('do not click', () => {
    const property = fc.property(effects, bursts, (effect, events) => {
      expect(measureClick(effect, {}, events)).toBeLessThan(CLICK_THRESHOLD);
    });
    fc.assert(property, {seed: 1, numRuns: 300});
  });

  test('keep the level when every effect is dry', () => {
    const dryValues = {
      'tremolo.depth': 0,
      'flanger.mix': 0,
      'phaser.mix': 0,
      'ringmod.mix': 0,
      'autowah.mix': 0,
    };
    const property = fc.property(effects, bursts, (effect, events) => {
      const output = renderMono(createEngine(effect, dryValues), tone, {events});
      expect(measureMaxDifference(output, tone)).toBeLessThan(1e-6);
    });
    fc.assert(property, {seed: 2, numRuns: 50});
  });
});

test('a crossfade is half-way after 10 ms and complete after 20 ms', () => {
  // The square is in its silent half from 0.5 s to 1 s, so the output is the dry path's gain.
  const engine = createEngine('tremolo', {
    'tremolo.shape': 1,
    'tremolo.depth': 1,
    'tremolo.rateHz': 1,
  });
  const events = [{frame: 30001, values: {bypass: 1}}];
  const fade = renderMono(engine, createConstant(0.5, 0.7), {events}).subarray(30001);
  expect(fade[0]).toBeCloseTo(0, 4);
  expect(fade[CROSSFADE_FRAMES / 2]).toBeCloseTo(0.25, 4);
  expect(fade[CROSSFADE_FRAMES - 10]).toBeLessThan(0.5);
  expect(fade[CROSSFADE_FRAMES]).toBe(0.5);
});
