import type {EffectType, ParamDefinition, ParamKey, ParamValues} from '@/types/effects';
import {EFFECT_PARAMETER_ROWS, EFFECT_TYPES} from './parameterTable';

/** The 17 effect parameters in address order. */
export const PARAM_DEFINITIONS: readonly ParamDefinition[] = EFFECT_PARAMETER_ROWS.map(row => {
  const [effect, name] = row.key.split('.');
  return {...row, effect: effect as EffectType, name};
});

export const PARAMS_BY_KEY = mapParams(param => param);

export const PARAMS_BY_EFFECT = Object.fromEntries(
  EFFECT_TYPES.map(effect => [effect, PARAM_DEFINITIONS.filter(param => param.effect === effect)]),
) as Record<EffectType, ParamDefinition[]>;

export const DEFAULT_PARAM_VALUES: Readonly<ParamValues> = mapParams(param => param.defaultValue);

/** Builds a record with one entry for each parameter. `index` counts in address order. */
export function mapParams<Value>(
  getValue: (param: ParamDefinition, index: number) => Value,
): Record<ParamKey, Value> {
  const entries = PARAM_DEFINITIONS.map((param, index) => [param.key, getValue(param, index)]);
  return Object.fromEntries(entries) as Record<ParamKey, Value>;
}

export function isParamKey(key: string): key is ParamKey {
  return Object.hasOwn(PARAMS_BY_KEY, key);
}
