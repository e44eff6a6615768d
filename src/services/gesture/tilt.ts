import {TILT_RANGE_DEG} from '@/config/limits';
import type {
  AxisValues,
  GravitySample,
  InterfaceOrientation,
  MotionFrame,
  TiltAngles,
  TiltCenter,
  Vector3,
} from '@/types/gesture';
import {rescaleToUnit} from '../math';
import {
  computeCross,
  computeDot,
  DEGREES_PER_RADIAN,
  measureAngleDeg,
  measureLength,
  normalizeVector,
} from './vector';

/** Gravity at the centre, and the directions in which it moves for positive pitch and roll. */
export interface TiltBasis {
  center: Vector3;
  forward: Vector3;
  right: Vector3;
}

const SCREEN_RIGHT: Record<InterfaceOrientation, Vector3> = {
  portrait: {x: 1, y: 0, z: 0},
  portraitUpsideDown: {x: -1, y: 0, z: 0},
  landscapeLeft: {x: 0, y: 1, z: 0},
  landscapeRight: {x: 0, y: -1, z: 0},
};

const INTO_SCREEN: Vector3 = {x: 0, y: 0, z: -1};

/** In g. A sensor that has not settled reports a zero vector, which has no direction. */
const MIN_GRAVITY_LENGTH = 0.1;

export function isGravityValid(gravity: Vector3): boolean {
  const length = measureLength(gravity);
  return Number.isFinite(length) && length >= MIN_GRAVITY_LENGTH;
}

/** Pitch is 0 flat and -90 upright; roll is 90 with the right edge down. */
function createMotionFrame({timestamp, x, y, z}: GravitySample): MotionFrame {
  return {
    timestamp,
    pitchDeg: Math.atan2(y, -z) * DEGREES_PER_RADIAN,
    rollDeg: Math.atan2(x, Math.hypot(y, z)) * DEGREES_PER_RADIAN,
  };
}

export function createTiltCenter(
  sample: GravitySample,
  orientation: InterfaceOrientation,
): TiltCenter {
  const {pitchDeg, rollDeg} = createMotionFrame(sample);
  return {pitch: pitchDeg, roll: rollDeg, orientation};
}

export function createTiltBasis(tiltCenter: TiltCenter): TiltBasis {
  const pitch = tiltCenter.pitch / DEGREES_PER_RADIAN;
  const roll = tiltCenter.roll / DEGREES_PER_RADIAN;
  const center = {
    x: Math.sin(roll),
    y: Math.cos(roll) * Math.sin(pitch),
    z: -Math.cos(roll) * Math.cos(pitch),
  };
  const screenRight = SCREEN_RIGHT[tiltCenter.orientation];
  // On a device strapped sideways whose interface has not rotated, screen-right points up or
  // down. The player's right is then the horizontal direction along the screen.
  const isSideways = Math.abs(computeDot(screenRight, center)) > Math.SQRT1_2;
  const playerRight = isSideways ? computeCross(center, INTO_SCREEN) : screenRight;
  const forward = normalizeVector(computeCross(playerRight, center));
  return {center, forward, right: computeCross(center, forward)};
}

/**
 * Splits the angle between `gravity` and the centre into its forward and rightward parts.
 * Differences of Euler angles would fold and spin when the device stands near upright.
 */
export function measureTilt(gravity: Vector3, basis: TiltBasis): TiltAngles {
  const angleDeg = measureAngleDeg(gravity, basis.center);
  const bearing = Math.atan2(computeDot(gravity, basis.right), computeDot(gravity, basis.forward));
  return {pitchDeg: angleDeg * Math.cos(bearing), rollDeg: angleDeg * Math.sin(bearing)};
}

/** Rescales from the dead zone's edge, so that leaving the dead zone makes no jump. */
function mapAngleToAxis(angleDeg: number, deadZoneDeg: number): number {
  const deflection = rescaleToUnit(Math.abs(angleDeg), deadZoneDeg, TILT_RANGE_DEG);
  return 0.5 + 0.5 * Math.sign(angleDeg) * deflection;
}

export function getTiltAxes(tilt: TiltAngles, deadZoneDeg: number): AxisValues {
  return {
    tiltPitch: mapAngleToAxis(tilt.pitchDeg, deadZoneDeg),
    tiltRoll: mapAngleToAxis(tilt.rollDeg, deadZoneDeg),
  };
}
