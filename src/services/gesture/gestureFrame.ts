import type {AxisValues, GestureFrame, HandObservation, HandRange, Joint} from '@/types/gesture';
import {clamp, rescaleToUnit} from '../math';
import {
  FINGERTIPS,
  INDEX_KNUCKLE,
  isJointDetected,
  LITTLE_KNUCKLE,
  measureConfidence,
  measureDistance,
  MIDDLE_KNUCKLE,
  WRIST,
  type FrameSize,
} from './handJoints';

/** Mean fingertip-to-wrist distance over palm length, at openness 0 and 1. */
const FIST_RATIO = 1.0;
const OPEN_RATIO = 2.2;

/** Below this palm length over knuckle width, the hand points at the lens and ratios are noise. */
const MIN_PALM_ASPECT_RATIO = 0.6;

export const HEIGHT_BAND = {bottom: 0.1, top: 0.9} as const;

function measureOpenness(joints: Joint[], size: FrameSize): number | null {
  const knuckles = [joints[INDEX_KNUCKLE], joints[MIDDLE_KNUCKLE], joints[LITTLE_KNUCKLE]];
  const fingertips = FINGERTIPS.map(index => joints[index]).filter(isJointDetected);
  if (!knuckles.every(isJointDetected) || fingertips.length === 0) {
    return null;
  }
  const wrist = joints[WRIST];
  const palmLength = measureDistance(wrist, joints[MIDDLE_KNUCKLE], size);
  const knuckleWidth = measureDistance(joints[INDEX_KNUCKLE], joints[LITTLE_KNUCKLE], size);
  const isPalmMeasurable = palmLength > 0 && palmLength >= MIN_PALM_ASPECT_RATIO * knuckleWidth;
  if (!isPalmMeasurable) {
    return null;
  }
  const distanceSum = fingertips.reduce((sum, tip) => sum + measureDistance(wrist, tip, size), 0);
  return rescaleToUnit(distanceSum / fingertips.length / palmLength, FIST_RATIO, OPEN_RATIO);
}

/** `joints` is the hand being followed in `observation`, or null if there is none. */
export function createGestureFrame(
  observation: HandObservation,
  joints: Joint[] | null,
): GestureFrame {
  const {timestamp} = observation;
  if (joints === null || !isJointDetected(joints[WRIST])) {
    return {timestamp, handFound: false, wristY: 0, openness: null, confidence: 0, joints: []};
  }
  return {
    timestamp,
    handFound: true,
    wristY: clamp(1 - joints[WRIST].y, 0, 1),
    openness: measureOpenness(joints, observation),
    confidence: measureConfidence(joints),
    joints,
  };
}

export function getHandAxes(frame: GestureFrame, handRange: HandRange): AxisValues {
  if (!frame.handFound) {
    return {};
  }
  const handHeight = rescaleToUnit(frame.wristY, HEIGHT_BAND.bottom, HEIGHT_BAND.top);
  if (frame.openness === null) {
    return {handHeight};
  }
  return {
    handHeight,
    handOpenness: rescaleToUnit(frame.openness, handRange.closed, handRange.open),
  };
}
