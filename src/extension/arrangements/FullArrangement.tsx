import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BypassButton} from '@/components/perform/BypassButton';
import {EffectSelector} from '@/components/perform/EffectSelector';
import {LevelMeter} from '@/components/perform/LevelMeter';
import {PresetStatus} from '@/components/perform/PresetStatus';
import {SavePresetButton} from '@/components/perform/SavePresetButton';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {SPACING} from '@/theme/metrics';
import {MappingGrid} from '../motion/MappingGrid';
import {MotionCard} from '../motion/MotionCard';
import type {PanelActions} from '../PanelActions';
import {usePanelLayout} from '../panelLayout';
import {PanelRow} from '../PanelRow';
import {PresetList} from '../presets/PresetList';

const MIN_WIDTH_WITH_SIDEBAR = 1000;

function Presets({onSavePreset}: Pick<PanelActions, 'onSavePreset'>): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.presets}>
      <PanelRow>
        <View style={styles.presetTitles}>
          <Text role="heading" variant="label">
            {t('common.tabs.presets')}
          </Text>
          <PresetStatus />
        </View>
        <SavePresetButton label={t('common.save')} onPress={onSavePreset} />
      </PanelRow>
      <PresetList />
    </View>
  );
}

/** Shows every part at once. Motion and the presets are beside the parameters, or below them. */
export function FullArrangement({onSavePreset}: PanelActions): ReactElement {
  const {width, height, gap} = usePanelLayout();
  const hasSidebar = width >= MIN_WIDTH_WITH_SIDEBAR && width > height;
  return (
    <>
      <PanelRow>
        <EffectSelector size="large" style={styles.fill} />
        <BypassButton />
      </PanelRow>
      <View style={[styles.fill, hasSidebar && styles.row, {gap}]}>
        <PanelRow style={styles.fill}>
          <MappingGrid />
          <Card style={styles.meters}>
            <LevelMeter channel="input" />
            <LevelMeter channel="output" />
          </Card>
        </PanelRow>
        <View style={[hasSidebar ? styles.sidebar : styles.footer, {gap}]}>
          <MotionCard style={styles.fill} />
          <Presets onSavePreset={onSavePreset} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  meters: {flexDirection: 'row', paddingVertical: SPACING.xs},
  sidebar: {width: '31%'},
  footer: {height: '36%', flexDirection: 'row'},
  presets: {flex: 1, gap: SPACING.sm},
  presetTitles: {flex: 1, justifyContent: 'center', paddingLeft: SPACING.xs},
});
