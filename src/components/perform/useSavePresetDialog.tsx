import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePresetStore, useSoundStore} from '@/hooks/useStores';
import type {PresetContent} from '@/types/sound';
import {PresetNameDialog} from './PresetNameDialog';

interface SavePresetDialog {
  /** null while closed. */
  saveDialog: ReactElement | null;
  /** Captures the sound at once: reaching for the keyboard moves the hand and tilts the device. */
  openSaveDialog(): void;
}

/** Call it above any arrangement that a rotation or a resize replaces, or the typed name is lost. */
export function useSavePresetDialog(): SavePresetDialog {
  const {t} = useTranslation();
  const capturePreset = useSoundStore(state => state.capturePreset);
  const savePreset = usePresetStore(state => state.savePreset);
  const [content, setContent] = useState<PresetContent | null>(null);
  return {
    saveDialog: content && (
      <PresetNameDialog
        title={t('perform.preset.save')}
        onSubmit={name => savePreset(name, content)}
        onClose={() => setContent(null)}
      />
    ),
    openSaveDialog: () => setContent(capturePreset()),
  };
}
