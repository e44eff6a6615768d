import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {Text} from '@/components/ui/Text';
import {EFFECT_TYPES} from '@/config/parameterTable';
import {useRootSize} from '@/hooks/useRootSize';
import {useSoundStore} from '@/hooks/useStores';
import {COMPACT_FONT_SCALE, SPACING} from '@/theme/metrics';
import {TYPOGRAPHY} from '@/theme/typography';
import {EffectGlyph} from './EffectGlyph';

const MIN_UNSCALED_ROOT_WIDTH = 375;

interface EffectSelectorProps {
  /** `compact` has no pictograms, and is one touch target high. */
  size?: 'compact' | 'regular' | 'large';
  style?: StyleProp<ViewStyle>;
}

export function EffectSelector({size = 'regular', style}: EffectSelectorProps): ReactElement {
  const {t} = useTranslation();
  const effect = useSoundStore(state => state.sound.effect);
  const setEffect = useSoundStore(state => state.setEffect);
  const isNarrow = useRootSize().width < MIN_UNSCALED_ROOT_WIDTH;
  const isLarge = size === 'large';
  const options = EFFECT_TYPES.map(value => {
    const name = t(`effects.names.${value}`);
    const label = value === 'ringmod' && !isLarge ? t('effects.ringmodSegment') : name;
    return {value, label, accessibilityLabel: name, testID: `effect-${value}`};
  });
  return (
    <SegmentedControl
      label={t('perform.effect')}
      options={options}
      value={effect}
      onChange={setEffect}
      style={style}
      renderOption={({value, label}, color) => (
        <View style={[styles.option, styles[size]]}>
          {size !== 'compact' && (
            <EffectGlyph effect={value} width={isLarge ? 56 : 34} color={color} />
          )}
          <View style={styles.labelBox}>
            <Text
              variant={isLarge ? 'control' : 'small'}
              color={color}
              numberOfLines={label.split('\n').length}
              // Five Japanese names fill a phone's width at the default size.
              maxFontSizeMultiplier={isLarge ? COMPACT_FONT_SCALE : 1}
              adjustsFontSizeToFit={isNarrow}
              style={[styles.label, !isLarge && styles.condensedLabel]}>
              {label}
            </Text>
          </View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  option: {maxWidth: '100%', alignItems: 'center'},
  compact: {paddingTop: 0},
  regular: {paddingTop: SPACING.xs},
  large: {paddingTop: SPACING.sm, paddingBottom: SPACING.xs, gap: SPACING.xs},
  labelBox: {
    maxWidth: '100%',
    minHeight: 2 * TYPOGRAPHY.small.lineHeight,
    justifyContent: 'center',
  },
  label: {textAlign: 'center'},
  condensedLabel: {letterSpacing: -0.3},
});
