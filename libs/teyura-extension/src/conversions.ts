import {isParamKey, mapParams} from '@/config/effects';
import {EFFECT_TYPES} from '@/config/parameterTable';
import type {HostParameterChange, HostParameters} from '@/native/PluginHost';
import type {InterfaceOrientation} from '@/types/gesture';
import type {NativePoint, NativeValues} from './NativeTeyuraExtension';

const FLOAT32_DECIMAL_DIGITS = 6;

/**
 * The unit stores 32-bit floats, so 0.6 comes back as 0.6000000238 and would no longer equal the
 * preset that set it. The result is always the same 32-bit float as `value`.
 */
function shortenFloat32(value: number): number {
  const decimal = Number(value.toPrecision(FLOAT32_DECIMAL_DIGITS));
  return Math.fround(decimal) === value ? decimal : value;
}

export function convertParameters(nativeValues: NativeValues): HostParameters {
  return {
    effect: EFFECT_TYPES[nativeValues.effect],
    bypass: nativeValues.bypass === 1,
    values: mapParams(param => shortenFloat32(nativeValues[param.key])),
  };
}

export function convertHostChange(nativeValues: NativeValues): HostParameterChange {
  const change: HostParameterChange = {values: {}};
  for (const [key, value] of Object.entries(nativeValues)) {
    if (key === 'effect') {
      change.effect = EFFECT_TYPES[value];
    } else if (key === 'bypass') {
      change.bypass = value === 1;
    } else if (isParamKey(key)) {
      change.values[key] = shortenFloat32(value);
    }
  }
  return change;
}

/** `origin` is the interface's top left corner on the screen held in portrait. */
export function convertInterfaceOrigin(origin: NativePoint): InterfaceOrientation {
  const isAtBottomEdge = origin.y > 0;
  const isAtRightEdge = origin.x > 0;
  if (isAtBottomEdge) {
    return isAtRightEdge ? 'portraitUpsideDown' : 'landscapeLeft';
  }
  return isAtRightEdge ? 'landscapeRight' : 'portrait';
}
