import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text, type TextProps} from './Text';

const MAX_VALUE_FONT_SCALE = 1.5;

/** The current value at the end of a row. Under large text it wraps, leaving room for the label. */
export function ValueText(props: TextProps): ReactElement {
  return (
    <Text
      variant="value"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
      style={styles.value}
      {...props}
    />
  );
}

const styles = StyleSheet.create({value: {maxWidth: '45%', textAlign: 'right'}});
