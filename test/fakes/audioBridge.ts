import {createEventSource} from '@/services/eventSource';

/** Records its calls, and emits the events that a test scripts through `events`. */
export function createFakeEngine() {
  const state = {effect: null, bypass: null, params: {}};
  const level = createEventSource();
  return {
    state,
    events: {level},
    setEffect: jest.fn(effect => (state.effect = effect)),
    setBypass: jest.fn(bypass => (state.bypass = bypass)),
    setParam: jest.fn((key, value) => (state.params[key] = value)),
    onLevel: level.subscribe,
  };
}

export function createFakeAudioBridge() {
  const engine = createFakeEngine();
  const events = {
    ...engine.events,
    routeChange: createEventSource(),
    interruption: createEventSource(),
    instrumentCrash: createEventSource(),
    midi: createEventSource(),
    midiActivity: createEventSource(),
    devices: createEventSource(),
  };
  return {
    ...engine,
    events,
    start: jest.fn(),
    setBufferFrames: jest.fn(),
    setInputGain: jest.fn(),
    setInputSource: jest.fn(),
    setMonitoring: jest.fn(),
    overrideHowlGuard: jest.fn(),
    listInstruments: jest.fn(async () => []),
    loadInstrument: jest.fn(async () => {}),
    unloadInstrument: jest.fn(),
    getInstrumentState: jest.fn(async () => null),
    showInstrumentUI: jest.fn(async () => true),
    startMidi: jest.fn(),
    setMidiDeviceEnabled: jest.fn(),
    setInstrumentChannel: jest.fn(),
    setLearnedControllers: jest.fn(),
    showBluetoothMidiPairing: jest.fn(),
    onRouteChange: events.routeChange.subscribe,
    onInterruption: events.interruption.subscribe,
    onInstrumentCrash: events.instrumentCrash.subscribe,
    onMidi: events.midi.subscribe,
    onMidiActivity: events.midiActivity.subscribe,
    onDevices: events.devices.subscribe,
  };
}
