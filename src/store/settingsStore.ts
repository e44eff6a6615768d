import {createStore, type StoreApi} from 'zustand/vanilla';
import type {AppSettings} from '@/types/settings';

export interface SettingsState {
  settings: AppSettings;
  updateSettings(changes: Partial<AppSettings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(initialSettings: AppSettings): SettingsStore {
  return createStore<SettingsState>(set => ({
    settings: initialSettings,
    updateSettings: changes => set(state => ({settings: {...state.settings, ...changes}})),
  }));
}

/** Calls `listener` with the setting's value now, and again after each change of it. */
export function observeSetting<Name extends keyof AppSettings>(
  store: SettingsStore,
  name: Name,
  listener: (value: AppSettings[Name]) => void,
): void {
  listener(store.getState().settings[name]);
  store.subscribe((state, previous) => {
    if (state.settings[name] !== previous.settings[name]) {
      listener(state.settings[name]);
    }
  });
}
