import {useState, type ComponentType, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {PresetNameDialog} from '@/components/perform/PresetNameDialog';
import {StorageBanner} from '@/components/ui/StorageBanner';
import {usePresetStore, useSoundStore} from '@/hooks/useStores';
import type {PresetContent} from '@/types/sound';
import {FullArrangement} from './arrangements/FullArrangement';
import {SmallArrangement} from './arrangements/SmallArrangement';
import {TallArrangement} from './arrangements/TallArrangement';
import {WideArrangement} from './arrangements/WideArrangement';
import {MappingsPage} from './motion/MappingsPage';
import {MotionPage} from './motion/MotionPage';
import type {PageName, PanelActions} from './PanelActions';
import {usePanelLayout, type Arrangement} from './panelLayout';
import {PresetsPage} from './presets/PresetsPage';

const VIEWS: Record<Arrangement | PageName, ComponentType<PanelActions>> = {
  small: SmallArrangement,
  wide: WideArrangement,
  tall: TallArrangement,
  full: FullArrangement,
  motion: MotionPage,
  mappings: MappingsPage,
  presets: PresetsPage,
};

export function Panel(): ReactElement {
  const {t} = useTranslation();
  const {arrangement, width, height, gap} = usePanelLayout();
  const capturePreset = useSoundStore(state => state.capturePreset);
  const savePreset = usePresetStore(state => state.savePreset);
  const [pageStack, setPageStack] = useState<PageName[]>([]);
  // Kept above the arrangements, because a host may resize the panel when the keyboard appears.
  const [contentToSave, setContentToSave] = useState<PresetContent | null>(null);
  const CurrentView = VIEWS[arrangement === 'full' ? arrangement : (pageStack[0] ?? arrangement)];

  return (
    <>
      {/* These scroll only below the minimum size, or under a banner. */}
      <ScrollView bounces={false}>
        <StorageBanner />
        <ScrollView horizontal bounces={false}>
          <View testID="panel-content" style={{width, height, gap, padding: gap}}>
            <CurrentView
              onOpenPage={pageName => setPageStack([pageName, ...pageStack])}
              onClosePage={() => setPageStack(pageStack.slice(1))}
              onSavePreset={() => setContentToSave(capturePreset())}
            />
          </View>
        </ScrollView>
      </ScrollView>
      {contentToSave && (
        <PresetNameDialog
          title={t('perform.preset.save')}
          onSubmit={name => savePreset(name, contentToSave)}
          onClose={() => setContentToSave(null)}
        />
      )}
    </>
  );
}
