import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/ui/Button';

interface SaveButtonProps {
  hasLabel?: boolean;
  onPress(): void;
}

export function SaveButton({hasLabel = false, onPress}: SaveButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Button
      icon="save"
      aria-label={t('perform.preset.save')}
      label={hasLabel ? t('common.save') : undefined}
      onPress={onPress}
      testID="save-preset"
    />
  );
}
