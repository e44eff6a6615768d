import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import type {Colors} from '@/theme/colors';
import {RADIUS} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';

export function getCardStyle(colors: Colors): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  };
}

/** Has no padding of its own, so that rows reach its edges. */
export function Card({style, ...props}: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles(colors => ({card: getCardStyle(colors)}));
