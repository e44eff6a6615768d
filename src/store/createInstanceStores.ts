import {shallow} from 'zustand/vanilla/shallow';
import type {ExtensionModules} from '@/native/modules';
import type {PluginInstance} from '@/native/PluginHost';
import {parsePanelState, serializePanelState, type PanelState} from '@/storage/panelState';
import type {AppSettings} from '@/types/settings';
import type {Sound} from '@/types/sound';
import type {CoreStores} from './CoreStores';
import {createPresetStore} from './presetStore';
import {createSettingsStore} from './settingsStore';
import {createSoundStore} from './soundStore';
import {openStorage} from './storageStore';
import {createTiltStore} from './tiltStore';

export interface InstanceStores extends CoreStores {
  dispose(): void;
}

interface InstanceState {
  sound: Sound;
  isHeld: boolean;
  /** These two belong to the instance. It reads the other settings from the app, and writes none. */
  settings: Pick<AppSettings, 'tiltCenter' | 'lastPresetId'>;
}

function readInstanceState(instance: PluginInstance): InstanceState {
  const {gestureMappings, controlMode, isHeld, tiltCenter, presetId} = parsePanelState(
    instance.getPanelState(),
  );
  return {
    sound: {...instance.getParameters(), gestureMappings, controlMode},
    isHeld,
    settings: {tiltCenter, lastPresetId: presetId},
  };
}

/** The stores of one plug-in instance. They run with or without its panel. */
export function createInstanceStores(
  instance: PluginInstance,
  {host, motion, storage}: ExtensionModules,
): InstanceStores {
  const {records, store: storageStore} = openStorage(storage);
  const initialState = readInstanceState(instance);
  const settings = createSettingsStore({...records.settings.read(), ...initialState.settings});
  const sound = createSoundStore({
    initialSound: initialState.sound,
    engine: instance,
    host: instance,
    settings,
  });
  sound.getState().setHeld(initialState.isHeld);
  const presets = createPresetStore({record: records.presets, settings, sound});
  const tilt = createTiltStore({
    motion,
    settings,
    sound,
    // Not throttled: a throttle needs timers, which may stop while no panel is showing.
    applyAxes: sound.getState().applyAxes,
    getInterfaceOrientation: () => host.getInterfaceOrientation(),
  });

  function getPanelState(): PanelState {
    const {gestureMappings, controlMode} = sound.getState().sound;
    const {tiltCenter, lastPresetId} = settings.getState().settings;
    const {isHeld} = sound.getState();
    return {gestureMappings, controlMode, isHeld, tiltCenter, presetId: lastPresetId};
  }

  // Only an edit is written back, so that state from a newer version survives being opened.
  let savedPanelState = getPanelState();
  let isRestoring = false;

  function savePanelState(): void {
    const panelState = getPanelState();
    if (!isRestoring && !shallow(panelState, savedPanelState)) {
      instance.setPanelState(serializePanelState(panelState));
    }
    savedPanelState = panelState;
  }

  function restoreState(): void {
    const state = readInstanceState(instance);
    isRestoring = true;
    settings.getState().updateSettings(state.settings);
    sound.getState().recordHostRestore(state.sound, state.isHeld);
    isRestoring = false;
  }

  function reloadSharedData(): void {
    const {tiltCenter, lastPresetId} = settings.getState().settings;
    settings.getState().updateSettings({...records.settings.read(), tiltCenter, lastPresetId});
    presets.getState().reloadPresets();
  }

  const subscriptions = [
    sound.subscribe(savePanelState),
    settings.subscribe(savePanelState),
    instance.onHostChange(sound.getState().recordHostChange),
    instance.onStateRestore(restoreState),
    instance.onPanelAppear(reloadSharedData),
  ];

  return {
    storage: storageStore,
    settings,
    sound,
    presets,
    tilt,
    onLevel: listener => instance.onLevel(listener),
    preferredLanguages: host.getPreferredLanguages(),
    dispose() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      tilt.getState().dispose();
    },
  };
}
