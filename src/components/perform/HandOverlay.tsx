import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAnimatedProps, useSharedValue} from 'react-native-reanimated';
import Svg, {G, Path} from 'react-native-svg';
import type {Size} from '@/hooks/useMeasuredSize';
import {useHandStore, useSoundStore} from '@/hooks/useStores';
import {useVisibleSubscription} from '@/hooks/useVisibleSubscription';
import {HEIGHT_BAND} from '@/services/gesture/gestureFrame';
import {clamp} from '@/services/math';
import {DARK_COLORS} from '@/theme/colors';
import {AnimatedPath} from './animatedShapes';
import {createSkeletonPaths, type SkeletonPaths} from './skeletonPaths';

/** A lone move command draws nothing. */
const EMPTY_PATHS: SkeletonPaths = {bones: 'M0 0', joints: 'M0 0'};

/**
 * The skeleton and the limits of the height band, over a picture of `size`. It takes the dark
 * theme's colours in both themes, with a dark outline that shows on any picture.
 */
export function HandOverlay({size}: {size: Size}): ReactElement {
  const color = useSoundStore(({sound, isHeld}) =>
    isHeld || sound.bypass ? DARK_COLORS.textSecondary : DARK_COLORS.accents[sound.effect],
  );
  const onFrame = useHandStore(state => state.onFrame);
  const paths = useSharedValue(EMPTY_PATHS);
  useVisibleSubscription(onFrame, frame =>
    paths.set(frame?.handFound ? createSkeletonPaths(frame.joints, size) : EMPTY_PATHS),
  );
  const outlineProps = useAnimatedProps(() => ({d: paths.get().bones}));
  const boneProps = useAnimatedProps(() => ({d: paths.get().bones}));
  const jointProps = useAnimatedProps(() => ({d: paths.get().joints}));

  const boneWidth = clamp(size.height / 120, 2, 4);
  const bandPath = Object.values(HEIGHT_BAND)
    .map(limit => `M0 ${(1 - limit) * size.height}H${size.width}`)
    .join('');

  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path d={bandPath} stroke={DARK_COLORS.scrim} />
      <Path d={bandPath} stroke={DARK_COLORS.text} strokeDasharray={[4, 4]} strokeOpacity={0.7} />
      <G fill="none" strokeLinecap="round">
        <AnimatedPath
          animatedProps={outlineProps}
          stroke={DARK_COLORS.scrim}
          strokeWidth={boneWidth + 2.5}
        />
        <AnimatedPath
          animatedProps={boneProps}
          stroke={color}
          strokeWidth={boneWidth}
          testID="hand-skeleton"
        />
        <AnimatedPath
          animatedProps={jointProps}
          stroke={DARK_COLORS.text}
          strokeWidth={boneWidth * 1.8}
        />
      </G>
    </Svg>
  );
}
