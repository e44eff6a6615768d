import {z} from 'zod';
import {DEFAULT_SETTINGS} from '@/config/defaults';
import {SETTING_LIMITS} from '@/config/limits';
import {BUFFER_FRAME_OPTIONS} from '@/types/audio';
import {INTERFACE_ORIENTATIONS, type TiltCenter} from '@/types/gesture';
import {CAMERA_POSITIONS, LANGUAGE_SETTINGS, type AppSettings} from '@/types/settings';
import {midiChannelSchema} from './midiSchemas';
import {createRangeSchema} from './schemaParts';

function createLimitedSettingSchema(name: keyof typeof SETTING_LIMITS): z.ZodType<number> {
  return createRangeSchema(SETTING_LIMITS[name]).catch(DEFAULT_SETTINGS[name]);
}

const handRangeSchema = z
  .object({closed: z.number().min(0), open: z.number().max(1)})
  .refine(range => range.closed < range.open);

export const tiltCenterSchema: z.ZodType<TiltCenter | null> = z
  .object({
    pitch: z.number(),
    roll: z.number(),
    orientation: z.enum(INTERFACE_ORIENTATIONS).catch('portrait'),
  })
  .nullable()
  .catch(null);

export const settingsSchema: z.ZodType<AppSettings> = z
  .object({
    language: z.enum(LANGUAGE_SETTINGS).catch(DEFAULT_SETTINGS.language),
    camera: z.enum(CAMERA_POSITIONS).catch(DEFAULT_SETTINGS.camera),
    smoothingMs: createLimitedSettingSchema('smoothingMs'),
    confidenceMin: createLimitedSettingSchema('confidenceMin'),
    handRange: handRangeSchema.catch(DEFAULT_SETTINGS.handRange),
    tiltCenter: tiltCenterSchema,
    deadZoneDeg: createLimitedSettingSchema('deadZoneDeg'),
    bufferFrames: z.literal(BUFFER_FRAME_OPTIONS).catch(DEFAULT_SETTINGS.bufferFrames),
    inputSource: z.string().min(1).catch(DEFAULT_SETTINGS.inputSource),
    inputGain: createLimitedSettingSchema('inputGain'),
    monitoring: z.boolean().catch(DEFAULT_SETTINGS.monitoring),
    instrumentChannel: midiChannelSchema.nullable().catch(null),
    lastPresetId: z.string().nullable().catch(null),
  })
  .catch(DEFAULT_SETTINGS);
