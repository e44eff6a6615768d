import {EFFECT_TYPES} from '@/config/parameterTable';
import {
  concatenateSignals,
  createConstant,
  createNoise,
  createSine,
  SAMPLE_RATE,
} from '../signal/generators';
import {
  convertToDb,
  measureMaxDifference,
  measurePeak,
  measureSecondDifference,
} from '../signal/levels';
import {CEILING, createEngine, renderChannels, renderMono} from './engineHarness';

function hasSameBits(actual, expected) {
  return Buffer.from(actual.buffer).equals(Buffer.from(expected.buffer));
}

describe('the bypass switch', () => {
  test('is bit-exact under the ceiling', () => {
    const input = concatenateSignals(createNoise(0.96, 0.1), Float32Array.of(0.966, -0, 1e-42));
    expect(
      hasSameBits(
        renderMono(createEngine('flanger', {bypass: 1}), input, {blockSizes: [1]}),
        input,
      ),
    ).toBe(true);
  });

  test('keeps the limiter', () => {
    const output = renderMono(createEngine('flanger', {bypass: 1}), createSine(196, 2, 0.1));
    expect(measurePeak(output)).toBeCloseTo(CEILING, 5);
  });
});

test("the host's bypass is bit-exact at any level and input gain", () => {
  const engine = createEngine('autowah', {inputGain: 12});
  renderMono(engine, createNoise(4, 0.03), {events: [{frame: 480, values: {hostBypass: 1}}]});
  const input = concatenateSignals(createNoise(8, 0.1), Float32Array.of(3e38, -0, 1e-42));
  expect(hasSameBits(renderMono(engine, input), input)).toBe(true);
});

test.each([-24, -3, 24])('an input gain of %d dB scales the signal', inputGain => {
  const output = renderMono(
    createEngine('tremolo', {bypass: 1, inputGain}),
    createConstant(0.01, 0.01),
  );
  expect(convertToDb(output[0] / 0.01)).toBeCloseTo(inputGain, 3);
});

describe('the limiter', () => {
  test.each(EFFECT_TYPES)('holds a driven, resonant %s under -0.3 dBFS', effect => {
    const engine = createEngine(effect, {
      inputGain: 24,
      'flanger.feedback': 0.95,
      'phaser.feedback': 0.95,
      'autowah.resonanceQ': 15,
    });
    const bursts = createNoise(1, 2).map((sample, frame) =>
      frame % 9001 < 500 ? sample : sample / 40,
    );
    expect(measurePeak(renderMono(engine, bursts, {blockSizes: [93]}))).toBeLessThanOrEqual(
      CEILING,
    );
  });

  test('applies one gain to both channels', () => {
    const inputs = [createSine(196, 0.5, 0.1), createSine(196, 4, 0.1)];
    const [left, right] = renderChannels(createEngine('tremolo', {bypass: 1}), inputs);
    expect(
      measureMaxDifference(
        left,
        right.map(sample => sample / 8),
      ),
    ).toBeLessThan(1e-7);
  });

  describe('after an overload', () => {
    const engine = createEngine('tremolo', {bypass: 1});
    renderMono(engine, createSine(196, 8, 0.1));
    const input = createSine(196, 0.25, 1);
    const output = renderMono(engine, input);

    test('releases without a click', () => {
      expect(measureSecondDifference(output)).toBeLessThan(2 * measureSecondDifference(input));
    });

    test('is transparent again within half a second', () => {
      expect(measureMaxDifference(output.subarray(24000), input.subarray(24000))).toBe(0);
    });
  });
});

describe('the meters', () => {
  test('read the input after its gain and the output after the limiter', () => {
    const engine = createEngine('tremolo', {bypass: 1, inputGain: 20});
    renderMono(engine, createSine(1000, 0.2, 0.1));
    expect(engine.takeInputPeak()).toBeCloseTo(2, 4);
    expect(engine.takeOutputPeak()).toBeCloseTo(CEILING, 5);
  });

  test('keep a single sample of either channel until they are read', () => {
    const engine = createEngine('tremolo', {bypass: 1});
    const right = new Float32Array(1000).fill(-0.75, 92, 93);
    renderChannels(engine, [new Float32Array(1000), right], {blockSizes: [93]});
    expect([engine.takeInputPeak(), engine.takeOutputPeak()]).toEqual([0.75, 0.75]);
    expect([engine.takeInputPeak(), engine.takeOutputPeak()]).toEqual([0, 0]);
  });
});

describe('the input mute', () => {
  const tone = createSine(196, 0.25, 0.3);

  test.each([false, true])('holds from the first sample (reset first: %s)', shouldReset => {
    const engine = createEngine('flanger');
    if (shouldReset) {
      engine.reset();
    }
    engine.setInputMuted(true);
    expect(measurePeak(renderMono(engine, createNoise(1, 0.1)))).toBe(0);
  });

  test('leaves the input meter moving', () => {
    const engine = createEngine('tremolo');
    engine.setInputMuted(true);
    renderMono(engine, tone);
    expect(engine.takeInputPeak()).toBeCloseTo(0.25, 4);
  });

  test.each([true, false])('changes to %s over 20 ms without a click', isMuted => {
    const engine = createEngine('tremolo', {bypass: 1});
    engine.setInputMuted(!isMuted);
    const before = renderMono(engine, tone.subarray(0, 4959));
    engine.setInputMuted(isMuted);
    const after = renderMono(engine, tone.subarray(4959));
    expect(measureSecondDifference(concatenateSignals(before, after))).toBeLessThan(0.004);
    expect(measurePeak(after.subarray(960, 1400))).toBeCloseTo(isMuted ? 0 : 0.25, 4);
  });
});

describe.each([
  [
    'flanger',
    {'flanger.feedback': 1, 'flanger.depthMs': 10, 'flanger.rateHz': 0.05, 'flanger.mix': 1},
    4,
  ],
  [
    'phaser',
    {'phaser.feedback': 1, 'phaser.stages': 3, 'phaser.rateHz': 0.05, 'phaser.mix': 1},
    14,
  ],
  ['autowah', {'autowah.cutoffHz': 200, 'autowah.resonanceQ': 15}, 1],
] as const)('the longest %s tail', (effect, values, sustainSeconds) => {
  // The sweep's LFO reaches the point where the loop is slowest in the middle of the tail.
  const engine = createEngine(effect, values);
  renderMono(engine, createConstant(1, sustainSeconds));
  const tail = renderMono(engine, createConstant(0, 20));

  test('is under -60 dBFS after the reported tail time', () => {
    const remainder = tail.subarray(engine.getTailSeconds() * SAMPLE_RATE);
    expect(convertToDb(measurePeak(remainder))).toBeLessThan(-60);
  });

  test('ends in exact silence', () => {
    expect(measurePeak(tail.subarray(-SAMPLE_RATE))).toBe(0);
  });
});
