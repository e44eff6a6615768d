import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BypassButton} from '@/components/perform/BypassButton';
import {PresetStatus} from '@/components/perform/PresetStatus';
import {PageHeader} from '../PageHeader';
import type {PanelActions} from '../PanelActions';
import {usePanelLayout} from '../panelLayout';
import {PresetList} from './PresetList';
import {SaveButton} from './SaveButton';

export function PresetsPage({onClosePage, onSavePreset}: PanelActions): ReactElement {
  const {t} = useTranslation();
  const {arrangement} = usePanelLayout();
  return (
    <>
      <PageHeader
        title={t('common.tabs.presets')}
        subtitle={<PresetStatus />}
        onClose={onClosePage}>
        <SaveButton hasLabel={arrangement === 'wide'} onPress={onSavePreset} />
        <BypassButton hasLabel={false} />
      </PageHeader>
      <PresetList />
    </>
  );
}
