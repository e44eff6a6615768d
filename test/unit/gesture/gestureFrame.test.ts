import {DEFAULT_SETTINGS} from '@/config/defaults';
import {FULL_HAND_RANGE} from '@/config/limits';
import {createGestureFrame, getHandAxes} from '@/services/gesture/gestureFrame';
import {FINGERTIPS, MIDDLE_KNUCKLE, WRIST} from '@/services/gesture/handJoints';
import {createHand} from '../../support/gestures';

function createFrame(joints, {width = 1000, height = 1000} = {}) {
  return createGestureFrame({timestamp: 0, width, height, hands: [joints]}, joints);
}

describe('openness', () => {
  test.each([
    [0.7, 0],
    [1.0, 0],
    [1.6, 0.5],
    [2.2, 1],
    [2.6, 1],
  ])('fingertips at %f palm lengths give %f', (tipRatio, expected) => {
    expect(createFrame(createHand({tipRatio})).openness).toBeCloseTo(expected, 6);
  });

  test('is the same for one hand on a square and a 16:9 frame', () => {
    const hand = createHand({tipRatio: 1.6});
    const wideHand = hand.map(joint => ({...joint, x: (joint.x * 9) / 16}));
    expect(createFrame(wideHand, {width: 1600, height: 900}).openness).toBeCloseTo(0.5, 6);
  });

  test('leaves out an undetected fingertip', () => {
    const hand = createHand({tipRatio: 1.6});
    hand[FINGERTIPS[0]] = {x: 0, y: 0, confidence: 0};
    expect(createFrame(hand).openness).toBeCloseTo(0.5, 6);
  });

  test('is unknown without any fingertip', () => {
    const hand = createHand();
    FINGERTIPS.forEach(index => (hand[index].x = NaN));
    expect(createFrame(hand).openness).toBeNull();
  });

  test('is unknown while the hand points at the lens', () => {
    const foreshortenedHand = createHand().map(joint => ({...joint, y: joint.y * 0.3}));
    expect(createFrame(foreshortenedHand).openness).toBeNull();
  });

  test('is unknown for a zero-length palm', () => {
    const collapsedHand = createHand().map(() => ({x: 0.5, y: 0.5, confidence: 1}));
    expect(createFrame(collapsedHand).openness).toBeNull();
  });

  test('is unknown when the joint list ends early', () => {
    expect(createFrame(createHand().slice(0, MIDDLE_KNUCKLE)).openness).toBeNull();
  });

  test.each([
    [1.12, 0],
    [1.36, 0.5],
    [1.6, 1],
  ])('the default hand range puts %f palm lengths at %f', (tipRatio, expected) => {
    const axes = getHandAxes(createFrame(createHand({tipRatio})), DEFAULT_SETTINGS.handRange);
    expect(axes.handOpenness).toBeCloseTo(expected, 6);
  });

  test('the full hand range leaves it unscaled', () => {
    const axes = getHandAxes(createFrame(createHand({tipRatio: 1.9})), FULL_HAND_RANGE);
    expect(axes.handOpenness).toBeCloseTo(0.75, 6);
  });
});

test.each([
  [0, 0],
  [0.1, 0],
  [0.3, 0.25],
  [0.9, 1],
  [1, 1],
])('a wrist at %f gives height %f', (wristY, expected) => {
  const axes = getHandAxes(createFrame(createHand({wristY})), FULL_HAND_RANGE);
  expect(axes.handHeight).toBeCloseTo(expected, 6);
});

test('hidden fingertips do not lower the confidence', () => {
  const hand = createHand({confidence: 0.8});
  FINGERTIPS.forEach(index => (hand[index].confidence = 0.05));
  expect(createFrame(hand).confidence).toBeCloseTo(0.8, 6);
});

test('a hand without a wrist is not found', () => {
  const hand = createHand();
  hand[WRIST].y = NaN;
  expect(createFrame(hand).handFound).toBe(false);
});
