import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {Row} from '@/components/ui/Row';
import {Text} from '@/components/ui/Text';
import {useModules} from '@/hooks/useStores';
import {useVisibleSubscription} from '@/hooks/useVisibleSubscription';
import {createWatchdog} from '@/services/watchdog';
import {COMPACT_FONT_SCALE, RADIUS} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';

const LIGHT_SIZE = 16;
const FADE_DURATION_MS = 300;
const IDLE_TIMEOUT_MS = 2000;

/** The light flashes on the UI thread. The row renders only when messages start or stop arriving. */
export function ActivityRow(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {audio} = useModules();
  const [isReceiving, setReceiving] = useState(false);
  const [idleWatchdog] = useState(() => createWatchdog(IDLE_TIMEOUT_MS, () => setReceiving(false)));
  const opacity = useSharedValue(0);
  const lightOpacity = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useVisibleSubscription(audio.onMidiActivity, () => {
    // Under Reduce Motion the sequence would skip to its end, and the light would never show.
    opacity.set(
      withSequence(
        ReduceMotion.Never,
        withTiming(1, {duration: 0}),
        withTiming(0, {duration: FADE_DURATION_MS}),
      ),
    );
    setReceiving(true);
    idleWatchdog.restart();
  });
  useEffect(() => idleWatchdog.stop, [idleWatchdog]);

  return (
    <Row
      accessible
      icon="activity"
      label={t('midi.activity.label')}
      testID="midi-activity"
      trailing={
        <>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t(isReceiving ? 'midi.activity.receiving' : 'midi.activity.idle')}
          </Text>
          <View style={styles.lightFrame}>
            <Animated.View testID="midi-activity-light" style={[styles.light, lightOpacity]} />
          </View>
        </>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  lightFrame: {borderRadius: RADIUS.pill, backgroundColor: colors.border},
  light: {
    width: LIGHT_SIZE,
    height: LIGHT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.success,
  },
}));
