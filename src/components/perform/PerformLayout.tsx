import type {ComponentType, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ParameterGrid} from '@/components/parameters/ParameterGrid';
import {useFormFactor, useRootSize, type FormFactor} from '@/hooks/useRootSize';
import {SPACING} from '@/theme/metrics';
import {BypassButton} from './BypassButton';
import {EffectSelector} from './EffectSelector';
import {GestureControls, PerformBanners, PerformHeader, Readouts} from './layoutParts';
import {PresetStatus} from './PresetStatus';
import type {ReadoutProps} from './Readout';
import {SavePresetButton} from './SavePresetButton';
import {Stage} from './Stage';

const MIN_TALL_PHONE_HEIGHT = 840;

interface LayoutProps {
  onReadoutPress: ReadoutProps['onPress'];
  onSavePreset(): void;
}

function PhonePortraitLayout({onReadoutPress, onSavePreset}: LayoutProps): ReactElement {
  const isTall = useRootSize().height >= MIN_TALL_PHONE_HEIGHT;
  return (
    <View style={[phoneStyles.column, isTall && phoneStyles.tallColumn]}>
      <PerformHeader onSavePreset={onSavePreset} />
      <PerformBanners />
      <EffectSelector />
      <Readouts
        variant="narrow"
        onPress={onReadoutPress}
        style={[phoneStyles.readoutRow, isTall && phoneStyles.tallReadoutRow]}
      />
      <Stage />
      <GestureControls style={isTall && phoneStyles.tallControls} />
    </View>
  );
}

function PhoneLandscapeLayout({onReadoutPress, onSavePreset}: LayoutProps): ReactElement {
  return (
    <View style={phoneStyles.column}>
      <View style={phoneStyles.row}>
        <EffectSelector style={phoneStyles.fill} />
        <BypassButton />
      </View>
      <View style={phoneStyles.body}>
        <View style={phoneStyles.stageColumn}>
          <PerformBanners />
          <Stage />
        </View>
        <Readouts variant="wide" onPress={onReadoutPress} style={phoneStyles.side} />
      </View>
      <View style={phoneStyles.row}>
        <GestureControls style={phoneStyles.fill} />
        <View style={[phoneStyles.side, phoneStyles.preset]}>
          <View style={phoneStyles.fill}>
            <PresetStatus isProminent />
          </View>
          <SavePresetButton onPress={onSavePreset} />
        </View>
      </View>
    </View>
  );
}

function TabletLayout({onReadoutPress, onSavePreset}: LayoutProps): ReactElement {
  const isLandscape = useFormFactor() === 'tabletLandscape';
  return (
    <View style={tabletStyles.page}>
      <PerformHeader onSavePreset={onSavePreset} />
      <PerformBanners />
      <EffectSelector size="large" />
      <View style={tabletStyles.body}>
        <View style={tabletStyles.column}>
          <Stage />
          <GestureControls style={tabletStyles.controls} />
        </View>
        {isLandscape ? (
          <View style={tabletStyles.valueColumn}>
            <Readouts variant="large" onPress={onReadoutPress} style={tabletStyles.readoutRow} />
            <ParameterGrid />
          </View>
        ) : (
          <Readouts variant="large" onPress={onReadoutPress} style={tabletStyles.readoutColumn} />
        )}
      </View>
      {!isLandscape && <ParameterGrid />}
    </View>
  );
}

const LAYOUTS: Record<FormFactor, ComponentType<LayoutProps>> = {
  phonePortrait: PhonePortraitLayout,
  phoneLandscape: PhoneLandscapeLayout,
  tabletPortrait: TabletLayout,
  tabletLandscape: TabletLayout,
};

export function PerformLayout(props: LayoutProps): ReactElement {
  const Layout = LAYOUTS[useFormFactor()];
  return <Layout {...props} />;
}

const phoneStyles = StyleSheet.create({
  fill: {flex: 1},
  column: {flexGrow: 1, gap: SPACING.sm},
  row: {flexDirection: 'row', gap: SPACING.sm},
  readoutRow: {height: 128, flexDirection: 'row', gap: SPACING.sm},
  body: {flexGrow: 1, minHeight: 200, flexDirection: 'row', gap: SPACING.sm},
  stageColumn: {flex: 1, gap: SPACING.sm},
  tallColumn: {gap: SPACING.md},
  tallReadoutRow: {height: 136},
  tallControls: {minHeight: 48, marginBottom: SPACING.xs},
  side: {width: '42%', gap: SPACING.sm},
  preset: {flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md},
});

const tabletStyles = StyleSheet.create({
  page: {flexGrow: 1, gap: SPACING.lg},
  body: {flex: 1, minHeight: 360, flexDirection: 'row', gap: SPACING.lg},
  column: {flex: 1, gap: SPACING.lg},
  valueColumn: {width: '54%', gap: SPACING.lg},
  readoutColumn: {width: '42%', gap: SPACING.lg},
  readoutRow: {flex: 1, flexDirection: 'row', gap: SPACING.lg},
  controls: {minHeight: 56},
});
