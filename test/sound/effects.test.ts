import {createConstant, createNoise, createSine, concatenateSignals} from '../signal/generators';
import {measureMaxDifference, measurePeak, measureSecondDifference} from '../signal/levels';
import {createEngine, renderMono} from './engineHarness';
import {
  renderBandPass,
  renderFlanger,
  renderPhaser,
  renderRingModulator,
  renderTremolo,
} from './referenceEffects';
import {trackWahCenterHz} from './wahProbe';

describe.each([22050, 44100, 48000, 192000])('at %d Hz', sampleRate => {
  // One sweep, at a rate that the engine's integer phase represents exactly.
  const rateHz = sampleRate / 2 ** 15;
  const noise = createNoise(0.1, 1 / rateHz, sampleRate);
  const renderNoise = (effect, values) =>
    renderMono(createEngine(effect, values, sampleRate), noise);

  test('the tremolo matches its reference', () => {
    const output = renderNoise('tremolo', {'tremolo.rateHz': 7, 'tremolo.depth': 0.8});
    const expected = renderTremolo(noise, sampleRate, {rateHz: 7, depth: 0.8});
    expect(measureMaxDifference(output, expected)).toBeLessThan(1e-5);
  });

  test('the ring modulator matches its reference', () => {
    const output = renderNoise('ringmod', {'ringmod.carrierHz': 1234, 'ringmod.mix': 0.7});
    const expected = renderRingModulator(noise, sampleRate, {carrierHz: 1234, mix: 0.7});
    expect(measureMaxDifference(output, expected)).toBeLessThan(2e-5);
  });

  test.each([-0.7, 0, 0.7])('the flanger matches its reference at feedback %d', feedback => {
    const output = renderNoise('flanger', {
      'flanger.rateHz': rateHz,
      'flanger.depthMs': 10,
      'flanger.feedback': feedback,
      'flanger.mix': 0.6,
    });
    const expected = renderFlanger(noise, sampleRate, {rateHz, depthMs: 10, feedback, mix: 0.6});
    expect(measureMaxDifference(output, expected)).toBeLessThan(2e-4);
  });

  test.each([2, 4, 6, 8])('the phaser matches its reference with %d stages', stageCount => {
    const output = renderNoise('phaser', {
      'phaser.rateHz': rateHz,
      'phaser.stages': stageCount / 2 - 1,
      'phaser.feedback': 0.6,
      'phaser.mix': 0.6,
    });
    const expected = renderPhaser(noise, sampleRate, {
      rateHz,
      stageCount,
      feedback: 0.6,
      mix: 0.6,
    });
    expect(measureMaxDifference(output, expected)).toBeLessThan(2e-4);
  });

  test.each([
    {centerHz: 200, q: 15, makeUpGain: 8.4},
    {centerHz: 800, q: 5, makeUpGain: 3.4},
    {centerHz: 5000, q: 0.5, makeUpGain: 1.15},
  ])('the auto-wah at rest is a band-pass at $centerHz Hz, Q $q', ({centerHz, q, makeUpGain}) => {
    const output = renderNoise('autowah', {
      'autowah.cutoffHz': centerHz,
      'autowah.resonanceQ': q,
      'autowah.sensitivity': 0,
    });
    const expected = renderBandPass(noise, sampleRate, {centerHz, q}).map(x => x * makeUpGain);
    expect(measureMaxDifference(output, expected)).toBeLessThan(2e-5);
  });
});

describe('the square tremolo', () => {
  const engine = createEngine('tremolo', {
    'tremolo.shape': 1,
    'tremolo.depth': 1,
    'tremolo.rateHz': 5,
  });
  const gains = renderMono(engine, createConstant(0.5, 0.2)).map(sample => sample / 0.5);
  // The first frame of the LFO's negative half-cycle.
  const edgeStart = 4801;
  const edgeEnd = edgeStart + 192;

  test('falls along a 4 ms raised cosine', () => {
    const edge = gains.subarray(edgeStart, edgeEnd);
    const expected = edge.map((_, frame) => (1 + Math.cos((Math.PI * frame) / edge.length)) / 2);
    expect(measureMaxDifference(edge, expected)).toBeLessThan(1e-3);
  });

  test('is flat between its edges', () => {
    expect(measurePeak(gains.subarray(192, edgeStart).map(gain => 1 - gain))).toBeLessThan(1e-6);
    expect(measurePeak(gains.subarray(edgeEnd))).toBeLessThan(1e-6);
  });

  test.each([50, 100, 200, 1000])(
    'does not click when its rate jumps %d frames after an edge starts',
    frame => {
      const values = {'tremolo.shape': 1, 'tremolo.depth': 1, 'tremolo.rateHz': 0.1};
      const output = renderMono(createEngine('tremolo', values), createConstant(0.25, 0.1), {
        events: [{frame, values: {'tremolo.rateHz': 20}}],
      });
      // A 4 ms raised cosine of this height has a second difference of 3.3e-5.
      expect(measureSecondDifference(output)).toBeLessThan(4e-5);
    },
  );
});

test.each([0, 1])('tremolo shape %d is never louder than its input', shape => {
  const engine = createEngine('tremolo', {'tremolo.shape': shape, 'tremolo.depth': 1});
  const events = [
    {frame: 10000, values: {'tremolo.depth': 0, 'tremolo.rateHz': 20}, smoothingMs: 30},
    {frame: 40000, values: {'tremolo.depth': 1, 'tremolo.shape': 1 - shape}},
  ];
  expect(measurePeak(renderMono(engine, createConstant(0.5, 2), {events}))).toBeLessThanOrEqual(
    0.5,
  );
});

test.each(['flanger', 'phaser', 'ringmod', 'autowah'] as const)('%s at mix 0 is dry', effect => {
  const noise = createNoise(0.5, 0.1);
  const output = renderMono(createEngine(effect, {[`${effect}.mix`]: 0}), noise);
  expect(measureMaxDifference(output, noise)).toBe(0);
});

describe("the auto-wah's envelope", () => {
  function measureOpenCenterHz(cutoffHz, sensitivity, sampleRate = 48000) {
    const values = {'autowah.cutoffHz': cutoffHz, 'autowah.sensitivity': sensitivity};
    return trackWahCenterHz(createSine(110, 0.9, 0.5, sampleRate), values, sampleRate).at(-1);
  }

  test.each([
    [0, 0],
    [0.5, 1.5],
    [1, 3],
  ])('at sensitivity %d opens %d octaves on a loud note', (sensitivity, octaves) => {
    expect(Math.log2(measureOpenCenterHz(800, sensitivity) / 800)).toBeCloseTo(octaves, 1);
  });

  test.each([
    [48000, 10000],
    [22050, 0.45 * 22050],
    [16000, 0.45 * 16000],
  ])('at %d Hz stops at %d Hz', (sampleRate, limitHz) => {
    expect(measureOpenCenterHz(5000, 1, sampleRate) / limitHz).toBeCloseTo(1, 2);
  });

  test('closes again after the note', () => {
    const note = concatenateSignals(createSine(110, 0.5, 0.2), createConstant(0, 1.5));
    const centersHz = trackWahCenterHz(note, {'autowah.sensitivity': 1});
    expect(centersHz.at(-1) / 800).toBeCloseTo(1, 1);
  });
});
