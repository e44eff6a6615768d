import {createStore, type StoreApi} from 'zustand/vanilla';
import type {MidiBridge} from '@/native/AudioBridge';
import {findChangedDeviceIds, mergeMidiSources} from '@/services/midi/midiDevices';
import type {StoredRecord} from '@/storage/storedRecord';
import type {MidiDevice, MidiSource, SavedMidiDevice} from '@/types/midi';
import type {MidiMappingStore} from './midiMappingStore';

export interface MidiDeviceState {
  /** Every device seen so far, connected or not. */
  devices: MidiDevice[];
  setDeviceEnabled(deviceId: string, enabled: boolean): void;
}

export type MidiDeviceStore = StoreApi<MidiDeviceState>;

export interface MidiDeviceStoreOptions {
  bridge: MidiBridge;
  record: StoredRecord<SavedMidiDevice[]>;
  midiMappings: MidiMappingStore;
}

export function createMidiDeviceStore(options: MidiDeviceStoreOptions): MidiDeviceStore {
  const {bridge, record, midiMappings} = options;
  let connectedIds = new Set<string>();

  function markConnected(savedDevices: SavedMidiDevice[]): MidiDevice[] {
    return savedDevices.map(device => ({...device, connected: connectedIds.has(device.id)}));
  }

  const store = createStore<MidiDeviceState>(set => ({
    devices: markConnected(record.read()),
    setDeviceEnabled(deviceId, enabled) {
      bridge.setMidiDeviceEnabled(deviceId, enabled);
      const savedDevices = record.update(devices =>
        devices.map(device => (device.id === deviceId ? {...device, enabled} : device)),
      );
      set({devices: markConnected(savedDevices)});
    },
  }));

  function handleSources(sources: MidiSource[]): void {
    connectedIds = new Set(sources.map(({id}) => id));
    for (const [oldId, newId] of findChangedDeviceIds(record.read(), sources)) {
      midiMappings.getState().replaceDeviceId(oldId, newId);
    }
    const devices = markConnected(record.update(saved => mergeMidiSources(saved, sources)));
    for (const device of devices.filter(({connected}) => connected)) {
      bridge.setMidiDeviceEnabled(device.id, device.enabled);
    }
    store.setState({devices});
  }

  bridge.onDevices(handleSources);
  return store;
}
