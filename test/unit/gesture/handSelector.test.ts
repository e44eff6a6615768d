import {createHandSelector} from '@/services/gesture/handSelector';
import {createHand} from '../../support/gestures';

const leftHand = createHand({wristX: 0.2, confidence: 0.7});
const rightHand = createHand({wristX: 0.8, confidence: 0.95});

function createSelection() {
  const selectHand = createHandSelector();
  return (timestamp, ...hands) => selectHand({timestamp, width: 1000, height: 1000, hands}, 0.6);
}

test('starts with the more confident of two hands', () => {
  expect(createSelection()(0, leftHand, rightHand)).toBe(rightHand);
});

test('stays with the followed hand when a more confident one appears', () => {
  const selectAt = createSelection();
  selectAt(0, leftHand);
  expect(selectAt(17, rightHand, leftHand)).toBe(leftHand);
});

test('does not jump to the other hand when the followed one drops out briefly', () => {
  const selectAt = createSelection();
  selectAt(0, leftHand, rightHand);
  expect(selectAt(17, leftHand)).toBeNull();
});

test('takes the other hand once the followed one has been lost for 1.5 s', () => {
  const selectAt = createSelection();
  selectAt(0, leftHand, rightHand);
  expect(selectAt(1600, leftHand)).toBe(leftHand);
});

test('does not jump after one missed frame of each hand', () => {
  const selectAt = createSelection();
  selectAt(0, leftHand, rightHand);
  selectAt(17, rightHand);
  expect(selectAt(34, leftHand)).toBeNull();
});

test('gives control back when the lost hand returns', () => {
  const selectAt = createSelection();
  selectAt(0, leftHand, rightHand);
  selectAt(800, leftHand);
  selectAt(1600, leftHand);
  selectAt(1617, leftHand, rightHand);
  expect(selectAt(1634, leftHand, rightHand)).toBe(rightHand);
});

test('follows a single hand across a fast move', () => {
  const selectAt = createSelection();
  selectAt(0, leftHand);
  expect(selectAt(17, rightHand)).toBe(rightHand);
});

test('rejects a hand below the confidence threshold', () => {
  expect(createSelection()(0, createHand({confidence: 0.59}))).toBeNull();
});
