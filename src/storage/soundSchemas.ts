import {z} from 'zod';
import {DEFAULT_GESTURE_MAPPINGS, DEFAULT_SOUND} from '@/config/defaults';
import {isParamKey, mapParams, PARAMS_BY_EFFECT, PARAMS_BY_KEY} from '@/config/effects';
import {EFFECT_TYPES} from '@/config/parameterTable';
import type {EffectParams, EffectType, ParamDefinition, ParamKey} from '@/types/effects';
import {CONTROL_MODES, GESTURE_SOURCES, type GestureMapping} from '@/types/gesture';
import type {Preset, Sound} from '@/types/sound';
import {createListSchema, createRangeSchema} from './schemaParts';

const gestureMappingSchema: z.ZodType<GestureMapping> = z
  .object({
    id: z.string(),
    effect: z.enum(EFFECT_TYPES),
    param: z.string(),
    source: z.enum(GESTURE_SOURCES),
    min: z.number().nullable().catch(null),
    max: z.number().nullable().catch(null),
    invert: z.boolean().catch(false),
  })
  .refine(mapping => isParamKey(`${mapping.effect}.${mapping.param}`))
  .transform(mapping => {
    const param = PARAMS_BY_KEY[`${mapping.effect}.${mapping.param}` as ParamKey];
    return {...mapping, min: mapping.min ?? param.min, max: mapping.max ?? param.max};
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

export const presetsSchema: z.ZodType<Preset[]> = createListSchema(
  z.discriminatedUnion('effect', [firstPresetSchema, ...otherPresetSchemas]),
).catch([]);
