import {useState, type ComponentType, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSavePresetDialog} from '@/components/perform/useSavePresetDialog';
import {StorageBanner} from '@/components/ui/StorageBanner';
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
  const {arrangement, width, height, gap} = usePanelLayout();
  const [pageStack, setPageStack] = useState<PageName[]>([]);
  // Kept above the arrangements, because a host may resize the panel when the keyboard appears.
  const {saveDialog, openSaveDialog} = useSavePresetDialog();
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
              onSavePreset={openSaveDialog}
            />
          </View>
        </ScrollView>
      </ScrollView>
      {saveDialog}
    </>
  );
}
