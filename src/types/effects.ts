import type {EFFECT_PARAMETER_ROWS, EFFECT_TYPES, ParameterRow} from '@/config/parameterTable';

export type EffectType = (typeof EFFECT_TYPES)[number];

/** `effect.param`, such as `ringmod.mix`. */
export type ParamKey = (typeof EFFECT_PARAMETER_ROWS)[number]['key'];

/** Engine values: each parameter's own unit, and the index for a choice. */
export type ParamValues = Record<ParamKey, number>;

/** One effect's values by parameter name, with choices spelled out (`shape: 'sine'`, `stages: 4`). */
export type EffectParams = Record<string, number | string>;

export interface ParamDefinition extends ParameterRow {
  readonly key: ParamKey;
  readonly effect: EffectType;
  /** The part of `key` after the dot. */
  readonly name: string;
}
