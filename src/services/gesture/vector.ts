import type {Vector3} from '@/types/gesture';

export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function computeDot(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function computeCross(a: Vector3, b: Vector3): Vector3 {
  return {x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x};
}

export function measureLength(vector: Vector3): number {
  return Math.hypot(vector.x, vector.y, vector.z);
}

export function normalizeVector(vector: Vector3): Vector3 {
  const length = measureLength(vector);
  return {x: vector.x / length, y: vector.y / length, z: vector.z / length};
}

/** Neither vector needs unit length. */
export function measureAngleDeg(a: Vector3, b: Vector3): number {
  return Math.atan2(measureLength(computeCross(a, b)), computeDot(a, b)) * DEGREES_PER_RADIAN;
}
