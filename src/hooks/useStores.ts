import {createContext, useContext, type Context} from 'react';
import {useStore, type StoreApi} from 'zustand';
import type {AppModules} from '@/native/modules';
import type {CoreStores} from '@/store/CoreStores';
import type {AppStores} from '@/store/createAppStores';

/** Provided by the app and by each plug-in panel. */
export const CoreStoresContext = createContext<CoreStores | null>(null);
CoreStoresContext.displayName = 'CoreStoresContext';

/** Provided by the app alone. */
export const AppStoresContext = createContext<AppStores | null>(null);
AppStoresContext.displayName = 'AppStoresContext';

type SelectorHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${context.displayName} has no provider above this component.`);
  }
  return value;
}

function createSelectorHook<Stores, State>(
  context: Context<Stores | null>,
  getStore: (stores: Stores) => StoreApi<State>,
): SelectorHook<State> {
  return function useSelection(selector) {
    return useStore(getStore(useRequiredContext(context)), selector);
  };
}

export function useCoreStores(): CoreStores {
  return useRequiredContext(CoreStoresContext);
}

export function useModules(): AppModules {
  return useRequiredContext(AppStoresContext).modules;
}

export const useStorageStore = createSelectorHook(CoreStoresContext, stores => stores.storage);
export const useSettingsStore = createSelectorHook(CoreStoresContext, stores => stores.settings);
export const useSoundStore = createSelectorHook(CoreStoresContext, stores => stores.sound);
export const useTiltStore = createSelectorHook(CoreStoresContext, stores => stores.tilt);
export const usePresetStore = createSelectorHook(CoreStoresContext, stores => stores.presets);

export const useAudioStore = createSelectorHook(AppStoresContext, stores => stores.audio);
export const useCameraStore = createSelectorHook(AppStoresContext, stores => stores.camera);
export const useHandStore = createSelectorHook(AppStoresContext, stores => stores.hand);
export const useInstrumentStore = createSelectorHook(AppStoresContext, stores => stores.instrument);
export const useMidiDeviceStore = createSelectorHook(
  AppStoresContext,
  stores => stores.midiDevices,
);
export const useMidiMappingStore = createSelectorHook(
  AppStoresContext,
  stores => stores.midiMappings,
);
export const useMidiLearnStore = createSelectorHook(AppStoresContext, stores => stores.midiLearn);
