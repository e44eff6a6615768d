import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {Text} from '@/components/ui/Text';
import {useAccentColor} from '@/hooks/useAccentColor';
import {useLiveValue} from '@/hooks/useLiveValue';
import {useSoundStore} from '@/hooks/useStores';
import {useParameterText} from '@/i18n/useParameterText';
import {constrainValue} from '@/services/audio/parameterScale';
import {SPACING} from '@/theme/metrics';
import type {ParamDefinition} from '@/types/effects';
import {ParameterSlider} from './ParameterSlider';

interface ParameterControlProps {
  param: ParamDefinition;
  /** Tells apart two controls of one parameter that are on screen together. */
  testIDPrefix?: string;
  /** For a small plug-in panel: smaller text, no gaps, and a stepped slider for a choice. */
  isDense?: boolean;
}

/** A parameter's name and live value, over its slider or its choices. */
export const ParameterControl = memo(function Control({
  param,
  testIDPrefix = '',
  isDense = false,
}: ParameterControlProps): ReactElement {
  const {key, choices} = param;
  const {getName, formatValue, formatValueWithUnit} = useParameterText();
  const accentColor = useAccentColor();
  const value = useLiveValue(key);
  const setValue = useSoundStore(state => state.setValue);
  const setParamTouched = useSoundStore(state => state.setParamTouched);
  const name = getName(param);

  function selectChoice(index: number): void {
    setParamTouched(key, true);
    setValue(key, index);
    setParamTouched(key, false);
  }

  return (
    <View style={!isDense && styles.control}>
      <View style={[styles.header, isDense && styles.denseHeader]}>
        <Text
          variant={isDense ? 'small' : 'label'}
          numberOfLines={isDense ? 1 : undefined}
          style={styles.name}>
          {name}
        </Text>
        <Text
          variant={isDense ? 'captionStrong' : 'label'}
          aria-hidden
          testID={`${testIDPrefix}value-${key}`}
          style={[styles.value, {color: accentColor}]}>
          {formatValueWithUnit(param, value)}
        </Text>
      </View>
      {choices && !isDense ? (
        <SegmentedControl
          label={name}
          options={choices.map((choice, index) => ({
            value: index,
            label: formatValue(param, index),
            testID: `${testIDPrefix}choice-${key}-${choice}`,
          }))}
          value={constrainValue(param, value)}
          onChange={selectChoice}
          testID={`${testIDPrefix}slider-${key}`}
        />
      ) : (
        <ParameterSlider
          param={param}
          label={name}
          value={value}
          onChange={newValue => setValue(key, newValue)}
          onTouchChange={isTouched => setParamTouched(key, isTouched)}
          fillColor={accentColor}
          testID={`${testIDPrefix}slider-${key}`}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  control: {gap: SPACING.xs},
  header: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm},
  denseHeader: {gap: SPACING.xs, marginBottom: -SPACING.sm},
  name: {flex: 1},
  value: {fontVariant: ['tabular-nums']},
});
