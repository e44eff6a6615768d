import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BypassButton} from '@/components/perform/BypassButton';
import {EffectName} from '../effect/EffectName';
import {PageHeader} from '../PageHeader';
import type {PanelActions} from '../PanelActions';
import {MappingGrid} from './MappingGrid';

export function MappingsPage({onClosePage}: PanelActions): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <PageHeader title={t('panel.mappings')} subtitle={<EffectName />} onClose={onClosePage}>
        <BypassButton hasLabel={false} />
      </PageHeader>
      <MappingGrid />
    </>
  );
}
