import type {ParamDefinition} from '@/types/effects';
import {clamp, rescaleToUnit} from '../math';

/** How far past the midpoint between two choices a control must move before the choice changes. */
const CHOICE_HYSTERESIS = 0.1;

export interface ValueRange {
  min: number;
  max: number;
}

function isExponential(param: ParamDefinition): boolean {
  return param.unit === 'hertz';
}

function clampRange(param: ParamDefinition, range: ValueRange): [number, number] {
  return [clamp(range.min, param.min, param.max), clamp(range.max, param.min, param.max)];
}

/** Limits `value` to the parameter's range, and rounds a choice to its index. */
export function constrainValue(param: ParamDefinition, value: number): number {
  return clamp(param.choices ? Math.round(value) : value, param.min, param.max);
}

/**
 * The value at `position` (0 to 1) along `range`: exponential for frequencies, otherwise linear.
 * A range whose `min` is above its `max` runs backwards.
 */
export function interpolateValue(
  param: ParamDefinition,
  position: number,
  range: ValueRange = param,
): number {
  const [start, end] = clampRange(param, range);
  const value = isExponential(param)
    ? start * (end / start) ** position
    : start + position * (end - start);
  return clamp(value, Math.min(start, end), Math.max(start, end));
}

/** The inverse of `interpolateValue`, clamped to 0 to 1. An empty range gives 0.5. */
export function getValuePosition(
  param: ParamDefinition,
  value: number,
  range: ValueRange = param,
): number {
  const [start, end] = clampRange(param, range);
  if (start === end) {
    return 0.5;
  }
  return isExponential(param)
    ? rescaleToUnit(Math.log(value), Math.log(start), Math.log(end))
    : rescaleToUnit(value, start, end);
}

/** The engine value for an axis or a knob at `position`. Choices switch with hysteresis. */
export function mapControlPosition(
  param: ParamDefinition,
  position: number,
  range: ValueRange,
  currentValue: number,
): number {
  const value = interpolateValue(param, position, range);
  if (!param.choices) {
    return value;
  }
  return Math.abs(value - currentValue) > 0.5 + CHOICE_HYSTERESIS
    ? Math.round(value)
    : currentValue;
}
