import type {ReactElement} from 'react';
import type {TextColor} from '@/theme/colors';
import {RADIUS, SPACING} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const CONTENT_COLORS = {
  primary: 'textInverse',
  secondary: 'text',
  plain: 'textSecondary',
  engaged: 'textOnHighlight',
  destructive: 'textInverse',
} satisfies Record<string, TextColor>;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

type ButtonContent =
  {label: string; icon?: IconName} | {label?: undefined; icon: IconName; 'aria-label': string};

type ButtonProps = Omit<TouchableProps, 'children'> &
  ButtonContent & {variant?: ButtonVariant; maxFontScale?: number};

export function Button({
  label,
  icon,
  variant = 'secondary',
  maxFontScale = 1.5,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  const hasLabel = label !== undefined;
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, hasLabel && styles.labelled, styles[variant], style]}
      {...props}>
      {icon && <Icon name={icon} size={hasLabel ? 16 : 20} color={color} />}
      {hasLabel && (
        <Text
          variant="control"
          color={color}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  labelled: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs},
  label: {flexShrink: 1, textAlign: 'center'},
  primary: {backgroundColor: colors.text},
  secondary: {backgroundColor: colors.control},
  plain: {backgroundColor: 'transparent'},
  engaged: {backgroundColor: colors.highlight},
  destructive: {backgroundColor: colors.danger},
}));
