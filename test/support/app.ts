import {createAppStores} from '@/store/createAppStores';
import {createMemoryStorage} from '../fakes/memoryStorage';
import {createFakeAppModules} from '../fakes/modules';

/** Needs Jest's fake timers. Settles promises without moving the clock. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Starts the app's stores on scripted modules. `configure` can change the modules first. */
export function launchApp({records = {}, storage = createMemoryStorage(records), configure} = {}) {
  const modules = createFakeAppModules(storage);
  configure?.(modules);
  const stores = createAppStores(modules);
  return {
    ...stores,
    modules,
    engine: modules.audio.state,
    getSound: () => stores.sound.getState().sound,
    getSettings: () => stores.settings.getState().settings,
    sendControlChange(cc, value, {deviceId = 'pedal', channel = 1} = {}) {
      modules.audio.events.midi.emit({deviceId, channel, cc, value});
    },
    async relaunch(options = {}) {
      modules.system.events.appStateChange.emit('inactive');
      await flushPromises();
      return launchApp({...options, storage});
    },
  };
}

export async function launchInCameraMode(effect = 'ringmod', options = {}) {
  const app = launchApp(options);
  app.sound.getState().setEffect(effect);
  app.sound.getState().setControlMode('camera');
  await flushPromises();
  return app;
}
