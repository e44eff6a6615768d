import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import Svg, {Rect} from 'react-native-svg';
import {RADIUS} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';

interface ReadoutBarProps {
  /** 0 to 1. */
  position: SharedValue<number>;
  width: number;
  height: number;
  color: string;
}

/** The fill is drawn once and slides in from the left, because iOS redraws SVG on the CPU. */
export function ReadoutBar({position, width, height, color}: ReadoutBarProps): ReactElement {
  const styles = useStyles();
  // At position 0 a dot remains, so that the bar never looks switched off.
  const fillPosition = useAnimatedStyle(() => ({
    transform: [{translateX: (position.get() - 1) * (width - height)}],
  }));
  return (
    <View aria-hidden style={[styles.track, {width, height}]}>
      <Animated.View style={fillPosition}>
        <Svg width={width} height={height}>
          <Rect width={width} height={height} rx={height / 2} fill={color} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.border},
}));
