import throttle from 'lodash.throttle';
import {PARAM_DEFINITIONS} from '@/config/effects';
import type {EffectEngine} from '@/native/EffectEngine';
import type {AppModules} from '@/native/modules';
import type {Sound} from '@/types/sound';
import {createAudioStore, type AudioStore} from './audioStore';
import {createCameraStore, type CameraStore} from './cameraStore';
import type {CoreStores} from './CoreStores';
import {createMidiStores, type MidiStores} from './createMidiStores';
import {createHandStore, type HandStore} from './handStore';
import {createInstrumentStore, type InstrumentStore} from './instrumentStore';
import {persistAppState} from './persistAppState';
import {createPresetStore} from './presetStore';
import {createSettingsStore} from './settingsStore';
import {createSoundStore, observeControlMode} from './soundStore';
import {openStorage} from './storageStore';
import {createTiltStore} from './tiltStore';

/** Shorter than a sensor's frame interval, so that only a burst of queued frames is thinned. */
const GESTURE_THROTTLE_MS = 8;

export interface AppStores extends CoreStores, MidiStores {
  audio: AudioStore;
  camera: CameraStore;
  hand: HandStore;
  instrument: InstrumentStore;
  modules: AppModules;
}

function sendSound(engine: EffectEngine, sound: Sound): void {
  PARAM_DEFINITIONS.forEach(({key}) => engine.setParam(key, sound.values[key]));
  engine.setEffect(sound.effect);
  engine.setBypass(sound.bypass);
}

/** Restores the stored session and starts audio, MIDI and the sensors. Lives as long as the app. */
export function createAppStores(modules: AppModules): AppStores {
  const {audio: bridge, handPose, motion, system} = modules;
  const storage = openStorage(modules.storage);
  const {records} = storage;

  const settings = createSettingsStore(records.settings.read());
  const initialSound = records.sound.read();
  sendSound(bridge, initialSound);
  const sound = createSoundStore({initialSound, engine: bridge, host: null, settings});
  const presets = createPresetStore({record: records.presets, settings, sound});

  const audio = createAudioStore({audio: bridge, system, settings});
  const instrument = createInstrumentStore({bridge, record: records.instrument, audio, settings});
  const midiStores = createMidiStores(bridge, records, {settings, sound, presets});

  const applyAxes = throttle(sound.getState().applyAxes, GESTURE_THROTTLE_MS);
  const camera = createCameraStore({handPose, system, settings, sound});
  const hand = createHandStore({handPose, camera, settings, applyAxes});
  const tilt = createTiltStore({
    motion,
    settings,
    sound,
    applyAxes,
    getInterfaceOrientation: () => system.getInterfaceOrientation(),
  });
  // A roll would otherwise rotate the screen in the middle of a sweep.
  observeControlMode(sound, mode => system.setRotationLocked(mode === 'motion'));

  persistAppState({settings, sound, presets, instrument}, storage, system);

  return {
    storage: storage.store,
    settings,
    sound,
    presets,
    audio,
    instrument,
    ...midiStores,
    camera,
    hand,
    tilt,
    onLevel: listener => bridge.onLevel(listener),
    preferredLanguages: system.getPreferredLanguages(),
    modules,
  };
}
