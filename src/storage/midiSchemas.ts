import {z} from 'zod';
import {isParamKey, PARAMS_BY_KEY} from '@/config/effects';
import {MAX_MIDI_VALUE, MIDI_CHANNEL_COUNT} from '@/config/limits';
import {MIDI_TRANSPORTS, type MidiMapping, type SavedMidiDevice} from '@/types/midi';
import {createListSchema} from './schemaParts';

export const midiChannelSchema = z.int().min(1).max(MIDI_CHANNEL_COUNT);

/** The range of a new mapping: all of its parameter, or 0 to 1 for an action. */
export function getDefaultMidiRange(target: string): {min: number; max: number} {
  const {min, max} = isParamKey(target) ? PARAMS_BY_KEY[target] : {min: 0, max: 1};
  return {min, max};
}

const midiMappingSchema: z.ZodType<MidiMapping> = z
  .object({
    id: z.string().min(1),
    sourceDeviceId: z.string().nullable().catch(null),
    channel: midiChannelSchema,
    cc: z.int().min(0).max(MAX_MIDI_VALUE),
    kind: z.enum(['param', 'action']),
    target: z.string(),
    min: z.number().nullable().catch(null),
    max: z.number().nullable().catch(null),
    latching: z.boolean().catch(false),
  })
  .transform(mapping => {
    const range = getDefaultMidiRange(mapping.target);
    return {...mapping, min: mapping.min ?? range.min, max: mapping.max ?? range.max};
  });

export const midiMappingsSchema = createListSchema(midiMappingSchema).catch([]);

export const midiDevicesSchema: z.ZodType<SavedMidiDevice[]> = createListSchema(
  z.object({
    id: z.string().min(1),
    name: z.string(),
    transport: z.enum(MIDI_TRANSPORTS),
    enabled: z.boolean().catch(true),
  }),
).catch([]);
