import {createTiltBasis} from '@/services/gesture/tilt';
import {DEGREES_PER_RADIAN} from '@/services/gesture/vector';
import type {InterfaceOrientation, TiltAngles, Vector3} from '@/types/gesture';

/** The gravity of a device that lay flat and was then tilted, as the player sees its screen. */
export function convertTiltToGravity(
  {pitchDeg, rollDeg}: TiltAngles,
  orientation: InterfaceOrientation,
): Vector3 {
  const {center, forward, right} = createTiltBasis({pitch: 0, roll: 0, orientation});
  const angle = Math.hypot(pitchDeg, rollDeg) / DEGREES_PER_RADIAN;
  const bearing = Math.atan2(rollDeg, pitchDeg);
  const getComponent = (axis: keyof Vector3): number =>
    Math.cos(angle) * center[axis] +
    Math.sin(angle) * (Math.cos(bearing) * forward[axis] + Math.sin(bearing) * right[axis]);
  return {x: getComponent('x'), y: getComponent('y'), z: getComponent('z')};
}

/** `betaDeg` and `gammaDeg` are the angles of a `deviceorientation` event. */
export function convertOrientationToGravity(betaDeg: number, gammaDeg: number): Vector3 {
  const beta = betaDeg / DEGREES_PER_RADIAN;
  const gamma = gammaDeg / DEGREES_PER_RADIAN;
  return {
    x: Math.cos(beta) * Math.sin(gamma),
    y: -Math.sin(beta),
    z: -Math.cos(beta) * Math.cos(gamma),
  };
}
