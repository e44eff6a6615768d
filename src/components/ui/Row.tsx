import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import type {TextColor} from '@/theme/colors';
import {SPACING} from '@/theme/metrics';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface RowProps extends AccessibilityProps {
  label: string;
  description?: string;
  descriptionColor?: TextColor;
  icon?: IconName;
  /** Beside the label. It must not be interactive in a row that has `onPress`. */
  trailing?: ReactNode;
  /** Below the label, at the row's full width. */
  children?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
  testID?: string;
}

export function Row({
  label,
  description,
  descriptionColor = 'textSecondary',
  icon,
  trailing,
  children,
  onPress,
  disabled,
  ...props
}: RowProps): ReactElement {
  const content = (
    <>
      <View style={styles.line}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <View style={styles.texts}>
          <Text variant="label">{label}</Text>
          {description !== undefined && (
            <Text variant="caption" color={descriptionColor}>
              {description}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  texts: {flex: 1},
});
