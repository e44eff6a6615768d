import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PresetNameDialog} from '@/components/perform/PresetNameDialog';
import {Dialog} from '@/components/ui/Dialog';
import {usePresetStore} from '@/hooks/useStores';
import type {Preset} from '@/types/sound';

export interface PresetEdit {
  action: 'rename' | 'delete';
  preset: Preset;
}

interface PresetEditDialogProps extends PresetEdit {
  onClose(): void;
}

export function PresetEditDialog({action, preset, onClose}: PresetEditDialogProps): ReactElement {
  const {t} = useTranslation();
  const renamePreset = usePresetStore(state => state.renamePreset);
  const deletePreset = usePresetStore(state => state.deletePreset);

  function confirmDeletion(): void {
    deletePreset(preset.id);
    onClose();
  }

  return action === 'rename' ? (
    <PresetNameDialog
      title={t('presets.renameTitle')}
      initialName={preset.name}
      onSubmit={name => renamePreset(preset.id, name)}
      onClose={onClose}
    />
  ) : (
    <Dialog
      title={t('presets.deleteTitle', {name: preset.name})}
      message={t('presets.deleteMessage')}
      confirmLabel={t('presets.actions.delete')}
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
