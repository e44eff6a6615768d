import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@/components/ui/Screen';

export function PerformScreen(): ReactElement {
  const {t} = useTranslation();
  return <Screen title={t('perform.title')} testID="screen-perform" />;
}
