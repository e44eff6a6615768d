import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {StorageBanner} from '@/components/ui/StorageBanner';
import {useIsVisible} from '@/hooks/useIsVisible';
import {useIsTablet} from '@/hooks/useRootSize';
import {SPACING} from '@/theme/metrics';
import {AudioBanner} from './AudioBanner';
import {BypassButton} from './BypassButton';
import {HoldButton} from './HoldButton';
import {ModeSwitch} from './ModeSwitch';
import {PerformTitles} from './PresetStatus';
import {Readout, type ReadoutProps} from './Readout';
import {SavePresetButton} from './SavePresetButton';

interface StyleProps {
  style?: StyleProp<ViewStyle>;
}

export function PerformHeader({onSavePreset}: {onSavePreset(): void}): ReactElement {
  const {t} = useTranslation();
  const saveLabel = useIsTablet() ? t('perform.preset.save') : undefined;
  return (
    <View style={styles.header}>
      <PerformTitles />
      <SavePresetButton label={saveLabel} onPress={onSavePreset} />
      <BypassButton />
    </View>
  );
}

export function PerformBanners(): ReactElement {
  return (
    <>
      <AudioBanner />
      {useIsVisible() && <StorageBanner />}
    </>
  );
}

export function Readouts({
  style,
  ...props
}: Omit<ReadoutProps, 'readout'> & StyleProps): ReactElement {
  return (
    <View style={style}>
      <Readout readout="y" {...props} />
      <Readout readout="x" {...props} />
    </View>
  );
}

export function GestureControls({style}: StyleProps): ReactElement {
  return (
    <View style={[styles.controls, style]}>
      <ModeSwitch style={styles.modeSwitch} />
      <HoldButton style={styles.hold} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  controls: {flexDirection: 'row', gap: SPACING.sm},
  modeSwitch: {flexGrow: 3, flexShrink: 1},
  hold: {flexGrow: 1},
});
