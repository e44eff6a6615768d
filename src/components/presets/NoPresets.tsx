import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';

export function NoPresets({onOpenPerform}: {onOpenPerform(): void}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="bookmark"
      title={t('presets.empty')}
      hint={t('presets.emptyHint')}
      testID="no-presets">
      <Button label={t('presets.openPerform')} onPress={onOpenPerform} testID="open-perform" />
    </EmptyState>
  );
}
