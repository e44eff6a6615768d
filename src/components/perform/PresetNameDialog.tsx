import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextDialog} from '@/components/ui/TextDialog';
import {MAX_PRESET_NAME_LENGTH} from '@/config/limits';
import type {PresetNameError} from '@/services/presets/presetName';

interface PresetNameDialogProps {
  title: string;
  initialName?: string;
  /** Returns null when `name` is accepted, which closes the dialog. */
  onSubmit(name: string): PresetNameError | null;
  onClose(): void;
}

export function PresetNameDialog({
  title,
  initialName,
  onSubmit,
  onClose,
}: PresetNameDialogProps): ReactElement {
  const {t} = useTranslation();

  function submitName(name: string): string | null {
    const error = onSubmit(name);
    if (error) {
      return t(`perform.preset.errors.${error}`, {max: MAX_PRESET_NAME_LENGTH});
    }
    onClose();
    return null;
  }

  return (
    <TextDialog
      title={title}
      fieldLabel={t('perform.preset.name')}
      placeholder={t('perform.preset.placeholder')}
      initialText={initialName}
      confirmLabel={t('common.save')}
      onSubmit={submitName}
      onCancel={onClose}
    />
  );
}
