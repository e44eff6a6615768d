import {PARAMS_BY_KEY} from '@/config/effects';
import type {EffectEngine} from '@/native/EffectEngine';
import type {PluginInstance} from '@/native/PluginHost';
import type {ParamKey, ParamValues} from '@/types/effects';
import type {GestureMapping} from '@/types/gesture';
import {getMonotonicTimeMs} from '../clock';
import {getMappingKey} from '../gesture/gestureMappings';
import {clamp} from '../math';
import {mapControlPosition} from './parameterScale';

/** How long touch, MIDI or host automation suspends gesture control of a parameter. */
const PRIORITY_DURATION_MS = 2000;

/** The part of a plug-in instance that the app's own engine has no use for. */
export type HostAutomation = Pick<
  PluginInstance,
  'setGestureParam' | 'setParamTouched' | 'getAutomationAgeMs'
>;

/** Holds the value that each parameter is heading for, and decides which control may move it. */
export interface LiveParameters {
  getValues(): Readonly<ParamValues>;
  /** From touch or MIDI: applies at once and takes priority over gestures. */
  setManualValue(key: ParamKey, value: number): void;
  /** From a preset, or the end of gesture control: takes no priority. */
  restoreValue(key: ParamKey, value: number): void;
  /** Ends the priority of every earlier manual change. */
  clearPriority(): void;
  /** Records values that the host has already given to the engine. */
  recordHostValues(values: Partial<ParamValues>): void;
  /** A finger resting on a slider keeps priority for as long as it stays. */
  setTouched(key: ParamKey, touched: boolean): void;
  applyGesture(mapping: GestureMapping, axisValue: number, smoothingMs: number): void;
}

export function createLiveParameters(
  initialValues: ParamValues,
  engine: EffectEngine,
  host: HostAutomation | null,
): LiveParameters {
  const values = {...initialValues};
  const manualChangeTimes = new Map<ParamKey, number>();
  const touchedKeys = new Set<ParamKey>();

  function isGestureSuspended(key: ParamKey): boolean {
    const manualAgeMs = getMonotonicTimeMs() - (manualChangeTimes.get(key) ?? -Infinity);
    const automationAgeMs = host?.getAutomationAgeMs(key) ?? Infinity;
    return touchedKeys.has(key) || Math.min(manualAgeMs, automationAgeMs) < PRIORITY_DURATION_MS;
  }

  return {
    getValues: () => values,
    setManualValue(key, value) {
      manualChangeTimes.set(key, getMonotonicTimeMs());
      values[key] = value;
      engine.setParam(key, value);
    },
    restoreValue(key, value) {
      if (values[key] !== value) {
        values[key] = value;
        engine.setParam(key, value);
      }
    },
    clearPriority: () => manualChangeTimes.clear(),
    recordHostValues(hostValues) {
      Object.assign(values, hostValues);
    },
    setTouched(key, touched) {
      if (touched) {
        touchedKeys.add(key);
      } else if (touchedKeys.delete(key)) {
        manualChangeTimes.set(key, getMonotonicTimeMs());
      }
      host?.setParamTouched(key, touched);
    },
    applyGesture(mapping, axisValue, smoothingMs) {
      const key = getMappingKey(mapping);
      const position = clamp(mapping.invert ? 1 - axisValue : axisValue, 0, 1);
      const value = mapControlPosition(PARAMS_BY_KEY[key], position, mapping, values[key]);
      if (!Number.isFinite(value) || isGestureSuspended(key)) {
        return;
      }
      if (host) {
        // An unchanged value is sent again, because the unit drops those sent during a bounce.
        host.setGestureParam(key, value, smoothingMs);
      } else if (value !== values[key]) {
        engine.setParam(key, value, smoothingMs);
      }
      values[key] = value;
    },
  };
}
