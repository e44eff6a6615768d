import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getCardStyle} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {Touchable} from '@/components/ui/Touchable';
import {PARAMS_BY_KEY} from '@/config/effects';
import {useMeasuredSize, type Size} from '@/hooks/useMeasuredSize';
import {useSoundStore} from '@/hooks/useStores';
import {useParameterText} from '@/i18n/useParameterText';
import {
  findReadoutMapping,
  getMappingKey,
  getReadoutAxis,
} from '@/services/gesture/gestureMappings';
import {COMPACT_FONT_SCALE, SPACING} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';
import type {ParamKey} from '@/types/effects';
import {ReadoutValue} from './ReadoutValue';

const MIN_VALUE_SIZE: Size = {width: 120, height: 48};
/** The largest scale at which the longest Japanese name fits half of a phone's width. */
const NARROW_FONT_SCALE = 1.1;

export interface ReadoutProps {
  readout: 'x' | 'y';
  /** `narrow` puts the axis under the parameter's name, and `wide` and `large` beside it. */
  variant: 'narrow' | 'wide' | 'large';
  /** `key` is null when the axis drives no parameter. */
  onPress(key: ParamKey | null): void;
}

export function Readout({readout, variant, onPress}: ReadoutProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {getName} = useParameterText();
  const [valueSize, handleValueLayout] = useMeasuredSize();
  const mode = useSoundStore(state => state.sound.controlMode);
  const axis = getReadoutAxis(mode, readout);
  const mapping = useSoundStore(state => findReadoutMapping(state.sound, axis));
  const param = mapping && PARAMS_BY_KEY[getMappingKey(mapping)];
  const isLarge = variant === 'large';

  return (
    <Touchable
      accessibilityHint={t('perform.readout.hint')}
      onPress={() => onPress(param?.key ?? null)}
      testID={`readout-${readout}`}
      style={[styles.card, isLarge && styles.largeCard]}>
      <View style={styles.header}>
        <View style={[styles.names, variant !== 'narrow' && styles.inlineNames]}>
          <Text
            variant={isLarge ? 'heading' : 'label'}
            color={param ? 'text' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={variant === 'narrow' ? NARROW_FONT_SCALE : COMPACT_FONT_SCALE}>
            {param ? getName(param) : t('perform.readout.unassigned')}
          </Text>
          <Text
            variant={isLarge ? 'captionStrong' : 'small'}
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {`${readout.toUpperCase()} · ${t(`effects.axes.${axis}`)}`}
          </Text>
        </View>
        <Icon name="chevron-right" size={16} color="textSecondary" />
      </View>
      <View onLayout={handleValueLayout} style={styles.value}>
        {param ? (
          <ReadoutValue
            key={param.key}
            param={param}
            range={mode === 'off' ? param : mapping}
            size={valueSize ?? MIN_VALUE_SIZE}
            testID={`readout-${readout}-value`}
          />
        ) : (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('perform.readout.assign')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {...getCardStyle(colors), flex: 1, padding: SPACING.md, paddingTop: SPACING.sm},
  largeCard: {padding: SPACING.xl, paddingTop: SPACING.lg},
  header: {flexDirection: 'row', alignItems: 'center'},
  names: {flex: 1},
  inlineNames: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  value: {flex: 1, minHeight: MIN_VALUE_SIZE.height, justifyContent: 'flex-end'},
}));
