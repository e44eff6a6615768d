import type {EffectType} from './effects';

export const CONTROL_MODES = ['camera', 'motion', 'off'] as const;
export type ControlMode = (typeof CONTROL_MODES)[number];

export const GESTURE_AXES = ['handHeight', 'handOpenness', 'tiltPitch', 'tiltRoll'] as const;
export type GestureAxis = (typeof GESTURE_AXES)[number];

export const GESTURE_SOURCES = ['none', ...GESTURE_AXES] as const;
export type GestureSource = (typeof GESTURE_SOURCES)[number];

/** Axis positions from 0 to 1. An absent axis has no reading, so its parameters hold. */
export type AxisValues = Partial<Record<GestureAxis, number>>;

export interface GestureMapping {
  id: string;
  effect: EffectType;
  /** The parameter's name within `effect`, such as `rateHz`. */
  param: string;
  source: GestureSource;
  min: number;
  max: number;
  invert: boolean;
}

/** `x` is a fraction of the frame's width and `y` of its height, from the top left. */
export interface Joint {
  x: number;
  y: number;
  confidence: number;
}

/** A detector's result for one camera frame, rotated and mirrored as the preview shows it. */
export interface HandObservation {
  /** Milliseconds on the detector's monotonic clock. */
  timestamp: number;
  width: number;
  height: number;
  /**
   * 21 joints for each hand: the wrist, then thumb to little finger, each from base to tip.
   * An undetected joint has confidence 0, and its coordinates mean nothing.
   */
  hands: Joint[][];
}

export interface GestureFrame {
  timestamp: number;
  handFound: boolean;
  /** 0 at the bottom of the frame, 1 at the top. */
  wristY: number;
  /** 0 to 1, or null while it cannot be measured, as when the hand points at the lens. */
  openness: number | null;
  confidence: number;
  /** Empty when `handFound` is false. */
  joints: Joint[];
}

/** The band of `GestureFrame.openness` that is rescaled to the full axis. */
export interface HandRange {
  closed: number;
  open: number;
}

export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** CoreMotion's axes: flat is (0, 0, -1), upright is (0, -1, 0), right edge down is x > 0. */
export interface GravitySample extends Vector3 {
  /** Milliseconds on the sensor's monotonic clock. */
  timestamp: number;
}

export interface TiltAngles {
  pitchDeg: number;
  rollDeg: number;
}

export interface MotionFrame extends TiltAngles {
  timestamp: number;
}

/** Named as `UIInterfaceOrientation`: in `landscapeLeft` the device's bottom edge is on the left. */
export const INTERFACE_ORIENTATIONS = [
  'portrait',
  'portraitUpsideDown',
  'landscapeLeft',
  'landscapeRight',
] as const;
export type InterfaceOrientation = (typeof INTERFACE_ORIENTATIONS)[number];

/** Degrees in the device's own axes. `orientation` fixes which way is forward. */
export interface TiltCenter {
  pitch: number;
  roll: number;
  orientation: InterfaceOrientation;
}
