import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {Toggle} from '@/components/ui/Toggle';
import type {GestureMode} from '@/config/gestureAxes';
import {useSoundStore} from '@/hooks/useStores';
import {useParameterText} from '@/i18n/useParameterText';
import {findGestureMapping} from '@/services/gesture/gestureMappings';
import {SPACING} from '@/theme/metrics';
import {useColors} from '@/theme/useColors';
import type {ParamDefinition} from '@/types/effects';
import {ParameterSlider} from './ParameterSlider';

const RANGE_ENDS = ['min', 'max'] as const;

interface MappingRangeEditorProps {
  param: ParamDefinition;
  mode: GestureMode;
}

/** The range and direction of the parameter's mapping in `mode`. Renders nothing without one. */
export function MappingRangeEditor({param, mode}: MappingRangeEditorProps): ReactElement | null {
  const {key} = param;
  const {t} = useTranslation();
  const colors = useColors();
  const {getName, formatValueWithUnit} = useParameterText();
  const mapping = useSoundStore(({sound}) => findGestureMapping(sound.gestureMappings, key, mode));
  const updateGestureMapping = useSoundStore(state => state.updateGestureMapping);
  if (!mapping || mapping.source === 'none') {
    return null;
  }
  const axisName = t(`effects.axes.${mapping.source}`);
  const labelPrefix = `${getName(param)}, ${axisName}, `;

  return (
    <View>
      <View style={styles.header}>
        <Icon name={mode === 'camera' ? 'camera' : 'smartphone'} size={14} color="textSecondary" />
        <Text variant="captionStrong" style={styles.fill}>
          {axisName}
        </Text>
        <Text variant="caption" color="textSecondary" aria-hidden>
          {t('parameters.invert')}
        </Text>
        <Toggle
          label={labelPrefix + t('parameters.invert')}
          value={mapping.invert}
          onChange={invert => updateGestureMapping(key, mode, {invert})}
          testID={`invert-${key}-${mode}`}
        />
      </View>
      <View style={styles.ends}>
        {RANGE_ENDS.map(end => (
          <View key={end} style={styles.fill}>
            <View aria-hidden style={styles.endLabel}>
              <Text variant="caption" color="textSecondary">
                {t(`parameters.${end}`)}
              </Text>
              <Text variant="captionStrong">{formatValueWithUnit(param, mapping[end])}</Text>
            </View>
            <ParameterSlider
              param={param}
              label={labelPrefix + t(`parameters.${end}`)}
              value={mapping[end]}
              onChange={value => updateGestureMapping(key, mode, {[end]: value})}
              fillColor={colors.outline}
              testID={`${end}-${key}-${mode}`}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  ends: {flexDirection: 'row', gap: SPACING.xl},
  endLabel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -SPACING.xs,
  },
});
