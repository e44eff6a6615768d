import {z} from 'zod';
import type {HostedInstrument} from '@/types/audio';
import type {MidiMapping, SavedMidiDevice} from '@/types/midi';
import type {AppSettings} from '@/types/settings';
import type {Preset, Sound} from '@/types/sound';
import type {KeyValueStorage} from './KeyValueStorage';
import {midiDevicesSchema, midiMappingsSchema} from './midiSchemas';
import {settingsSchema} from './settingsSchema';
import {presetsSchema, soundSchema} from './soundSchemas';
import {createStoredRecord, type StorageFault, type StoredRecord} from './storedRecord';

export type Records = {
  settings: StoredRecord<AppSettings>;
  sound: StoredRecord<Sound>;
  presets: StoredRecord<Preset[]>;
  midiMappings: StoredRecord<MidiMapping[]>;
  midiDevices: StoredRecord<SavedMidiDevice[]>;
  instrument: StoredRecord<HostedInstrument | null>;
};

const instrumentSchema: z.ZodType<HostedInstrument | null> = z
  .object({
    componentId: z.string().min(1),
    name: z.string().catch(''),
    manufacturer: z.string().catch(''),
    stateBlob: z.string().nullable().catch(null),
  })
  .nullable()
  .catch(null);

export function createRecords(
  storage: KeyValueStorage,
  onFault: (fault: StorageFault) => void,
  onWrite: () => void,
): Records {
  function createRecord<Value>(key: keyof Records, schema: z.ZodType<Value>): StoredRecord<Value> {
    return createStoredRecord({storage, key, schema, onFault, onWrite});
  }

  return {
    settings: createRecord('settings', settingsSchema),
    sound: createRecord('sound', soundSchema),
    presets: createRecord('presets', presetsSchema),
    midiMappings: createRecord('midiMappings', midiMappingsSchema),
    midiDevices: createRecord('midiDevices', midiDevicesSchema),
    instrument: createRecord('instrument', instrumentSchema),
  };
}
