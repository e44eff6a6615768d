import {createStore, type StoreApi} from 'zustand/vanilla';
import {createEventSource} from '@/services/eventSource';
import type {Subscribe} from '@/types/events';
import type {MidiSource} from '@/types/midi';
import {subscribeToFault, type FaultStore} from '../faults';
import {createSessionStore} from '../sessionStore';

export const SIMULATED_SOURCES = {
  usb: {id: 'rig-controller', name: 'Rig Controller', transport: 'usb'},
  bluetooth: {id: 'rig-pedal', name: 'Rig Pedal', transport: 'bluetooth'},
  network: {id: 'rig-network', name: 'Session 1', transport: 'network'},
} as const satisfies Record<string, MidiSource>;

export interface MidiPacket {
  sourceId: string;
  bytes: ArrayLike<number>;
}

export interface MidiPortsState {
  connectedSources: MidiSource[];
  /** The outcome of the last request for Web MIDI. */
  webMidiStatus: string | null;
}

/** The MIDI hardware: three simulated sources, and the computer's own through Web MIDI. */
export interface MidiPorts {
  state: StoreApi<MidiPortsState>;
  pairing: StoreApi<{isPaired: boolean}>;
  /** A packet from a disconnected source is dropped. */
  sendPacket(packet: MidiPacket): void;
  connectWebMidi(): Promise<void>;
  onPacket: Subscribe<MidiPacket>;
}

function describeWebMidiInput({id, name}: MIDIInput): MidiSource {
  return {id, name: name ?? id, transport: 'usb'};
}

export function createMidiPorts(faults: FaultStore): MidiPorts {
  const state = createStore<MidiPortsState>(() => ({connectedSources: [], webMidiStatus: null}));
  const pairing = createSessionStore('pairing', {isPaired: false});
  const packets = createEventSource<MidiPacket>();
  let webMidiInputs: MIDIInput[] = [];

  function updateSources(): void {
    const {controllerUnplugged, bluetoothOutOfRange} = faults.getState();
    const isConnected = {
      usb: !controllerUnplugged,
      bluetooth: pairing.getState().isPaired && !bluetoothOutOfRange,
      network: true,
    };
    const simulated = Object.values(SIMULATED_SOURCES).filter(
      ({transport}) => isConnected[transport],
    );
    state.setState({connectedSources: [...simulated, ...webMidiInputs.map(describeWebMidiInput)]});
  }

  function sendPacket(packet: MidiPacket): void {
    if (state.getState().connectedSources.some(({id}) => id === packet.sourceId)) {
      packets.emit(packet);
    }
  }

  function listenToInputs(access: MIDIAccess): void {
    webMidiInputs = [...access.inputs.values()].filter(input => input.state === 'connected');
    for (const input of webMidiInputs) {
      input.onmidimessage = ({data}) => sendPacket({sourceId: input.id, bytes: data ?? []});
    }
    state.setState({webMidiStatus: `Real devices connected: ${webMidiInputs.length}.`});
    updateSources();
  }

  async function connectWebMidi(): Promise<void> {
    try {
      const access = await navigator.requestMIDIAccess();
      access.onstatechange = () => listenToInputs(access);
      listenToInputs(access);
    } catch (error) {
      state.setState({webMidiStatus: `The browser gave no access to real devices. ${error}`});
    }
  }

  updateSources();
  pairing.subscribe(updateSources);
  subscribeToFault(faults, 'controllerUnplugged', updateSources);
  subscribeToFault(faults, 'bluetoothOutOfRange', updateSources);
  return {state, pairing, sendPacket, connectWebMidi, onPacket: packets.subscribe};
}
