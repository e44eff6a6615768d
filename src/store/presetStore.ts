import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  createPreset,
  findNextPreset,
  sortNewestFirst,
  upsertPreset,
} from '@/services/presets/presetList';
import {validatePresetName, type PresetNameError} from '@/services/presets/presetName';
import type {Edit, StoredRecord} from '@/storage/storedRecord';
import type {Preset, PresetContent} from '@/types/sound';
import type {SettingsStore} from './settingsStore';
import type {SoundStore} from './soundStore';

/** The loaded preset is the one that the `lastPresetId` setting names. */
export interface PresetState {
  /** Newest first. */
  presets: Preset[];
  /** Picks up what the other process has written. */
  reloadPresets(): void;
  /**
   * `content` comes from `capturePreset`, taken before the player moves to type the name.
   * Returns null on success.
   */
  savePreset(name: string, content: PresetContent): PresetNameError | null;
  loadPreset(presetId: string): void;
  loadNextPreset(): void;
  renamePreset(presetId: string, name: string): PresetNameError | null;
  duplicatePreset(presetId: string): void;
  deletePreset(presetId: string): void;
}

export type PresetStore = StoreApi<PresetState>;

export interface PresetStoreOptions {
  record: StoredRecord<Preset[]>;
  settings: SettingsStore;
  sound: SoundStore;
}

export function createPresetStore({record, settings, sound}: PresetStoreOptions): PresetStore {
  let storedPresets = record.read();

  function applyPreset(preset: Preset | undefined): void {
    if (preset) {
      sound.getState().applyPreset(preset);
      settings.getState().updateSettings({lastPresetId: preset.id});
    }
  }

  return createStore<PresetState>((set, get) => {
    function publishPresets(presets: Preset[]): void {
      if (presets !== storedPresets) {
        storedPresets = presets;
        set({presets: sortNewestFirst(presets)});
      }
    }

    function editPresets(edit: Edit<Preset[]>): void {
      publishPresets(record.update(edit));
    }

    function findPreset(presetId: string): Preset | undefined {
      return get().presets.find(({id}) => id === presetId);
    }

    return {
      presets: sortNewestFirst(storedPresets),
      reloadPresets: () => publishPresets(record.read()),
      savePreset(name, content) {
        const error = validatePresetName(name);
        if (error === null) {
          const preset = createPreset(name, content);
          editPresets(presets => upsertPreset(presets, preset));
          sound.getState().rebaseOnPreset(preset);
          settings.getState().updateSettings({lastPresetId: preset.id});
        }
        return error;
      },
      loadPreset: presetId => applyPreset(findPreset(presetId)),
      loadNextPreset() {
        applyPreset(findNextPreset(get().presets, settings.getState().settings.lastPresetId));
      },
      renamePreset(presetId, name) {
        const error = validatePresetName(name);
        if (error === null && name.trim() !== findPreset(presetId)?.name) {
          const updatedAt = new Date().toISOString();
          editPresets(presets => {
            const preset = presets.find(({id}) => id === presetId);
            return preset ? upsertPreset(presets, {...preset, name, updatedAt}) : presets;
          });
        }
        return error;
      },
      duplicatePreset(presetId) {
        const original = findPreset(presetId);
        if (original) {
          const copy = createPreset(original.name, original);
          editPresets(presets => upsertPreset(presets, copy));
        }
      },
      deletePreset(presetId) {
        editPresets(presets => presets.filter(({id}) => id !== presetId));
        if (settings.getState().settings.lastPresetId === presetId) {
          settings.getState().updateSettings({lastPresetId: null});
        }
      },
    };
  });
}
