import type {EffectParams, EffectType, ParamValues} from './effects';
import type {ControlMode, GestureMapping} from './gesture';

export interface Sound {
  effect: EffectType;
  bypass: boolean;
  /** Base values of all five effects. Gestures never write them. */
  values: ParamValues;
  /** Mappings of all five effects. */
  gestureMappings: GestureMapping[];
  controlMode: ControlMode;
}

/** The part of a sound that a preset holds: one effect with its values and mappings. */
export interface PresetContent {
  effect: EffectType;
  params: EffectParams;
  gestureMappings: GestureMapping[];
  controlMode: ControlMode;
}

export interface Preset extends PresetContent {
  id: string;
  name: string;
  /** ISO 8601. */
  createdAt: string;
  updatedAt: string;
}
