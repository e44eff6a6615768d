import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnimatedProps, useSharedValue} from 'react-native-reanimated';
import Svg, {Line, Rect} from 'react-native-svg';
import {Text} from '@/components/ui/Text';
import {useLevels} from '@/hooks/useLevels';
import {useMeasuredSize} from '@/hooks/useMeasuredSize';
import {rescaleToUnit} from '@/services/math';
import {SPACING} from '@/theme/metrics';
import {useColors} from '@/theme/useColors';
import {AnimatedRect} from './animatedShapes';

const BAR_WIDTH = 10;
const SEGMENT_PITCH = 7;
const SEGMENT_GAP = 2;
const FLOOR_DB = -60;
/** The fall of the bar between two reports: about 36 dB a second. */
const RELEASE_STEP = 0.02;

type MeterZone = 'silent' | 'normal' | 'high' | 'peak';

const ZONE_COLORS = {
  silent: 'text',
  normal: 'text',
  high: 'warning',
  peak: 'danger',
} as const;

function getMeterPosition(levelDb: number): number {
  return rescaleToUnit(levelDb, FLOOR_DB, 0);
}

function getMeterZone(position: number): MeterZone {
  if (position >= getMeterPosition(-1)) {
    return 'peak';
  }
  if (position >= getMeterPosition(-6)) {
    return 'high';
  }
  return position > 0 ? 'normal' : 'silent';
}

/** An upright peak meter that takes its parent's height. It renders only when its zone changes. */
export function LevelMeter({channel}: {channel: 'input' | 'output'}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const [size, handleLayout] = useMeasuredSize();
  const [zone, setZone] = useState<MeterZone>('silent');
  const position = useSharedValue(0);
  // Reading a shared value from JavaScript would wait for the UI thread.
  const lastPositionRef = useRef(0);

  useLevels(levels => {
    const peakPosition = getMeterPosition(20 * Math.log10(levels?.[channel] ?? 0));
    const newPosition = Math.max(peakPosition, lastPositionRef.current - RELEASE_STEP);
    lastPositionRef.current = levels ? newPosition : 0;
    position.set(lastPositionRef.current);
    setZone(getMeterZone(lastPositionRef.current));
  });

  const segmentCount = Math.floor((size?.height ?? 0) / SEGMENT_PITCH);
  const height = segmentCount * SEGMENT_PITCH;
  const barProps = useAnimatedProps(() => {
    const barHeight = Math.ceil(position.get() * segmentCount) * SEGMENT_PITCH;
    return {y: height - barHeight, height: barHeight};
  });

  return (
    <View
      accessible
      role="img"
      aria-label={`${t(`perform.meters.${channel}.name`)}, ${t(`perform.meters.zones.${zone}`)}`}
      testID={`meter-${channel}`}
      style={styles.meter}>
      <View onLayout={handleLayout} style={styles.barBox}>
        <Svg width={BAR_WIDTH} height={height} style={styles.bar}>
          <Rect width={BAR_WIDTH} height={height} fill={colors.border} />
          <AnimatedRect
            animatedProps={barProps}
            width={BAR_WIDTH}
            fill={colors[ZONE_COLORS[zone]]}
            testID={`meter-${channel}-bar`}
          />
          <Line
            x1={BAR_WIDTH / 2}
            x2={BAR_WIDTH / 2}
            y2={height}
            stroke={colors.surface}
            strokeWidth={BAR_WIDTH}
            strokeDasharray={[SEGMENT_GAP, SEGMENT_PITCH - SEGMENT_GAP]}
          />
        </Svg>
      </View>
      <Text variant="small" color="textSecondary" allowFontScaling={false}>
        {t(`perform.meters.${channel}.label`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {width: 40, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm},
  barBox: {flex: 1, width: BAR_WIDTH},
  bar: {position: 'absolute', bottom: 0},
});
