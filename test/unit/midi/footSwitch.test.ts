import {createFootSwitch} from '@/services/midi/footSwitch';

const STROKE = [5, 20, 40, 60, 70, 100, 126, 127, 126, 90, 60, 30, 0];

function countPresses(values, {intervalMs = 100, latching = false, learnedValue} = {}) {
  const footSwitch = createFootSwitch();
  if (learnedValue !== undefined) {
    footSwitch.ignorePress(learnedValue, 0);
  }
  return values.filter((value, index) =>
    footSwitch.detectPress(value, (index + 1) * intervalMs, latching),
  ).length;
}

test.each([
  ['two presses of a momentary switch', [127, 0, 127, 0], 2],
  ['a first message of 64', [64], 1],
  ['a first message of 63', [63], 0],
  ['three presses of a pedal that sends only 127', [127, 127, 127], 3],
  ['two strokes of a continuous pedal', [...STROKE, ...STROKE], 2],
  ['a pedal that oscillates above the release threshold', [70, 48, 70, 60, 70], 1],
  ['a pedal released to 47', [70, 47, 70], 2],
])('%s', (_description, values, expectedCount) => {
  expect(countPresses(values)).toBe(expectedCount);
});

test('contact bounce within 50 ms is one press', () => {
  expect(countPresses([127, 0, 127, 127], {intervalMs: 10})).toBe(1);
});

test('a latching switch fires on both edges', () => {
  expect(countPresses([0, 127, 0, 127], {latching: true})).toBe(4);
});

describe('after MIDI Learn', () => {
  test('the bounce of the learned press does not fire', () => {
    expect(countPresses([0, 127], {learnedValue: 127, intervalMs: 10})).toBe(0);
  });

  test('the next press fires', () => {
    expect(countPresses([0, 127], {learnedValue: 127})).toBe(1);
  });

  test.each([0, 2])('the rest of a stroke learned at %d does not fire', learnedValue => {
    expect(countPresses(STROKE, {learnedValue})).toBe(0);
  });

  test('the second stroke fires', () => {
    expect(countPresses([...STROKE, ...STROKE], {learnedValue: 2})).toBe(1);
  });

  test('a switch learned from its release fires on the next press', () => {
    expect(countPresses([127], {learnedValue: 0})).toBe(1);
  });
});
