import fc from 'fast-check';
import {EFFECT_TYPES, PARAMETER_ROWS} from '@/config/parameterTable';
import {createNoise, createSine} from '../signal/generators';
import {measureMaxDifference, measurePeak} from '../signal/levels';
import {
  ADDRESSES,
  CEILING,
  createEngine,
  MAX_BLOCK_FRAMES,
  renderChannels,
  renderMono,
  setValues,
} from './engineHarness';

const noise = createNoise(0.3, 0.2);

function selectLimits(limit) {
  const effectRows = PARAMETER_ROWS.filter(row => row.key.includes('.'));
  return Object.fromEntries(effectRows.map(row => [row.key, row[limit]]));
}

describe.each(PARAMETER_ROWS)('$key', ({address, min, max, defaultValue}) => {
  test('starts at its default', () => {
    expect(createEngine('tremolo').getValue(address)).toBe(Math.fround(defaultValue));
  });

  test('is clamped to its range', () => {
    const engine = createEngine('tremolo');
    engine.set(address, Infinity);
    expect(engine.getValue(address)).toBe(Math.fround(max));
    engine.ramp(address, min - 1, 10);
    expect(engine.getValue(address)).toBe(Math.fround(min));
  });
});

test('a choice is rounded to the nearest index', () => {
  const engine = createEngine('phaser', {'phaser.stages': 2.6});
  expect(engine.getValue(ADDRESSES['phaser.stages'])).toBe(3);
});

test.each([NaN, -1])('a smoothing time of %d counts as 0', invalidMs => {
  const renderStep = smoothingMs =>
    renderMono(createEngine('tremolo'), noise, {
      events: [{frame: 100, values: {'tremolo.depth': 1}, smoothingMs}],
    });
  expect(measureMaxDifference(renderStep(invalidMs), renderStep(0))).toBe(0);
});

test.each([0, 7999, 384001, NaN])('a sample rate of %d is refused', sampleRate => {
  expect(() => createEngine('tremolo', {}, sampleRate)).toThrow(`sampleRate ${sampleRate}`);
});

describe.each(EFFECT_TYPES)('%s', effect => {
  test('ignores NaN values and unknown addresses', () => {
    const engine = createEngine(effect);
    for (const {address} of PARAMETER_ROWS) {
      engine.set(address, NaN);
      engine.ramp(address, NaN, 100);
      engine.set(address + 50, 1);
      engine.ramp(address + 50, 1, 100);
    }
    expect(
      measureMaxDifference(renderMono(engine, noise), renderMono(createEngine(effect), noise)),
    ).toBe(0);
  });

  test.each([NaN, Infinity, -Infinity])('treats input samples of %d as silence', invalidSample => {
    const renderWith = sample =>
      renderMono(createEngine(effect), noise.slice().fill(sample, 1020, 1023), {blockSizes: [93]});
    expect(measureMaxDifference(renderWith(invalidSample), renderWith(0))).toBe(0);
  });

  test('recovers from the largest finite input', () => {
    const tone = createSine(196, 0.01, 4);
    const renderLoud = input => renderMono(createEngine(effect, {inputGain: 24}), input);
    const output = renderLoud(tone.slice().fill(3.4e38, 100, 200));
    expect(measurePeak(output)).toBeLessThanOrEqual(CEILING);
    expect(
      measureMaxDifference(output.subarray(-4800), renderLoud(tone).subarray(-4800)),
    ).toBeLessThan(1e-5);
  });

  test.each([8000, 22050, 192000, 384000])(
    'stays stable between its extremes at %d Hz',
    sampleRate => {
      const input = createNoise(0.001, 0.5, sampleRate);
      const events = Array.from({length: 40}, (_, index) => ({
        frame: Math.floor((index * input.length) / 40),
        values: selectLimits(index % 2 ? 'min' : 'max'),
      }));
      expect(
        measurePeak(renderMono(createEngine(effect, {}, sampleRate), input, {events})),
      ).toBeLessThan(0.05);
    },
  );

  test('treats subnormal input as silence', () => {
    expect(measurePeak(renderMono(createEngine(effect), createNoise(1e-39, 0.05)))).toBe(0);
  });

  test('keeps its channels apart', () => {
    const [left, right] = renderChannels(createEngine(effect), [
      new Float32Array(noise.length),
      noise,
    ]);
    expect(measurePeak(left)).toBe(0);
    expect(measureMaxDifference(right, renderMono(createEngine(effect), noise))).toBe(0);
  });

  test("continues the left channel's tail when stereo becomes mono", () => {
    const silence = new Float32Array(noise.length);
    const renderTail = tailInputs => {
      const engine = createEngine(effect);
      renderChannels(engine, [noise, silence]);
      return renderChannels(engine, tailInputs, {blockSizes: [93]})[0];
    };
    expect(measureMaxDifference(renderTail([silence]), renderTail([silence, silence]))).toBe(0);
  });

  test('sounds like a new engine at its set values after a reset', () => {
    const engine = createEngine(effect);
    renderMono(engine, createNoise(4, 0.101));
    setValues(engine, selectLimits('max'), 500);
    engine.reset();
    const expected = renderMono(createEngine(effect, selectLimits('max')), noise);
    expect(measureMaxDifference(renderMono(engine, noise), expected)).toBe(0);
  });

  test('renders the same samples however the input is cut into blocks', () => {
    const swell = noise.map((sample, frame) => sample * (frame < 3000 ? frame / 300 : 1));
    const randomEvent = fc
      .tuple(fc.nat(swell.length), fc.constantFrom(...PARAMETER_ROWS), fc.nat(100), fc.nat(100))
      .map(([frame, {key, min, max}, percent, smoothingMs]) => ({
        frame,
        values: {[key]: min + ((max - min) * percent) / 100},
        smoothingMs,
      }));
    const blockSize = fc.oneof(
      fc.integer({min: 1, max: 40}),
      fc.integer({min: 1, max: MAX_BLOCK_FRAMES}),
    );
    const property = fc.property(
      fc.array(randomEvent, {minLength: 10}),
      fc.array(blockSize, {minLength: 1}),
      (unsortedEvents, blockSizes) => {
        const events = [...unsortedEvents].sort((a, b) => a.frame - b.frame);
        const output = renderMono(createEngine(effect), swell, {events, blockSizes});
        expect(
          measureMaxDifference(output, renderMono(createEngine(effect), swell, {events})),
        ).toBe(0);
      },
    );
    fc.assert(property, {
      seed: 3,
      numRuns: 60,
      examples: [
        [[], [1]],
        [[], [MAX_BLOCK_FRAMES]],
      ],
    });
  });
});
