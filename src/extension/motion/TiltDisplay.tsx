import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TiltBubble} from '@/components/perform/TiltBubble';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import type {Size} from '@/hooks/useMeasuredSize';
import {useSoundStore, useTiltStore} from '@/hooks/useStores';
import {RADIUS, SPACING} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';

const MIN_AREA_WITH_HINT = 160 * 160;

const MESSAGES = {
  off: {icon: 'smartphone', textKey: 'panel.tiltOff', testID: 'tilt-off'},
  unavailable: {icon: 'slash', textKey: 'panel.tiltUnavailable', testID: 'motion-unavailable'},
} as const;

/** The bubble, or the reason why there is none. */
export function TiltDisplay({size}: {size: Size}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isMotionMode = useSoundStore(state => state.sound.controlMode === 'motion');
  const isAvailable = useTiltStore(state => state.availability === 'available');

  if (isMotionMode && isAvailable) {
    return (
      <View style={size}>
        <TiltBubble />
      </View>
    );
  }
  const {icon, textKey, testID} = MESSAGES[isAvailable ? 'off' : 'unavailable'];
  return (
    <View accessible testID={testID} style={[styles.message, size]}>
      <Icon name={icon} color={isAvailable ? 'textSecondary' : 'warning'} />
      <Text variant="captionStrong" style={styles.text}>
        {t(`${textKey}.title`)}
      </Text>
      {size.width * size.height >= MIN_AREA_WITH_HINT && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t(`${textKey}.hint`)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  message: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  text: {textAlign: 'center'},
  hint: {textAlign: 'center', paddingHorizontal: SPACING.sm},
}));
