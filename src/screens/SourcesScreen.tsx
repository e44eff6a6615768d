import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@/components/ui/Screen';

export function SourcesScreen(): ReactElement {
  const {t} = useTranslation();
  return <Screen title={t('sources.title')} testID="screen-sources" />;
}
