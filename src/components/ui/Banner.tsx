import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {RADIUS, SPACING} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

/** A banner does not scroll away, so it must leave room for the screen below it. */
const MAX_BANNER_FONT_SCALE = 1.4;

export type BannerTone = 'info' | 'warning' | 'danger';

interface BannerProps {
  tone: BannerTone;
  icon: IconName;
  title: string;
  message?: string;
  action?: {label: string; onPress(): void};
  onDismiss?(): void;
  /** The buttons get `<testID>-action` and `<testID>-dismiss`. */
  testID: string;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  onDismiss,
  testID,
}: BannerProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const color = tone === 'info' ? 'text' : tone;
  useAnnouncement(title);
  return (
    <View role="alert" testID={testID} style={[styles.banner, styles[tone]]}>
      <Icon name={icon} size={18} color={color} />
      <View accessible style={styles.texts}>
        <Text maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE} variant="captionStrong" color={color}>
          {title}
        </Text>
        {message !== undefined && (
          <Text maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE} style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>
        {action && (
          <Button {...action} variant="primary" testID={`${testID}-action`} style={styles.action} />
        )}
        {onDismiss && (
          <Button
            icon="x"
            variant="plain"
            aria-label={t('common.dismiss')}
            onPress={onDismiss}
            testID={`${testID}-dismiss`}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
  },
  info: {backgroundColor: colors.surface},
  warning: {backgroundColor: colors.warningSurface},
  danger: {backgroundColor: colors.dangerSurface},
  texts: {flex: 1},
  message: {fontSize: 12, lineHeight: 15},
  buttons: {flexDirection: 'row', maxWidth: '45%'},
  action: {flexShrink: 1},
}));
