import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/ui/Button';
import {COMPACT_FONT_SCALE} from '@/theme/metrics';

interface SavePresetButtonProps {
  /** Omitted where only the icon fits. */
  label?: string;
  onPress(): void;
}

export function SavePresetButton({label, onPress}: SavePresetButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Button
      aria-label={t('perform.preset.save')}
      label={label}
      icon="save"
      maxFontScale={COMPACT_FONT_SCALE}
      onPress={onPress}
      testID="save-preset"
    />
  );
}
