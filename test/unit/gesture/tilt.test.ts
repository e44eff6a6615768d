import fc from 'fast-check';
import {createTiltBasis, createTiltCenter, getTiltAxes, measureTilt} from '@/services/gesture/tilt';
import {INTERFACE_ORIENTATIONS} from '@/types/gesture';
import {FLAT, rotateTowards, UPRIGHT} from '../../support/gestures';

const PLUS_X = {x: 1, y: 0, z: 0};
const MINUS_X = {x: -1, y: 0, z: 0};
const PLUS_Y = {x: 0, y: 1, z: 0};
const MINUS_Y = UPRIGHT;

function measureFrom(center, orientation, gravity) {
  const tiltCenter = createTiltCenter({...center, timestamp: 0}, orientation);
  return measureTilt(gravity, createTiltBasis(tiltCenter));
}

// `forward` and `right` are where gravity points after a quarter turn in that direction.
describe.each([
  {pose: 'flat', center: FLAT, orientation: 'portrait', forward: PLUS_Y, right: PLUS_X},
  {pose: 'upright', center: UPRIGHT, orientation: 'portrait', forward: FLAT, right: PLUS_X},
  {
    pose: 'upside down',
    center: PLUS_Y,
    orientation: 'portraitUpsideDown',
    forward: FLAT,
    right: MINUS_X,
  },
  {
    pose: 'flat, top edge left',
    center: FLAT,
    orientation: 'landscapeRight',
    forward: PLUS_X,
    right: MINUS_Y,
  },
  {
    pose: 'standing, top edge right',
    center: PLUS_X,
    orientation: 'landscapeLeft',
    forward: FLAT,
    right: PLUS_Y,
  },
  {
    pose: 'strapped sideways',
    center: MINUS_X,
    orientation: 'portrait',
    forward: FLAT,
    right: MINUS_Y,
  },
])('$pose in $orientation', ({center, orientation, forward, right}) => {
  test.each([-40, 30])('tilting forward by %d° changes pitch alone', angleDeg => {
    const tilt = measureFrom(center, orientation, rotateTowards(center, forward, angleDeg));
    expect(tilt).toEqual({pitchDeg: expect.closeTo(angleDeg, 5), rollDeg: expect.closeTo(0, 5)});
  });

  test.each([-40, 30])('lowering the right edge by %d° changes roll alone', angleDeg => {
    const tilt = measureFrom(center, orientation, rotateTowards(center, right, angleDeg));
    expect(tilt).toEqual({pitchDeg: expect.closeTo(0, 5), rollDeg: expect.closeTo(angleDeg, 5)});
  });
});

test('pitch and roll together span the angle between gravity and the centre', () => {
  const component = fc.integer({min: -1000, max: 1000});
  const direction = fc
    .record({x: component, y: component, z: component})
    .filter(({x, y, z}) => Math.hypot(x, y, z) > 100);
  const orientations = fc.constantFrom(...INTERFACE_ORIENTATIONS);
  const property = fc.property(direction, direction, orientations, (a, b, orientation) => {
    const lengths = Math.hypot(a.x, a.y, a.z) * Math.hypot(b.x, b.y, b.z);
    const cosine = (a.x * b.x + a.y * b.y + a.z * b.z) / lengths;
    const {pitchDeg, rollDeg} = measureFrom(a, orientation, b);
    expect(Math.cos((Math.hypot(pitchDeg, rollDeg) * Math.PI) / 180)).toBeCloseTo(cosine, 9);
  });
  fc.assert(property, {seed: 1, numRuns: 1000});
});

test.each([
  [0, 2, 0.5],
  [2, 2, 0.5],
  [-2, 2, 0.5],
  [2.001, 2, 0.5],
  [23.5, 2, 0.75],
  [45, 2, 1],
  [-45, 2, 0],
  [80, 2, 1],
  [45, 10, 1],
  [9, 0, 0.6],
])('%f° with a dead zone of %d° is at %f', (angleDeg, deadZoneDeg, expected) => {
  expect(getTiltAxes({pitchDeg: angleDeg, rollDeg: angleDeg}, deadZoneDeg)).toEqual({
    tiltPitch: expect.closeTo(expected, 4),
    tiltRoll: expect.closeTo(expected, 4),
  });
});
