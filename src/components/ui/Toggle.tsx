import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {RADIUS} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';
import {Touchable} from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface ToggleProps {
  /** For VoiceOver. The row around the toggle shows the visible label. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  testID?: string;
}

export function Toggle({label, value, onChange, ...props}: ToggleProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 140})}],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
      {...props}>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {justifyContent: 'center'},
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.control,
  },
  trackOn: {backgroundColor: colors.text},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  thumbOn: {backgroundColor: colors.textInverse},
}));
