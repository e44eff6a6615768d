import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {BypassButton} from '@/components/perform/BypassButton';
import {SavePresetButton} from '@/components/perform/SavePresetButton';
import {FittedEffectSelector} from '../effect/FittedEffectSelector';
import {ParametersCard} from '../effect/ParametersCard';
import {MotionCard} from '../motion/MotionCard';
import type {PanelActions} from '../PanelActions';
import {usePanelLayout} from '../panelLayout';
import {PanelRow} from '../PanelRow';
import {PresetsButton} from '../presets/PresetsButton';

const MIN_WIDTH_WITH_BYPASS_LABEL = 840;

export function WideArrangement({onOpenPage, onSavePreset}: PanelActions): ReactElement {
  const {width, isDense} = usePanelLayout();
  return (
    <>
      <PanelRow>
        <FittedEffectSelector size={isDense ? 'compact' : 'regular'} />
        <PanelRow style={styles.side}>
          <PresetsButton onPress={() => onOpenPage('presets')} style={styles.fill} />
          <SavePresetButton onPress={onSavePreset} />
          <BypassButton hasLabel={width >= MIN_WIDTH_WITH_BYPASS_LABEL} />
        </PanelRow>
      </PanelRow>
      <PanelRow style={styles.fill}>
        <ParametersCard />
        <MotionCard onOpenMappings={() => onOpenPage('mappings')} style={styles.side} />
      </PanelRow>
    </>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}, side: {width: '44%', minWidth: 296}});
