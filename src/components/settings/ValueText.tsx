import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text, type TextProps} from '@/components/ui/Text';

/** The current value at the end of a row. Under large text it wraps, leaving room for the label. */
export function ValueText(props: TextProps): ReactElement {
  return <Text variant="value" color="textSecondary" style={styles.value} {...props} />;
}

const styles = StyleSheet.create({value: {maxWidth: '45%', textAlign: 'right'}});
