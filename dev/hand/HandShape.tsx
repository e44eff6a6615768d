import type {ReactElement} from 'react';
import {
  isJointDetected,
  measureDistance,
  MIDDLE_KNUCKLE,
  WRIST,
} from '@/services/gesture/handJoints';
import type {HandPose} from './handModel';

const JOINT_COUNT = 21;
const PALM_OUTLINE = [0, 1, 2, 5, 9, 13, 17];
/** The thumb is last, so that it is drawn over the fingers of a fist. */
const DIGITS = [
  [17, 18, 19, 20],
  [13, 14, 15, 16],
  [9, 10, 11, 12],
  [5, 6, 7, 8],
  [1, 2, 3, 4],
];

/** In palm lengths. */
const FINGER_WIDTH = 0.21;
const FOREARM = {width: 0.6, start: -0.55, end: 12};

/** A silhouette around the joints, in the frame's pixels. Draws nothing if a joint is missing. */
export function HandShape({pose}: {pose: HandPose}): ReactElement | null {
  const {joints, width, height} = pose;
  if (joints.length !== JOINT_COUNT || !joints.every(isJointDetected)) {
    return null;
  }
  const palmLength = measureDistance(joints[WRIST], joints[MIDDLE_KNUCKLE], pose);
  const wrist = {x: joints[WRIST].x * width, y: joints[WRIST].y * height};
  const formatPoints = (indices: number[]): string =>
    indices.map(index => `${joints[index].x * width},${joints[index].y * height}`).join(' ');

  return (
    <g className="rig-hand" strokeWidth={FINGER_WIDTH * palmLength}>
      <line
        x1={wrist.x}
        y1={wrist.y + FOREARM.start * palmLength}
        x2={wrist.x}
        y2={wrist.y + FOREARM.end * palmLength}
        strokeWidth={FOREARM.width * palmLength}
      />
      <polygon points={formatPoints(PALM_OUTLINE)} />
      {DIGITS.map(indices => (
        <polyline key={indices[0]} points={formatPoints(indices)} fill="none" />
      ))}
    </g>
  );
}
