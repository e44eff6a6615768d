import type {ParamKey} from '@/types/effects';
import type {GestureAxis, GestureSource} from '@/types/gesture';

export const GESTURE_MODES = ['camera', 'motion'] as const;
export type GestureMode = (typeof GESTURE_MODES)[number];

export const AXES_BY_MODE: Record<GestureMode, {x: GestureAxis; y: GestureAxis}> = {
  camera: {x: 'handOpenness', y: 'handHeight'},
  motion: {x: 'tiltRoll', y: 'tiltPitch'},
};

export const MODE_BY_SOURCE = {
  none: null,
  handHeight: 'camera',
  handOpenness: 'camera',
  tiltPitch: 'motion',
  tiltRoll: 'motion',
} as const satisfies Record<GestureSource, GestureMode | null>;

/** A parameter has at most one mapping for each mode, so the pair identifies it. */
export function getGestureMappingId(key: ParamKey, mode: GestureMode): string {
  return `${key}.${mode}`;
}
