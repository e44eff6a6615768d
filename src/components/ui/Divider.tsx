import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(colors => ({
  divider: {
    height: StyleSheet.hairlineWidth,
    marginLeft: SPACING.lg,
    backgroundColor: colors.border,
  },
}));
