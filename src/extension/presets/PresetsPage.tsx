import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BypassButton} from '@/components/perform/BypassButton';
import {PresetStatus} from '@/components/perform/PresetStatus';
import {SavePresetButton} from '@/components/perform/SavePresetButton';
import {PageHeader} from '../PageHeader';
import type {PanelActions} from '../PanelActions';
import {usePanelLayout} from '../panelLayout';
import {PresetList} from './PresetList';

export function PresetsPage({onClosePage, onSavePreset}: PanelActions): ReactElement {
  const {t} = useTranslation();
  const {arrangement} = usePanelLayout();
  return (
    <>
      <PageHeader
        title={t('common.tabs.presets')}
        subtitle={<PresetStatus />}
        onClose={onClosePage}>
        <SavePresetButton
          label={arrangement === 'wide' ? t('common.save') : undefined}
          onPress={onSavePreset}
        />
        <BypassButton hasLabel={false} />
      </PageHeader>
      <PresetList />
    </>
  );
}
