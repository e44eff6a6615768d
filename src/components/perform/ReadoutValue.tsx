import {useLayoutEffect, type ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type TextStyle} from 'react-native';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {Text} from '@/components/ui/Text';
import {useAccentColor} from '@/hooks/useAccentColor';
import {useLiveValue} from '@/hooks/useLiveValue';
import type {Size} from '@/hooks/useMeasuredSize';
import {useParameterText, type ParameterText} from '@/i18n/useParameterText';
import {getValuePosition, type ValueRange} from '@/services/audio/parameterScale';
import {clamp} from '@/services/math';
import {SPACING} from '@/theme/metrics';
import type {ParamDefinition} from '@/types/effects';
import {ReadoutBar} from './ReadoutBar';

/** The width of four bold digits and a unit, in multiples of the font size. */
const MAX_TEXT_WIDTH_EM = 3.05;
const LINE_HEIGHT_EM = 1.15;
const UNIT_SIZE_EM = 0.32;

interface ReadoutValueProps {
  param: ParamDefinition;
  /** The values at the two ends of the bar. */
  range: ValueRange;
  size: Size;
  testID: string;
}

interface LiveNumberProps extends Omit<ReadoutValueProps, 'size'> {
  formatValue: ParameterText['formatValue'];
  barPosition: SharedValue<number>;
  style: StyleProp<TextStyle>;
}

/** The only part of a readout that renders while a gesture plays. It also moves the bar. */
function LiveNumber({
  param,
  range,
  formatValue,
  barPosition,
  ...textProps
}: LiveNumberProps): ReactElement {
  const value = useLiveValue(param.key);
  const position = getValuePosition(param, value, range);
  useLayoutEffect(() => barPosition.set(position), [barPosition, position]);
  return (
    <Text allowFontScaling={false} {...textProps}>
      {formatValue(param, value)}
    </Text>
  );
}

/** The live number and its bar, as large as `size` allows. */
export function ReadoutValue({param, range, size, testID}: ReadoutValueProps): ReactElement {
  const {formatValue, getUnit} = useParameterText();
  const color = useAccentColor();
  const barPosition = useSharedValue(0);

  const barHeight = Math.round(clamp(size.height / 7, 10, 20));
  const textHeight = size.height - barHeight;
  const fontSize = Math.floor(
    Math.min(size.width / MAX_TEXT_WIDTH_EM, textHeight / LINE_HEIGHT_EM),
  );
  const numberStyle = {
    color,
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_EM,
    letterSpacing: -fontSize / 32,
  };
  const unitStyle = {
    fontSize: fontSize * UNIT_SIZE_EM,
    lineHeight: fontSize * UNIT_SIZE_EM * LINE_HEIGHT_EM,
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.textBox}>
        <View style={styles.line}>
          <LiveNumber
            param={param}
            range={range}
            formatValue={formatValue}
            barPosition={barPosition}
            testID={testID}
            style={[styles.number, numberStyle]}
          />
          <Text variant="label" color="textSecondary" allowFontScaling={false} style={unitStyle}>
            {getUnit(param)}
          </Text>
        </View>
      </View>
      <ReadoutBar position={barPosition} width={size.width} height={barHeight} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Wider than the card, so that an unusually wide value is clipped instead of wrapped.
  textBox: {flex: 1, width: '200%', justifyContent: 'center'},
  line: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs},
  number: {fontWeight: '700', fontVariant: ['tabular-nums']},
});
