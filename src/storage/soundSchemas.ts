import {z} from 'zod';
import {DEFAULT_GESTURE_MAPPINGS, DEFAULT_SOUND} from '@/config/defaults';
import {isParamKey, mapParams, PARAMS_BY_EFFECT, PARAMS_BY_KEY} from '@/config/effects';
import {EFFECT_TYPES} from '@/config/parameterTable';
import type {EffectParams, EffectType, ParamDefinition} from '@/types/effects';
import {CONTROL_MODES, GESTURE_SOURCES, type GestureMapping} from '@/types/gesture';
import type {Preset, Sound} from '@/types/sound';
import {createListSchema, createRangeSchema} from './schemaParts';

const gestureMappingSchema: z.ZodType<GestureMapping | null> = z
  .object({
    id: z.string(),
    effect: z.enum(EFFECT_TYPES),
    param: z.string(),
    source: z.enum(GESTURE_SOURCES),
    min: z.number().catch(-Infinity),
    max: z.number().catch(Infinity),
    invert: z.boolean().catch(false),
  })
  .transform(mapping => {
    const key = `${mapping.effect}.${mapping.param}`;
    if (!isParamKey(key)) {
      return null;
    }
    // Assigned in place: this runs 4,000 times when 1,000 presets are opened.
    mapping.min = Math.max(mapping.min, PARAMS_BY_KEY[key].min);
    mapping.max = Math.min(mapping.max, PARAMS_BY_KEY[key].max);
    return mapping;
  });

const gestureMappingListSchema = createListSchema(gestureMappingSchema);

export const gestureMappingsSchema = gestureMappingListSchema.catch(DEFAULT_GESTURE_MAPPINGS);

export const controlModeSchema = z.enum(CONTROL_MODES).catch(DEFAULT_SOUND.controlMode);

function createEngineValueSchema(param: ParamDefinition): z.ZodType<number> {
  const rangeSchema = createRangeSchema(param);
  return (param.choices ? rangeSchema.int() : rangeSchema).catch(param.defaultValue);
}

export const soundSchema: z.ZodType<Sound> = z
  .object({
    effect: z.enum(EFFECT_TYPES).catch(DEFAULT_SOUND.effect),
    bypass: z.boolean().catch(DEFAULT_SOUND.bypass),
    values: z.object(mapParams(createEngineValueSchema)).catch(DEFAULT_SOUND.values),
    gestureMappings: gestureMappingsSchema,
    controlMode: controlModeSchema,
  })
  .catch(DEFAULT_SOUND);

function createEffectParamsSchema(effect: EffectType): z.ZodType<EffectParams> {
  const fields = PARAMS_BY_EFFECT[effect].map((param): [string, z.ZodType<number | string>] => [
    param.name,
    param.choices
      ? z.literal(param.choices).catch(param.choices[param.defaultValue])
      : createEngineValueSchema(param),
  ]);
  const schema = z.object(Object.fromEntries(fields));
  return schema.catch(() => schema.parse({}));
}

const timestampSchema = z.iso.datetime({offset: true}).catch(new Date(0).toISOString());

const [firstPresetSchema, ...otherPresetSchemas] = EFFECT_TYPES.map(effect =>
  z.object({
    id: z.string().min(1),
    name: z.string().min(1),
    effect: z.literal(effect),
    params: createEffectParamsSchema(effect),
    gestureMappings: gestureMappingListSchema.catch(
      DEFAULT_GESTURE_MAPPINGS.filter(mapping => mapping.effect === effect),
    ),
    controlMode: controlModeSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
);

/** Edits address a preset by its id, so two with the same id would be deleted together. */
function separateRepeatedIds(presets: Preset[]): Preset[] {
  const usedIds = new Set<string>();
  return presets.map((preset, index) => {
    const isRepeated = usedIds.has(preset.id);
    usedIds.add(preset.id);
    return isRepeated ? {...preset, id: `${preset.id}.${index}`} : preset;
  });
}

export const presetsSchema: z.ZodType<Preset[]> = createListSchema(
  z.discriminatedUnion('effect', [firstPresetSchema, ...otherPresetSchemas]),
)
  .transform(separateRepeatedIds)
  .catch([]);
