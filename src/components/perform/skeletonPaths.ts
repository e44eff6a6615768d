import type {Size} from '@/hooks/useMeasuredSize';
import {isJointDetected} from '@/services/gesture/handJoints';
import type {Joint} from '@/types/gesture';

/** Joint indexes along the outline of the palm, the thumb and each finger. */
const JOINT_CHAINS = [
  [0, 5, 9, 13, 17, 0],
  [0, 1, 2, 3, 4],
  [5, 6, 7, 8],
  [9, 10, 11, 12],
  [13, 14, 15, 16],
  [17, 18, 19, 20],
];

const BONES = JOINT_CHAINS.flatMap(chain =>
  chain.slice(1).map((end, index) => [chain[index], end]),
);

export interface SkeletonPaths {
  bones: string;
  /** Very short lines, which a round line cap draws as dots. */
  joints: string;
}

/** SVG path data for `joints` on a picture of `size`. Undetected joints are left out. */
export function createSkeletonPaths(joints: Joint[], {width, height}: Size): SkeletonPaths {
  const points = joints.map(joint =>
    isJointDetected(joint)
      ? `${(joint.x * width).toFixed(1)} ${(joint.y * height).toFixed(1)}`
      : null,
  );
  return {
    bones: BONES.filter(([start, end]) => points[start] && points[end])
      .map(([start, end]) => `M${points[start]}L${points[end]}`)
      .join(''),
    joints: points
      .filter(point => point !== null)
      .map(point => `M${point}h0.01`)
      .join(''),
  };
}
