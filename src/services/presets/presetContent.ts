import {PARAMS_BY_EFFECT} from '@/config/effects';
import {GESTURE_MODES} from '@/config/gestureAxes';
import type {ParamDefinition} from '@/types/effects';
import type {GestureMapping} from '@/types/gesture';
import type {PresetContent, Sound} from '@/types/sound';
import {findGestureMapping} from '../gesture/gestureMappings';

export function extractPresetContent(sound: Sound): PresetContent {
  const {effect, values, gestureMappings, controlMode} = sound;
  const entries = PARAMS_BY_EFFECT[effect].map(({key, name, choices}) => [
    name,
    choices ? choices[values[key]] : values[key],
  ]);
  return {
    effect,
    params: Object.fromEntries(entries),
    gestureMappings: gestureMappings.filter(mapping => mapping.effect === effect),
    controlMode,
  };
}

/** The engine value that `content` holds for `param`, which belongs to its effect. */
export function getPresetValue(content: PresetContent, param: ParamDefinition): number {
  const value = content.params[param.name];
  return param.choices ? param.choices.indexOf(value) : Number(value);
}

/** The other four effects and the bypass switch stay as they are. */
export function mergePresetContent(sound: Sound, content: PresetContent): Sound {
  const {effect, controlMode} = content;
  const values = {...sound.values};
  for (const param of PARAMS_BY_EFFECT[effect]) {
    values[param.key] = getPresetValue(content, param);
  }
  const gestureMappings = [
    ...sound.gestureMappings.filter(mapping => mapping.effect !== effect),
    ...content.gestureMappings.filter(mapping => mapping.effect === effect),
  ];
  return {effect, bypass: sound.bypass, values, gestureMappings, controlMode};
}

function isSameMapping(first?: GestureMapping, second?: GestureMapping): boolean {
  return (
    first?.source === second?.source &&
    first?.min === second?.min &&
    first?.max === second?.max &&
    first?.invert === second?.invert
  );
}

export function matchesPresetContent(sound: Sound, content: PresetContent): boolean {
  const params = PARAMS_BY_EFFECT[content.effect];
  const hasSameMappings = ({key}: ParamDefinition): boolean =>
    GESTURE_MODES.every(mode =>
      isSameMapping(
        findGestureMapping(sound.gestureMappings, key, mode),
        findGestureMapping(content.gestureMappings, key, mode),
      ),
    );
  return (
    sound.effect === content.effect &&
    sound.controlMode === content.controlMode &&
    params.every(param => sound.values[param.key] === getPresetValue(content, param)) &&
    params.every(hasSameMappings)
  );
}
