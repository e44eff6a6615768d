import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@/components/ui/Screen';

export function PresetsScreen(): ReactElement {
  const {t} = useTranslation();
  return <Screen title={t('presets.title')} testID="screen-presets" />;
}
