import {nanoid} from 'nanoid/non-secure';
import type {Preset, PresetContent} from '@/types/sound';
import {createUniqueName} from './presetName';

export function createPreset(name: string, content: PresetContent): Preset {
  const {effect, params, gestureMappings, controlMode} = content;
  const createdAt = new Date().toISOString();
  return {
    id: nanoid(),
    name,
    effect,
    params,
    gestureMappings,
    controlMode,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Puts `preset` first under a unique name, replacing any preset with its id. */
export function upsertPreset(presets: Preset[], preset: Preset): Preset[] {
  const others = presets.filter(({id}) => id !== preset.id);
  const otherNames = others.map(({name}) => name);
  return [{...preset, name: createUniqueName(preset.name, otherNames)}, ...others];
}

export function sortNewestFirst(presets: Preset[]): Preset[] {
  return [...presets].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}

/** The preset after `currentId`, wrapping at the end; the first one if none is loaded. */
export function findNextPreset(presets: Preset[], currentId: string | null): Preset | undefined {
  const currentIndex = presets.findIndex(({id}) => id === currentId);
  return presets[currentIndex + 1] ?? presets[0];
}
