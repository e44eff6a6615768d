import type {Levels} from '@/types/audio';
import type {Subscribe} from '@/types/events';
import type {PresetStore} from './presetStore';
import type {SettingsStore} from './settingsStore';
import type {SoundStore} from './soundStore';
import type {StorageStore} from './storageStore';
import type {TiltStore} from './tiltStore';

/** What the app and each plug-in instance both have, and all that their shared components use. */
export interface CoreStores {
  storage: StorageStore;
  settings: SettingsStore;
  sound: SoundStore;
  tilt: TiltStore;
  presets: PresetStore;
  onLevel: Subscribe<Levels>;
  /** The system's BCP 47 tags. iOS restarts the process when they change. */
  preferredLanguages: string[];
}
