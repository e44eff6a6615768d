import {readFileSync} from 'node:fs';
import {WasmAudioSession} from '../../../dev/wasm/session/WasmAudioSession';
import {WasmMidiRouter} from '../../../dev/wasm/session/WasmMidiRouter';
import {AUTOMATIC_INPUT_ID, BUILT_IN_INPUT_ID, INSTRUMENT_INPUT_ID} from '@/types/audio';

const wasmModule = new WebAssembly.Module(
  readFileSync(require.resolve('../../../dev/wasm/session/session.wasm')),
);

const MICROPHONE = {id: 'mic', name: 'Microphone', isBuiltIn: true, channelCount: 1};
const INTERFACE = {id: 'usb', name: 'ギター "2×2"\\\n', isBuiltIn: false, channelCount: 2};
const SPEAKER = {id: 'speaker', isBuiltIn: true};

describe('WasmAudioSession', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function startSession(inputPorts) {
    const listener = {
      onRouteChange: jest.fn(),
      onInterruption: jest.fn(),
      onGraphChange: jest.fn(),
    };
    const session = new WasmAudioSession(wasmModule, listener);
    session.setHardware({inputPorts, output: SPEAKER, sampleRate: 48000});
    session.setInputSource(AUTOMATIC_INPUT_ID);
    session.start(true);
    return {session, listener, getRoute: () => listener.onRouteChange.mock.lastCall[0]};
  }

  test('reports the whole route, with any characters in a port name', () => {
    const {getRoute} = startSession([MICROPHONE, INTERFACE]);

    expect(getRoute()).toEqual({
      engineState: 'running',
      inputs: [
        {id: BUILT_IN_INPUT_ID, kind: 'builtin', portName: 'Microphone', channel: 1},
        {id: 'usb#1', kind: 'interface', portName: INTERFACE.name, channel: 1},
        {id: 'usb#2', kind: 'interface', portName: INTERFACE.name, channel: 2},
      ],
      activeInputId: 'usb#1',
      isFallback: false,
      howlGuard: null,
      sampleRate: 48000,
      bufferFrames: 256,
    });
  });

  test('reports a fallback and mutes the graph when the interface is pulled', () => {
    const {session, listener, getRoute} = startSession([MICROPHONE, INTERFACE]);

    session.setHardware({inputPorts: [MICROPHONE], output: SPEAKER, sampleRate: 48000});

    expect(getRoute()).toMatchObject({isFallback: true, howlGuard: 'fallback'});
    expect(listener.onGraphChange).toHaveBeenLastCalledWith({
      source: 'liveInput',
      portId: 'mic',
      channelIndex: 0,
      isInputMuted: true,
    });
  });

  test('makes a loaded instrument the source of the graph', () => {
    const {session, listener} = startSession([MICROPHONE]);

    session.setInputSource(INSTRUMENT_INPUT_ID);
    session.setInstrumentLoaded(true);

    expect(listener.onGraphChange.mock.lastCall[0].source).toBe('instrument');
  });

  test('reports the end of an interruption that the system did not report', () => {
    const {session, listener} = startSession([MICROPHONE]);

    session.beginInterruption();
    session.endInterruption({isReported: false});
    session.enterForeground();

    expect(listener.onInterruption.mock.calls).toEqual([['began'], ['ended']]);
  });

  test('runs the retry timer until the start has failed', () => {
    const {session, getRoute} = startSession([MICROPHONE]);

    session.setStartRefused(true);
    session.resetMediaServices();
    jest.runAllTimers();

    expect(getRoute().engineState).toBe('failed');
  });

  test('lets a listener call back into the session', () => {
    const {session, listener, getRoute} = startSession([MICROPHONE]);
    expect(getRoute().howlGuard).toBe('speaker');
    listener.onRouteChange.mockImplementationOnce(() => session.overrideHowlGuard());

    session.setBufferFrames(128);

    expect(getRoute()).toMatchObject({bufferFrames: 128, howlGuard: null});
  });
});

describe('WasmMidiRouter', () => {
  function createRouter() {
    const listener = {
      onInstrumentMessage: jest.fn(),
      onControlChange: jest.fn(),
      onActivity: jest.fn(),
    };
    const router = new WasmMidiRouter(wasmModule, listener);
    router.setSourceEnabled('鍵盤', true);
    router.setInstrumentRunning(true);
    return {router, listener};
  }

  test.each([[[0x93, 60, 100]], [[0xd0, 90]]])('passes %j to the instrument', bytes => {
    const {router, listener} = createRouter();

    router.receiveMessage('鍵盤', bytes);

    expect(listener.onInstrumentMessage.mock.calls).toEqual([[bytes]]);
  });

  test.each([[[]], [[0xb0]], [[0xb0, 7]], [[0xf8]], [[7, 1, 2]], [[0xf0, 1, 2, 0xb0, 7, 1]]])(
    'ignores %j',
    bytes => {
      const {router, listener} = createRouter();

      router.receiveMessage('鍵盤', bytes);

      expect(listener.onActivity).not.toHaveBeenCalled();
    },
  );

  test('reports a controller learned for any source, and withholds it from the instrument', () => {
    const {router, listener} = createRouter();
    router.setLearnedControllers([{sourceDeviceId: null, channel: 16, cc: 7}]);

    router.receiveMessage('鍵盤', [0xbf, 7, 99]);

    expect(listener.onControlChange.mock.calls).toEqual([
      [{deviceId: '鍵盤', channel: 16, cc: 7, value: 99}],
    ]);
    expect(listener.onInstrumentMessage).not.toHaveBeenCalled();
  });

  test('treats a null channel as omni', () => {
    const {router, listener} = createRouter();
    router.setInstrumentChannel(1);
    router.setInstrumentChannel(null);

    router.receiveMessage('鍵盤', [0x95, 60, 100]);

    expect(listener.onInstrumentMessage).toHaveBeenCalledTimes(1);
  });

  test('releases the notes of a disconnected source', () => {
    const {router, listener} = createRouter();
    router.receiveMessage('鍵盤', [0x90, 60, 100]);

    router.disconnectSource('鍵盤');

    expect(listener.onInstrumentMessage).toHaveBeenLastCalledWith([0x80, 60, 0]);
  });
});
