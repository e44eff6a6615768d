import type {MidiBridge} from '@/native/AudioBridge';
import {createMidiDispatcher} from '@/services/midi/midiDispatcher';
import type {Records} from '@/storage/records';
import type {CoreStores} from './CoreStores';
import {createMidiDeviceStore, type MidiDeviceStore} from './midiDeviceStore';
import {createMidiLearnStore, type MidiLearnStore} from './midiLearnStore';
import {createMidiMappingStore, type MidiMappingStore} from './midiMappingStore';
import {observeSetting} from './settingsStore';

export interface MidiStores {
  midiDevices: MidiDeviceStore;
  midiMappings: MidiMappingStore;
  midiLearn: MidiLearnStore;
}

/** Makes the MIDI stores, routes incoming messages through them, and opens the MIDI client. */
export function createMidiStores(
  bridge: MidiBridge,
  records: Records,
  {settings, sound, presets}: Pick<CoreStores, 'settings' | 'sound' | 'presets'>,
): MidiStores {
  const midiMappings = createMidiMappingStore(bridge, records.midiMappings);
  const midiDevices = createMidiDeviceStore({bridge, record: records.midiDevices, midiMappings});
  const midiLearn = createMidiLearnStore(midiMappings);

  const dispatcher = createMidiDispatcher({
    getValue: key => sound.getState().getLiveValue(key),
    setValue: (key, value) => sound.getState().setValue(key, value),
    actions: {
      nextEffect: () => sound.getState().stepEffect(1),
      previousEffect: () => sound.getState().stepEffect(-1),
      bypassToggle: () => sound.getState().setBypass(!sound.getState().sound.bypass),
      holdToggle: () => sound.getState().setHeld(!sound.getState().isHeld),
      nextPreset: () => presets.getState().loadNextPreset(),
    },
  });

  bridge.onMidi(message => {
    if (midiLearn.getState().consumeMessage(message)) {
      dispatcher.ignoreMessage(message);
    } else {
      dispatcher.dispatchMessage(message, midiMappings.getState().mappings);
    }
  });
  midiDevices.subscribe(({devices}) => {
    const silentDevices = devices.filter(device => !device.connected || !device.enabled);
    silentDevices.forEach(device => dispatcher.resetSwitches(device.id));
  });
  observeSetting(settings, 'instrumentChannel', channel => bridge.setInstrumentChannel(channel));
  bridge.startMidi();

  return {midiDevices, midiMappings, midiLearn};
}
