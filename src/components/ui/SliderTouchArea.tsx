import {memo, useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {useMeasuredSize} from '@/hooks/useMeasuredSize';
import {rescaleToUnit} from '@/services/math';

const DRAG_THRESHOLD = 4;
/** A touch that first moves this far vertically belongs to the scroll view around the slider. */
const SCROLL_THRESHOLD = 10;

interface SliderTouchAreaProps {
  /** The distance from each side at which the position reaches its end. */
  inset: number;
  onStart(): void;
  /** `position` is 0 to 1. */
  onMove(position: number): void;
  onEnd(): void;
  /** Identifies the drag gesture. */
  testID?: string;
}

/** Memoised, so that a moving value does not reconfigure the native gesture recognisers. */
export const SliderTouchArea = memo(function TouchArea({
  inset,
  onStart,
  onMove,
  onEnd,
  testID,
}: SliderTouchAreaProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const isTouchedRef = useRef(false);

  const moveTouch = (x: number): void => {
    if (size) {
      onMove(rescaleToUnit(x, inset, size.width - inset));
    }
  };
  const startTouch = (x: number): void => {
    isTouchedRef.current = true;
    onStart();
    moveTouch(x);
  };
  const endTouch = (): void => {
    isTouchedRef.current = false;
    onEnd();
  };

  const pan = usePanGesture({
    testID,
    disableReanimated: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-SCROLL_THRESHOLD, SCROLL_THRESHOLD],
    onActivate: event => startTouch(event.x),
    onUpdate: event => moveTouch(event.x),
    onDeactivate: () => endTouch(),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: SCROLL_THRESHOLD,
    onActivate: event => {
      startTouch(event.x);
      endTouch();
    },
  });
  const gesture = useCompetingGestures(pan, tap);

  // A foot switch can change the effect, and so remove the slider, in the middle of a drag.
  useEffect(
    () => () => {
      if (isTouchedRef.current) {
        onEnd();
      }
    },
    [onEnd],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={handleLayout} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
