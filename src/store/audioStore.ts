import {createStore, type StoreApi} from 'zustand/vanilla';
import type {AudioSessionBridge} from '@/native/AudioBridge';
import type {PermissionStatus, SystemModule} from '@/native/SystemModule';
import {
  ANY_INTERFACE_INPUT_ID,
  AUTOMATIC_INPUT_ID,
  INSTRUMENT_INPUT_ID,
  type AudioRoute,
} from '@/types/audio';
import {observeSetting, type SettingsStore} from './settingsStore';

export interface AudioState {
  route: AudioRoute;
  microphonePermission: PermissionStatus;
  /** Starts the engine again after an interruption or a failure. */
  resumeAudio(): void;
  overrideHowlGuard(): void;
}

export type AudioStore = StoreApi<AudioState>;

export interface AudioStoreOptions {
  audio: AudioSessionBridge;
  system: SystemModule;
  settings: SettingsStore;
}

const INITIAL_ROUTE: AudioRoute = {
  engineState: 'starting',
  inputs: [],
  activeInputId: null,
  isFallback: false,
  howlGuard: null,
  sampleRate: 0,
  bufferFrames: 0,
};

export function createAudioStore({audio, system, settings}: AudioStoreOptions): AudioStore {
  const store = createStore<AudioState>(() => ({
    route: INITIAL_ROUTE,
    microphonePermission: system.getPermission('microphone'),
    resumeAudio: startEngine,
    overrideHowlGuard: () => audio.overrideHowlGuard(),
  }));

  function startEngine(): void {
    store.setState({microphonePermission: system.getPermission('microphone')});
    audio.start();
  }

  async function selectInput(inputId: string): Promise<void> {
    audio.setInputSource(inputId);
    if (inputId !== INSTRUMENT_INPUT_ID && system.getPermission('microphone') === 'undetermined') {
      await system.requestPermission('microphone');
    }
    startEngine();
  }

  function handleRouteChange(route: AudioRoute): void {
    store.setState({route});
    // Stored, so that a relaunch with the cable still out does not open the microphone into a PA.
    const activeInput = route.inputs.find(({id}) => id === route.activeInputId);
    const isAutomatic = settings.getState().settings.inputSource === AUTOMATIC_INPUT_ID;
    if (isAutomatic && activeInput?.kind === 'interface') {
      settings.getState().updateSettings({inputSource: ANY_INTERFACE_INPUT_ID});
    }
  }

  audio.onRouteChange(handleRouteChange);
  audio.onInterruption(phase => {
    if (phase === 'ended') {
      startEngine();
    }
  });
  system.onAppStateChange(appState => {
    if (appState === 'active') {
      startEngine();
    }
  });
  observeSetting(settings, 'bufferFrames', frames => audio.setBufferFrames(frames));
  observeSetting(settings, 'inputGain', gainDb => audio.setInputGain(gainDb));
  observeSetting(settings, 'monitoring', enabled => audio.setMonitoring(enabled));
  // Last, because it starts the engine, which must already have the other settings.
  observeSetting(settings, 'inputSource', selectInput);
  return store;
}
