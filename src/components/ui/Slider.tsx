import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type AccessibilityActionEvent} from 'react-native';
import {useStableCallback} from '@/hooks/useStableCallback';
import {clamp, rescaleToUnit} from '@/services/math';
import {MIN_TARGET_SIZE, RADIUS} from '@/theme/metrics';
import {createThemedStyles, useColors} from '@/theme/useColors';
import {SliderTouchArea} from './SliderTouchArea';

const THUMB_SIZE = 26;
const TRACK_HEIGHT = 6;
const ACTION_NAMES = ['increment', 'decrement'] as const;
/** The number of VoiceOver swipes from one end to the other, unless `step` is coarser. */
const ACCESSIBILITY_STEP_COUNT = 20;

interface SliderProps {
  /** `label` and `valueText` are for VoiceOver. The row around the slider shows them. */
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
  /** Brackets the `onChange` calls of one touch. */
  onTouchChange?(isTouched: boolean): void;
  fillColor?: string;
  testID?: string;
}

export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
  onTouchChange,
  fillColor,
  testID,
}: SliderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  // iOS lists each action in the VoiceOver rotor, by its English name if it has no label.
  const actions = useMemo(
    () => ACTION_NAMES.map(name => ({name, label: t(`common.${name}`)})),
    [t],
  );
  // The thumb follows the finger directly, because `value` may come back through the engine.
  const [dragValue, setDragValue] = useState<number | null>(null);
  const percent = 100 * rescaleToUnit(dragValue ?? value, min, max);

  function snapValue(rawValue: number): number {
    const snappedValue = min + Math.round((rawValue - min) / step) * step;
    // Removes binary rounding error, such as 0.6000000000000001.
    return clamp(Number(snappedValue.toFixed(6)), min, max);
  }

  const handleStart = useStableCallback(() => onTouchChange?.(true));
  const handleMove = useStableCallback((position: number) => {
    const newValue = snapValue(min + position * (max - min));
    setDragValue(newValue);
    onChange(newValue);
  });
  const handleEnd = useStableCallback(() => {
    setDragValue(null);
    onTouchChange?.(false);
  });

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent): void {
    const distance = Math.max(step, (max - min) / ACCESSIBILITY_STEP_COUNT);
    onChange(snapValue(value + (nativeEvent.actionName === 'increment' ? distance : -distance)));
  }

  return (
    <View
      accessible
      // On iOS, `role="slider"` does not set the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      aria-valuetext={valueText}
      accessibilityActions={actions}
      onAccessibilityAction={handleAccessibilityAction}
      testID={testID}
      style={styles.slider}>
      <View style={styles.track}>
        <View
          style={[styles.fill, {width: `${percent}%`, backgroundColor: fillColor ?? colors.text}]}
        />
      </View>
      <View style={styles.thumbRange}>
        <View style={[styles.thumb, {left: `${percent}%`}]} />
      </View>
      <SliderTouchArea
        inset={THUMB_SIZE / 2}
        onStart={handleStart}
        onMove={handleMove}
        onEnd={handleEnd}
        testID={testID}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  slider: {height: MIN_TARGET_SIZE, justifyContent: 'center'},
  track: {
    position: 'absolute',
    top: (MIN_TARGET_SIZE - TRACK_HEIGHT) / 2,
    left: 0,
    right: 0,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  fill: {height: TRACK_HEIGHT, borderRadius: RADIUS.pill},
  thumbRange: {marginRight: THUMB_SIZE},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
