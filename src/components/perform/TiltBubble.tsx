import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {TILT_RANGE_DEG} from '@/config/limits';
import {useAccentColor} from '@/hooks/useAccentColor';
import {useMeasuredSize} from '@/hooks/useMeasuredSize';
import {useSettingsStore, useSoundStore, useTiltStore} from '@/hooks/useStores';
import {useVisibleSubscription} from '@/hooks/useVisibleSubscription';
import {clamp} from '@/services/math';
import {useColors} from '@/theme/useColors';
import {StageNotice} from './StageNotice';

const RING_ANGLES_DEG = [15, 30, TILT_RANGE_DEG];

function getDeflection(angleDeg: number): number {
  return clamp(angleDeg / TILT_RANGE_DEG, -1, 1);
}

/** Square, with the dead zone as a cross, because each axis has its own range and dead zone. */
function TiltField({side}: {side: number}): ReactElement {
  const colors = useColors();
  const accentColor = useAccentColor();
  const isHeld = useSoundStore(state => state.isHeld);
  const deadZoneDeg = useSettingsStore(state => state.settings.deadZoneDeg);
  const onTilt = useTiltStore(state => state.onTilt);
  const deflection = useSharedValue({x: 0, y: 0});
  useVisibleSubscription(onTilt, ({pitchDeg, rollDeg}) =>
    deflection.set({x: getDeflection(rollDeg), y: -getDeflection(pitchDeg)}),
  );

  const center = side / 2;
  const bubbleRadius = Math.round(clamp(side / 14, 6, 24));
  const travel = center - bubbleRadius - 2;
  const bubbleOrigin = center - bubbleRadius;
  // The bubble is a view of its own, so that moving it redraws nothing.
  const bubblePosition = useAnimatedStyle(() => ({
    transform: [
      {translateX: bubbleOrigin + deflection.get().x * travel},
      {translateY: bubbleOrigin + deflection.get().y * travel},
    ],
  }));
  const axesPath = `M${center} 1V${side - 1}M1 ${center}H${side - 1}`;

  return (
    <View style={styles.field}>
      <Svg width={side} height={side}>
        <Rect
          x={0.5}
          y={0.5}
          width={side - 1}
          height={side - 1}
          rx={bubbleRadius}
          fill={colors.background}
          stroke={colors.border}
        />
        <Path
          d={axesPath}
          stroke={colors.control}
          strokeWidth={2 * getDeflection(deadZoneDeg) * travel}
        />
        <Path d={axesPath} stroke={colors.outline} strokeWidth={0.5} />
        {RING_ANGLES_DEG.map(angleDeg => (
          <Circle
            key={angleDeg}
            cx={center}
            cy={center}
            r={getDeflection(angleDeg) * travel}
            fill="none"
            stroke={colors.outline}
            strokeWidth={angleDeg === TILT_RANGE_DEG ? 1.5 : 0.5}
          />
        ))}
      </Svg>
      <Animated.View testID="tilt-bubble" style={[styles.bubble, bubblePosition]}>
        <Svg width={2 * bubbleRadius} height={2 * bubbleRadius}>
          <Circle
            cx={bubbleRadius}
            cy={bubbleRadius}
            r={bubbleRadius}
            fill={isHeld ? colors.outline : accentColor}
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

/** A spirit level that fills its parent. Forward is up, and right edge down is right. */
export function TiltBubble(): ReactElement {
  const {t} = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  const hasCenter = useTiltStore(state => state.hasCenter);
  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={t('perform.tilt.bubble')}
        onLayout={handleLayout}
        style={styles.frame}>
        {size && <TiltField side={Math.min(size.width, size.height)} />}
      </View>
      {!hasCenter && (
        <StageNotice text={t('perform.tilt.waiting')} tone="info" testID="tilt-waiting" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  frame: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  field: {position: 'absolute'},
  bubble: {position: 'absolute', top: 0, left: 0},
});
