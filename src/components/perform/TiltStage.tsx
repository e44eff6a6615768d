import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useMeasuredSize} from '@/hooks/useMeasuredSize';
import {useTiltStore} from '@/hooks/useStores';
import {MIN_TARGET_SIZE, SPACING} from '@/theme/metrics';
import {CenterButton} from './CenterButton';
import {MotionUnavailable} from './MotionUnavailable';
import {TiltBubble} from './TiltBubble';

const BUTTON_WIDTH = 104;

/** The bubble with Center beside or below it, whichever leaves the bubble larger. */
export function TiltStage(): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const isAvailable = useTiltStore(state => state.availability === 'available');
  if (!isAvailable) {
    return <MotionUnavailable />;
  }
  const isWide = size !== null && size.width - BUTTON_WIDTH > size.height - MIN_TARGET_SIZE;
  return (
    <View onLayout={handleLayout} style={[styles.stage, isWide && styles.wideStage]}>
      <TiltBubble />
      <CenterButton style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1, gap: SPACING.sm},
  wideStage: {flexDirection: 'row'},
  button: {minWidth: BUTTON_WIDTH, alignSelf: 'center'},
});
