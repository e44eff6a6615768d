import type {Joint} from '@/types/gesture';

export const WRIST = 0;
export const INDEX_KNUCKLE = 5;
export const MIDDLE_KNUCKLE = 9;
const RING_KNUCKLE = 13;
export const LITTLE_KNUCKLE = 17;
export const FINGERTIPS = [8, 12, 16, 20];

const PALM_JOINTS = [WRIST, INDEX_KNUCKLE, MIDDLE_KNUCKLE, RING_KNUCKLE, LITTLE_KNUCKLE];

export interface FrameSize {
  width: number;
  height: number;
}

export function isJointDetected(joint: Joint | undefined): boolean {
  return !!joint && joint.confidence > 0 && Number.isFinite(joint.x) && Number.isFinite(joint.y);
}

/** In pixels: coordinates normalised for each axis would skew ratios by 12% on a 16:9 frame. */
export function measureDistance(first: Joint, second: Joint, size: FrameSize): number {
  return Math.hypot((first.x - second.x) * size.width, (first.y - second.y) * size.height);
}

/** The mean over the wrist and the knuckles. Fingertips are left out, because a fist hides them. */
export function measureConfidence(joints: Joint[]): number {
  const detectedJoints = PALM_JOINTS.map(index => joints[index]).filter(isJointDetected);
  return detectedJoints.reduce((sum, joint) => sum + joint.confidence, 0) / PALM_JOINTS.length;
}
