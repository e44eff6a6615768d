import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {RADIUS, SPACING} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** A button for the next step. */
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({icon, title, hint, children, testID}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.container}>
      <View style={styles.badge}>
        <Icon name={icon} size={24} color="textSecondary" />
      </View>
      <View accessible style={styles.texts}>
        <Text variant="label" style={styles.text}>
          {title}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  badge: {padding: SPACING.lg, borderRadius: RADIUS.pill, backgroundColor: colors.control},
  texts: {maxWidth: 360, gap: SPACING.xs},
  text: {textAlign: 'center'},
}));
