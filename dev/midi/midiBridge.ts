import {createStore, type StoreApi} from 'zustand/vanilla';
import type {MidiBridge} from '@/native/AudioBridge';
import {createEventSource} from '@/services/eventSource';
import type {ControlChange, MidiSource} from '@/types/midi';
import {WasmMidiRouter} from '../wasm/session/WasmMidiRouter';
import type {MidiPorts, MidiPortsState} from './midiPorts';

export interface RigMidi {
  bridge: MidiBridge;
  /** `doneLabel` is null while the pairing panel is closed. */
  pairingPanel: StoreApi<{doneLabel: string | null}>;
  setInstrumentRunning(isRunning: boolean): void;
}

export interface RigMidiOptions {
  sessionModule: WebAssembly.Module;
  ports: MidiPorts;
  onInstrumentMessage(bytes: number[]): void;
}

/** Passes the messages of `ports` through the phone's MIDI router. */
export function createRigMidi({
  sessionModule,
  ports,
  onInstrumentMessage,
}: RigMidiOptions): RigMidi {
  const controlChanges = createEventSource<ControlChange>();
  const activity = createEventSource();
  const deviceLists = createEventSource<MidiSource[]>();
  const pairingPanel = createStore<{doneLabel: string | null}>(() => ({doneLabel: null}));
  const router = new WasmMidiRouter(sessionModule, {
    onInstrumentMessage,
    onControlChange: controlChanges.emit,
    onActivity: activity.emit,
  });

  function handlePortsChange({connectedSources}: MidiPortsState, previous: MidiPortsState): void {
    previous.connectedSources
      .filter(source => !connectedSources.some(({id}) => id === source.id))
      .forEach(source => router.disconnectSource(source.id));
    deviceLists.emit(connectedSources);
  }

  const bridge: MidiBridge = {
    startMidi() {
      ports.onPacket(({sourceId, bytes}) => router.receiveMessage(sourceId, bytes));
      ports.state.subscribe(handlePortsChange);
      deviceLists.emit(ports.state.getState().connectedSources);
    },
    setMidiDeviceEnabled: (deviceId, enabled) => router.setSourceEnabled(deviceId, enabled),
    setInstrumentChannel: channel => router.setInstrumentChannel(channel),
    setLearnedControllers: controllers => router.setLearnedControllers(controllers),
    showBluetoothMidiPairing: doneLabel => pairingPanel.setState({doneLabel}),
    onMidi: controlChanges.subscribe,
    onMidiActivity: activity.subscribe,
    onDevices: deviceLists.subscribe,
  };
  return {
    bridge,
    pairingPanel,
    setInstrumentRunning: isRunning => router.setInstrumentRunning(isRunning),
  };
}
