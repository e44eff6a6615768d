import {createStore, type StoreApi} from 'zustand/vanilla';
import type {MidiBridge} from '@/native/AudioBridge';
import {createMidiMapping, isSameTarget, matchesMessage} from '@/services/midi/midiMappings';
import type {Edit, StoredRecord} from '@/storage/storedRecord';
import type {ControlChange, MidiMapping, MidiTarget} from '@/types/midi';

export interface MidiMappingState {
  mappings: MidiMapping[];
  /** Replaces the mapping that `target` had, and any other use of the same controller. */
  bindController(target: MidiTarget, message: ControlChange): void;
  setLatching(mappingId: string, latching: boolean): void;
  removeMapping(mappingId: string): void;
  replaceDeviceId(oldId: string, newId: string): void;
}

export type MidiMappingStore = StoreApi<MidiMappingState>;

export function createMidiMappingStore(
  bridge: MidiBridge,
  record: StoredRecord<MidiMapping[]>,
): MidiMappingStore {
  const store = createStore<MidiMappingState>(() => ({
    mappings: [],
    bindController(target, message) {
      const newMapping = createMidiMapping(target, message);
      editMappings(mappings => [
        ...mappings.filter(item => !isSameTarget(item, target) && !matchesMessage(item, message)),
        newMapping,
      ]);
    },
    setLatching(mappingId, latching) {
      editMappings(mappings =>
        mappings.map(item => (item.id === mappingId ? {...item, latching} : item)),
      );
    },
    removeMapping(mappingId) {
      editMappings(mappings => mappings.filter(({id}) => id !== mappingId));
    },
    replaceDeviceId(oldId, newId) {
      editMappings(mappings =>
        mappings.map(item =>
          item.sourceDeviceId === oldId ? {...item, sourceDeviceId: newId} : item,
        ),
      );
    },
  }));

  function publishMappings(mappings: MidiMapping[]): void {
    bridge.setLearnedControllers(
      mappings.map(({sourceDeviceId, channel, cc}) => ({sourceDeviceId, channel, cc})),
    );
    store.setState({mappings});
  }

  function editMappings(edit: Edit<MidiMapping[]>): void {
    publishMappings(record.update(edit));
  }

  publishMappings(record.read());
  return store;
}
