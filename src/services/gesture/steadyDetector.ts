import type {GravitySample} from '@/types/gesture';
import {measureAngleDeg} from './vector';

const STEADY_DURATION_MS = 150;
const STEADY_TOLERANCE_DEG = 2;

/** Takes each sample in turn, and returns whether the device has been still up to it. */
export type SteadyDetector = (sample: GravitySample) => boolean;

/** CoreMotion's first sample can be a false flat reading, so no single sample counts as steady. */
export function createSteadyDetector(): SteadyDetector {
  let reference: GravitySample | null = null;
  return sample => {
    if (reference === null || measureAngleDeg(sample, reference) > STEADY_TOLERANCE_DEG) {
      reference = sample;
    }
    return sample.timestamp - reference.timestamp >= STEADY_DURATION_MS;
  };
}
