import EventEmitter from 'eventemitter3';
import {createSystemAdapter, readGuideUrl} from '../../../libs/teyura-system/src/systemAdapter';

const TASK_ID = 7;

function createFixture(nativeOverrides = {}) {
  const appStateEvents = new EventEmitter();
  const native = {
    beginBackgroundTask: jest.fn(() => TASK_ID),
    endBackgroundTask: jest.fn(),
    ...nativeOverrides,
  };
  const linking = {openURL: jest.fn(), openSettings: jest.fn()};
  const appState = {
    addEventListener(type, listener) {
      appStateEvents.on(type, listener);
      return {remove: () => appStateEvents.off(type, listener)};
    },
  };
  const system = createSystemAdapter({native, appState, linking});
  return {system, native, linking, appStateEvents};
}

describe('system adapter', () => {
  it('reports the marketing version', () => {
    const infoPlist = {CFBundleShortVersionString: '1.2.3', CFBundleVersion: '45'};
    const {system} = createFixture({getInfoString: key => infoPlist[key]});

    expect(system.getAppVersion()).toBe('1.2.3');
  });

  it.each([
    ['camera', 'granted'],
    ['microphone', 'denied'],
  ])('resolves the answer to the %s prompt as %s', async (kind, expectedStatus) => {
    const answers = {camera: true, microphone: false};
    const {system} = createFixture({requestPermission: async requested => answers[requested]});

    await expect(system.requestPermission(kind)).resolves.toBe(expectedStatus);
  });

  it('rejects when a URL cannot be opened', async () => {
    const {system, linking} = createFixture();
    linking.openURL.mockRejectedValue(new Error('no browser'));

    await expect(system.openUrl('https://example.com/')).rejects.toThrow('no browser');
  });

  it.each([
    ['active', 'active'],
    ['inactive', 'inactive'],
    ['background', 'inactive'],
  ])('reports the app state %s as %s', (state, expectedState) => {
    const {system, appStateEvents} = createFixture();
    const listener = jest.fn();
    system.onAppStateChange(listener);

    appStateEvents.emit('change', state);

    expect(listener.mock.calls).toEqual([[expectedState]]);
  });

  it('reports no app state after unsubscribing', () => {
    const {system, appStateEvents} = createFixture();
    const listener = jest.fn();
    const unsubscribe = system.onAppStateChange(listener);

    unsubscribe();
    appStateEvents.emit('change', 'active');

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('runBackgroundTask', () => {
  it('starts the work synchronously, inside a background task', () => {
    const calls = [];
    const {system} = createFixture({beginBackgroundTask: () => calls.push('begin')});

    system.runBackgroundTask(async () => calls.push('work'));

    expect(calls).toEqual(['begin', 'work']);
  });

  it('ends the background task only after the work resolves', async () => {
    const {system, native} = createFixture();
    let finishWork;
    const result = system.runBackgroundTask(() => new Promise(resolve => (finishWork = resolve)));
    await new Promise(setImmediate);
    expect(native.endBackgroundTask).not.toHaveBeenCalled();

    finishWork();
    await result;

    expect(native.endBackgroundTask.mock.calls).toEqual([[TASK_ID]]);
  });

  it('ends the background task when the work fails', async () => {
    const {system, native} = createFixture();

    const result = system.runBackgroundTask(() => Promise.reject(new Error('disk full')));

    await expect(result).rejects.toThrow('disk full');
    expect(native.endBackgroundTask).toHaveBeenCalledWith(TASK_ID);
  });
});

describe('readGuideUrl', () => {
  it.each([
    ['', null],
    ['example.com/guide', 'https://example.com/guide'],
  ])('converts the address "%s" to %s', (address, expectedUrl) => {
    const infoPlist = {TeyuraGuideAddress: address};

    expect(readGuideUrl({getInfoString: key => infoPlist[key]})).toBe(expectedUrl);
  });
});
