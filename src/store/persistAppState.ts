import type {SystemModule} from '@/native/SystemModule';
import {createDeferredWriter} from '@/storage/deferredWriter';
import type {CoreStores} from './CoreStores';
import type {InstrumentStore} from './instrumentStore';
import type {OpenedStorage} from './storageStore';

type PersistedStores = Pick<CoreStores, 'settings' | 'sound' | 'presets'> & {
  instrument: InstrumentStore;
};

/** Writes the sound and the settings after they change, and everything on leaving the foreground. */
export function persistAppState(
  {settings, sound, presets, instrument}: PersistedStores,
  {records, flushRecords}: OpenedStorage,
  system: SystemModule,
): void {
  const settingsWriter = createDeferredWriter(() =>
    records.settings.write(settings.getState().settings),
  );
  const soundWriter = createDeferredWriter(() => records.sound.write(sound.getState().sound));

  async function saveAll(): Promise<void> {
    settingsWriter.flush();
    soundWriter.flush();
    flushRecords();
    await instrument.getState().saveInstrumentState();
  }

  settings.subscribe(settingsWriter.schedule);
  sound.subscribe((state, previous) => {
    if (state.sound !== previous.sound) {
      soundWriter.schedule();
    }
  });
  system.onAppStateChange(appState => {
    if (appState === 'active') {
      presets.getState().reloadPresets();
    } else {
      // iOS terminates a process that is suspended while it holds the store's file lock.
      system.runBackgroundTask(saveAll);
    }
  });
}
