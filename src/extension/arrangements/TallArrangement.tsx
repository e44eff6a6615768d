import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {BypassButton} from '@/components/perform/BypassButton';
import {SavePresetButton} from '@/components/perform/SavePresetButton';
import {FittedEffectSelector} from '../effect/FittedEffectSelector';
import {ParametersCard} from '../effect/ParametersCard';
import {MotionCard} from '../motion/MotionCard';
import type {PanelActions} from '../PanelActions';
import {PanelRow} from '../PanelRow';
import {PresetsButton} from '../presets/PresetsButton';

export function TallArrangement({onOpenPage, onSavePreset}: PanelActions): ReactElement {
  return (
    <>
      <PanelRow>
        <PresetsButton onPress={() => onOpenPage('presets')} style={styles.fill} />
        <SavePresetButton onPress={onSavePreset} />
        <BypassButton hasLabel={false} />
      </PanelRow>
      <PanelRow>
        <FittedEffectSelector size="regular" />
      </PanelRow>
      <ParametersCard />
      <MotionCard onOpenMappings={() => onOpenPage('mappings')} style={styles.motion} />
    </>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}, motion: {height: '35%', minHeight: 196}});
