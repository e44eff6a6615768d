import fc from 'fast-check';
import {DEFAULT_PARAM_VALUES, PARAM_DEFINITIONS, PARAMS_BY_KEY} from '@/config/effects';
import {createLiveParameters} from '@/services/audio/liveParameters';
import {getValuePosition, mapControlPosition} from '@/services/audio/parameterScale';
import {createFakeEngine} from '../../fakes/audioBridge';

const unitInterval = fc.integer({min: 0, max: 1000}).map(step => step / 1000);

const continuousRanges = fc
  .tuple(
    fc.constantFrom(...PARAM_DEFINITIONS.filter(param => !param.choices)),
    unitInterval,
    unitInterval,
  )
  .map(([param, start, end]) => {
    const getValue = fraction =>
      Math.min(param.max, param.min + fraction * (param.max - param.min));
    return {param, min: getValue(start), max: getValue(end)};
  });

function mapAxis({param, min, max}, axisValue, invert = false) {
  const live = createLiveParameters(DEFAULT_PARAM_VALUES, createFakeEngine(), null);
  const {effect, name} = param;
  live.applyGesture(
    {id: 'id', effect, param: name, source: 'handHeight', min, max, invert},
    axisValue,
    0,
  );
  return live.getValues()[param.key];
}

function checkProperty(property) {
  fc.assert(property, {seed: 7, numRuns: 500});
}

test('the ends of the axis give min and max', () => {
  checkProperty(
    fc.property(continuousRanges, range => {
      expect(mapAxis(range, 0)).toBeCloseTo(range.min, 8);
      expect(mapAxis(range, 1)).toBeCloseTo(range.max, 8);
    }),
  );
});

test('the middle is the geometric mean for frequencies and the arithmetic mean otherwise', () => {
  checkProperty(
    fc.property(continuousRanges, range => {
      const {param, min, max} = range;
      const expected = param.name.endsWith('Hz') ? Math.sqrt(min * max) : (min + max) / 2;
      expect(mapAxis(range, 0.5)).toBeCloseTo(expected, 8);
    }),
  );
});

test('the value moves from min towards max as the axis rises', () => {
  checkProperty(
    fc.property(continuousRanges, unitInterval, unitInterval, (range, first, second) => {
      const change = mapAxis(range, second) - mapAxis(range, first);
      expect(change * (second - first) * (range.max - range.min)).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('invert mirrors the axis', () => {
  checkProperty(
    fc.property(continuousRanges, unitInterval, (range, axisValue) => {
      expect(mapAxis(range, axisValue, true)).toBe(mapAxis(range, 1 - axisValue));
    }),
  );
});

test('a bar shows the position that produced the value', () => {
  checkProperty(
    fc.property(continuousRanges, unitInterval, (range, axisValue) => {
      fc.pre(range.min !== range.max);
      expect(getValuePosition(range.param, mapAxis(range, axisValue), range)).toBeCloseTo(
        axisValue,
        6,
      );
    }),
  );
});

test('any range and any axis value, NaN and infinity included, give a legal value', () => {
  const anyNumber = fc.oneof(fc.double(), fc.constantFrom(NaN, Infinity, -Infinity), unitInterval);
  const params = fc.constantFrom(...PARAM_DEFINITIONS);
  checkProperty(
    fc.property(params, anyNumber, anyNumber, anyNumber, (param, min, max, axisValue) => {
      const value = mapAxis({param, min, max}, axisValue);
      expect(value).toBeGreaterThanOrEqual(param.min);
      expect(value).toBeLessThanOrEqual(param.max);
      expect(!param.choices || Number.isInteger(value)).toBe(true);
    }),
  );
});

test.each([
  [0, 0.55, 0],
  [0, 0.65, 1],
  [1, 0.45, 1],
  [1, 0.35, 0],
])('from shape %d, position %f selects shape %d', (currentIndex, position, expectedIndex) => {
  const shape = PARAMS_BY_KEY['tremolo.shape'];
  expect(mapControlPosition(shape, position, shape, currentIndex)).toBe(expectedIndex);
});
