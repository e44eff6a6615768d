import {PARAMS_BY_EFFECT, PARAMS_BY_KEY} from '@/config/effects';
import {
  AXES_BY_MODE,
  GESTURE_MODES,
  getGestureMappingId,
  MODE_BY_SOURCE,
} from '@/config/gestureAxes';
import type {ParamKey} from '@/types/effects';
import type {ControlMode, GestureAxis, GestureMapping, GestureSource} from '@/types/gesture';
import type {Sound} from '@/types/sound';

export function getMappingKey(mapping: GestureMapping): ParamKey {
  return `${mapping.effect}.${mapping.param}` as ParamKey;
}

/** The mapping that drives `key` in `mode`. Mode `off` has none. */
export function findGestureMapping(
  mappings: GestureMapping[],
  key: ParamKey,
  mode: ControlMode,
): GestureMapping | undefined {
  return mappings.find(
    mapping => MODE_BY_SOURCE[mapping.source] === mode && getMappingKey(mapping) === key,
  );
}

/**
 * Drives `key` from `source`, leaving the other mode's mapping in place. A new mapping inherits
 * the range that the parameter has in the other mode. `none` clears its mappings in `shownModes`.
 */
export function assignGestureSource(
  mappings: GestureMapping[],
  key: ParamKey,
  source: GestureSource,
  shownModes: readonly ControlMode[] = GESTURE_MODES,
): GestureMapping[] {
  if (source === 'none') {
    const cleared = shownModes.map(mode => findGestureMapping(mappings, key, mode));
    return mappings.filter(mapping => !cleared.includes(mapping));
  }
  const mode = MODE_BY_SOURCE[source];
  const existing = findGestureMapping(mappings, key, mode);
  if (existing) {
    return mappings.map(mapping => (mapping === existing ? {...mapping, source} : mapping));
  }
  const param = PARAMS_BY_KEY[key];
  const {min, max} = mappings.find(mapping => getMappingKey(mapping) === key) ?? param;
  const id = getGestureMappingId(key, mode);
  return [
    ...mappings,
    {id, effect: param.effect, param: param.name, source, min, max, invert: false},
  ];
}

/** The axis behind the X or Y readout. In mode `off` the readouts show the hand axes. */
export function getReadoutAxis(mode: ControlMode, readout: 'x' | 'y'): GestureAxis {
  return AXES_BY_MODE[mode === 'off' ? 'camera' : mode][readout];
}

/** The mapping of the first parameter of the current effect that `axis` drives. */
export function findReadoutMapping(
  sound: Pick<Sound, 'effect' | 'gestureMappings'>,
  axis: GestureAxis,
): GestureMapping | undefined {
  const candidates = sound.gestureMappings.filter(
    mapping => mapping.effect === sound.effect && mapping.source === axis,
  );
  return PARAMS_BY_EFFECT[sound.effect]
    .map(param => candidates.find(mapping => mapping.param === param.name))
    .find(mapping => mapping !== undefined);
}
