import {launchApp} from '../../support/app';

jest.useFakeTimers();

const PEDAL = {id: 'pedal', name: 'Pedal', transport: 'bluetooth'};
const NETWORK = {id: 'network', name: 'Network', transport: 'network'};

let app;
const connectSources = (...sources) => app.modules.audio.events.devices.emit(sources);

beforeEach(() => {
  app = launchApp();
  connectSources(PEDAL);
  app.midiLearn.getState().startLearning({kind: 'param', target: 'phaser.mix'});
  app.sendControlChange(21, 10);
});

test('a new device is enabled', () => {
  expect(app.modules.audio.setMidiDeviceEnabled).toHaveBeenLastCalledWith('pedal', true);
});

test('the network session starts disabled', () => {
  connectSources(NETWORK);
  expect(app.modules.audio.setMidiDeviceEnabled).toHaveBeenLastCalledWith('network', false);
});

test('a report of known devices writes nothing', () => {
  const {writeCount} = app.modules.storage;
  connectSources(PEDAL);
  expect(app.modules.storage.writeCount).toBe(writeCount);
});

test('a disconnected device stays listed', () => {
  connectSources();
  expect(app.midiDevices.getState().devices).toEqual([{...PEDAL, enabled: true, connected: false}]);
});

test.each(['pedal', 'new-id'])('mappings work when the device returns with id "%s"', id => {
  connectSources();
  connectSources({...PEDAL, id});
  app.sendControlChange(21, 127, {deviceId: id});
  expect(app.engine.params['phaser.mix']).toBe(1);
  expect(app.midiDevices.getState().devices).toHaveLength(1);
});

test('a second device of the same name does not take the mappings of the first', () => {
  connectSources(PEDAL, {...PEDAL, id: 'second'});
  expect(app.midiMappings.getState().mappings[0].sourceDeviceId).toBe('pedal');
});

describe('a continuous pedal that is held down', () => {
  beforeEach(() => {
    app.midiLearn.getState().startLearning({kind: 'action', target: 'nextEffect'});
    app.sendControlChange(80, 100);
    jest.advanceTimersByTime(1000);
  });

  test('does not fire again because another device connects', () => {
    connectSources(PEDAL, NETWORK);
    app.sendControlChange(80, 90);
    expect(app.engine.effect).toBe('tremolo');
  });

  test('counts as released after its own device reconnects', () => {
    connectSources();
    connectSources(PEDAL);
    app.sendControlChange(80, 90);
    expect(app.engine.effect).toBe('flanger');
  });
});

test('a disabled device stays disabled after a restart', async () => {
  app.midiDevices.getState().setDeviceEnabled('pedal', false);
  app = await app.relaunch();
  connectSources(PEDAL);
  expect(app.modules.audio.setMidiDeviceEnabled.mock.calls).toEqual([['pedal', false]]);
});
