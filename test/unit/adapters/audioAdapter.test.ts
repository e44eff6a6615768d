import {createAudioAdapter} from '../../../libs/teyura-audio/src/audioAdapter';

const NETWORK_SOURCE = {id: 'network', name: 'RTP-MIDI', transport: 'network'};

/** Each member of the native module is a mock, whose default result is an event subscription. */
function createBridge() {
  const removeSubscription = jest.fn();
  const native = new Proxy(
    {},
    {
      get: (members, name) => (members[name] ??= jest.fn(() => ({remove: removeSubscription}))),
    },
  );
  const emitEvent = (name, payload) =>
    native[name].mock.calls.forEach(([listener]) => listener(payload));
  return {bridge: createAudioAdapter(native), native, emitEvent, removeSubscription};
}

function convertEvent(nativeName, nativePayload, bridgeName) {
  const {bridge, emitEvent} = createBridge();
  const listener = jest.fn();
  bridge[bridgeName](listener);
  emitEvent(nativeName, nativePayload);
  expect(listener).toHaveBeenCalledTimes(1);
  return listener.mock.lastCall[0];
}

describe('calls', () => {
  test.each([
    ['setEffect', ['ringmod'], 'setParameter', [0, 3, 0]],
    ['setBypass', [true], 'setParameter', [1, 1, 0]],
    ['setInputGain', [-6], 'setParameter', [3, -6, 0]],
    ['setParam', ['ringmod.mix', 0.4], 'setParameter', [401, 0.4, 0]],
    ['setParam', ['autowah.cutoffHz', 900, 80], 'setParameter', [500, 900, 80]],
    ['start', [], 'start', []],
    ['setBufferFrames', [128], 'setBufferFrames', [128]],
    ['setInputSource', ['usb#2'], 'setInputSource', ['usb#2']],
    ['setMonitoring', [false], 'setMonitoring', [false]],
    ['overrideHowlGuard', [], 'overrideHowlGuard', []],
    ['loadInstrument', ['synth', 'AAEC'], 'loadInstrument', ['synth', 'AAEC']],
    ['loadInstrument', ['synth', null], 'loadInstrument', ['synth', '']],
    ['unloadInstrument', [], 'unloadInstrument', []],
    ['startMidi', [], 'startMidi', []],
    ['setMidiDeviceEnabled', ['-42', true], 'setMidiSourceEnabled', ['-42', true]],
    ['setInstrumentChannel', [16], 'setInstrumentChannel', [16]],
    ['setInstrumentChannel', [null], 'setInstrumentChannel', [0]],
    ['showBluetoothMidiPairing', ['完了'], 'showBluetoothMidiPairing', ['完了']],
  ])('%s %j synchronously calls %s %j', (bridgeName, args, nativeName, expectedArgs) => {
    const {bridge, native} = createBridge();

    bridge[bridgeName](...args);

    expect(native[nativeName].mock.calls).toEqual([expectedArgs]);
  });

  test('a controller learned for any device has no source id', () => {
    const {bridge, native} = createBridge();

    bridge.setLearnedControllers([
      {sourceDeviceId: '7', channel: 1, cc: 64},
      {sourceDeviceId: null, channel: 2, cc: 11},
    ]);

    expect(native.setLearnedControllers).toHaveBeenCalledWith([
      {sourceId: '7', channel: 1, cc: 64},
      {channel: 2, cc: 11},
    ]);
  });
});

describe('instruments', () => {
  test('are sorted by name, then by manufacturer', async () => {
    const {bridge, native} = createBridge();
    const expectedInstruments = [
      {name: 'analog', manufacturer: 'Z'},
      {name: 'Piano', manufacturer: 'A'},
      {name: 'Piano', manufacturer: 'B'},
    ];
    native.listInstruments.mockResolvedValue([...expectedInstruments].reverse());

    await expect(bridge.listInstruments()).resolves.toEqual(expectedInstruments);
  });

  test('a refused load rejects', async () => {
    const {bridge, native} = createBridge();
    native.loadInstrument.mockRejectedValue(new Error('The component is not installed'));

    await expect(bridge.loadInstrument('synth')).rejects.toThrow('not installed');
  });

  test('the state resolves as base64', async () => {
    const {bridge, native} = createBridge();
    native.getInstrumentState.mockResolvedValue('AAEC');

    await expect(bridge.getInstrumentState()).resolves.toBe('AAEC');
  });

  test('showInstrumentUI resolves false for an instrument with no view', async () => {
    const {bridge, native} = createBridge();
    native.prepareInstrumentPanel.mockResolvedValue(false);

    await expect(bridge.showInstrumentUI()).resolves.toBe(false);
  });
});

describe('events', () => {
  const change = {deviceId: '7', channel: 1, cc: 64, value: 127};

  test.each([
    ['onRouteChange', '{"howlGuard":null}', 'onRouteChange', {howlGuard: null}],
    ['onInterruption', true, 'onInterruption', 'began'],
    ['onInterruption', false, 'onInterruption', 'ended'],
    ['onInstrumentCrash', undefined, 'onInstrumentCrash', undefined],
    ['onControlChange', change, 'onMidi', change],
    ['onMidiActivity', undefined, 'onMidiActivity', undefined],
  ])('%s %j arrives as %s %j', (nativeName, nativePayload, bridgeName, expectedPayload) => {
    expect(convertEvent(nativeName, nativePayload, bridgeName)).toEqual(expectedPayload);
  });

  test('level values in address order are keyed by parameter', () => {
    const values = Array.from({length: 17}, (_value, index) => index);

    expect(convertEvent('onLevel', {input: 0.5, output: 0.25, values}, 'onLevel')).toMatchObject({
      input: 0.5,
      output: 0.25,
      values: {'tremolo.rateHz': 0, 'ringmod.mix': 12, 'autowah.mix': 16},
    });
  });

  test('unsubscribing removes the native subscription', () => {
    const {bridge, removeSubscription} = createBridge();
    const unsubscribe = bridge.onMidi(jest.fn());

    unsubscribe();

    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });

  test('an event that was queued before unsubscribing is dropped', () => {
    const {bridge, emitEvent} = createBridge();
    const listener = jest.fn();
    const unsubscribe = bridge.onMidi(listener);

    unsubscribe();
    emitEvent('onControlChange', change);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('MIDI sources', () => {
  const listDevices = sources => convertEvent('onMidiSources', sources, 'onDevices');

  test.each([
    ['com.apple.AppleMIDIUSBDriver', 'usb'],
    ['com.apple.AppleMIDIBluetoothDriver', 'bluetooth'],
  ])('the driver %s is the transport %s', (driverOwner, transport) => {
    const [device] = listDevices([{id: '7', name: 'Pedal', driverOwner}]);

    expect(device).toEqual({id: '7', name: 'Pedal', transport});
  });

  test.each([
    ['has no endpoint', []],
    [
      'was opened by another app',
      [{id: '9', name: 'Session 1', driverOwner: 'com.apple.AppleMIDIRTPDriver'}],
    ],
    ['is enabled', [{id: 'network', name: 'Session 1', driverOwner: 'unknown'}]],
  ])('the network session is listed once when it %s', (_description, sources) => {
    expect(listDevices(sources)).toEqual([NETWORK_SOURCE]);
  });

  test('a virtual source is left out', () => {
    expect(listDevices([{id: '3', name: 'Sequencer', driverOwner: ''}])).toEqual([NETWORK_SOURCE]);
  });
});
