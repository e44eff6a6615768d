import {DEFAULT_PARAM_VALUES} from '@/config/effects';
import {WRITE_DELAY_MS} from '@/storage/deferredWriter';
import {flushPromises, launchApp} from '../../support/app';

jest.useFakeTimers();

test('the first launch sends a tremolo at its defaults to the engine', () => {
  expect(launchApp().engine).toEqual({
    effect: 'tremolo',
    bypass: false,
    params: DEFAULT_PARAM_VALUES,
  });
});

test('the sound survives a restart', async () => {
  const app = launchApp();
  app.sound.getState().setEffect('phaser');
  app.sound.getState().setValue('phaser.stages', 3);
  app.sound.getState().setGestureSource('phaser.mix', 'tiltRoll');
  const relaunchedApp = await app.relaunch();
  expect(relaunchedApp.getSound()).toEqual(app.getSound());
  expect(relaunchedApp.engine).toEqual(app.engine);
});

test('stored audio settings reach the bridge before the engine starts', () => {
  const settings = {monitoring: false, inputGain: -6, bufferFrames: 512, inputSource: 'usb#2'};
  const {audio} = launchApp({records: {settings}}).modules;
  const setters = [
    audio.setMonitoring,
    audio.setInputGain,
    audio.setBufferFrames,
    audio.setInputSource,
  ];
  const lastSetterOrder = Math.max(...setters.map(setter => setter.mock.invocationCallOrder[0]));
  expect(setters.map(setter => setter.mock.calls[0][0])).toEqual([false, -6, 512, 'usb#2']);
  expect(audio.start.mock.invocationCallOrder[0]).toBeGreaterThan(lastSetterOrder);
});

test('a slider drag becomes one write', () => {
  const app = launchApp({records: {formatVersion: 1}});
  [0.1, 0.2, 0.3].forEach(value => app.sound.getState().setValue('tremolo.depth', value));
  jest.advanceTimersByTime(WRITE_DELAY_MS);
  expect(app.modules.storage.writeCount).toBe(1);
  expect(app.modules.storage.getJson('sound').values['tremolo.depth']).toBe(0.3);
});

test.each([
  [NaN, 0.6],
  [7, 1],
  [-7, 0],
])('setting the depth to %f leaves the engine at %f', (value, expected) => {
  const app = launchApp();
  app.sound.getState().setValue('tremolo.depth', value);
  expect(app.engine.params['tremolo.depth']).toBe(expected);
});

describe('a failed write', () => {
  let app;

  beforeEach(() => {
    app = launchApp();
    app.modules.storage.shouldFailWrites = true;
    app.settings.getState().updateSettings({smoothingMs: 200});
    jest.advanceTimersByTime(WRITE_DELAY_MS);
    app.modules.storage.shouldFailWrites = false;
  });

  test('is reported and keeps the value', () => {
    expect(app.storage.getState().fault).toBe('writeFailed');
    expect(app.getSettings().smoothingMs).toBe(200);
  });

  test('can be retried', () => {
    app.storage.getState().resolveFault();
    expect(app.storage.getState().fault).toBeNull();
    expect(app.modules.storage.getJson('settings').smoothingMs).toBe(200);
  });

  test('is no longer reported once a later write succeeds', () => {
    app.settings.getState().updateSettings({deadZoneDeg: 5});
    jest.advanceTimersByTime(WRITE_DELAY_MS);
    expect(app.storage.getState().fault).toBeNull();
  });

  test('is retried on leaving the foreground', async () => {
    expect((await app.relaunch()).getSettings().smoothingMs).toBe(200);
  });
});

describe('the microphone', () => {
  const configure = modules => (modules.system.permissions.microphone = 'undetermined');

  test('is requested before the engine first starts', async () => {
    const app = launchApp({configure});
    expect(app.modules.audio.start).not.toHaveBeenCalled();
    await flushPromises();
    expect(app.audio.getState().microphonePermission).toBe('granted');
    expect(app.modules.audio.start).toHaveBeenCalledTimes(1);
  });

  test('is not requested while the instrument is the input', async () => {
    const app = launchApp({records: {settings: {inputSource: 'instrument'}}, configure});
    await flushPromises();
    expect(app.modules.system.requestPermission).not.toHaveBeenCalled();
  });
});

test.each([
  ['interface', 'interface'],
  ['builtin', 'auto'],
])('after an automatically chosen %s input, a relaunch requests "%s"', async (kind, expected) => {
  const app = launchApp();
  const route = {...app.audio.getState().route, inputs: [{id: 'a', kind}], activeInputId: 'a'};
  app.modules.audio.events.routeChange.emit(route);
  const {audio} = (await app.relaunch()).modules;
  expect(audio.setInputSource.mock.calls).toEqual([[expected]]);
});

test('the engine is started when an interruption ends', () => {
  const {audio} = launchApp().modules;
  audio.start.mockClear();
  audio.events.interruption.emit('began');
  audio.events.interruption.emit('ended');
  expect(audio.start).toHaveBeenCalledTimes(1);
});
