import {z} from 'zod';
import type {ControlMode, GestureMapping, TiltCenter} from '@/types/gesture';
import {tiltCenterSchema} from './settingsSchema';
import {controlModeSchema, gestureMappingsSchema} from './soundSchemas';
import {FORMAT_VERSION, parseJson} from './storedRecord';

/** What a plug-in instance keeps in the host's project besides its parameter values. */
export interface PanelState {
  gestureMappings: GestureMapping[];
  controlMode: ControlMode;
  isHeld: boolean;
  tiltCenter: TiltCenter | null;
  presetId: string | null;
}

const fieldsSchema = z.object({
  gestureMappings: gestureMappingsSchema,
  controlMode: controlModeSchema,
  isHeld: z.boolean().catch(false),
  tiltCenter: tiltCenterSchema,
  presetId: z.string().nullable().catch(null),
});

const panelStateSchema: z.ZodType<PanelState> = fieldsSchema.catch(() => fieldsSchema.parse({}));

/** Loads each field that it can from damaged, partial or newer state. null gives the defaults. */
export function parsePanelState(json: string | null): PanelState {
  return panelStateSchema.parse(json === null ? undefined : parseJson(json));
}

export function serializePanelState(state: PanelState): string {
  return JSON.stringify({formatVersion: FORMAT_VERSION, ...state});
}
